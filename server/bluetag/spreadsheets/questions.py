"""Parses a template's sheet: one question per row, in display order."""

import hashlib
from collections import Counter
from collections.abc import Callable, Mapping
from typing import TypeVar

from bluetag.checklist_templates.schemas import QuestionInput, QuestionType
from bluetag.schemas import ApiModel, Label
from bluetag.spreadsheets.cells import get_keyword, get_match_key
from bluetag.spreadsheets.errors import SpreadsheetError, parse_rows
from bluetag.spreadsheets.headers import Layout
from bluetag.spreadsheets.table import Row, Table

QUESTION_LAYOUT = Layout(
    {
        "section": ["Section", "Section Title", "Section Name", "Category", "Group"],
        "text": ["Question", "Question Text", "Checklist Item", "Description"],
        "type": ["Type", "Question Type", "Answer Type", "Response Type"],
        "required": ["Required", "Required (Y/N)", "Required (Yes/No)", "Is Required", "Mandatory"],
        "reference_image_ids": ["Reference Image", "Reference Images", "Image", "Images"],
    },
    required_fields=["text"],
)

DEFAULT_SECTION_TITLE = "General"
TYPES_BY_KEYWORD: dict[str, QuestionType] = {
    **dict.fromkeys(["yesnona", "yesno", "ynna", "yn", "passfail", "passfailna"], "yes_no_na"),
    **dict.fromkeys(["text", "freetext", "number", "numeric", "reading"], "text"),
}
BOOLEANS_BY_KEYWORD = {
    **dict.fromkeys(["yes", "y", "true", "1", "required", "mandatory"], True),
    **dict.fromkeys(["no", "n", "false", "0", "optional"], False),
}
# Beside check marks, an x means the opposite, so a column can use only one of these sets.
CHECK_MARK_SETS = ({"x", "X"}, {"✓", "✔"})

ValueT = TypeVar("ValueT")


class SectionHeading(ApiModel):
    section: Label


class QuestionParser:
    """Groups rows into sections. A row with an empty section continues the one above it.

    An id is derived from the text and its occurrence within the section, so it survives an edit
    of any other row. load_image takes a path from a cell and returns a reference image id.
    """

    def __init__(self, table: Table, load_image: Callable[[str], str]) -> None:
        self.table = table
        self.load_image = load_image
        self.required_texts = {row.get_text("required") for row in table.rows} - {""}
        self.occurrence_counts: Counter[str] = Counter()
        self.sections: list[dict[str, object]] = []
        self.start_section(DEFAULT_SECTION_TITLE)

    def parse_sections(self) -> list[dict[str, object]]:
        """Return the sections field of a TemplateInput."""
        parse_rows(self.table.rows, self.parse_row)
        sections = [section for section in self.sections if section["questions"]]
        if not sections:
            raise SpreadsheetError(f"{self.table.header.describe_column('text')} is empty")
        return sections

    def start_section(self, title: str) -> None:
        self.section_id = self.create_id("section", title)
        self.section_title = title
        self.questions: list[QuestionInput] = []
        self.sections.append({"id": self.section_id, "title": title, "questions": self.questions})

    def parse_row(self, row: Row) -> None:
        title = row.get_text("section")
        if title and get_match_key(title) != get_match_key(self.section_title):
            self.start_section(row.validate_values(SectionHeading, section=title).section)
        if any(row.get_text(field) for field in row.header.column_indexes if field != "section"):
            self.questions.append(self.parse_question(row))

    def parse_question(self, row: Row) -> QuestionInput:
        text = row.get_required_text("text")
        return row.validate_values(
            QuestionInput,
            id=self.create_id(self.section_id, text),
            text=text,
            type=parse_type(row),
            required=self.parse_required(row),
            reference_image_ids=self.load_images(row),
        )

    def parse_required(self, row: Row) -> bool:
        if not self.required_texts:
            return True
        # Only in a column of check marks does an empty cell have a clear meaning.
        if any(self.required_texts <= check_marks for check_marks in CHECK_MARK_SETS):
            return bool(row.get_text("required"))
        return parse_keyword(row, "required", BOOLEANS_BY_KEYWORD, "Yes or No")

    def load_images(self, row: Row) -> list[str]:
        paths = filter(None, map(str.strip, row.get_text("reference_image_ids").split(";")))
        try:
            return list(dict.fromkeys(map(self.load_image, paths)))
        except SpreadsheetError as error:
            raise row.create_error("reference_image_ids", str(error)) from error

    def create_id(self, scope: str, text: str) -> str:
        key = f"{scope}:{get_match_key(text)}"
        self.occurrence_counts[key] += 1
        return hashlib.sha256(f"{self.occurrence_counts[key]}:{key}".encode()).hexdigest()[:16]


def parse_type(row: Row) -> QuestionType:
    if not row.get_text("type"):
        return "yes_no_na"
    return parse_keyword(row, "type", TYPES_BY_KEYWORD, "Yes/No/NA or Text")


def parse_keyword(row: Row, field: str, values: Mapping[str, ValueT], expected: str) -> ValueT:
    text = row.get_text(field)
    if get_keyword(text) not in values:
        raise row.create_error(field, f'expected {expected}, found "{text}"')
    return values[get_keyword(text)]
