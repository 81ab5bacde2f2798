from typing import Literal, Self

from pydantic import Field, model_validator

from bluetag.auth.schemas import AccountRecord
from bluetag.checklists.schemas import AnswerField, ChecklistInput, ChecklistRecord, SubmittedAnswer
from bluetag.media.schemas import PhotoRecord
from bluetag.projects.schemas import EquipmentInput
from bluetag.schemas import ApiModel, Timestamp, require_unique_values

MAX_BULK_ITEM_COUNT = 100_000


class EquipmentList(ApiModel):
    items: list[EquipmentInput] = Field(max_length=MAX_BULK_ITEM_COUNT, fail_fast=True)

    @model_validator(mode="after")
    def validate_ids(self) -> Self:
        require_unique_values("equipment id", (item.id for item in self.items))
        return self


class ChecklistList(ApiModel):
    items: list[ChecklistInput] = Field(max_length=MAX_BULK_ITEM_COUNT, fail_fast=True)

    @model_validator(mode="after")
    def validate_ids(self) -> Self:
        require_unique_values("checklist id", (item.id for item in self.items))
        return self


class RevisionRecord(ApiModel):
    id: str
    question_id: str
    field: AnswerField
    content: str | None
    base_revision_id: str | None
    author_id: str
    captured_at: Timestamp
    received_at: Timestamp
    applied: bool = Field(
        description="False if the edit only agreed with content that it could not replace."
    )


class ChecklistEventRecord(ApiModel):
    kind: Literal["submitted", "reopened", "deleted", "restored"]
    recorded_at: Timestamp
    submitted_by: str | None
    submitted_at_local: Timestamp | None
    submitted_answers: list[SubmittedAnswer] | None


class ChecklistHistory(ApiModel):
    """Every accepted edit, status change and photo of a checklist, oldest first."""

    checklist: ChecklistRecord
    revisions: list[RevisionRecord]
    events: list[ChecklistEventRecord]
    photos: list[PhotoRecord]
    users: list[AccountRecord] = Field(description="The project's current and former members.")
