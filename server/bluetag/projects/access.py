"""Queries on membership."""

from collections.abc import Collection, Sequence

from sqlalchemy import Select, select

from bluetag.auth.models import User
from bluetag.database import db
from bluetag.projects.models import Membership


def select_shared_project_ids(user_id: str) -> Select[str]:
    return select(Membership.project_id).filter_by(user_id=user_id, is_active=True)


def is_member(project_id: str, user_id: str) -> bool:
    statement = select_shared_project_ids(user_id).filter_by(project_id=project_id)
    return db.session.scalar(statement) is not None


def get_member_ids(project_ids: Collection[str]) -> dict[str, list[str]]:
    """Map each of project_ids to the ids of its current members."""
    if not project_ids:
        return {}
    member_ids: dict[str, list[str]] = {project_id: [] for project_id in project_ids}
    for project_id, user_id in db.session.execute(
        select(Membership.project_id, Membership.user_id)
        .where(Membership.project_id.in_(project_ids), Membership.is_active)
        .order_by(Membership.user_id)
    ):
        member_ids[project_id].append(user_id)
    return member_ids


def get_project_users(project_ids: Collection[str]) -> Sequence[User]:
    """Return the current and former members of project_ids, who include every author."""
    if not project_ids:
        return []
    statement = select(User).join(Membership).where(Membership.project_id.in_(project_ids))
    return db.session.scalars(statement.distinct()).all()
