from sqlalchemy import select

from bluetag.checklists.models import AnswerRevision, ChecklistEvent
from bluetag.checklists.service import get_checklist
from bluetag.database import db
from bluetag.integration.schemas import ChecklistHistory
from bluetag.media.models import Photo
from bluetag.projects.access import get_project_users
from bluetag.transactions import begin_snapshot


def read_checklist_history(checklist_id: str) -> ChecklistHistory:
    begin_snapshot()
    checklist = get_checklist(checklist_id)
    revisions = select(AnswerRevision).order_by(AnswerRevision.sequence_number)
    events = select(ChecklistEvent).order_by(ChecklistEvent.sequence_number)
    photos = select(Photo).order_by(Photo.received_at, Photo.captured_at)
    return ChecklistHistory(
        checklist=checklist,
        revisions=db.session.scalars(revisions.filter_by(checklist_id=checklist_id)).all(),
        events=db.session.scalars(events.filter_by(checklist_id=checklist_id)).all(),
        photos=db.session.scalars(photos.filter_by(checklist_id=checklist_id)).all(),
        users=get_project_users([checklist.project_id]),
    )
