from typing import Any

from sqlalchemy import ForeignKeyConstraint, PrimaryKeyConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from bluetag.database import Model
from bluetag.projects.models import ProjectRow, create_change_index


class TemplateVersion(Model):
    """An immutable version of a template. TemplateRecord.model_validate parses a row."""

    __tablename__ = "template_versions"

    id: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    title: Mapped[str]
    kind: Mapped[str]
    equipment_type: Mapped[str]
    sections: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)


def create_template_foreign_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["template_id", "template_version"], [TemplateVersion.id, TemplateVersion.version]
    )


class ProjectTemplate(ProjectRow):
    """Delivers a template version to a project whose checklists use it."""

    __tablename__ = "project_templates"
    __table_args__ = (
        PrimaryKeyConstraint("template_id", "template_version", "project_id"),
        create_template_foreign_key(),
        create_change_index(),
    )

    template_id: Mapped[str]
    template_version: Mapped[int]
