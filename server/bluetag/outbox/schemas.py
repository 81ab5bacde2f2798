from typing import Annotated, Literal, Self

from pydantic import ConfigDict, Field, RootModel, model_validator

from bluetag.checklist_templates.schemas import MAX_QUESTION_COUNT
from bluetag.checklists.schemas import (
    MAX_NOTE_LENGTH,
    AnswerContent,
    AnswerField,
    AnswerRecord,
    ChecklistRecord,
    SubmittedAnswer,
)
from bluetag.media.schemas import PhotoRecord
from bluetag.schemas import ApiModel, Identifier, Timestamp, require_unique_values

MAX_BATCH_ITEM_COUNT = 200


class AnswerUpsertPayload(ApiModel):
    checklist_id: Identifier
    question_id: Identifier
    field: AnswerField
    content: AnswerContent
    base_revision_id: Identifier | None
    answered_by: Identifier
    captured_at: Timestamp

    @model_validator(mode="after")
    def validate_note_length(self) -> Self:
        length = len(self.content or "")
        if self.field == "note" and length > MAX_NOTE_LENGTH:
            raise ValueError(f"note has {length} characters; the maximum is {MAX_NOTE_LENGTH}")
        return self


class PhotoMetaPayload(ApiModel):
    checklist_id: Identifier
    question_id: Identifier
    size_bytes: int = Field(ge=0)
    taken_by: Identifier
    captured_at: Timestamp


class PhotoDeletePayload(ApiModel):
    checklist_id: Identifier


class SubmitPayload(ApiModel):
    checklist_id: Identifier
    answers: list[SubmittedAnswer] = Field(max_length=MAX_QUESTION_COUNT)
    submitted_at_local: Timestamp

    @model_validator(mode="after")
    def validate_question_ids(self) -> Self:
        require_unique_values("questionId", (answer.question_id for answer in self.answers))
        return self


class BaseItem(ApiModel):
    id: Identifier
    entity_id: Identifier


class AnswerUpsertItem(BaseItem):
    kind: Literal["answer_upsert"]
    payload: AnswerUpsertPayload


class PhotoMetaItem(BaseItem):
    kind: Literal["photo_meta"]
    payload: PhotoMetaPayload


class PhotoDeleteItem(BaseItem):
    kind: Literal["photo_delete"]
    payload: PhotoDeletePayload


class SubmitItem(BaseItem):
    kind: Literal["submit"]
    payload: SubmitPayload


ValidItem = AnswerUpsertItem | PhotoMetaItem | PhotoDeleteItem | SubmitItem
ItemRecord = AnswerRecord | PhotoRecord | ChecklistRecord


class OutboxItem(RootModel[Annotated[ValidItem, Field(discriminator="kind")]]):
    pass


class OutboxBatchRequest(ApiModel):
    items: list[OutboxItem] = Field(max_length=MAX_BATCH_ITEM_COUNT)


class ItemEnvelope(ApiModel):
    """An item with only its id validated, so that any other fault rejects that item alone."""

    model_config = ConfigDict(extra="allow")

    id: Identifier


class BatchEnvelope(ApiModel):
    items: list[ItemEnvelope] = Field(max_length=MAX_BATCH_ITEM_COUNT)


class OutboxAcceptance(ApiModel):
    item_id: str
    record: ItemRecord | None


class OutboxRejection(ApiModel):
    item_id: str
    code: Literal[
        "newer_answer",
        "already_submitted",
        "answers_changed",
        "required_answer_missing",
        "access_removed",
        "checklist_deleted",
        "photo_limit_reached",
        "not_photo_author",
        "author_mismatch",
        "invalid_payload",
        "photo_not_uploaded",
    ]
    reason: str
    record: ItemRecord | None


class OutboxBatchAcceptance(OutboxAcceptance):
    status: Literal[200]


class OutboxBatchRejection(OutboxRejection):
    status: Literal[409, 422]


ItemResult = OutboxBatchAcceptance | OutboxBatchRejection


class OutboxBatchResponse(ApiModel):
    results: list[ItemResult]
