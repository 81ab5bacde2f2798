from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from bluetag.auth.models import User
from bluetag.database import Model


class Project(Model):
    __tablename__ = "projects"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    site: Mapped[str]
    updated_at: Mapped[datetime]
    # The number of the last change to this row or to the member list.
    change_number: Mapped[int] = mapped_column(BigInteger)
    # The highest change number of any row in the project.
    change_counter: Mapped[int] = mapped_column(BigInteger)


class ProjectRow(Model):
    """A row that devices pull. Each write gives it the project's next change number."""

    __abstract__ = True

    project_id: Mapped[str] = mapped_column(ForeignKey("projects.id"))
    change_number: Mapped[int] = mapped_column(BigInteger)


def create_change_index() -> Index:
    return Index(None, "project_id", "change_number")


class Equipment(ProjectRow):
    __tablename__ = "equipment"
    __table_args__ = (create_change_index(),)

    id: Mapped[str] = mapped_column(primary_key=True)
    tag: Mapped[str]
    name: Mapped[str]
    equipment_type: Mapped[str]
    location: Mapped[str]


class Membership(Model):
    """A removed member keeps an inactive row, so that devices can still name that author."""

    __tablename__ = "memberships"

    project_id: Mapped[str] = mapped_column(ForeignKey(Project.id), primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey(User.id), primary_key=True, index=True)
    is_active: Mapped[bool]
    # Names the project in this user's cursors. Each invitation replaces it, which restarts
    # the pull from zero.
    cursor_key: Mapped[str]


class PendingInvitation(Model):
    """An unsent invitation. The row persists through an outage of Redis or the SMTP server."""

    __tablename__ = "pending_invitations"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    project_id: Mapped[str] = mapped_column(ForeignKey(Project.id))
    user_id: Mapped[str] = mapped_column(ForeignKey(User.id))
    created_at: Mapped[datetime]
