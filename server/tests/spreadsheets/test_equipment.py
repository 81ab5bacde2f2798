import re

import pytest

from bluetag.spreadsheets.errors import SpreadsheetError
from tests.spreadsheets.files import build_workbook, read_equipment, save_workbook, write_csv

COMPONENT_HEADER = ["Name", "TypeName", "Space", "Description", "TagNumber"]


def save_cobie_workbook(directory, component):
    workbook = build_workbook(
        Facility=[["Name", "Category"], ["Clinic", "Medical"]],
        Type=[["Name", "Category", "Description"], ["Boiler", "Heating", "Gas boiler"]],
        Component=[COMPONENT_HEADER, component],
    )
    return save_workbook(directory, workbook)


def test_cobie_component_is_tagged_by_its_name(tmp_path):
    path = save_cobie_workbook(tmp_path, ["B-1", "Boiler", "A104", "Gas boiler", "557516"])

    assert read_equipment(path) == [("B-1", "Gas boiler", "Boiler", "A104")]


def test_cobie_placeholder_reads_as_empty(tmp_path):
    path = save_cobie_workbook(tmp_path, ["B-1", "Boiler", "n/a", "n/a", "n/a"])

    assert read_equipment(path) == [("B-1", "", "Boiler", "")]


def test_type_takes_its_most_frequent_case(tmp_path):
    path = write_csv(tmp_path, "Tag,Type", "V-1,vav", "V-2,VAV", "V-3,VAV")

    assert {equipment_type for _, _, equipment_type, _ in read_equipment(path)} == {"VAV"}


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ("p-1,Pump", 'column A (Tag): "p-1" is also the tag in row 3'),
        (",Pump", "column A (Tag): is empty"),
        ("P-2", "column B (Type): is empty"),
        ("P-2,#REF!", "column B (Type): contains the formula error #REF!"),
        ("P-2,Pump\0", "column B (Type): contains the control character U+0000"),
        (f"P-2,{'x' * 501}", "column B (Type): String should have at most 500 characters"),
    ],
    ids=["duplicate tag", "no tag", "no type", "formula error", "control character", "too long"],
)
def test_error_names_row_and_column(tmp_path, row, expected):
    path = write_csv(tmp_path, "Schedule", "Tag,Type", "P-1,Pump", "", row)

    with pytest.raises(SpreadsheetError, match=re.escape(f"row 5, {expected}")):
        read_equipment(path)


def test_first_twenty_errors_are_reported_together(tmp_path):
    path = write_csv(tmp_path, "Tag,Type", *[",Pump"] * 30)

    with pytest.raises(SpreadsheetError) as error:
        read_equipment(path)

    assert str(error.value).splitlines() == [
        *(f"row {number}, column A (Tag): is empty" for number in range(2, 22)),
        "only the first 20 errors are listed",
    ]
