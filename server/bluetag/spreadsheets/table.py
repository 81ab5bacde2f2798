from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import TypeVar

from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_snake

from bluetag.spreadsheets.cells import CellValue, InvalidCell
from bluetag.spreadsheets.errors import SpreadsheetError
from bluetag.spreadsheets.headers import Header, check_header
from bluetag.spreadsheets.limits import check_row_count
from bluetag.spreadsheets.progress import show_progress

SchemaT = TypeVar("SchemaT", bound=BaseModel)


@dataclass(frozen=True)
class Row:
    header: Header
    number: int
    cells: Sequence[CellValue]

    def get_text(self, field: str) -> str:
        """Return the field's text, or an empty string if the file has no such column."""
        index = self.header.column_indexes.get(field)
        if index is None or index >= len(self.cells):
            return ""
        cell = self.cells[index]
        if isinstance(cell, InvalidCell):
            raise self.create_error(field, cell.reason)
        return cell

    def get_required_text(self, field: str) -> str:
        text = self.get_text(field)
        if not text:
            raise self.create_error(field, "is empty")
        return text

    def validate_values(self, schema: type[SchemaT], **values: object) -> SchemaT:
        """Apply an API schema, and report a violation at the column of the same field."""
        try:
            return schema(**values)
        except ValidationError as error:
            details = error.errors()[0]
            raise self.create_error(to_snake(str(details["loc"][0])), details["msg"]) from error

    def create_error(self, field: str, reason: str) -> SpreadsheetError:
        column = self.header.describe_column(field)
        return SpreadsheetError(f"row {self.number}, {column}: {reason}")


@dataclass(frozen=True)
class Table:
    header: Header
    rows: Sequence[Row]


def build_table(header: Header, sheet_rows: Iterable[Sequence[CellValue]]) -> Table:
    """Collect the rows below `header`, except empty rows and repeats of the header."""
    check_header(header)
    rows: list[Row] = []
    for number, cells in enumerate(show_progress(sheet_rows, "Reading rows"), start=1):
        if number > header.row_number and has_data(header, cells):
            rows.append(Row(header, number, cells))
            check_row_count(len(rows))
    if not rows:
        raise SpreadsheetError(f"there are no rows below the header in row {header.row_number}")
    return Table(header, rows)


def has_data(header: Header, cells: Sequence[CellValue]) -> bool:
    return cells != header.titles and any(
        cells[index] for index in header.column_indexes.values() if index < len(cells)
    )
