"""Parses an equipment list or the Component sheet of a COBie workbook."""

from collections import Counter
from collections.abc import Sequence
from uuid import uuid4

from bluetag.projects.schemas import EquipmentInput
from bluetag.spreadsheets.cells import get_match_key
from bluetag.spreadsheets.errors import parse_rows
from bluetag.spreadsheets.headers import Layout
from bluetag.spreadsheets.table import Row, Table

LIST_LAYOUT = Layout(
    {
        "tag": [
            "Tag",
            "Equipment Tag",
            "Asset Tag",
            "Unit Tag",
            "Tag Number",
            "Tag No",
            "Tag ID",
            "Mark",
            "Equipment ID",
            "Asset ID",
        ],
        "name": ["Name", "Equipment Name", "Asset Name", "Description", "Equipment Description"],
        "equipment_type": ["Equipment Type", "Type", "Asset Type", "Category"],
        "location": ["Location", "Room", "Space", "Room Number", "Room No", "Area"],
    },
    required_fields=["tag", "equipment_type"],
)
COBIE_LAYOUT = Layout(
    {
        "tag": ["Name"],
        "name": ["Description"],
        "equipment_type": ["TypeName"],
        "location": ["Space"],
    },
    required_fields=["tag", "name", "equipment_type", "location"],
)
EQUIPMENT_LAYOUTS = [COBIE_LAYOUT, LIST_LAYOUT]

COBIE_EMPTY_VALUE = "n/a"


def parse_equipment(table: Table) -> list[EquipmentInput]:
    """Return one item per row, each with a new id."""
    row_numbers_by_tag: dict[str, int] = {}

    def parse_row(row: Row) -> EquipmentInput:
        tag = row.get_required_text("tag")
        first_row_number = row_numbers_by_tag.setdefault(get_match_key(tag), row.number)
        if first_row_number != row.number:
            raise row.create_error("tag", f'"{tag}" is also the tag in row {first_row_number}')
        return row.validate_values(
            EquipmentInput,
            id=str(uuid4()),
            tag=tag,
            name=get_optional_text(row, "name"),
            equipment_type=row.get_required_text("equipment_type"),
            location=get_optional_text(row, "location"),
        )

    items = parse_rows(table.rows, parse_row)
    normalize_type_case(items)
    return items


def get_optional_text(row: Row, field: str) -> str:
    text = row.get_text(field)
    return "" if row.header.layout is COBIE_LAYOUT and text.lower() == COBIE_EMPTY_VALUE else text


def normalize_type_case(items: Sequence[EquipmentInput]) -> None:
    """Use the most frequent spelling of each type, so that "VAV" and "vav" form one group."""
    counts = Counter(item.equipment_type for item in items)
    spellings: dict[str, str] = {}
    for spelling, _ in counts.most_common():
        spellings.setdefault(get_match_key(spelling), spelling)
    for item in items:
        item.equipment_type = spellings[get_match_key(item.equipment_type)]
