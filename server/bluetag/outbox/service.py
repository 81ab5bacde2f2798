"""Applies a device's outbox items in order, each at most once.

A handler raises ApiError before it changes anything, so a rejection needs no savepoint, and a
whole batch is written in one transaction.
"""

from collections.abc import Sequence
from dataclasses import dataclass

from pydantic import ValidationError
from sqlalchemy import select

from bluetag.auth.models import User
from bluetag.checklists.models import AnswerRevision
from bluetag.checklists.rejections import build_access_error, require_not_deleted
from bluetag.checklists.schemas import AnswerRecord, ChecklistRecord
from bluetag.database import db, insert_rows
from bluetag.errors import STATUS_BY_CODE, ApiError
from bluetag.media.schemas import PhotoRecord
from bluetag.outbox.answers import upsert_answer
from bluetag.outbox.context import ChecklistContext, load_contexts
from bluetag.outbox.models import OutboxOutcome
from bluetag.outbox.photos import attach_photo, delete_photo
from bluetag.outbox.schemas import (
    AnswerUpsertItem,
    ItemEnvelope,
    ItemRecord,
    ItemResult,
    OutboxBatchAcceptance,
    OutboxBatchRejection,
    OutboxItem,
    PhotoDeleteItem,
    PhotoMetaItem,
    SubmitItem,
    ValidItem,
)
from bluetag.outbox.submit import submit_checklist
from bluetag.schemas import format_validation_error


@dataclass(frozen=True)
class InvalidItem:
    id: str
    reason: str


@dataclass(frozen=True)
class Outcome:
    item_id: str
    rejection_code: str | None = None
    rejection_reason: str | None = None


def parse_item(envelope: ItemEnvelope) -> ValidItem | InvalidItem:
    try:
        return OutboxItem.model_validate({"id": envelope.id, **(envelope.model_extra or {})}).root
    except ValidationError as error:
        return InvalidItem(envelope.id, format_validation_error(error))


def load_outcomes(user_id: str, item_ids: Sequence[str]) -> dict[str, Outcome]:
    # The lock on the user makes a concurrent duplicate wait for the first request's outcomes.
    db.session.execute(select(User.id).filter_by(id=user_id).with_for_update(key_share=True))
    rows = db.session.scalars(
        select(OutboxOutcome).filter_by(user_id=user_id).where(OutboxOutcome.item_id.in_(item_ids))
    )
    return {
        row.item_id: Outcome(row.item_id, row.rejection_code, row.rejection_reason) for row in rows
    }


def apply_item(item: ValidItem | InvalidItem, context: ChecklistContext | None) -> None:
    if isinstance(item, InvalidItem):
        raise ApiError("invalid_payload", item.reason)
    if context is None:
        raise build_access_error()
    require_not_deleted(context.checklist)
    match item:
        case AnswerUpsertItem():
            upsert_answer(context, item)
        case PhotoMetaItem():
            attach_photo(context, item)
        case PhotoDeleteItem():
            delete_photo(context, item)
        case SubmitItem():
            submit_checklist(context, item)


def process_new_item(item: ValidItem | InvalidItem, context: ChecklistContext | None) -> Outcome:
    try:
        apply_item(item, context)
    except ApiError as error:
        return Outcome(item.id, error.code, error.reason)
    return Outcome(item.id)


def get_record(item: ValidItem | InvalidItem, context: ChecklistContext) -> ItemRecord | None:
    match item:
        case AnswerUpsertItem():
            answer = context.answers_by_question_id.get(item.payload.question_id)
            return AnswerRecord.model_validate(answer) if answer else None
        case PhotoMetaItem() | PhotoDeleteItem():
            photo = context.photos.get(item.entity_id)
            return PhotoRecord.model_validate(photo) if photo else None
        case SubmitItem():
            return ChecklistRecord.model_validate(context.checklist)
    return None


def build_result(outcome: Outcome, record: ItemRecord | None) -> ItemResult:
    if outcome.rejection_code is None:
        return OutboxBatchAcceptance(status=200, item_id=outcome.item_id, record=record)
    return OutboxBatchRejection(
        status=STATUS_BY_CODE[outcome.rejection_code],
        item_id=outcome.item_id,
        code=outcome.rejection_code,
        reason=outcome.rejection_reason,
        record=record,
    )


def process_items(user_id: str, envelopes: Sequence[ItemEnvelope]) -> list[ItemResult]:
    items = [parse_item(envelope) for envelope in envelopes]
    outcomes = load_outcomes(user_id, [item.id for item in items])
    contexts = load_contexts(user_id, [item for item in items if not isinstance(item, InvalidItem)])
    new_outcomes = []
    results = []
    for item in items:
        context = None if isinstance(item, InvalidItem) else contexts.get(item.payload.checklist_id)
        outcome = outcomes.get(item.id)
        if outcome is None:
            outcome = process_new_item(item, context)
            # After photo_not_uploaded, the device uploads again and resends the same item id.
            if outcome.rejection_code != "photo_not_uploaded":
                new_outcomes.append(outcome)
                outcomes[item.id] = outcome
        results.append(build_result(outcome, get_record(item, context) if context else None))
    insert_rows(OutboxOutcome, [{"user_id": user_id, **vars(outcome)} for outcome in new_outcomes])
    insert_rows(
        AnswerRevision, [row for context in contexts.values() for row in context.new_revisions]
    )
    return results
