"""Reads and counts the rows in ranges of change numbers.

No two rows of a project share a change number, so a range of N numbers holds at most N rows.
Each table is read with one bounded index scan, however large the project is.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Select, and_, false, func, or_, select

from bluetag.checklist_templates.models import ProjectTemplate, TemplateVersion
from bluetag.checklists.models import Answer, Checklist
from bluetag.database import db
from bluetag.media.models import Photo, ProjectReferenceImage, ReferenceImage
from bluetag.projects.access import get_project_users
from bluetag.projects.models import Equipment, Project, ProjectRow
from bluetag.projects.service import build_project_records
from bluetag.sync.schemas import ChangeSet, RowCounts

MAX_PAGE_ROW_COUNT = 2000

# For each list of a page: the table that holds its change numbers, and the query for its rows.
ROW_SOURCES: dict[str, tuple[type[ProjectRow], Select[Any]]] = {
    "equipment": (Equipment, select(Equipment.__table__)),
    "templates": (ProjectTemplate, select(TemplateVersion.__table__).join(ProjectTemplate)),
    "reference_images": (
        ProjectReferenceImage,
        select(ReferenceImage.__table__).join(ProjectReferenceImage),
    ),
    "checklists": (Checklist, select(Checklist.__table__)),
    "answers": (Answer, select(Answer.__table__)),
    "photos": (Photo, select(Photo.__table__)),
}


@dataclass(frozen=True)
class ChangeRange:
    """The change numbers of project above start, up to and including end."""

    project: Project
    start: int
    end: int

    @property
    def size(self) -> int:
        return self.end - self.start

    @property
    def has_project_record(self) -> bool:
        return self.start < self.project.change_number <= self.end

    def get_remainder(self) -> "ChangeRange":
        return ChangeRange(self.project, self.end, self.project.change_counter)


def get_next_range(project: Project, position: int, max_size: int) -> ChangeRange:
    # A position ahead of the counter means that the database was restored from a backup.
    start = position if position <= project.change_counter else 0
    return ChangeRange(project, start, min(start + max_size, project.change_counter))


def build_row_queries(ranges: Sequence[ChangeRange]) -> dict[str, Select[Any]]:
    queries = {}
    for name, (model, query) in ROW_SOURCES.items():
        conditions = (
            and_(
                model.project_id == change_range.project.id,
                model.change_number > change_range.start,
                model.change_number <= change_range.end,
            )
            for change_range in ranges
            if change_range.size
        )
        queries[name] = query.where(or_(false(), *conditions))
    return queries


def read_changes(ranges: Sequence[ChangeRange]) -> ChangeSet:
    if not any(change_range.size for change_range in ranges):
        return ChangeSet.model_validate({name: [] for name in ChangeSet.model_fields})
    projects = [item.project for item in ranges if item.has_project_record]
    users = get_project_users([project.id for project in projects])
    rows = {
        name: [dict(row) for row in db.session.execute(query).mappings()]
        for name, query in build_row_queries(ranges).items()
    }
    return ChangeSet.model_validate(
        {"projects": build_project_records(projects), "users": users, **rows}
    )


def count_changes(ranges: Sequence[ChangeRange]) -> RowCounts:
    counts = {
        name: db.session.scalars(select(func.count()).select_from(query.subquery())).one()
        for name, query in build_row_queries(ranges).items()
    }
    return RowCounts(projects=sum(item.has_project_record for item in ranges), **counts)
