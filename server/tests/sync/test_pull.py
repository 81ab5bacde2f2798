import gzip
import json
from uuid import uuid4

import pytest

from bluetag.sync.cursor import Cursor, decode_cursor, encode_cursor
from tests.factories import (
    add_member,
    build_equipment,
    create_answer,
    create_checklist_with_image,
    create_checklists,
    create_project,
    create_template,
    remove_member,
)
from tests.support.clients import get_outcome
from tests.support.database import record_statements


def test_first_pull_holds_the_whole_project(member):
    page = member.pull_page()

    assert [project["memberIds"] for project in page["projects"]] == [[member.id]]
    assert page["users"] == [{"id": member.id, "displayName": "Dana Ortiz"}]
    assert page["equipment"] == [build_equipment(projectId="project-1")]
    assert [template["id"] for template in page["templates"]] == ["template-1"]
    assert [checklist["status"] for checklist in page["checklists"]] == ["open"]
    assert (page["projectIds"], page["hasMore"]) == (["project-1"], False)


def test_later_pull_holds_only_the_changes(member):
    cursor = member.get_latest_cursor()
    answer = create_answer(member)

    page = member.pull_page(cursor)

    assert page["answers"] == [answer]
    assert page["projects"] + page["equipment"] + page["templates"] + page["checklists"] == []


@pytest.fixture(params=[1, 16], ids="{} projects".format)
def latest_cursor(request, integration_client, member):
    for _ in range(request.param - 1):
        project = create_project(integration_client, str(uuid4()))
        add_member(integration_client, member.email, project_id=project["id"])
    return member.get_latest_cursor()


def test_pull_without_changes_is_under_1_kb(member, latest_cursor):
    headers = {"Accept-Encoding": "gzip"}

    response = member.client.get(f"/sync?since={latest_cursor}", headers=headers)

    assert len(response.data) < 1000


def test_pull_without_changes_takes_two_queries(member, latest_cursor):
    with record_statements() as statements:
        member.pull_page(latest_cursor)

    assert len(statements) == 2


def test_page_is_compressed(member):
    response = member.client.get("/sync", headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.data)) == member.pull_page()


def test_newly_shared_project_is_pulled_in_full(integration_client, member, non_member):
    answer = create_answer(member)
    cursor = non_member.get_latest_cursor()

    add_member(integration_client, non_member.email, "Lee Park")

    page = non_member.pull_page(cursor)
    assert (len(page["templates"]), len(page["checklists"]), page["answers"]) == (1, 1, [answer])


def test_project_shared_for_the_second_time_is_pulled_in_full(integration_client, member):
    cursor = member.get_latest_cursor()

    remove_member(integration_client, member.email)
    add_member(integration_client, member.email)

    assert member.pull_page(cursor) == member.pull_page()


def test_cursor_ahead_of_a_restored_database_restarts_the_project(member):
    positions = decode_cursor(member.get_latest_cursor()).positions
    future_cursor = Cursor(positions={key: position + 1 for key, position in positions.items()})

    assert member.pull_page(encode_cursor(future_cursor)) == member.pull_page()


@pytest.mark.parametrize("since", ["2025-03-04T09:00:00Z", "é", "W10", "a"])
def test_malformed_cursor_is_400(member, since):
    response = member.client.get("/sync", query_string={"since": since})

    assert get_outcome(response) == (400, "invalid_request")


def test_former_member_is_named_but_not_listed_as_a_member(integration_client, member, teammate):
    remove_member(integration_client, teammate.email)

    page = member.pull_page()

    assert {user["id"] for user in page["users"]} == {member.id, teammate.id}
    assert page["projects"][0]["memberIds"] == [member.id]


def test_project_receives_only_the_template_versions_that_it_uses(integration_client, member):
    create_template(integration_client, title="Unused version")
    create_template(integration_client, title="Third version")
    create_checklists(integration_client, [2])

    assert sorted(template["version"] for template in member.pull_page()["templates"]) == [1, 3]


def test_old_template_and_its_images_arrive_with_their_first_checklist(
    integration_client, member, non_member
):
    create_checklist_with_image(integration_client, 2, "project-2")
    cursor = member.get_latest_cursor()

    create_checklists(integration_client, [3], templateId="template-with-image")

    page = member.pull_page(cursor)
    assert [template["id"] for template in page["templates"]] == ["template-with-image"]
    assert [image["id"] for image in page["referenceImages"]] == ["image-1"]
