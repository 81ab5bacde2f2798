import re
import unicodedata
from dataclasses import dataclass

from openpyxl.cell.cell import ERROR_CODES

CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f]")
ZERO_WIDTH_SPACE_PATTERN = re.compile(r"[\u200b\ufeff]")
# What Excel writes to a CSV file for a room such as 1E15, and for a tag such as 3-12.
CONVERTED_NUMBER_PATTERN = re.compile(r"\d[.,]\d+E[+-]\d{2,3}")
CONVERTED_DATE_PATTERN = re.compile(r"\d\d?-(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)")
ASCII_PUNCTUATION = str.maketrans("\u2010\u2013\u2014\u2212\u2018\u2019\u201c\u201d", "----''\"\"")


@dataclass(frozen=True)
class InvalidCell:
    """A cell without usable text. It fails the import only in a column that is read."""

    reason: str


CellValue = str | InvalidCell


def create_converted_cell(description: str) -> InvalidCell:
    return InvalidCell(
        f"contains {description}; format the column as text and type the value again"
    )


def normalize_text(text: str) -> str:
    """Compose accents, trim, and replace each run of whitespace with one space."""
    return " ".join(unicodedata.normalize("NFC", ZERO_WIDTH_SPACE_PATTERN.sub("", text)).split())


def get_match_key(text: str) -> str:
    """Return a key that ignores case, spacing, typographic forms and a final period."""
    plain_text = unicodedata.normalize("NFKC", text).translate(ASCII_PUNCTUATION)
    return normalize_text(plain_text).casefold().removesuffix(".")


def get_keyword(text: str) -> str:
    """Reduce a column title or an option to its letters and digits: "Tag #" gives "tagno"."""
    return "".join(filter(str.isalnum, get_match_key(text).replace("#", "no")))


def parse_cell_text(raw_text: str) -> CellValue:
    text = normalize_text(raw_text)
    if text in ERROR_CODES:
        return InvalidCell(f"contains the formula error {text}")
    if match := CONTROL_CHARACTER_PATTERN.search(text):
        return InvalidCell(f"contains the control character U+{ord(match[0]):04X}")
    if CONVERTED_NUMBER_PATTERN.fullmatch(text):
        return create_converted_cell(f"{text}, a number in scientific notation")
    if CONVERTED_DATE_PATTERN.fullmatch(text):
        return create_converted_cell(f"the date {text}")
    return text
