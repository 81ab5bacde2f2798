import pytest

from tests.factories import (
    build_checklist,
    build_equipment,
    create_template,
    delete_checklist,
    put_items,
)

EQUIPMENT_TYPES = ["AIR HANDLER", "VAV 200 mm", "VAV 250 mm", "Fan [roof]"]


@pytest.fixture
def assign_template(run_command, integration_client, project):
    create_template(integration_client, equipmentType="Air handler")
    items = [
        build_equipment(index, equipmentType=equipment_type)
        for index, equipment_type in enumerate(EQUIPMENT_TYPES, start=1)
    ]
    put_items(integration_client, "equipment", items)
    return lambda *options: run_command("assign-checklists", "project-1", "template-1", *options)


def get_assigned_types(results):
    types_by_id = {item["id"]: item["equipmentType"] for item in results["equipment"]}
    return sorted(
        types_by_id[item["equipmentId"]] for item in results["checklists"] if not item["deleted"]
    )


def test_template_type_matches_without_case(assign_template, get_results):
    assign_template()

    assert get_assigned_types(get_results()) == ["AIR HANDLER"]


@pytest.mark.parametrize(
    ("patterns", "expected"),
    [
        (["VAV*"], ["VAV 200 mm", "VAV 250 mm"]),
        (["Fan [roof]"], ["Fan [roof]"]),
        (["fan*", "*roof*", "VAV 20? mm"], ["Fan [roof]", "VAV 200 mm"]),
    ],
)
def test_patterns_select_types(assign_template, get_results, patterns, expected):
    assign_template(*(f"--equipment-type={pattern}" for pattern in patterns))

    assert get_assigned_types(get_results()) == expected


def test_pattern_without_match_lists_types(assign_template):
    result = assign_template("--equipment-type", "VAV")

    assert result.exit_code == 1
    assert "AIR HANDLER, Fan [roof], VAV 200 mm, VAV 250 mm" in result.stderr


def test_second_run_assigns_only_remaining_equipment(assign_template):
    assign_template()

    result = assign_template("--equipment-type", "*")

    assert "Checklists: 3 created, 1 already assigned." in result.stdout


def test_checklist_from_api_is_not_duplicated(assign_template, integration_client):
    put_items(integration_client, "checklists", [build_checklist()])

    assert "0 created, 1 already assigned" in assign_template().stdout


def test_deleted_checklist_stays_deleted(assign_template, get_results, integration_client):
    put_items(integration_client, "checklists", [build_checklist()])
    delete_checklist(integration_client)

    assign_template()

    assert get_assigned_types(get_results()) == []


def test_dry_run_prints_counts(assign_template):
    assert "1 created" in assign_template("--dry-run").stdout


def test_dry_run_saves_nothing(assign_template, get_results):
    assign_template("--dry-run")

    assert get_assigned_types(get_results()) == []


def test_unknown_template_fails(run_command, project):
    result = run_command("assign-checklists", "project-1", "template-9")

    assert (result.exit_code, result.stderr) == (1, "Error: template template-9 does not exist\n")
