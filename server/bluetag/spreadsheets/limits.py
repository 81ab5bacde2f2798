from bluetag.spreadsheets.errors import SpreadsheetError

MEGABYTE = 1024 * 1024
MAX_FILE_BYTES = 50 * MEGABYTE
MAX_UNCOMPRESSED_BYTES = 500 * MEGABYTE
MAX_ROW_COUNT = 100_000
MAX_HEADER_ROW_NUMBER = 50


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise SpreadsheetError(
            f"the file has more than {MAX_ROW_COUNT:,} rows; split it into smaller files"
        )
