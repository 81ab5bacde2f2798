from collections.abc import Sequence
from pathlib import Path

from bluetag.spreadsheets.csv_reader import read_csv_table
from bluetag.spreadsheets.errors import SpreadsheetError
from bluetag.spreadsheets.headers import Layout
from bluetag.spreadsheets.limits import MAX_FILE_BYTES, MEGABYTE
from bluetag.spreadsheets.table import Table
from bluetag.spreadsheets.xlsx_reader import read_xlsx_table

ZIP_SIGNATURE = b"PK\x03\x04"
UNSUPPORTED_FORMATS_BY_SIGNATURE = {
    b"%PDF-": "a PDF document",
    b"\xd0\xcf\x11\xe0": "an Excel 97-2003 (.xls) or password-protected workbook",
}


def read_table(path: Path, layouts: Sequence[Layout], sheet_name: str | None = None) -> Table:
    """Read a CSV or XLSX file. The content decides the format, not the file extension."""
    with path.open("rb") as file:
        content = file.read(MAX_FILE_BYTES + 1)
    if not content:
        raise SpreadsheetError("the file is empty")
    if len(content) > MAX_FILE_BYTES:
        raise SpreadsheetError(
            f"the file is larger than {MAX_FILE_BYTES // MEGABYTE} MB; split it into smaller files"
        )
    for signature, description in UNSUPPORTED_FORMATS_BY_SIGNATURE.items():
        if content.startswith(signature):
            raise SpreadsheetError(f"the file is {description}; save the list as plain XLSX or CSV")

    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx_table(content, layouts, sheet_name)
    return read_csv_table(content, layouts)
