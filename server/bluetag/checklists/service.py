"""Deletes and reopens checklists for the project team."""

from bluetag.checklists.models import Checklist, ChecklistEvent
from bluetag.checklists.schemas import ChecklistRecord
from bluetag.database import db, get_current_time
from bluetag.errors import ApiError
from bluetag.projects.locking import allocate_change_number, lock_project
from bluetag.projects.models import Project


def get_checklist(checklist_id: str) -> Checklist:
    checklist = db.session.get(Checklist, checklist_id)
    if checklist is None:
        raise ApiError("not_found", f"checklist {checklist_id} does not exist")
    return checklist


def lock_checklist_project(checklist: Checklist) -> Project:
    """Lock the project of checklist, and reload checklist, which may have changed meanwhile."""
    project = lock_project(checklist.project_id)
    db.session.refresh(checklist)
    return project


def record_event(project: Project, checklist: Checklist, kind: str) -> None:
    checklist.change_number = allocate_change_number(project)
    db.session.add(
        ChecklistEvent(checklist_id=checklist.id, kind=kind, recorded_at=get_current_time())
    )


def delete_checklist(checklist_id: str) -> None:
    """Remove the checklist from devices. The server keeps its answers, photos and history."""
    checklist = get_checklist(checklist_id)
    project = lock_checklist_project(checklist)
    if not checklist.deleted:
        checklist.deleted = True
        record_event(project, checklist, "deleted")


def reopen_checklist(checklist_id: str) -> ChecklistRecord:
    """Allow edits again. The history keeps the earlier submit."""
    checklist = get_checklist(checklist_id)
    project = lock_checklist_project(checklist)
    if checklist.deleted:
        raise ApiError("checklist_deleted", f"checklist {checklist_id} is deleted")
    if checklist.is_submitted:
        checklist.status = "open"
        checklist.submitted_by = None
        checklist.submitted_at_local = None
        checklist.recorded_at_server = None
        record_event(project, checklist, "reopened")
    return ChecklistRecord.model_validate(checklist)
