from tests.factories import (
    build_image,
    build_photo_delete_item,
    build_photo_meta_item,
    create_photo,
    format_time,
    submit_checklist,
)
from tests.support.clients import get_outcome


def push_photos(author, photo_count):
    photo_ids = [f"{author.id}-{index}" for index in range(photo_count)]
    for photo_id in photo_ids:
        author.upload_photo(photo_id, build_image())
    return author.push_batch([build_photo_meta_item(author, photo_id) for photo_id in photo_ids])


def test_teammate_pulls_a_photo_with_its_author_and_capture_time(member, teammate):
    create_photo(member)

    [record] = teammate.pull_page()["photos"]

    assert (record["takenBy"], record["capturedAt"]) == (member.id, format_time("09:30"))


def test_same_item_is_accepted_once_its_missing_bytes_arrive(member):
    item = build_photo_meta_item(member)

    first_response = member.push_item(item)
    member.upload_photo("photo-1", build_image())

    assert get_outcome(first_response) == (409, "photo_not_uploaded")
    assert member.push_item(item).status_code == 200


def test_upload_of_another_user_cannot_be_attached(member, teammate):
    member.upload_photo("photo-1", build_image())

    response = teammate.push_item(build_photo_meta_item(teammate))

    assert get_outcome(response) == (409, "photo_not_uploaded")


def test_photo_attributed_to_another_user_is_rejected(member, teammate):
    member.upload_photo("photo-1", build_image())

    response = member.push_item(build_photo_meta_item(teammate))

    assert get_outcome(response) == (422, "author_mismatch")


def test_size_that_differs_from_the_upload_is_rejected(member):
    member.upload_photo("photo-1", build_image())

    response = member.push_item(build_photo_meta_item(member, sizeBytes=1))

    assert get_outcome(response) == (422, "invalid_payload")


def test_second_item_for_an_attached_photo_returns_the_same_record(member):
    record = create_photo(member)

    response = member.push_item(build_photo_meta_item(member))

    assert (response.status_code, response.json["record"]) == (200, record)


def test_ten_of_twelve_photos_on_one_question_are_stored(member, teammate):
    results = push_photos(member, 6) + push_photos(teammate, 6)

    assert [result.get("code") for result in results] == [None] * 10 + ["photo_limit_reached"] * 2
    assert len(member.pull_page()["photos"]) == 10


def test_photo_limit_applies_per_question(member):
    push_photos(member, 10)

    assert create_photo(member, questionId="airflow")["questionId"] == "airflow"


def test_deleted_photo_does_not_count_toward_the_limit(member):
    create_photo(member)
    member.push_item(build_photo_delete_item())

    assert {result["status"] for result in push_photos(member, 10)} == {200}


def test_teammate_pulls_the_deletion(member, teammate):
    record = create_photo(member)
    cursor = teammate.get_latest_cursor()

    member.push_item(build_photo_delete_item())

    assert teammate.pull_page(cursor)["photos"] == [record | {"deleted": True}]


def test_late_metadata_does_not_restore_a_deleted_photo(member):
    create_photo(member)
    member.push_item(build_photo_delete_item())

    assert member.push_item(build_photo_meta_item(member)).json["record"]["deleted"] is True


def test_deleting_an_unknown_photo_succeeds(member):
    item = build_photo_delete_item("unknown")

    response = member.push_item(item)

    assert (response.status_code, response.json) == (200, {"itemId": item["id"], "record": None})


def test_photo_deleted_during_its_upload_is_not_part_of_the_submit(member):
    member.push_item(build_photo_delete_item())
    member.upload_photo("photo-1", build_image())

    submit_checklist(member)

    assert member.pull_page()["photos"] == []


def test_only_the_author_can_delete_a_photo(member, teammate):
    create_photo(member)

    assert get_outcome(teammate.push_item(build_photo_delete_item())) == (409, "not_photo_author")


def test_photos_of_a_submitted_checklist_cannot_change(member):
    create_photo(member)
    submit_checklist(member)
    member.upload_photo("photo-2", build_image())

    results = member.push_batch(
        [build_photo_meta_item(member, "photo-2"), build_photo_delete_item()]
    )

    assert [result["code"] for result in results] == ["already_submitted"] * 2
