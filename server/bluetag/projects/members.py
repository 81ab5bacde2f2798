"""Adds and removes members. Each email parameter is an address normalized by the Email type."""

import secrets
from dataclasses import dataclass
from functools import partial
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from bluetag.auth.models import User
from bluetag.auth.schemas import AccountRecord
from bluetag.auth.sessions import get_session_ids
from bluetag.database import db, get_current_time
from bluetag.events import publish_project_changed
from bluetag.jobs import queue_task
from bluetag.projects.access import is_member
from bluetag.projects.locking import lock_project, lock_projects, mark_project_updated
from bluetag.projects.models import Membership, PendingInvitation, Project
from bluetag.projects.schemas import UpsertOutcome
from bluetag.projects.tasks import send_invitation
from bluetag.transactions import call_after_commit

CURSOR_KEY_BYTES = 6


@dataclass(frozen=True)
class MemberUpsert:
    account: AccountRecord
    outcome: UpsertOutcome


def lock_or_create_user(email: str, display_name: str) -> User:
    db.session.execute(
        insert(User)
        .values(id=str(uuid4()), email=email, display_name=display_name)
        .on_conflict_do_nothing()
    )
    statement = select(User).filter_by(email=email).with_for_update(key_share=True)
    return db.session.scalars(statement).one()


def invite_user(project: Project, user: User) -> None:
    cursor_key = secrets.token_hex(CURSOR_KEY_BYTES)
    db.session.merge(
        Membership(project_id=project.id, user_id=user.id, is_active=True, cursor_key=cursor_key)
    )
    mark_project_updated(project)
    invitation = PendingInvitation(
        project_id=project.id, user_id=user.id, created_at=get_current_time()
    )
    db.session.add(invitation)
    db.session.flush()
    call_after_commit(partial(queue_task, send_invitation, invitation.id))


def upsert_member(project_id: str, email: str, display_name: str) -> MemberUpsert:
    """Share the project with email. The outcome is "created" if an invitation is mailed."""
    user = lock_or_create_user(email, display_name)
    outcome: UpsertOutcome = "unchanged"
    if user.display_name != display_name:
        # An account has one name, which every project that it ever joined displays.
        joined_project_ids = db.session.scalars(
            select(Membership.project_id).filter_by(user_id=user.id)
        ).all()
        projects = lock_projects([project_id, *joined_project_ids])
        user.display_name = display_name
        for joined_project_id in joined_project_ids:
            mark_project_updated(projects[joined_project_id])
        outcome = "updated"
    project = lock_project(project_id)
    if not is_member(project_id, user.id):
        invite_user(project, user)
        outcome = "created"
    return MemberUpsert(AccountRecord.model_validate(user), outcome)


def remove_member(project_id: str, email: str) -> bool:
    """End the access of email to the project. Return False if it had none."""
    project = lock_project(project_id)
    membership = db.session.scalar(
        select(Membership)
        .join(User)
        .where(Membership.project_id == project_id, Membership.is_active, User.email == email)
    )
    if membership is None:
        return False
    membership.is_active = False
    mark_project_updated(project)
    session_ids = get_session_ids(membership.user_id)
    call_after_commit(partial(publish_project_changed, project_id, session_ids))
    return True
