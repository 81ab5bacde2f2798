"""Reads a project's checklists with their answers and photos, in report order."""

import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from sqlalchemy import select

from bluetag.checklist_templates.schemas import QuestionRecord, TemplateRecord
from bluetag.checklist_templates.service import get_templates
from bluetag.checklists.models import Answer, Checklist
from bluetag.database import db
from bluetag.media.models import Photo
from bluetag.projects.bulk import match_any
from bluetag.projects.models import Equipment


@dataclass(frozen=True)
class QuestionResult:
    section_title: str
    question: QuestionRecord
    answer: Answer | None
    photos: Sequence[Photo]

    @property
    def value(self) -> str | None:
        return self.answer.value if self.answer else None

    @property
    def is_answered_no(self) -> bool:
        return self.question.type == "yes_no_na" and self.value == "no"


@dataclass(frozen=True)
class ChecklistResult:
    checklist: Checklist
    equipment: Equipment
    template: TemplateRecord
    questions: Sequence[QuestionResult]


def get_natural_sort_key(tag: str) -> list[str | int]:
    """Return a key that sorts VAV-2 before VAV-10."""
    parts = re.split(r"([0-9]+)", tag.casefold())
    return [int(part) if index % 2 else part for index, part in enumerate(parts)]


def get_sorted_checklist_ids(project_id: str) -> list[str]:
    rows = db.session.execute(
        select(Checklist.id, Equipment.tag)
        .join(Equipment)
        .where(Checklist.project_id == project_id, ~Checklist.deleted)
        .order_by(Checklist.template_id, Checklist.id)
    )
    return [row.id for row in sorted(rows, key=lambda row: get_natural_sort_key(row.tag))]


def read_results(checklist_ids: Sequence[str]) -> Iterator[ChecklistResult]:
    """Yield one result per id, in the order of checklist_ids."""
    rows = db.session.execute(
        select(Checklist, Equipment).join(Equipment).where(match_any(Checklist.id, checklist_ids))
    ).all()
    rows_by_id = {checklist.id: (checklist, equipment) for checklist, equipment in rows}
    templates = get_templates({(item.template_id, item.template_version) for item, _ in rows})
    answers = {
        (answer.checklist_id, answer.question_id): answer
        for answer in db.session.scalars(
            select(Answer).where(match_any(Answer.checklist_id, checklist_ids))
        )
    }
    photos = defaultdict(list)
    for photo in db.session.scalars(
        select(Photo)
        .where(match_any(Photo.checklist_id, checklist_ids), ~Photo.deleted)
        .order_by(Photo.captured_at, Photo.id)
    ):
        photos[photo.checklist_id, photo.question_id].append(photo)

    for checklist_id in checklist_ids:
        checklist, equipment = rows_by_id[checklist_id]
        template = templates[checklist.template_id, checklist.template_version]
        questions = [
            QuestionResult(
                section.title,
                question,
                answers.get((checklist_id, question.id)),
                photos.get((checklist_id, question.id), []),
            )
            for section in template.sections
            for question in section.questions
        ]
        yield ChecklistResult(checklist, equipment, template, questions)
