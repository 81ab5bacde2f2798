from datetime import UTC

import pytest
from openpyxl import load_workbook

from bluetag.spreadsheets.sheet_writer import SheetWriter, create_workbook
from tests.spreadsheets.files import save_workbook


def write_notes(directory, notes, **writer_options):
    workbook = create_workbook()
    writer = SheetWriter(workbook, "Notes", {"Note": 20}, UTC, **writer_options)
    for note in notes:
        writer.append_row(note)
    return load_workbook(save_workbook(directory, workbook))


@pytest.mark.parametrize("text", ["=1+1", "+5 Pa", "-3 °C", "@roof", "#N/A", "007", "<b>&</b>"])
def test_text_stays_text(tmp_path, text):
    cell = write_notes(tmp_path, [text])["Notes"]["A2"]

    assert (cell.data_type, cell.value) == ("s", text)


def test_characters_that_xml_forbids_are_replaced(tmp_path):
    cell = write_notes(tmp_path, ["a\x0bb\uffff\nc"])["Notes"]["A2"]

    assert cell.value == "a\ufffdb\ufffd\nc"


def test_row_height_fits_wrapped_text(tmp_path):
    sheet = write_notes(tmp_path, ["Level", "Cable tray blocks the door\nMoved"])["Notes"]

    assert (sheet.row_dimensions[2].height, sheet.row_dimensions[3].height) == (15, 45)


def test_full_sheet_continues_on_next_sheet(tmp_path):
    workbook = write_notes(tmp_path, ["a", "b", "c"], max_row_count=3)

    assert {sheet.title: list(sheet.values) for sheet in workbook} == {
        "Notes": [("Note",), ("a",), ("b",)],
        "Notes 2": [("Note",), ("c",)],
    }
