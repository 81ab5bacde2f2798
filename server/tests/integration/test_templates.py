import pytest

from tests.factories import build_image, build_question, build_template, create_template
from tests.support.clients import get_outcome


def put_template(client, questions):
    return client.put("/integration/templates/template-1", json=build_template(questions))


def put_reference_image(client, content):
    return client.put("/integration/reference-images/image-1", data=content)


def test_only_changed_content_makes_a_new_version(integration_client):
    titles = ["Original", "Original", "Revised", "Original"]

    versions = [create_template(integration_client, title=title)["version"] for title in titles]

    assert versions == [1, 1, 2, 3]


def test_questions_are_numbered_in_request_order(integration_client):
    [section] = create_template(integration_client)["sections"]

    assert [(question["id"], question["order"]) for question in section["questions"]] == [
        ("filters", 0),
        ("airflow", 1),
    ]


def test_repeated_question_id_is_400(integration_client):
    response = put_template(integration_client, [build_question("filters")] * 2)

    assert get_outcome(response) == (400, "invalid_request")


def test_unknown_reference_image_is_rejected(integration_client):
    question = build_question("filters", referenceImageIds=["unknown"])

    assert get_outcome(put_template(integration_client, [question])) == (422, "unknown_reference")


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
