"""Set-based reads and writes of a locked project's rows."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from sqlalchemy import ColumnElement, Text, any_, func, inspect, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import InstrumentedAttribute

from bluetag.database import db
from bluetag.errors import ApiError
from bluetag.projects.locking import allocate_change_numbers
from bluetag.projects.models import Project, ProjectRow


def match_any(column: InstrumentedAttribute[str], values: Iterable[str]) -> ColumnElement[bool]:
    """Build the equivalent of column IN values with one array parameter."""
    return column == any_(literal(list(values), ARRAY(Text)))


def write_rows(
    project: Project, model: type[ProjectRow], rows: Sequence[Mapping[str, Any]]
) -> None:
    """Insert or update rows by primary key, each with a new change number.

    Raises id_conflict if a key belongs to another project. The statement itself checks that,
    because this project's lock does not stop another project from inserting the same key.
    """
    if not rows:
        return
    key_columns = inspect(model).primary_key
    statement = insert(model)
    upsert = statement.on_conflict_do_update(
        index_elements=key_columns,
        set_={name: statement.excluded[name] for name in [*rows[0], "change_number"]},
        where=model.project_id == statement.excluded.project_id,
    ).returning(key_columns[0])
    change_numbers = allocate_change_numbers(project, len(rows))
    numbered_rows = [
        {**row, "project_id": project.id, "change_number": change_number}
        for row, change_number in zip(rows, change_numbers, strict=True)
    ]
    written_ids = set(db.session.scalars(upsert, numbered_rows))
    if foreign_ids := {row[key_columns[0].name] for row in rows} - written_ids:
        raise ApiError("id_conflict", f"id {min(foreign_ids)} belongs to another project")


def renumber_rows(
    project: Project, model: type[ProjectRow], condition: ColumnElement[bool]
) -> None:
    """Give each row that matches condition a new change number, so that devices pull it again."""
    key_columns = inspect(model).primary_key
    row_count = db.session.scalars(select(func.count()).select_from(model).where(condition)).one()
    previous_number = allocate_change_numbers(project, row_count).start - 1
    numbered = (
        select(*key_columns, func.row_number().over().label("position")).where(condition).subquery()
    )
    db.session.execute(
        update(model)
        .where(*(column == numbered.c[column.name] for column in key_columns))
        .values(change_number=numbered.c.position + previous_number)
        .execution_options(synchronize_session=False)
    )
