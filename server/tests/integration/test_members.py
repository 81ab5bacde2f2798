from tests.factories import add_member, remove_member
from tests.support.clients import get_outcome

EMAIL = "kim+site@example.com"


def test_new_display_name_reaches_the_users_other_projects(
    integration_client, member, teammate, non_member
):
    cursor = teammate.get_latest_cursor()

    add_member(integration_client, member.email, "Dana Reyes", "project-2")

    assert {"id": member.id, "displayName": "Dana Reyes"} in teammate.pull_page(cursor)["users"]


def test_removing_a_non_member_changes_nothing(integration_client, member):
    cursor = member.get_latest_cursor()

    remove_member(integration_client, EMAIL)

    assert member.get_latest_cursor() == cursor


def test_invalid_member_email_is_400(integration_client, project):
    response = integration_client.put(
        "/integration/projects/project-1/members/kim", json={"displayName": "Kim Novak"}
    )

    assert get_outcome(response) == (400, "invalid_request")
