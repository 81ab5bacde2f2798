from io import BytesIO

import pytest
from PIL import Image

from tests.factories import build_image, create_checklists, create_photo, delete_checklist
from tests.support.clients import get_outcome
from tests.support.media import list_media_files

OVERSIZED_BYTE_COUNT = 20 * 1024 * 1024 + 1


def test_repeated_identical_upload_succeeds(member):
    member.upload_photo("photo-1", build_image())

    response = member.upload_photo("photo-1", build_image())

    assert (response.status_code, response.json) == (200, {"photoId": "photo-1"})


def test_other_bytes_under_a_used_id_leave_the_photo_unchanged(member, teammate):
    create_photo(member)

    responses = [
        user.upload_photo("photo-1", build_image(color="red")) for user in (member, teammate)
    ]

    assert list(map(get_outcome, responses)) == [(409, "photo_id_conflict")] * 2
    assert member.client.get("/photos/photo-1", buffered=True).data == build_image()


def test_id_stays_bound_to_its_first_uploader(member, teammate):
    member.upload_photo("photo-1", build_image())

    response = teammate.upload_photo("photo-1", build_image())

    assert get_outcome(response) == (409, "photo_id_conflict")


def test_id_stays_bound_to_its_first_checklist(integration_client, member):
    create_checklists(integration_client, [2])
    member.upload_photo("photo-1", build_image())

    response = member.upload_photo("photo-1", build_image(), "checklist-2")

    assert get_outcome(response) == (409, "photo_id_conflict")


def test_upload_to_a_deleted_checklist_is_rejected(integration_client, member):
    delete_checklist(integration_client)

    assert get_outcome(member.upload_photo("photo-1", build_image())) == (409, "checklist_deleted")


def test_body_that_differs_from_its_hash_is_400_and_stores_nothing(app, member):
    response = member.upload_photo("photo-1", build_image(), data=build_image()[:300])

    assert (get_outcome(response), list_media_files(app)) == ((400, "incomplete_upload"), [])


@pytest.mark.parametrize(
    "content",
    [b"", b"<html></html>", build_image("PNG"), build_image(size=(800, 600))[:-2000]],
    ids=["empty", "HTML", "PNG", "truncated JPEG"],
)
def test_anything_but_a_whole_jpeg_is_rejected_and_not_stored(app, member, content):
    response = member.upload_photo("photo-1", content)

    assert (get_outcome(response), list_media_files(app)) == ((422, "invalid_image"), [])


@pytest.mark.parametrize("byte_count", [OVERSIZED_BYTE_COUNT, 10**10])
def test_declared_length_over_20_mb_is_rejected_before_the_body_is_read(member, byte_count):
    response = member.upload_photo(
        "photo-1", b"", environ_overrides={"CONTENT_LENGTH": str(byte_count)}
    )

    assert get_outcome(response) == (413, "image_too_large")


def test_chunked_body_over_20_mb_is_rejected_and_not_stored(app, member):
    response = member.upload_photo(
        "photo-1",
        bytes(OVERSIZED_BYTE_COUNT),
        environ_overrides={"HTTP_TRANSFER_ENCODING": "chunked", "wsgi.input_terminated": True},
    )

    assert (get_outcome(response), list_media_files(app)) == ((413, "image_too_large"), [])


def test_image_over_50_megapixels_is_rejected(member):
    buffer = BytesIO()
    Image.new("L", (10_000, 5001)).save(buffer, "JPEG")

    response = member.upload_photo("photo-1", buffer.getvalue())

    assert get_outcome(response) == (413, "image_too_large")


@pytest.mark.parametrize("photo_id", ["..", "a.jpg", "a%00", "a" * 65])
def test_id_that_is_not_an_identifier_is_400(member, photo_id):
    assert get_outcome(member.upload_photo(photo_id, build_image())) == (400, "invalid_request")
