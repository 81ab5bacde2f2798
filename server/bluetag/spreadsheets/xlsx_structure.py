"""Reads what openpyxl's streaming mode omits from a worksheet, before any cell is loaded."""

from dataclasses import dataclass, field
from typing import IO
from xml.etree.ElementTree import iterparse

from openpyxl.worksheet.cell_range import CellRange
from openpyxl.xml.constants import SHEET_MAIN_NS

from bluetag.spreadsheets.limits import MAX_HEADER_ROW_NUMBER, check_row_count

ROW_TAG = f"{{{SHEET_MAIN_NS}}}row"
FORMULA_TAG = f"{{{SHEET_MAIN_NS}}}f"
VALUE_TAG = f"{{{SHEET_MAIN_NS}}}v"
MERGED_RANGE_TAG = f"{{{SHEET_MAIN_NS}}}mergeCell"


@dataclass
class SheetStructure:
    merged_ranges: list[CellRange] = field(default_factory=list)
    uncalculated_coordinates: set[str] = field(default_factory=set)


def read_sheet_structure(sheet_xml: IO[bytes]) -> SheetStructure:
    """Scan a worksheet's XML, and stop as soon as it exceeds the row limit."""
    structure = SheetStructure()
    row_count = 0
    for _, element in iterparse(sheet_xml):
        if element.tag == MERGED_RANGE_TAG:
            structure.merged_ranges.append(CellRange(element.attrib["ref"]))
        elif element.tag == ROW_TAG:
            if any(element.itertext()):
                row_count += 1
                check_row_count(row_count - MAX_HEADER_ROW_NUMBER)
            structure.uncalculated_coordinates.update(
                cell.get("r", "")
                for cell in element
                if cell.find(FORMULA_TAG) is not None
                and not cell.findtext(VALUE_TAG)
                and cell.get("t") != "str"  # This type marks a calculated, empty string.
            )
            element.clear()
    return structure
