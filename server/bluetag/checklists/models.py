from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from bluetag.auth.models import User
from bluetag.checklist_templates.models import create_template_foreign_key
from bluetag.database import Model
from bluetag.projects.models import Equipment, ProjectRow, create_change_index


class Checklist(ProjectRow):
    __tablename__ = "checklists"
    __table_args__ = (create_template_foreign_key(), create_change_index())

    id: Mapped[str] = mapped_column(primary_key=True)
    equipment_id: Mapped[str] = mapped_column(ForeignKey(Equipment.id))
    template_id: Mapped[str]
    template_version: Mapped[int]
    status: Mapped[str] = mapped_column(default="open")
    submitted_by: Mapped[str | None] = mapped_column(ForeignKey(User.id))
    submitted_at_local: Mapped[datetime | None]
    recorded_at_server: Mapped[datetime | None]
    deleted: Mapped[bool] = mapped_column(default=False)

    @property
    def is_submitted(self) -> bool:
        return self.status == "submitted_recorded"


class Answer(ProjectRow):
    """The current revisions of one question's value and note, which are versioned separately."""

    __tablename__ = "answers"
    __table_args__ = (create_change_index(),)

    checklist_id: Mapped[str] = mapped_column(ForeignKey(Checklist.id), primary_key=True)
    question_id: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str]

    value: Mapped[str | None]
    value_revision_id: Mapped[str | None]
    answered_by: Mapped[str | None] = mapped_column(ForeignKey(User.id))
    captured_at: Mapped[datetime | None]
    received_at: Mapped[datetime | None]
    replaced_revision: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    note: Mapped[str | None]
    note_revision_id: Mapped[str | None]
    note_author_id: Mapped[str | None] = mapped_column(ForeignKey(User.id))
    note_captured_at: Mapped[datetime | None]
    note_received_at: Mapped[datetime | None]


class AnswerRevision(Model):
    """An accepted edit. Rows are never changed or deleted."""

    __tablename__ = "answer_revisions"

    sequence_number: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    # The id of the outbox item that carried the edit.
    id: Mapped[str]
    checklist_id: Mapped[str] = mapped_column(ForeignKey(Checklist.id), index=True)
    question_id: Mapped[str]
    field: Mapped[str]
    content: Mapped[str | None]
    base_revision_id: Mapped[str | None]
    author_id: Mapped[str] = mapped_column(ForeignKey(User.id))
    captured_at: Mapped[datetime]
    received_at: Mapped[datetime]
    # False if the edit agreed with the current content and was kept in history only.
    applied: Mapped[bool]


class ChecklistEvent(Model):
    """A change of a checklist's status. Rows are never changed or deleted."""

    __tablename__ = "checklist_events"

    sequence_number: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    checklist_id: Mapped[str] = mapped_column(ForeignKey(Checklist.id), index=True)
    kind: Mapped[str]
    recorded_at: Mapped[datetime]
    submitted_by: Mapped[str | None] = mapped_column(ForeignKey(User.id))
    submitted_at_local: Mapped[datetime | None]
    submitted_answers: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB(none_as_null=True))
