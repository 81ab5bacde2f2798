"""Project locks and change numbers.

Every write locks its project's row before it reads, and holds the lock until the commit. So
change numbers follow commit order, and a cursor never passes a change that is not yet visible.

Lock order, which prevents deadlocks: at most one user row, then project rows by id.
"""

from collections.abc import Collection

from sqlalchemy import select, text

from bluetag.database import db, get_current_time
from bluetag.errors import ApiError
from bluetag.projects.models import Project
from bluetag.transactions import get_pending_effects


def lock_projects(project_ids: Collection[str]) -> dict[str, Project]:
    # PostgreSQL releases the locks itself if this process ends without closing its socket.
    db.session.execute(text("SET LOCAL idle_in_transaction_session_timeout = '2min'"))
    projects = db.session.scalars(
        select(Project)
        .where(Project.id.in_(project_ids))
        .order_by(Project.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {project.id: project for project in projects}


def lock_project(project_id: str) -> Project:
    project = lock_projects([project_id]).get(project_id)
    if project is None:
        raise ApiError("not_found", f"project {project_id} does not exist")
    return project


def allocate_change_numbers(project: Project, count: int) -> range:
    """Take the next count numbers of a locked project, and notify its members on commit."""
    first_number = project.change_counter + 1
    if count:
        project.change_counter += count
        get_pending_effects().changed_project_ids.add(project.id)
    return range(first_number, first_number + count)


def allocate_change_number(project: Project) -> int:
    return allocate_change_numbers(project, 1).start


def mark_project_updated(project: Project) -> None:
    """Make devices pull the record and the users of a locked project again."""
    project.change_number = allocate_change_number(project)
    project.updated_at = get_current_time()
