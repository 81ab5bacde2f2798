from datetime import date

import pytest

from bluetag.spreadsheets.errors import SpreadsheetError
from tests.spreadsheets.files import (
    EQUIPMENT_HEADER,
    build_equipment_workbook,
    build_workbook,
    read_equipment,
    replace_sheet_xml,
    save_workbook,
)

PUMP = ("P-1", "Hot water pump", "Pump", "Roof")
FAN = ("EF-1", "Exhaust fan", "Fan", "Roof")


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [(101, "General", "101"), (1.1, "General", "1.1"), (7, "000", "007"), (1.1, "0.00", "1.10")],
)
def test_numeric_tag_reads_as_displayed(tmp_path, value, number_format, expected):
    workbook = build_equipment_workbook([value, "", "Pump"])
    workbook.active["A2"].number_format = number_format

    assert read_equipment(save_workbook(tmp_path, workbook)) == [(expected, "", "Pump", "")]


@pytest.mark.parametrize("number_format", ["0.00E+00", "0%", "# ?/?", '"VAV-"000', r"0\-00"])
def test_number_displayed_as_other_text_is_rejected(tmp_path, number_format):
    workbook = build_equipment_workbook([20, "", "Pump"])
    workbook.active["A2"].number_format = number_format

    with pytest.raises(SpreadsheetError, match="contains a number in the format"):
        read_equipment(save_workbook(tmp_path, workbook))


def test_integer_stored_as_float_has_no_fraction(tmp_path):
    path = save_workbook(tmp_path, build_equipment_workbook([101, "", "Pump"]))
    replace_sheet_xml(path, "<v>101</v>", "<v>101.0</v>")

    assert read_equipment(path) == [("101", "", "Pump", "")]


def test_tag_that_excel_converted_to_date_is_rejected(tmp_path):
    path = save_workbook(tmp_path, build_equipment_workbook([date(2025, 1, 2), "", "Pump"]))

    with pytest.raises(SpreadsheetError, match=r"row 2, column A \(Tag\): contains a date"):
        read_equipment(path)


def test_formula_reads_as_its_stored_result(tmp_path):
    path = save_workbook(tmp_path, build_equipment_workbook(["=100+1", "", "Pump"]))
    replace_sheet_xml(path, "<v />", "<v>101</v>")

    assert read_equipment(path) == [("101", "", "Pump", "")]


def test_formula_without_stored_result_is_rejected(tmp_path):
    path = save_workbook(tmp_path, build_equipment_workbook(["P-1", "", "Pump", "=100+1"]))

    with pytest.raises(SpreadsheetError, match=r"column D \(Location\): contains a formula"):
        read_equipment(path)


def test_escaped_carriage_return_reads_as_space(tmp_path):
    workbook = build_equipment_workbook(["P-1", "Hot water_x000D_\npump", "Pump", "Roof"])

    assert read_equipment(save_workbook(tmp_path, workbook)) == [PUMP]


def test_merged_cell_applies_only_to_its_rows(tmp_path):
    workbook = build_equipment_workbook(PUMP, FAN[:3], ["B-1", "", "Boiler"])
    workbook.active.merge_cells("D2:D3")

    items = read_equipment(save_workbook(tmp_path, workbook))

    assert items == [PUMP, FAN, ("B-1", "", "Boiler", "")]


def test_rows_beyond_declared_dimension_are_read(tmp_path):
    path = save_workbook(tmp_path, build_equipment_workbook(PUMP, FAN))
    replace_sheet_xml(path, 'ref="A1:D3"', 'ref="A1:D2"')

    assert read_equipment(path) == [PUMP, FAN]


def test_sheet_with_expected_columns_is_found(tmp_path):
    workbook = build_workbook(Notes=[["Name", "Dana"]], Equipment=[EQUIPMENT_HEADER, PUMP])

    assert read_equipment(save_workbook(tmp_path, workbook)) == [PUMP]


@pytest.fixture
def two_sheet_workbook():
    return build_workbook(Pumps=[EQUIPMENT_HEADER, PUMP], Fans=[EQUIPMENT_HEADER, FAN])


def test_several_matching_sheets_require_sheet_name(tmp_path, two_sheet_workbook):
    with pytest.raises(SpreadsheetError, match=r"\(Pumps, Fans\); select one with --sheet"):
        read_equipment(save_workbook(tmp_path, two_sheet_workbook))


def test_sheet_name_selects_sheet(tmp_path, two_sheet_workbook):
    assert read_equipment(save_workbook(tmp_path, two_sheet_workbook), "fans") == [FAN]


def test_unknown_sheet_name_lists_sheets(tmp_path, two_sheet_workbook):
    with pytest.raises(SpreadsheetError, match="the sheets are Pumps, Fans"):
        read_equipment(save_workbook(tmp_path, two_sheet_workbook), "Boilers")


def test_hidden_sheet_is_ignored(tmp_path, two_sheet_workbook):
    two_sheet_workbook["Fans"].sheet_state = "hidden"

    assert read_equipment(save_workbook(tmp_path, two_sheet_workbook)) == [PUMP]
