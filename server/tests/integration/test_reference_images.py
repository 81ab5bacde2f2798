import pytest

from tests.factories import build_image
from tests.support.clients import get_outcome


def put_reference_image(client, content):
    return client.put("/integration/reference-images/image-1", data=content)


@pytest.mark.parametrize(
    ("image_format", "expected"), [("JPEG", "image/jpeg"), ("PNG", "image/png")]
)
def test_media_type_is_read_from_the_bytes(integration_client, image_format, expected):
    response = put_reference_image(integration_client, build_image(image_format))

    assert response.json["mediaType"] == expected


def test_other_bytes_for_a_used_reference_image_id_are_rejected(integration_client):
    put_reference_image(integration_client, build_image())

    response = put_reference_image(integration_client, build_image(color="red"))

    assert get_outcome(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    "content", [build_image("GIF"), build_image("PNG")[:-40]], ids=["GIF", "truncated PNG"]
)
def test_reference_image_must_be_a_whole_jpeg_or_png(integration_client, content):
    assert get_outcome(put_reference_image(integration_client, content)) == (422, "invalid_image")
