import re
from collections.abc import Iterator

from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.utils.escape import unescape
from openpyxl.worksheet.worksheet import Worksheet

from bluetag.spreadsheets.cells import (
    CellValue,
    InvalidCell,
    create_converted_cell,
    parse_cell_text,
)
from bluetag.spreadsheets.xlsx_structure import SheetStructure

FIXED_DIGITS_FORMAT_PATTERN = re.compile(r"0+(?:\.(0+))?")
# Scientific notation, a percentage, a fraction or literal text: the display is not the number.
TRANSFORMING_FORMAT_PATTERN = re.compile(r'[Ee][+-]|[%/"]|\\\S|0-0')

UNCALCULATED_CELL = InvalidCell(
    "contains a formula without a stored result; open the workbook in Excel and save it"
)


def read_sheet_rows(sheet: Worksheet, structure: SheetStructure) -> Iterator[list[CellValue]]:
    """Yield every row from row 1. A merged cell's value repeats in its non-empty rows."""
    last_rows_by_origin = {
        (merged_range.min_row, merged_range.min_col): merged_range.max_row
        for merged_range in structure.merged_ranges
    }
    merges_by_column: dict[int, tuple[int, CellValue]] = {}

    for row_number, cells in enumerate(sheet.iter_rows(), start=1):
        values = {column: read_cell(cell, structure) for column, cell in enumerate(cells, start=1)}
        for column, value in values.items():
            if last_row := last_rows_by_origin.get((row_number, column)):
                merges_by_column[column] = (last_row, value)
        for column, (last_row, value) in merges_by_column.items():
            if row_number <= last_row and any(values.values()):
                values[column] = value
        yield [values.get(column, "") for column in range(1, max(values, default=0) + 1)]


def read_cell(cell: object, structure: SheetStructure) -> CellValue:
    if not isinstance(cell, ReadOnlyCell):
        return ""
    if cell.value is None:
        return UNCALCULATED_CELL if cell.coordinate in structure.uncalculated_coordinates else ""
    if cell.data_type == "d":
        return create_converted_cell("a date")
    if cell.data_type == "n":
        return read_number(cell)
    return parse_cell_text(unescape(str(cell.value)))


def read_number(cell: ReadOnlyCell) -> CellValue:
    """Keep the zeros that Excel displays, as in tag 007 or room 1.10."""
    positive_format = (cell.number_format or "").partition(";")[0]
    if TRANSFORMING_FORMAT_PATTERN.search(positive_format):
        return create_converted_cell(f"a number in the format {positive_format}")
    if match := FIXED_DIGITS_FORMAT_PATTERN.fullmatch(positive_format):
        width, decimal_count = len(match[0]), len(match[1] or "")
        return format(cell.value, f"0{width}.{decimal_count}f")
    return str(cell.value) if isinstance(cell.value, int) else format(cell.value, ".15g")
