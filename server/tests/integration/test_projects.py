import pytest

from tests.factories import (
    add_member,
    build_equipment,
    create_checklist_with_image,
    create_checklists,
    create_project,
    put_items,
)
from tests.support.clients import get_outcome
from tests.support.database import record_statements


def test_repeating_every_put_makes_devices_pull_nothing(integration_client, member):
    create_checklist_with_image(integration_client)
    cursor = member.get_latest_cursor()

    create_project(integration_client)
    create_checklist_with_image(integration_client)
    add_member(integration_client, member.email)

    assert member.get_latest_cursor() == cursor


def test_renamed_project_is_pulled(integration_client, member):
    cursor = member.get_latest_cursor()

    create_project(integration_client, name="Riverside Hospital")

    assert [row["name"] for row in member.pull_page(cursor)["projects"]] == ["Riverside Hospital"]


def test_invalid_project_id_is_named(integration_client):
    response = integration_client.put("/integration/projects/a.b", json={"name": "A", "site": "B"})

    assert response.json["reason"] == "project_id must be 1 to 64 letters, digits, - or _"


def test_form_body_is_400(integration_client):
    response = integration_client.put("/integration/projects/a", data={"name": "A", "site": "B"})

    assert get_outcome(response) == (400, "invalid_request")


def test_equipment_upsert_counts_each_outcome(integration_client, project):
    put_items(integration_client, "equipment", list(map(build_equipment, range(5))))
    items = [build_equipment(0, tag="AHU-A"), *map(build_equipment, range(3, 8))]

    response = put_items(integration_client, "equipment", items)

    assert response.json == {"createdCount": 3, "updatedCount": 1, "unchangedCount": 2}


def test_equipment_for_an_unknown_project_is_404(integration_client):
    response = put_items(integration_client, "equipment", [build_equipment()])

    assert get_outcome(response) == (404, "not_found")


def test_equipment_id_of_another_project_rejects_the_whole_list(integration_client, non_member):
    items = [build_equipment(2), build_equipment(1)]

    response = put_items(integration_client, "equipment", items, "project-2")

    assert get_outcome(response) == (409, "id_conflict")
    assert non_member.pull_page()["equipment"] == []


@pytest.mark.parametrize(
    ("item", "expected_reason"),
    [
        (build_equipment(1), "equipment id equipment-1 occurs 2 times"),
        (build_equipment(2, tag=" "), "items.1.tag"),
        (build_equipment(2, name="a\0"), "items.1.name"),
        (build_equipment(2, location="\ud83d"), "items.1.location"),
    ],
)
def test_invalid_equipment_is_400_with_its_cause(
    integration_client, project, item, expected_reason
):
    response = put_items(integration_client, "equipment", [build_equipment(1), item])

    assert response.status_code == 400
    assert expected_reason in response.json["reason"]


def test_bulk_upserts_take_few_statements(integration_client, checklist):
    with record_statements() as statements:
        create_checklists(integration_client, range(3000))

    assert len(statements) <= 35
