import io
import warnings
import zlib
from collections.abc import Mapping, Sequence
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile

from openpyxl.reader.excel import ExcelReader

from bluetag.spreadsheets.cells import get_match_key
from bluetag.spreadsheets.errors import SpreadsheetError
from bluetag.spreadsheets.headers import Header, Layout, find_header
from bluetag.spreadsheets.limits import MAX_UNCOMPRESSED_BYTES, MEGABYTE
from bluetag.spreadsheets.table import Table, build_table
from bluetag.spreadsheets.xlsx_cells import read_sheet_rows
from bluetag.spreadsheets.xlsx_structure import read_sheet_structure

COBIE_SHEET_NAME = "Component"
COBIE_SHEET_NAMES = {"Facility", "Type", COBIE_SHEET_NAME}

# openpyxl has no exception type of its own for a malformed workbook.
MALFORMED_WORKBOOK_ERRORS = (
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    ParseError,
    RuntimeError,
    TypeError,
    ValueError,
    zlib.error,
)


def read_xlsx_table(content: bytes, layouts: Sequence[Layout], sheet_name: str | None) -> Table:
    try:
        # openpyxl warns about features that it would drop on saving; nothing is saved here.
        with warnings.catch_warnings(action="ignore", category=UserWarning):
            return read_workbook(content, layouts, sheet_name)
    except MALFORMED_WORKBOOK_ERRORS as error:
        raise SpreadsheetError(
            "the file is damaged or is not an XLSX workbook; save it again as XLSX or CSV"
        ) from error


def read_workbook(content: bytes, layouts: Sequence[Layout], sheet_name: str | None) -> Table:
    # Unlike load_workbook, the reader lets the limits be checked before the cell text is loaded.
    reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    if sum(entry.file_size for entry in reader.archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
        raise SpreadsheetError(
            f"the workbook is larger than {MAX_UNCOMPRESSED_BYTES // MEGABYTE} MB when "
            "uncompressed; save the sheet that you need as a file of its own"
        )
    structures = {}
    for name, entry_path in find_candidate_sheets(reader, sheet_name).items():
        with reader.archive.open(entry_path) as sheet_xml:
            structures[name] = read_sheet_structure(sheet_xml)

    reader.read()
    for name in structures:
        # Some exporters declare a smaller range than they fill.
        reader.wb[name].reset_dimensions()
    headers = {
        name: find_header(read_sheet_rows(reader.wb[name], structure), layouts)
        for name, structure in structures.items()
    }
    name = select_sheet(headers)
    return build_table(headers[name], read_sheet_rows(reader.wb[name], structures[name]))


def find_candidate_sheets(reader: ExcelReader, sheet_name: str | None) -> dict[str, str]:
    """Return the archive path of each sheet that may hold the table, by sheet name."""
    reader.read_manifest()
    reader.read_workbook()
    paths = {
        sheet.name: relationship.target
        for sheet, relationship in reader.parser.find_sheets()
        if sheet.state == "visible" and relationship.Type.endswith("/worksheet")
    }
    if sheet_name is None and paths.keys() >= COBIE_SHEET_NAMES:
        sheet_name = COBIE_SHEET_NAME
    if sheet_name is None:
        return paths
    for name, path in paths.items():
        if get_match_key(name) == get_match_key(sheet_name):
            return {name: path}
    raise SpreadsheetError(f'there is no sheet "{sheet_name}"; the sheets are {", ".join(paths)}')


def select_sheet(headers: Mapping[str, Header]) -> str:
    names = [name for name, header in headers.items() if not header.missing_fields]
    if len(names) > 1:
        raise SpreadsheetError(
            f"several sheets have the expected columns ({', '.join(names)}); "
            "select one with --sheet"
        )
    return max(headers, key=lambda name: headers[name].match_score)
