from tests.factories import build_question, build_template, create_template
from tests.support.clients import get_outcome


def put_template(client, questions):
    return client.put("/integration/templates/template-1", json=build_template(questions))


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
