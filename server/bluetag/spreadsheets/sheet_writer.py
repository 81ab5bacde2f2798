"""Streams formatted rows into a write-only workbook."""

import re
import textwrap
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime, tzinfo
from functools import lru_cache

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Alignment, Font, NamedStyle, PatternFill
from openpyxl.utils import get_column_letter

EXCEL_MAX_ROW_COUNT = 1_048_576
EXCEL_MAX_LINK_COUNT = 65_530
EXCEL_MAX_ROW_HEIGHT_POINTS = 409
LINE_HEIGHT_POINTS = 15
XML_ILLEGAL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
FORMULA_PREFIXES = ("=", "+", "-", "@")


@dataclass(frozen=True)
class FileLink:
    relative_path: str


ExportValue = str | int | datetime | FileLink | None


def create_workbook() -> Workbook:
    workbook = Workbook(write_only=True)
    body_font = Font("Calibri", 11)
    for style in (
        NamedStyle(
            "header", Font("Calibri", 11, bold=True, color="FFFFFF"), PatternFill("solid", "005CE6")
        ),
        NamedStyle("body", body_font),
        NamedStyle("time", body_font, number_format="yyyy-mm-dd hh:mm:ss"),
        NamedStyle("link", Font("Calibri", 11, underline="single", color="005CE6")),
    ):
        style.alignment = Alignment(horizontal="left", vertical="top", wrap_text=True)
        workbook.add_named_style(style)
    return workbook


# Tags, titles and questions repeat on many rows.
@lru_cache(maxsize=10_000)
def count_wrapped_lines(text: str, column_width: int) -> int:
    # A width counts digits, and capital letters are wider.
    line_length = int(column_width * 0.9)
    return sum(len(textwrap.wrap(line, line_length)) or 1 for line in text.splitlines())


def estimate_row_height(values: Iterable[ExportValue], widths: Iterable[int]) -> int:
    """Fit wrapped text, since not every spreadsheet program does so when it opens a file."""
    line_count = 1
    for value, width in zip(values, widths, strict=True):
        if isinstance(value, str):
            line_count = max(line_count, count_wrapped_lines(value, width))
    return min(line_count * LINE_HEIGHT_POINTS, EXCEL_MAX_ROW_HEIGHT_POINTS)


class SheetWriter:
    """Writes one table, which continues on a new sheet after max_row_count rows."""

    def __init__(
        self,
        workbook: Workbook,
        title: str,
        column_widths: Mapping[str, int],
        timezone: tzinfo,
        max_row_count: int = EXCEL_MAX_ROW_COUNT,
    ) -> None:
        self.workbook = workbook
        self.title = title
        self.column_widths = column_widths
        self.timezone = timezone
        self.rows_per_sheet = max_row_count - 1
        self.row_count = 0
        self.start_sheet(title)

    def start_sheet(self, title: str) -> None:
        self.sheet = self.workbook.create_sheet(title)
        for column, width in enumerate(self.column_widths.values(), start=1):
            self.sheet.column_dimensions[get_column_letter(column)].width = width
        self.sheet.freeze_panes = "B2"
        self.sheet.auto_filter.ref = f"A1:{get_column_letter(len(self.column_widths))}1"
        self.sheet.print_title_rows = "1:1"
        self.sheet.page_setup.orientation = "landscape"
        self.sheet.page_setup.fitToHeight = 0
        self.sheet.sheet_properties.pageSetUpPr.fitToPage = True
        self.sheet.row_dimensions[1].height = 2 * LINE_HEIGHT_POINTS
        self.sheet.append([self.create_text_cell(text, "header") for text in self.column_widths])

    def append_row(self, *values: ExportValue) -> None:
        sheet_index, row_index = divmod(self.row_count, self.rows_per_sheet)
        if sheet_index and not row_index:
            self.start_sheet(f"{self.title} {sheet_index + 1}")
        height = estimate_row_height(values, self.column_widths.values())
        self.sheet.row_dimensions[row_index + 2].height = height
        self.sheet.append([self.create_cell(value) for value in values])
        self.row_count += 1

    def create_cell(self, value: ExportValue) -> Cell | None:
        if value is None:
            return None
        if isinstance(value, str):
            return self.create_text_cell(value, "body")
        if isinstance(value, FileLink):
            cell = self.create_text_cell(value.relative_path, "link")
            cell.hyperlink = value.relative_path
        elif isinstance(value, datetime):
            cell = WriteOnlyCell(self.sheet, value.astimezone(self.timezone).replace(tzinfo=None))
            cell.style = "time"
        else:
            cell = WriteOnlyCell(self.sheet, value)
            cell.style = "body"
        return cell

    def create_text_cell(self, text: str, style: str) -> Cell:
        cell = WriteOnlyCell(self.sheet, XML_ILLEGAL_CHARACTER_PATTERN.sub("\ufffd", text))
        cell.style = style
        # The type keeps "=1+1" text when the file opens, and the prefix when the cell is edited.
        cell.data_type = "s"
        cell.quotePrefix = text.startswith(FORMULA_PREFIXES)
        return cell
