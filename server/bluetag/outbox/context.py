"""Locks and loads everything that a batch can touch, in a fixed number of queries."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from sqlalchemy import select

from bluetag.checklist_templates.schemas import QuestionRecord
from bluetag.checklist_templates.service import get_templates
from bluetag.checklists.models import Answer, Checklist
from bluetag.database import db, get_current_time
from bluetag.errors import ApiError
from bluetag.media.models import Photo, PhotoUpload
from bluetag.outbox.schemas import (
    AnswerUpsertItem,
    PhotoDeleteItem,
    PhotoMetaItem,
    SubmitItem,
    ValidItem,
)
from bluetag.projects.access import select_shared_project_ids
from bluetag.projects.locking import lock_projects
from bluetag.projects.models import Project


@dataclass
class ChecklistContext:
    """One checklist of a locked project. Handlers update it and run no query of their own."""

    user_id: str
    received_at: datetime
    project: Project
    checklist: Checklist
    questions: dict[str, QuestionRecord]
    answers_by_question_id: dict[str, Answer] = field(default_factory=dict)
    photos: dict[str, Photo] = field(default_factory=dict)
    user_uploads: dict[str, PhotoUpload] = field(default_factory=dict)
    # Rows for answer_revisions, which the batch inserts after its last item.
    new_revisions: list[dict[str, Any]] = field(default_factory=list)

    def get_question(self, question_id: str) -> QuestionRecord:
        if question_id not in self.questions:
            reason = f"questionId {question_id} is not in checklist {self.checklist.id}"
            raise ApiError("invalid_payload", reason)
        return self.questions[question_id]

    def require_author(self, author_id: str) -> None:
        if author_id != self.user_id:
            raise ApiError("author_mismatch", "This change was made under a different account")


def load_answers(contexts: dict[str, ChecklistContext], items: Sequence[ValidItem]) -> None:
    question_ids = {
        item.payload.question_id for item in items if isinstance(item, AnswerUpsertItem)
    }
    submitted_ids = {item.payload.checklist_id for item in items if isinstance(item, SubmitItem)}
    for answer in db.session.scalars(
        select(Answer).where(
            Answer.checklist_id.in_(contexts),
            Answer.question_id.in_(question_ids) | Answer.checklist_id.in_(submitted_ids),
        )
    ):
        contexts[answer.checklist_id].answers_by_question_id[answer.question_id] = answer


def load_photos(
    contexts: dict[str, ChecklistContext], items: Sequence[ValidItem], user_id: str
) -> None:
    photo_ids = {
        item.entity_id for item in items if isinstance(item, PhotoMetaItem | PhotoDeleteItem)
    }
    if not photo_ids:
        return
    for photo in db.session.scalars(select(Photo).where(Photo.checklist_id.in_(contexts))):
        contexts[photo.checklist_id].photos[photo.id] = photo
    for upload in db.session.scalars(
        select(PhotoUpload).where(
            PhotoUpload.id.in_(photo_ids),
            PhotoUpload.checklist_id.in_(contexts),
            PhotoUpload.uploaded_by == user_id,
        )
    ):
        contexts[upload.checklist_id].user_uploads[upload.id] = upload


def load_contexts(user_id: str, items: Sequence[ValidItem]) -> dict[str, ChecklistContext]:
    """Map each checklist id in items to its context, omitting those the user cannot access."""
    accessible_checklists = select(Checklist).where(
        Checklist.id.in_({item.payload.checklist_id for item in items}),
        Checklist.project_id.in_(select_shared_project_ids(user_id)),
    )
    project_ids = db.session.scalars(accessible_checklists.with_only_columns(Checklist.project_id))
    projects = lock_projects(set(project_ids))
    # Read again under the locks, since access or a checklist may have changed during the wait.
    checklists = db.session.scalars(
        accessible_checklists.where(Checklist.project_id.in_(projects))
    ).all()
    templates = get_templates({(row.template_id, row.template_version) for row in checklists})
    questions = {key: template.get_questions() for key, template in templates.items()}
    received_at = get_current_time()
    contexts = {
        checklist.id: ChecklistContext(
            user_id=user_id,
            received_at=received_at,
            project=projects[checklist.project_id],
            checklist=checklist,
            questions=questions[checklist.template_id, checklist.template_version],
        )
        for checklist in checklists
    }
    load_answers(contexts, items)
    load_photos(contexts, items, user_id)
    return contexts
