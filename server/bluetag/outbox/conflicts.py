"""Decides between an incoming edit and the current revision of the same field."""

from dataclasses import dataclass
from datetime import datetime

from bluetag.checklists.models import Checklist
from bluetag.checklists.rejections import require_not_submitted
from bluetag.errors import ApiError


@dataclass(frozen=True)
class Revision:
    id: str
    content: str | None
    author_id: str
    captured_at: datetime
    received_at: datetime

    @property
    def effective_time(self) -> datetime:
        """A capture time in the future compares as the time at which it was received."""
        return min(self.captured_at, self.received_at)


def should_apply_edit(
    checklist: Checklist, current: Revision | None, edit: Revision, base_revision_id: str | None
) -> bool:
    """Return whether edit becomes the current revision, or raise its rejection.

    An edit that cannot be applied but equals the current content is not a conflict. It is
    accepted for the history only, and the result is False.
    """
    can_replace_current = (
        current is None
        or current.id == base_revision_id
        or edit.effective_time > current.effective_time
    )
    if can_replace_current and not checklist.is_submitted:
        return True
    if edit.content == (current.content if current else None):
        return False
    require_not_submitted(checklist)
    if current and current.author_id == edit.author_id:
        raise ApiError("newer_answer", "Newer answer from your other device")
    raise ApiError("newer_answer", "Newer answer by another team member")
