"""Finds the header row below any title rows, and maps its columns to fields."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from itertools import islice

from openpyxl.utils import get_column_letter

from bluetag.spreadsheets.cells import CellValue, get_keyword
from bluetag.spreadsheets.errors import SpreadsheetError
from bluetag.spreadsheets.limits import MAX_HEADER_ROW_NUMBER


@dataclass(frozen=True)
class Layout:
    """The accepted column titles of each field, in order of preference."""

    titles_by_field: Mapping[str, Sequence[str]]
    required_fields: Sequence[str]


@dataclass(frozen=True)
class Header:
    layout: Layout
    row_number: int
    titles: Sequence[str]
    column_indexes: Mapping[str, int]

    @property
    def missing_fields(self) -> list[str]:
        return [field for field in self.layout.required_fields if field not in self.column_indexes]

    @property
    def match_score(self) -> tuple[bool, int]:
        return not self.missing_fields, len(self.column_indexes)

    @property
    def ignored_titles(self) -> list[str]:
        used_indexes = set(self.column_indexes.values())
        return [
            title for index, title in enumerate(self.titles) if title and index not in used_indexes
        ]

    def describe_column(self, field: str) -> str:
        index = self.column_indexes[field]
        return f"column {get_column_letter(index + 1)} ({self.titles[index]})"


def find_header(rows: Iterable[Sequence[CellValue]], layouts: Sequence[Layout]) -> Header:
    """Return the best match, which may be incomplete.

    layouts runs from the most specific to the most general. The earlier row and layout win a tie.
    """
    candidates = (
        match_header(cells, row_number, layout)
        for row_number, cells in enumerate(islice(rows, MAX_HEADER_ROW_NUMBER), start=1)
        for layout in layouts
    )
    return max(
        (header for header in candidates if header.column_indexes),
        key=lambda header: header.match_score,
        default=Header(layouts[-1], row_number=0, titles=[], column_indexes={}),
    )


def check_header(header: Header) -> None:
    titles_by_field = header.layout.titles_by_field
    if not header.column_indexes:
        expected_titles = ", ".join(titles[0] for titles in titles_by_field.values())
        raise SpreadsheetError(
            f"no header in the first {MAX_HEADER_ROW_NUMBER} rows; "
            f"expected the columns {expected_titles}"
        )
    if header.missing_fields:
        raise SpreadsheetError(
            "\n".join(
                f"row {header.row_number}: the header has no {titles_by_field[field][0]} column; "
                f"accepted titles: {', '.join(titles_by_field[field])}"
                for field in header.missing_fields
            )
        )
    keys = [get_keyword(title) for title in header.titles]
    for field, index in header.column_indexes.items():
        if keys.count(keys[index]) > 1:
            raise SpreadsheetError(
                f"row {header.row_number}, {header.describe_column(field)}: "
                "another column has the same title; rename or delete one"
            )


def match_header(cells: Sequence[CellValue], row_number: int, layout: Layout) -> Header:
    titles = [cell if isinstance(cell, str) else "" for cell in cells]
    keys = [get_keyword(title) for title in titles]
    column_indexes = {}
    for field, accepted_titles in layout.titles_by_field.items():
        for key in map(get_keyword, accepted_titles):
            if key in keys:
                column_indexes[field] = keys.index(key)
                break
    return Header(layout, row_number, titles, column_indexes)
