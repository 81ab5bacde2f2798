"""The commit that ends each route and command, and the side effects that wait for it."""

from collections.abc import Callable
from dataclasses import dataclass, field

from sqlalchemy import event
from sqlalchemy.orm import Session

from bluetag.database import db
from bluetag.events import publish_project_changed
from bluetag.projects.access import get_member_session_ids


@dataclass
class PendingEffects:
    changed_project_ids: set[str] = field(default_factory=set)
    callbacks: list[Callable[[], object]] = field(default_factory=list)


def get_pending_effects() -> PendingEffects:
    effects: PendingEffects = db.session.info.setdefault(PendingEffects, PendingEffects())
    return effects


@event.listens_for(db.session, "after_commit")
@event.listens_for(db.session, "after_rollback")
def clear_pending_effects(session: Session) -> None:
    session.info.pop(PendingEffects, None)


def call_after_commit(callback: Callable[[], object]) -> None:
    get_pending_effects().callbacks.append(callback)


def begin_snapshot() -> None:
    """Start a transaction whose queries all see the same committed state."""
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def commit_changes() -> None:
    """Commit, then publish project_changed and queue tasks. A Redis outage does not raise."""
    effects = get_pending_effects()
    # The project locks are still held, so these are the members as of the commit.
    session_ids_by_project = get_member_session_ids(effects.changed_project_ids)
    db.session.commit()
    for project_id, session_ids in session_ids_by_project.items():
        publish_project_changed(project_id, session_ids)
    for callback in effects.callbacks:
        callback()
