import pytest

from tests.factories import (
    build_checklist,
    build_equipment,
    build_image,
    build_submitted_answer,
    create_answer,
    create_checklists,
    create_photo,
    create_template,
    delete_checklist,
    get_history,
    put_items,
    submit_checklist,
)
from tests.support.clients import get_outcome

REOPEN_PATH = "/integration/checklists/checklist-1/reopen"
RESULTS_PATH = "/integration/projects/project-1/results"


def test_checklist_keeps_the_template_version_that_it_started_with(integration_client, member):
    create_template(integration_client, title="Revised")

    create_checklists(integration_client, [1, 2])

    versions = {row["id"]: row["templateVersion"] for row in member.pull_page()["checklists"]}
    assert versions == {"checklist-1": 1, "checklist-2": 2}


@pytest.mark.parametrize("field_name", ["equipmentId", "templateId"])
def test_checklist_with_an_unknown_reference_is_rejected(integration_client, checklist, field_name):
    item = checklist | {"id": "checklist-2", field_name: "unknown"}

    response = put_items(integration_client, "checklists", [item])

    assert get_outcome(response) == (422, "unknown_reference")


def test_checklist_cannot_use_equipment_of_another_project(integration_client, non_member):
    item = build_checklist(2, equipmentId="equipment-1")

    response = put_items(integration_client, "checklists", [item], "project-2")

    assert get_outcome(response) == (422, "unknown_reference")


@pytest.mark.parametrize("project_id", ["project-1", "project-2"])
def test_checklist_id_cannot_move_to_other_equipment(integration_client, non_member, project_id):
    put_items(integration_client, "equipment", [build_equipment(2)], project_id)
    item = build_checklist(1, equipmentId="equipment-2")

    response = put_items(integration_client, "checklists", [item], project_id)

    assert get_outcome(response) == (409, "id_conflict")


def test_deletion_is_pulled(integration_client, member):
    cursor = member.get_latest_cursor()

    delete_checklist(integration_client)

    assert [row["deleted"] for row in member.pull_page(cursor)["checklists"]] == [True]


def test_restored_checklist_is_pulled_with_its_answers_and_photos(integration_client, member):
    answer, photo = create_answer(member), create_photo(member)
    delete_checklist(integration_client)
    cursor = member.get_latest_cursor()

    create_checklists(integration_client, [1])

    page = member.pull_page(cursor)
    assert [row["deleted"] for row in page["checklists"]] == [False]
    assert (page["answers"], page["photos"]) == ([answer], [photo])


def test_reopened_checklist_is_pulled_as_it_was_before_the_submit(integration_client, member):
    expected = member.pull_page()["checklists"]
    submit_checklist(member)
    cursor = member.get_latest_cursor()

    integration_client.post(REOPEN_PATH)

    assert member.pull_page(cursor)["checklists"] == expected


def test_deleted_checklist_cannot_be_reopened(integration_client, checklist):
    delete_checklist(integration_client)

    assert get_outcome(integration_client.post(REOPEN_PATH)) == (409, "checklist_deleted")


def test_unknown_checklist_is_404(integration_client):
    assert get_outcome(integration_client.post(REOPEN_PATH)) == (404, "not_found")


def test_history_persists_after_reopening_and_deletion(integration_client, member):
    submit_checklist(member)
    integration_client.post(REOPEN_PATH)
    create_answer(member, "no", "13:00")
    delete_checklist(integration_client)

    history = get_history(integration_client)

    assert [revision["content"] for revision in history["revisions"]] == ["yes", "no"]
    assert [event["kind"] for event in history["events"]] == ["submitted", "reopened", "deleted"]
    assert history["events"][0]["submittedAnswers"] == [build_submitted_answer()]


def test_results_hold_the_changes_since_the_cursor(integration_client, member):
    cursor = integration_client.get(RESULTS_PATH).json["cursor"]
    answer = create_answer(member)

    page = integration_client.get(RESULTS_PATH, query_string={"since": cursor}).json

    assert (page["answers"], page["checklists"], page["hasMore"]) == ([answer], [], False)


def test_integration_downloads_a_photo(integration_client, member):
    create_photo(member)

    response = integration_client.get("/integration/photos/photo-1", buffered=True)

    assert response.data == build_image()
