import pytest

from tests.factories import build_equipment, create_project, put_items
from tests.spreadsheets.files import write_csv

HEADER = "Tag,Name,Type,Location"
ROW = "AHU-1,Rooftop unit,AHU,Penthouse"


@pytest.fixture
def import_lines(run_command, project, tmp_path):
    def run_import(*lines, options=(), project_id="project-1"):
        return run_command("import-equipment", project_id, write_csv(tmp_path, *lines), *options)

    return run_import


def test_import_stores_row(import_lines, get_results):
    import_lines(HEADER, ROW)

    [item] = get_results()["equipment"]
    assert [item["tag"], item["name"], item["equipmentType"], item["location"]] == ROW.split(",")


def test_import_prints_columns_and_counts(import_lines):
    import_lines("Tag,Type", "P-1,Pump", "P-2,Pump")

    result = import_lines("Tag,Type,Vendor", "P-1,Pump", "P-2,Fan", "P-3,Pump")

    assert result.stdout.splitlines() == [
        "Columns read: Tag, Type",
        "Columns ignored: Vendor",
        "Equipment: 1 created, 1 updated, 1 unchanged.",
    ]


def test_counts_cover_every_batch(import_lines):
    result = import_lines("Tag,Type", *(f"P-{index},Pump" for index in range(5001)))

    assert "5001 created" in result.stdout


def test_repeated_import_gives_devices_nothing_to_pull(import_lines, get_results):
    import_lines(HEADER, ROW)
    cursor = get_results()["cursor"]

    import_lines(HEADER, ROW)

    assert get_results(cursor)["equipment"] == []


def test_row_updates_api_equipment_with_same_tag(import_lines, get_results, integration_client):
    put_items(integration_client, "equipment", [build_equipment(tag="ahu-1")])

    import_lines(HEADER, ROW)

    [item] = get_results()["equipment"]
    assert (item["id"], item["location"]) == ("equipment-1", "Penthouse")


def test_en_dash_in_tag_matches_hyphen(import_lines):
    import_lines("Tag,Type", "AHU\u20131,AHU")

    assert "0 created, 1 updated" in import_lines("Tag,Type", "AHU-1,AHU").stdout


def test_tag_of_several_stored_items_is_rejected(import_lines, integration_client):
    items = [build_equipment(1), build_equipment(2, tag="AHU-1")]
    put_items(integration_client, "equipment", items)

    result = import_lines(HEADER, ROW)

    assert result.exit_code == 1
    assert "matches the equipment ids equipment-1, equipment-2" in result.stderr


def test_omitted_columns_keep_stored_values(import_lines, get_results):
    import_lines(HEADER, ROW)

    import_lines("Tag,Type", "AHU-1,RTU")

    [item] = get_results()["equipment"]
    assert (item["name"], item["location"]) == ("Rooftop unit", "Penthouse")


def test_same_tag_in_another_project_is_separate(import_lines, integration_client):
    create_project(integration_client, "project-2")
    import_lines(HEADER, ROW)

    result = import_lines(HEADER, ROW, project_id="project-2")

    assert "1 created" in result.stdout


def test_one_invalid_row_saves_nothing(import_lines, get_results):
    result = import_lines(HEADER, ROW, "AHU-2,Rooftop unit,,Roof")

    assert (result.exit_code, result.stderr) == (1, "Error: row 3, column C (Type): is empty\n")
    assert get_results()["equipment"] == []


def test_dry_run_prints_counts(import_lines):
    assert "1 created" in import_lines(HEADER, ROW, options=["--dry-run"]).stdout


def test_dry_run_saves_nothing(import_lines, get_results):
    import_lines(HEADER, ROW, options=["--dry-run"])

    assert get_results()["equipment"] == []
