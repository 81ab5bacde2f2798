from collections.abc import Callable, Iterable
from typing import TypeVar

from bluetag.spreadsheets.progress import show_progress

MAX_REPORTED_ERROR_COUNT = 20

InputT = TypeVar("InputT")
OutputT = TypeVar("OutputT")


class SpreadsheetError(Exception):
    """A file cannot be imported. The message names the cause and, if known, the row and column."""


def parse_rows(rows: Iterable[InputT], parse_row: Callable[[InputT], OutputT]) -> list[OutputT]:
    """Map parse_row over rows, and raise the errors of several rows as one."""
    results = []
    messages: list[str] = []
    for row in show_progress(rows, "Checking rows"):
        try:
            results.append(parse_row(row))
        except SpreadsheetError as error:
            if len(messages) == MAX_REPORTED_ERROR_COUNT:
                messages.append(f"only the first {MAX_REPORTED_ERROR_COUNT} errors are listed")
                break
            messages.append(str(error))
    if messages:
        raise SpreadsheetError("\n".join(messages))
    return results
