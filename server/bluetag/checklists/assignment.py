"""Creates and restores checklists in bulk."""

from collections.abc import Sequence

from sqlalchemy import insert, select, update

from bluetag.checklist_templates.service import get_latest_versions, share_templates
from bluetag.checklists.models import Answer, Checklist, ChecklistEvent
from bluetag.checklists.schemas import ChecklistInput
from bluetag.database import db, get_current_time
from bluetag.errors import ApiError
from bluetag.media.models import Photo
from bluetag.projects.bulk import match_any, renumber_rows, write_rows
from bluetag.projects.locking import lock_project
from bluetag.projects.models import Equipment, Project
from bluetag.projects.schemas import UpsertCounts


def require_equipment(project: Project, equipment_ids: set[str]) -> None:
    stored_ids = db.session.scalars(
        select(Equipment.id).where(
            Equipment.project_id == project.id, match_any(Equipment.id, equipment_ids)
        )
    )
    if missing_ids := equipment_ids.difference(stored_ids):
        reason = f"equipment {min(missing_ids)} does not exist in project {project.id}"
        raise ApiError("unknown_reference", reason)


def create_checklists(project: Project, items: Sequence[ChecklistInput]) -> None:
    require_equipment(project, {item.equipment_id for item in items})
    template_ids = {item.template_id for item in items}
    versions = get_latest_versions(template_ids)
    if missing_ids := template_ids.difference(versions):
        raise ApiError("unknown_reference", f"template {min(missing_ids)} does not exist")
    share_templates(project, versions.items())
    rows = [
        {**item.model_dump(by_alias=False), "template_version": versions[item.template_id]}
        for item in items
    ]
    write_rows(project, Checklist, rows)


def restore_checklists(project: Project, checklist_ids: Sequence[str]) -> None:
    is_restored = match_any(Checklist.id, checklist_ids)
    db.session.execute(update(Checklist).where(is_restored).values(deleted=False))
    renumber_rows(project, Checklist, is_restored)
    # Devices erased the answers and photos with the checklist, so they pull them again.
    renumber_rows(project, Answer, match_any(Answer.checklist_id, checklist_ids))
    renumber_rows(project, Photo, match_any(Photo.checklist_id, checklist_ids))
    db.session.execute(
        insert(ChecklistEvent).values(kind="restored", recorded_at=get_current_time()),
        [{"checklist_id": checklist_id} for checklist_id in checklist_ids],
    )


def upsert_checklists(project_id: str, items: Sequence[ChecklistInput]) -> UpsertCounts:
    """Create items, whose ids must be unique, on the latest version of their templates.

    An existing checklist keeps its equipment, template and version. A deleted one is restored,
    and counts as updated.
    """
    project = lock_project(project_id)
    items_by_id = {item.id: item for item in items}
    stored_rows = db.session.execute(
        select(Checklist.id, Checklist.equipment_id, Checklist.template_id, Checklist.deleted)
        .where(Checklist.project_id == project_id)
        .where(match_any(Checklist.id, items_by_id))
    ).all()
    for row in stored_rows:
        item = items_by_id[row.id]
        if (row.equipment_id, row.template_id) != (item.equipment_id, item.template_id):
            raise ApiError(
                "id_conflict",
                f"checklist {row.id} has equipmentId {row.equipment_id} and templateId "
                f"{row.template_id}, which cannot change",
            )
    stored_ids = {row.id for row in stored_rows}
    if new_items := [item for item in items if item.id not in stored_ids]:
        create_checklists(project, new_items)
    if deleted_ids := [row.id for row in stored_rows if row.deleted]:
        restore_checklists(project, deleted_ids)
    return UpsertCounts(
        created_count=len(new_items),
        updated_count=len(deleted_ids),
        unchanged_count=len(stored_rows) - len(deleted_ids),
    )
