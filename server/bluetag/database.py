from collections.abc import Mapping, Sequence
from datetime import UTC, datetime
from typing import Any, ClassVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, MetaData, Text, insert
from sqlalchemy.orm import DeclarativeBase


class Model(DeclarativeBase):
    """Models inherit from this class, because mypy cannot analyze db.Model."""

    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {str: Text, datetime: DateTime(timezone=True)}


db = SQLAlchemy(metadata=Model.metadata)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def insert_rows(model: type[Model], rows: Sequence[Mapping[str, Any]]) -> None:
    """Insert rows in order, without the cost of an ORM object for each."""
    if rows:
        # Without render_nulls, each change in which columns are None starts a new statement.
        db.session.execute(insert(model).execution_options(render_nulls=True), rows)
