"""The answer_upsert handler."""

from uuid import uuid4

from bluetag.checklists.models import Answer
from bluetag.checklists.schemas import AnswerField, ReplacedRevision
from bluetag.database import db
from bluetag.errors import ApiError
from bluetag.outbox.conflicts import Revision, should_apply_edit
from bluetag.outbox.context import ChecklistContext
from bluetag.outbox.schemas import AnswerUpsertItem, AnswerUpsertPayload
from bluetag.projects.locking import allocate_change_number

YES_NO_NA_CONTENTS = ("yes", "no", "na", None)


def get_current_revision(answer: Answer, field: AnswerField) -> Revision | None:
    if field == "value":
        revision_id, content, author_id = answer.value_revision_id, answer.value, answer.answered_by
        captured_at, received_at = answer.captured_at, answer.received_at
    else:
        revision_id, content, author_id = (
            answer.note_revision_id,
            answer.note,
            answer.note_author_id,
        )
        captured_at, received_at = answer.note_captured_at, answer.note_received_at
    if revision_id and author_id and captured_at and received_at:
        return Revision(revision_id, content, author_id, captured_at, received_at)
    return None


def set_current_revision(answer: Answer, field: AnswerField, revision: Revision) -> None:
    if field == "value":
        answer.value = revision.content
        answer.value_revision_id = revision.id
        answer.answered_by = revision.author_id
        answer.captured_at = revision.captured_at
        answer.received_at = revision.received_at
    else:
        answer.note = revision.content
        answer.note_revision_id = revision.id
        answer.note_author_id = revision.author_id
        answer.note_captured_at = revision.captured_at
        answer.note_received_at = revision.received_at


def update_replaced_revision(
    answer: Answer, previous: Revision, payload: AnswerUpsertPayload
) -> None:
    """Keep a value that was replaced unseen visible until the value changes again."""
    if payload.field != "value" or payload.content == previous.content:
        return
    if payload.base_revision_id == previous.id:
        answer.replaced_revision = None
    else:
        answer.replaced_revision = ReplacedRevision(
            value=previous.content, answered_by=previous.author_id, captured_at=previous.captured_at
        ).model_dump(mode="json", by_alias=False)


def create_answer(context: ChecklistContext, question_id: str) -> Answer:
    answer = Answer(
        id=str(uuid4()),
        project_id=context.project.id,
        checklist_id=context.checklist.id,
        question_id=question_id,
    )
    db.session.add(answer)
    context.answers_by_question_id[question_id] = answer
    return answer


def validate_content(context: ChecklistContext, payload: AnswerUpsertPayload) -> None:
    question = context.get_question(payload.question_id)
    is_choice = payload.field == "value" and question.type == "yes_no_na"
    if is_choice and payload.content not in YES_NO_NA_CONTENTS:
        reason = f"content for question {question.id} must be yes, no, na or null"
        raise ApiError("invalid_payload", reason)


def upsert_answer(context: ChecklistContext, item: AnswerUpsertItem) -> None:
    payload = item.payload
    context.require_author(payload.answered_by)
    validate_content(context, payload)
    answer = context.answers_by_question_id.get(payload.question_id)
    current = get_current_revision(answer, payload.field) if answer else None
    edit = Revision(
        item.id, payload.content, context.user_id, payload.captured_at, context.received_at
    )
    is_applied = should_apply_edit(context.checklist, current, edit, payload.base_revision_id)
    if is_applied:
        answer = answer or create_answer(context, payload.question_id)
        if current:
            update_replaced_revision(answer, current, payload)
        set_current_revision(answer, payload.field, edit)
        answer.change_number = allocate_change_number(context.project)
    context.new_revisions.append(
        {
            **vars(edit),
            "checklist_id": payload.checklist_id,
            "question_id": payload.question_id,
            "field": payload.field,
            "base_revision_id": payload.base_revision_id,
            "applied": is_applied,
        }
    )
