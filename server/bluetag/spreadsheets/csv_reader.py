import csv
import io
import math
from collections.abc import Iterator, Sequence

import charset_normalizer

from bluetag.spreadsheets.cells import CellValue, parse_cell_text
from bluetag.spreadsheets.errors import SpreadsheetError
from bluetag.spreadsheets.headers import Layout, find_header
from bluetag.spreadsheets.table import Table, build_table

ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# The first delimiter wins a tie, so a single-column file is not split at its punctuation.
DELIMITERS = ("\t", ";", ",")


def read_csv_table(content: bytes, layouts: Sequence[Layout]) -> Table:
    """Read delimited text with the delimiter that gives the best header."""
    text = decode_text(content)
    # With the wrong delimiter, a closing quote can open a field that exceeds the size limit.
    sample = text[: csv.field_size_limit()]
    headers = {
        delimiter: find_header(read_rows(sample, delimiter, strict=False), layouts)
        for delimiter in DELIMITERS
    }
    delimiter, header = max(
        headers.items(), key=lambda item: (item[1].match_score, len(item[1].titles))
    )
    table = build_table(header, read_rows(text, delimiter, strict=True))

    column_count = len(header.titles)
    for row in table.rows:
        if any(row.cells[column_count:]):
            raise SpreadsheetError(
                f"row {row.number} has {len(row.cells)} columns, but the header has "
                f"{column_count}; put double quotes around a value that contains {delimiter!r}"
            )
    return table


def decode_text(content: bytes) -> str:
    # The library's scores assume prose: they reject lists of tags, and rank "Î”p" above "Δp".
    # So the threshold is lifted, and the order of ENCODINGS ranks the matches.
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    if not matches:
        raise SpreadsheetError(
            "the file is not UTF-8, UTF-16 or Windows-1252 text; save it as XLSX or CSV UTF-8"
        )
    return str(min(matches, key=lambda match: ENCODINGS.index(match.encoding)))


def read_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[list[CellValue]]:
    lines = io.StringIO(text, newline=None)
    row_number = 1
    try:
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict):
            yield [parse_cell_text(cell) for cell in cells]
            row_number += 1
    except csv.Error as error:
        raise SpreadsheetError(
            f"row {row_number} is not valid CSV ({error}); check its double quotes"
        ) from error
