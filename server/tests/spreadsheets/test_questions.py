import re

import pytest

from bluetag.spreadsheets.errors import SpreadsheetError
from bluetag.spreadsheets.questions import QUESTION_LAYOUT, QuestionParser
from bluetag.spreadsheets.reader import read_table
from tests.spreadsheets.files import build_workbook, save_workbook, write_csv

EXPECTED_OUTLINE = [("Fan", ["Level?", "Clean?"]), ("Coil", ["Clean?"])]


def read_sections(path):
    table = read_table(path, [QUESTION_LAYOUT])
    return QuestionParser(table, load_image=lambda name: name.replace(".", "-")).parse_sections()


def read_outline(path):
    return [
        (section["title"], [question.text for question in section["questions"]])
        for section in read_sections(path)
    ]


def read_questions(path):
    return [question for section in read_sections(path) for question in section["questions"]]


@pytest.mark.parametrize(
    "lines",
    [
        pytest.param(["Fan,Level?", "Fan,Clean?", "Coil,Clean?"], id="repeated"),
        pytest.param(["Fan,Level?", "FAN.,Clean?", "Coil,Clean?"], id="retyped"),
        pytest.param(["Fan,Level?", ",Clean?", "Coil,Clean?"], id="continued"),
        pytest.param(["Fan,", ",Level?", ",Clean?", "Coil,", ",Clean?"], id="heading rows"),
    ],
)
def test_rows_are_grouped_by_section(tmp_path, lines):
    assert read_outline(write_csv(tmp_path, "Section,Question", *lines)) == EXPECTED_OUTLINE


def test_merged_section_cells_group_rows(tmp_path):
    rows = [["Section", "Question"], ["Fan", "Level?"], ["", "Clean?"], ["Coil"], ["", "Clean?"]]
    workbook = build_workbook(Template=rows)
    workbook.active.merge_cells("A2:A3")
    workbook.active.merge_cells("A4:B4")

    assert read_outline(save_workbook(tmp_path, workbook)) == EXPECTED_OUTLINE


def test_question_merged_over_two_rows_is_read_once(tmp_path):
    workbook = build_workbook(Template=[["Question"], ["Level?"], [""], ["Clean?"]])
    workbook.active.merge_cells("A2:A3")

    assert read_outline(save_workbook(tmp_path, workbook)) == [("General", ["Level?", "Clean?"])]


def test_recurring_section_keeps_row_order(tmp_path):
    path = write_csv(tmp_path, "Section,Question", "On,Runs?", "Off,Stops?", "On,Restarts?")

    assert read_outline(path) == [("On", ["Runs?"]), ("Off", ["Stops?"]), ("On", ["Restarts?"])]


def test_single_column_file_forms_default_section(tmp_path):
    path = write_csv(tmp_path, "Question", "Clean, dry and level?")

    assert read_outline(path) == [("General", ["Clean, dry and level?"])]


def test_empty_trailing_column_is_not_part_of_question(tmp_path):
    assert read_outline(write_csv(tmp_path, "Question,", "Level?,")) == [("General", ["Level?"])]


def test_question_defaults_to_required_choice(tmp_path):
    [question] = read_questions(write_csv(tmp_path, "Question,Type,Required", "Level?,,"))

    assert (question.type, question.required) == ("yes_no_na", True)


def test_recurring_text_gets_distinct_ids(tmp_path):
    path = write_csv(tmp_path, "Section,Question", "Fan,Clean?", "Fan,Clean?", "Coil,Clean?")

    assert len({question.id for question in read_questions(path)}) == 3


def test_question_id_survives_edits_of_other_rows(tmp_path):
    [original] = read_questions(write_csv(tmp_path, "Section,Question", "Coil,Clean?"))

    path = write_csv(tmp_path, "Section,Question", "Fan,Clean?", "Coil,Dry?", "Coil,Clean?")

    assert read_questions(path)[-1].id == original.id


@pytest.mark.parametrize(
    ("text", "expected"),
    [("yes_no_na", "yes_no_na"), ("Yes / No / N/A", "yes_no_na"), ("TEXT", "text")],
)
def test_type_spellings_are_accepted(tmp_path, text, expected):
    [question] = read_questions(write_csv(tmp_path, "Question,Type", f"Level?,{text}"))

    assert question.type == expected


@pytest.mark.parametrize("texts", [("Yes", "no"), ("TRUE", "FALSE"), ("1", "0"), ("x", "")])
def test_required_spellings_are_accepted(tmp_path, texts):
    path = write_csv(tmp_path, "Question,Required?", *(f"Level?,{text}" for text in texts))

    assert [question.required for question in read_questions(path)] == [True, False]


def test_cross_beside_check_marks_is_not_read_as_required(tmp_path):
    path = write_csv(tmp_path, "Question,Required", "Level?,✓", "Clean?,X")

    with pytest.raises(SpreadsheetError, match='expected Yes or No, found "X"'):
        read_sections(path)


@pytest.mark.parametrize("title", ["Required (Y/N)", "Required? (Yes/No)"])
def test_required_title_with_its_options_is_recognized(tmp_path, title):
    [question] = read_questions(write_csv(tmp_path, f"Question,{title}", "Level?,N"))

    assert question.required is False


def test_semicolons_separate_reference_images(tmp_path):
    path = write_csv(tmp_path, "Question,Reference image", "Level?,front.png; side.png;")

    assert read_questions(path)[0].reference_image_ids == ["front-png", "side-png"]


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        (",Text,Yes", "column A (Question): is empty"),
        ("Clean?,Photo,Yes", 'column B (Type): expected Yes/No/NA or Text, found "Photo"'),
        ("Clean?,Text,Maybe", 'column C (Required): expected Yes or No, found "Maybe"'),
        ("Clean?,Text,", 'column C (Required): expected Yes or No, found ""'),
    ],
)
def test_error_names_row_and_column(tmp_path, row, expected):
    path = write_csv(tmp_path, "Question,Type,Required", "Level?,Text,No", row)

    with pytest.raises(SpreadsheetError, match=re.escape(f"row 3, {expected}")):
        read_sections(path)


def test_file_with_only_headings_is_rejected(tmp_path):
    with pytest.raises(SpreadsheetError, match=r"column B \(Question\) is empty"):
        read_sections(write_csv(tmp_path, "Section,Question", "Fan,"))
