import pytest

from tests.factories import (
    build_answer_item,
    build_image,
    build_photo_delete_item,
    build_photo_meta_item,
    build_submit_item,
    create_answer,
    create_checklist_with_image,
    create_checklists,
    create_photo,
    remove_member,
)
from tests.support.clients import get_outcome


@pytest.fixture(params=["non-member", "removed member"])
def unauthorized_user(request, integration_client, member, non_member):
    create_answer(member)
    create_photo(member)
    create_checklist_with_image(integration_client)
    if request.param == "non-member":
        return non_member
    remove_member(integration_client, member.email)
    return member


def test_pull_holds_nothing_of_the_project(unauthorized_user):
    page = unauthorized_user.pull_page()

    assert "project-1" not in str(page)
    assert page["templates"] + page["referenceImages"] + page["answers"] + page["photos"] == []


def test_every_kind_of_item_is_rejected_without_a_record(unauthorized_user):
    results = unauthorized_user.push_batch(
        [
            build_answer_item(unauthorized_user, "no", "10:00"),
            build_photo_meta_item(unauthorized_user),
            build_photo_delete_item(),
            build_submit_item(),
        ]
    )

    outcomes = [(result["status"], result["code"], result["record"]) for result in results]
    assert outcomes == [(409, "access_removed", None)] * 4


def test_upload_is_rejected(unauthorized_user):
    response = unauthorized_user.upload_photo("photo-2", build_image())

    assert (get_outcome(response), response.json["photoId"]) == ((409, "access_removed"), "photo-2")


@pytest.mark.parametrize(
    "path", ["/photos/photo-1", "/photos/photo-1/thumbnail", "/reference-images/image-1"]
)
def test_bytes_are_served_to_members_only(unauthorized_user, teammate, path):
    assert teammate.client.get(path, buffered=True).status_code == 200
    assert get_outcome(unauthorized_user.client.get(path)) == (404, "not_found")


def test_unknown_checklist_is_indistinguishable_from_an_inaccessible_one(non_member):
    inaccessible, unknown = non_member.push_batch(
        [build_answer_item(non_member), build_answer_item(non_member, checklistId="unknown")]
    )

    assert inaccessible | {"itemId": ""} == unknown | {"itemId": ""}


def test_photo_cannot_be_reached_through_a_checklist_of_another_project(
    integration_client, member, non_member
):
    photo = create_photo(member)
    create_checklists(integration_client, [2], "project-2")

    response = non_member.push_item(build_photo_delete_item(checklistId="checklist-2"))

    assert (response.json["record"], member.pull_page()["photos"]) == (None, [photo])
