from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from bluetag.auth.models import User
from bluetag.database import Model


class OutboxOutcome(Model):
    """The decision on an item, which every replay of its id receives again."""

    __tablename__ = "outbox_outcomes"

    user_id: Mapped[str] = mapped_column(ForeignKey(User.id), primary_key=True)
    item_id: Mapped[str] = mapped_column(primary_key=True)
    # Both are null for an accepted item.
    rejection_code: Mapped[str | None]
    rejection_reason: Mapped[str | None]
