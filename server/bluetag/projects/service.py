from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from bluetag.database import db, get_current_time
from bluetag.errors import ApiError
from bluetag.projects.access import get_member_ids
from bluetag.projects.bulk import match_any, write_rows
from bluetag.projects.locking import lock_project, mark_project_updated
from bluetag.projects.models import Equipment, Project
from bluetag.projects.schemas import (
    EquipmentInput,
    ProjectInput,
    ProjectRecord,
    UpsertCounts,
    UpsertOutcome,
)


def get_project(project_id: str) -> Project:
    project = db.session.get(Project, project_id)
    if project is None:
        raise ApiError("not_found", f"project {project_id} does not exist")
    return project


def build_project_records(projects: Sequence[Project]) -> list[ProjectRecord]:
    member_ids = get_member_ids([project.id for project in projects])
    return [
        ProjectRecord(
            id=project.id,
            name=project.name,
            site=project.site,
            member_ids=member_ids[project.id],
            updated_at=project.updated_at,
        )
        for project in projects
    ]


def upsert_project(project_id: str, content: ProjectInput) -> UpsertOutcome:
    created_id = db.session.scalar(
        insert(Project)
        .values(
            id=project_id,
            name=content.name,
            site=content.site,
            updated_at=get_current_time(),
            change_number=1,
            change_counter=1,
        )
        .on_conflict_do_nothing()
        .returning(Project.id)
    )
    if created_id:
        return "created"
    project = lock_project(project_id)
    if (project.name, project.site) == (content.name, content.site):
        return "unchanged"
    project.name = content.name
    project.site = content.site
    mark_project_updated(project)
    return "updated"


def upsert_equipment(project_id: str, items: Sequence[EquipmentInput]) -> UpsertCounts:
    """Create or update items, whose ids must be unique. Other equipment is left as it is."""
    project = lock_project(project_id)
    columns = [Equipment.__table__.c[name] for name in EquipmentInput.model_fields]
    stored_rows = db.session.execute(
        select(*columns).where(
            Equipment.project_id == project_id,
            match_any(Equipment.id, (item.id for item in items)),
        )
    ).mappings()
    stored_by_id = {row["id"]: dict(row) for row in stored_rows}
    rows = (item.model_dump(by_alias=False) for item in items)
    changed_rows = [row for row in rows if row != stored_by_id.get(row["id"])]
    write_rows(project, Equipment, changed_rows)
    created_count = len(items) - len(stored_by_id)
    return UpsertCounts(
        created_count=created_count,
        updated_count=len(changed_rows) - created_count,
        unchanged_count=len(items) - len(changed_rows),
    )
