"""The submit handler."""

from collections.abc import Iterable

from bluetag.checklists.models import Answer, ChecklistEvent
from bluetag.checklists.rejections import require_not_submitted
from bluetag.checklists.schemas import SubmittedAnswer
from bluetag.database import db
from bluetag.errors import ApiError
from bluetag.outbox.context import ChecklistContext
from bluetag.outbox.schemas import SubmitItem, SubmitPayload
from bluetag.projects.locking import allocate_change_number


def get_contents(
    answers: Iterable[Answer | SubmittedAnswer],
) -> set[tuple[str, str | None, str | None]]:
    return {
        (answer.question_id, answer.value, answer.note)
        for answer in answers
        if answer.value or answer.note
    }


def validate_answers(context: ChecklistContext, payload: SubmitPayload) -> None:
    if get_contents(payload.answers) != get_contents(context.answers_by_question_id.values()):
        raise ApiError("answers_changed", "Answers changed before your sign-off was recorded")
    required_ids = {question.id for question in context.questions.values() if question.required}
    if required_ids - {answer.question_id for answer in payload.answers if answer.value}:
        raise ApiError("required_answer_missing", "A required question has no answer")


def submit_checklist(context: ChecklistContext, item: SubmitItem) -> None:
    checklist, payload = context.checklist, item.payload
    require_not_submitted(checklist)
    validate_answers(context, payload)
    checklist.status = "submitted_recorded"
    checklist.submitted_by = context.user_id
    checklist.submitted_at_local = payload.submitted_at_local
    checklist.recorded_at_server = context.received_at
    checklist.change_number = allocate_change_number(context.project)
    db.session.add(
        ChecklistEvent(
            checklist_id=checklist.id,
            kind="submitted",
            recorded_at=context.received_at,
            submitted_by=context.user_id,
            submitted_at_local=payload.submitted_at_local,
            submitted_answers=[answer.model_dump(by_alias=False) for answer in payload.answers],
        )
    )
