"""Writes the results workbook, and copies the photos beside it."""

import shutil
from collections.abc import Mapping
from datetime import datetime, tzinfo
from pathlib import Path

from werkzeug.utils import secure_filename

from bluetag.checklists.models import Answer
from bluetag.checklists.results import ChecklistResult, QuestionResult
from bluetag.media.models import Photo
from bluetag.media.storage import get_photo_path
from bluetag.projects.models import Project
from bluetag.spreadsheets.sheet_writer import (
    EXCEL_MAX_LINK_COUNT,
    ExportValue,
    FileLink,
    SheetWriter,
    create_workbook,
)

WORKBOOK_NAME = "results.xlsx"
MAX_FILE_NAME_TAG_LENGTH = 60

# Each mapping gives a sheet's column titles and their widths in characters.
SUMMARY_COLUMNS = {"Bluetag results": 24, "Value": 60}
CHECKLIST_COLUMNS = {
    "Tag": 26,
    "Equipment": 36,
    "Type": 22,
    "Location": 14,
    "Checklist": 30,
    "Kind": 17,
    "Version": 10,
    "Status": 12,
    "Required answered": 13,
    "Required total": 13,
    "Answered No": 13,
    "Photos": 10,
    "Signed off by": 20,
    "Signed off at": 20,
    "Recorded at": 20,
    "Checklist ID": 40,
}
QUESTION_COLUMNS = {"Tag": 26, "Location": 14, "Checklist": 30, "Section": 20, "Question": 50}
ANSWER_COLUMNS = QUESTION_COLUMNS | {
    "Answer": 24,
    "Note": 40,
    "Photos": 10,
    "Answered by": 20,
    "Captured at": 20,
    "Received at": 20,
    "Note by": 20,
    "Note captured at": 20,
    "Note received at": 20,
    "Checklist status": 12,
    "Checklist ID": 40,
}
PHOTO_COLUMNS = QUESTION_COLUMNS | {
    "File": 44,
    "Taken by": 20,
    "Captured at": 20,
    "Received at": 20,
    "Checklist ID": 40,
}

STATUS_LABELS = {"open": "Open", "submitted_recorded": "Submitted"}
KIND_LABELS = {"checklist": "Checklist", "functional_test": "Functional test"}
CHOICE_LABELS = {"yes": "Yes", "no": "No", "na": "N/A"}
# The author, capture time and received time of a value or note that is absent or cleared.
EMPTY_ATTRIBUTION = (None, None, None)


def describe_question(result: ChecklistResult, item: QuestionResult) -> tuple[str, ...]:
    """Return the values of QUESTION_COLUMNS."""
    return (
        result.equipment.tag,
        result.equipment.location,
        result.template.title,
        item.section_title,
        item.question.text,
    )


class ResultsWriter:
    def __init__(self, directory: Path, user_names: Mapping[str, str], timezone: tzinfo) -> None:
        self.directory = directory
        self.user_names = user_names
        self.timezone = timezone
        self.submitted_count = 0
        self.missing_photo_count = 0
        self.workbook = create_workbook()
        self.summary = SheetWriter(self.workbook, "Summary", SUMMARY_COLUMNS, timezone)
        self.checklists = SheetWriter(self.workbook, "Checklists", CHECKLIST_COLUMNS, timezone)
        self.answers = SheetWriter(self.workbook, "Answers", ANSWER_COLUMNS, timezone)
        self.no_answers = SheetWriter(self.workbook, "No answers", ANSWER_COLUMNS, timezone)
        self.photos = SheetWriter(
            self.workbook, "Photos", PHOTO_COLUMNS, timezone, EXCEL_MAX_LINK_COUNT
        )

    def write_checklist(self, result: ChecklistResult) -> None:
        checklist, equipment = result.checklist, result.equipment
        required_items = [item for item in result.questions if item.question.required]
        self.submitted_count += checklist.is_submitted
        self.checklists.append_row(
            equipment.tag,
            equipment.name,
            equipment.equipment_type,
            equipment.location,
            result.template.title,
            KIND_LABELS[result.template.kind],
            result.template.version,
            STATUS_LABELS[checklist.status],
            sum(item.value is not None for item in required_items),
            len(required_items),
            sum(item.is_answered_no for item in result.questions),
            sum(len(item.photos) for item in result.questions),
            self.get_user_name(checklist.submitted_by),
            checklist.submitted_at_local,
            checklist.recorded_at_server,
            checklist.id,
        )
        for item in result.questions:
            self.write_answer(result, item)
            self.write_photos(result, item)

    def write_answer(self, result: ChecklistResult, item: QuestionResult) -> None:
        answer = item.answer
        if answer is None or not (answer.value or answer.note):
            return
        is_choice = item.question.type == "yes_no_na"
        values = (
            *describe_question(result, item),
            CHOICE_LABELS[answer.value] if is_choice and answer.value else answer.value,
            answer.note,
            len(item.photos),
            *self.get_value_attribution(answer),
            *self.get_note_attribution(answer),
            STATUS_LABELS[result.checklist.status],
            result.checklist.id,
        )
        self.answers.append_row(*values)
        if item.is_answered_no:
            self.no_answers.append_row(*values)

    def get_value_attribution(self, answer: Answer) -> tuple[ExportValue, ...]:
        if not answer.value:
            return EMPTY_ATTRIBUTION
        return self.get_user_name(answer.answered_by), answer.captured_at, answer.received_at

    def get_note_attribution(self, answer: Answer) -> tuple[ExportValue, ...]:
        if not answer.note:
            return EMPTY_ATTRIBUTION
        author_name = self.get_user_name(answer.note_author_id)
        return author_name, answer.note_captured_at, answer.note_received_at

    def write_photos(self, result: ChecklistResult, item: QuestionResult) -> None:
        for photo in item.photos:
            self.photos.append_row(
                *describe_question(result, item),
                self.copy_photo(photo, result.equipment.tag),
                self.get_user_name(photo.taken_by),
                photo.captured_at,
                photo.received_at,
                result.checklist.id,
            )

    def copy_photo(self, photo: Photo, tag: str) -> FileLink | str:
        source_path = get_photo_path(photo)
        if not source_path.exists():
            self.missing_photo_count += 1
            return "Missing on the server"
        stem = secure_filename(f"{self.photos.row_count + 1:05d}_{tag[:MAX_FILE_NAME_TAG_LENGTH]}")
        link = FileLink(f"photos/{stem}.jpg")
        destination = self.directory / link.relative_path
        destination.parent.mkdir(exist_ok=True)
        shutil.copyfile(source_path, destination)
        return link

    def get_user_name(self, user_id: str | None) -> str | None:
        return self.user_names[user_id] if user_id else None

    def save_workbook(self, project: Project, export_time: datetime) -> None:
        self.summary.append_row("Project", project.name)
        self.summary.append_row("Site", project.site)
        self.summary.append_row("Exported at", export_time)
        self.summary.append_row("Time zone", str(self.timezone))
        self.summary.append_row("Checklists", self.checklists.row_count)
        self.summary.append_row("Submitted", self.submitted_count)
        self.summary.append_row("Open", self.checklists.row_count - self.submitted_count)
        self.summary.append_row("Answers", self.answers.row_count)
        self.summary.append_row("No answers", self.no_answers.row_count)
        self.summary.append_row("Photos", self.photos.row_count)
        self.workbook.save(self.directory / WORKBOOK_NAME)
