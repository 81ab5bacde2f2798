"""Queries on membership."""

from collections.abc import Collection, Sequence

from sqlalchemy import Select, select

from bluetag.auth.models import AuthSession, User
from bluetag.database import db
from bluetag.projects.models import Membership


def select_shared_project_ids(user_id: str) -> Select[str]:
    return select(Membership.project_id).filter_by(user_id=user_id, is_active=True)


def is_member(project_id: str, user_id: str) -> bool:
    statement = select_shared_project_ids(user_id).filter_by(project_id=project_id)
    return db.session.scalar(statement) is not None


def get_member_ids(project_ids: Collection[str]) -> dict[str, list[str]]:
    """Map each of project_ids to the ids of its current members."""
    statement = select(Membership.project_id, Membership.user_id).order_by(Membership.user_id)
    return query_active_memberships(statement, project_ids)


def get_member_session_ids(project_ids: Collection[str]) -> dict[str, list[str]]:
    """Map each of project_ids to the session ids of its current members."""
    statement = select(Membership.project_id, AuthSession.id).join(
        AuthSession, AuthSession.user_id == Membership.user_id
    )
    return query_active_memberships(statement, project_ids)


def query_active_memberships(
    statement: Select[str, str], project_ids: Collection[str]
) -> dict[str, list[str]]:
    """Run statement, which selects (project_id, value), on the active memberships."""
    if not project_ids:
        return {}
    values_by_project: dict[str, list[str]] = {project_id: [] for project_id in project_ids}
    for project_id, value in db.session.execute(
        statement.where(Membership.project_id.in_(project_ids), Membership.is_active)
    ):
        values_by_project[project_id].append(value)
    return values_by_project


def get_project_users(project_ids: Collection[str]) -> Sequence[User]:
    """Return the current and former members of project_ids, who include every author."""
    if not project_ids:
        return []
    statement = select(User).join(Membership).where(Membership.project_id.in_(project_ids))
    return db.session.scalars(statement.distinct()).all()
