import shutil
from datetime import datetime

import pytest
from openpyxl import Workbook, load_workbook

from tests.factories import (
    build_equipment,
    build_image,
    build_photo_delete_item,
    create_answer,
    create_checklists,
    create_photo,
    delete_checklist,
    put_items,
    remove_member,
    submit_checklist,
)


@pytest.fixture
def output_directory(tmp_path):
    return tmp_path / "export"


@pytest.fixture
def export_sheet(run_command, output_directory):
    """Export project-1, and return one sheet's rows keyed by column title."""

    def run_export(sheet_name, *options):
        run_command("export-results", "project-1", output_directory, *options)
        titles, *rows = load_workbook(output_directory / "results.xlsx")[sheet_name].values
        return [dict(zip(titles, row, strict=True)) for row in rows]

    return run_export


def test_open_checklist_shows_progress(export_sheet, checklist):
    [row] = export_sheet("Checklists")

    assert (row["Status"], row["Required answered"], row["Required total"]) == ("Open", 0, 1)


def test_submitted_checklist_names_signer_and_time(export_sheet, member):
    submit_checklist(member)

    [row] = export_sheet("Checklists")

    assert (row["Status"], row["Signed off by"]) == ("Submitted", "Dana Ortiz")
    assert row["Signed off at"].isoformat() == "2025-03-04T12:00:00"


def test_checklists_are_in_natural_tag_order(export_sheet, integration_client, checklist):
    create_checklists(integration_client, [10, 2])

    assert [row["Tag"] for row in export_sheet("Checklists")] == ["AHU-1", "AHU-2", "AHU-10"]


def test_deleted_checklist_is_omitted(export_sheet, integration_client, checklist):
    delete_checklist(integration_client)

    assert export_sheet("Checklists") == []


def test_other_project_is_omitted(export_sheet, integration_client, non_member):
    create_checklists(integration_client, [2], "project-2")

    assert [row["Tag"] for row in export_sheet("Checklists")] == ["AHU-1"]


def test_answer_has_capture_and_received_times(export_sheet, member):
    received_at = datetime.fromisoformat(create_answer(member, "yes", "09:00")["receivedAt"])

    [row] = export_sheet("Answers")

    assert row["Captured at"].isoformat() == "2025-03-04T09:00:00"
    assert abs(row["Received at"] - received_at.replace(tzinfo=None)).total_seconds() < 0.01


def test_answer_shows_whether_it_was_signed_off(export_sheet, member):
    submit_checklist(member)

    assert export_sheet("Answers")[0]["Checklist status"] == "Submitted"


def test_timezone_option_converts_times(export_sheet, member):
    create_answer(member, "yes", "09:00")

    [row] = export_sheet("Answers", "--timezone", "America/Chicago")

    assert row["Captured at"].isoformat() == "2025-03-04T03:00:00"


def test_value_and_note_keep_their_own_authors(export_sheet, member, teammate):
    create_answer(member, "na")
    create_answer(teammate, "Not delivered", field="note")

    [row] = export_sheet("Answers")

    assert (row["Answer"], row["Answered by"]) == ("N/A", "Dana Ortiz")
    assert (row["Note"], row["Note by"]) == ("Not delivered", "Sam Whitfield")


def test_note_has_its_own_received_time(export_sheet, member):
    create_answer(member, "Not delivered", field="note")

    [row] = export_sheet("Answers")

    assert row["Note received at"] > row["Note captured at"]


def test_cleared_value_has_no_author(export_sheet, member):
    create_answer(member, "Not delivered", field="note")
    create_answer(member, "yes", "09:00")
    create_answer(member, None, "10:00")

    assert export_sheet("Answers")[0]["Answered by"] is None


def test_removed_member_is_still_named(export_sheet, integration_client, member):
    create_answer(member)
    remove_member(integration_client, "dana@example.com")

    assert export_sheet("Answers")[0]["Answered by"] == "Dana Ortiz"


def test_no_answers_sheet_omits_typed_no(export_sheet, member):
    create_answer(member, "no")
    create_answer(member, "no", questionId="airflow")

    assert [row["Answer"] for row in export_sheet("No answers")] == ["No"]


def test_photo_is_copied_beside_workbook(export_sheet, output_directory, member):
    create_photo(member)

    [row] = export_sheet("Photos")

    assert (output_directory / row["File"]).read_bytes() == build_image()


def test_tag_does_not_become_path(export_sheet, integration_client, member):
    put_items(integration_client, "equipment", [build_equipment(tag="Bath/../Shower-1")])
    create_photo(member)

    assert export_sheet("Photos")[0]["File"] == "photos/00001_Bath_.._Shower-1.jpg"


def test_deleted_photo_is_omitted(export_sheet, member):
    create_photo(member)
    member.push_item(build_photo_delete_item())

    assert export_sheet("Photos") == []


def test_missing_photo_file_fails_after_writing_workbook(
    app, run_command, output_directory, member
):
    create_photo(member)
    shutil.rmtree(app.config["MEDIA_DIRECTORY"] / "photos")

    result = run_command("export-results", "project-1", output_directory)

    assert "photo files missing from MEDIA_DIRECTORY: 1" in result.stderr
    assert (result.exit_code, (output_directory / "results.xlsx").exists()) == (1, True)


def test_failed_export_leaves_no_files(run_command, output_directory, member, monkeypatch):
    save_workbook = Workbook.save

    def fail_after_writing(workbook, path):
        save_workbook(workbook, path)
        raise OSError("No space left on device")

    create_photo(member)
    monkeypatch.setattr(Workbook, "save", fail_after_writing)

    result = run_command("export-results", "project-1", output_directory)

    assert (result.exit_code, list(output_directory.iterdir())) == (1, [])


def test_non_empty_directory_is_left_untouched(run_command, tmp_path, project):
    existing_path = tmp_path / "results.xlsx"
    existing_path.write_text("earlier export")

    result = run_command("export-results", "project-1", tmp_path)

    assert "is not empty" in result.stderr
    assert existing_path.read_text() == "earlier export"
