from collections.abc import Sequence

from sqlalchemy import select

from bluetag.database import db
from bluetag.projects.models import Membership, Project
from bluetag.projects.service import get_project
from bluetag.sync.changes import (
    MAX_PAGE_ROW_COUNT,
    ChangeRange,
    count_changes,
    get_next_range,
    read_changes,
)
from bluetag.sync.cursor import Cursor, decode_cursor, encode_cursor
from bluetag.sync.schemas import ChangePage, ChangeSet, RowCounts, SyncPage
from bluetag.transactions import begin_snapshot

ZERO_ROW_COUNTS = RowCounts.model_validate(dict.fromkeys(RowCounts.model_fields, 0))


def plan_page_ranges(user_id: str, cursor: Cursor) -> dict[str, ChangeRange]:
    """Divide one page among the user's projects. Each key is a membership's cursor key."""
    ranges = {}
    capacity = MAX_PAGE_ROW_COUNT
    for cursor_key, project in db.session.execute(
        select(Membership.cursor_key, Project)
        .join(Project)
        .where(Membership.user_id == user_id, Membership.is_active)
        .order_by(Project.id)
    ):
        ranges[cursor_key] = get_next_range(project, cursor.positions.get(cursor_key, 0), capacity)
        capacity -= ranges[cursor_key].size
    return ranges


def estimate_remaining_rows(
    previous: RowCounts | None, changes: ChangeSet, remainders: Sequence[ChangeRange]
) -> RowCounts:
    """Subtract changes from the previous counts, and count again only if they are stale."""
    if previous:
        counts = {name: count - len(getattr(changes, name)) for name, count in previous}
        if min(counts.values()) >= 0 and any(counts.values()):
            return RowCounts(**counts)
    return count_changes(remainders)


def read_sync_page(user_id: str, since: str) -> SyncPage:
    cursor = decode_cursor(since)
    begin_snapshot()
    ranges = plan_page_ranges(user_id, cursor)
    changes = read_changes(list(ranges.values()))
    remainders = [change_range.get_remainder() for change_range in ranges.values()]
    has_more = any(remainder.size for remainder in remainders)
    remaining = estimate_remaining_rows(cursor.remaining, changes, remainders) if has_more else None
    positions = {cursor_key: change_range.end for cursor_key, change_range in ranges.items()}
    return SyncPage(
        **dict(changes),
        cursor=encode_cursor(Cursor(positions=positions, remaining=remaining)),
        has_more=has_more,
        remaining_row_counts=remaining or ZERO_ROW_COUNTS,
        project_ids=[change_range.project.id for change_range in ranges.values()],
    )


def read_project_page(project_id: str, since: str) -> ChangePage:
    """Read one project's changes without a membership, for the integration API."""
    position = decode_cursor(since).positions.get(project_id, 0)
    begin_snapshot()
    change_range = get_next_range(get_project(project_id), position, MAX_PAGE_ROW_COUNT)
    return ChangePage(
        **dict(read_changes([change_range])),
        cursor=encode_cursor(Cursor(positions={project_id: change_range.end})),
        has_more=change_range.get_remainder().size > 0,
    )
