from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from bluetag.spreadsheets.errors import SpreadsheetError
from bluetag.spreadsheets.limits import (
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
    MAX_UNCOMPRESSED_BYTES,
    MEGABYTE,
)
from tests.factories import build_image
from tests.spreadsheets.files import (
    build_equipment_workbook,
    read_equipment,
    replace_sheet_xml,
    save_workbook,
    write_csv,
)


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(b"", "the file is empty", id="empty"),
        pytest.param(b"%PDF-1.7\n", "is a PDF document", id="pdf"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "Excel 97-2003", id="xls"),
        pytest.param(b"PK\x03\x04\x14\x00", "damaged or is not an XLSX", id="truncated xlsx"),
        pytest.param(build_image(), "not UTF-8, UTF-16 or Windows-1252", id="jpeg"),
        pytest.param(b"P-1,Pump\n", "expected the columns Tag, Name", id="no header"),
        pytest.param(b"Tag,Type\n", "no rows below the header", id="no rows"),
        pytest.param(b"Tag,Name\nP-1,Pump\n", "no Equipment Type column", id="missing column"),
        pytest.param(b"Tag,Type,Type\nP-1,A,B\n", "same title", id="duplicate column"),
    ],
)
def test_error_names_cause(tmp_path, content, expected):
    path = tmp_path / "input.xlsx"
    path.write_bytes(content)

    with pytest.raises(SpreadsheetError, match=expected):
        read_equipment(path)


def test_other_zip_format_is_rejected(tmp_path):
    path = tmp_path / "input.ods"
    with ZipFile(path, "w") as archive:
        archive.writestr("content.xml", "<document/>")

    with pytest.raises(SpreadsheetError, match="is not an XLSX workbook"):
        read_equipment(path)


def test_file_over_size_limit_is_rejected(tmp_path):
    path = tmp_path / "input.csv"
    with path.open("wb") as file:
        file.truncate(MAX_FILE_BYTES + 1)

    with pytest.raises(SpreadsheetError, match="larger than 50 MB"):
        read_equipment(path)


def test_workbook_over_uncompressed_limit_is_rejected(tmp_path):
    path = save_workbook(tmp_path, build_equipment_workbook())
    with (
        ZipFile(path, "a", ZIP_DEFLATED, compresslevel=1) as archive,
        archive.open("xl/worksheets/sheet2.xml", "w") as entry,
    ):
        for _ in range(MAX_UNCOMPRESSED_BYTES // MEGABYTE):
            entry.write(bytes(MEGABYTE))

    with pytest.raises(SpreadsheetError, match="when uncompressed"):
        read_equipment(path)


def test_csv_over_row_limit_is_rejected(tmp_path):
    path = write_csv(tmp_path, "Tag,Type", *["P-1,Pump"] * (MAX_ROW_COUNT + 1))

    with pytest.raises(SpreadsheetError, match="more than 100,000 rows"):
        read_equipment(path)


def test_sheet_over_row_limit_is_rejected(tmp_path):
    path = save_workbook(tmp_path, build_equipment_workbook())
    rows_xml = "<row><c><v>1</v></c></row>" * MAX_ROW_COUNT * 2
    replace_sheet_xml(path, "</sheetData>", f"{rows_xml}</sheetData>")

    with pytest.raises(SpreadsheetError, match="more than 100,000 rows"):
        read_equipment(path)
