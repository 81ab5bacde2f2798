import pytest

from tests.factories import (
    build_answer_item,
    build_question,
    build_submit_item,
    build_submitted_answer,
    create_checklists,
    create_template,
)
from tests.support.clients import get_outcome
from tests.support.database import fail_writes_of_note, record_statements


@pytest.mark.parametrize(
    "overrides",
    [
        {"kind": "unknown"},
        {"kind": "\0\ud83d"},
        {"kind": []},
        {"payload": None},
        {"entityId": "../x"},
    ],
)
def test_invalid_item_is_rejected_alone(member, overrides):
    items = [build_answer_item(member) | overrides, build_answer_item(member)]

    results = member.push_batch(items)

    assert [(result["itemId"], result["status"]) for result in results] == [
        (items[0]["id"], 422),
        (items[1]["id"], 200),
    ]


@pytest.mark.parametrize("path", ["/outbox", "/outbox/batch"])
@pytest.mark.parametrize(
    "body", ["{", "[]", "null", '{"items": [{}]}', pytest.param("[" * 100_000, id="deeply nested")]
)
def test_unparseable_request_is_400(member, path, body):
    response = member.client.post(path, data=body, content_type="application/json")

    assert get_outcome(response) == (400, "invalid_request")


def test_batch_of_more_than_200_items_is_400(member):
    items = [build_answer_item(member) for _ in range(201)]

    response = member.client.post("/outbox/batch", json={"items": items})

    assert get_outcome(response) == (400, "invalid_request")


def test_batch_that_fails_stores_nothing(app, member):
    items = [build_answer_item(member), build_answer_item(member, "Leaking", field="note")]

    with fail_writes_of_note(app, "Leaking"):
        response = member.client.post("/outbox/batch", json={"items": items})

    assert (get_outcome(response), member.pull_page()["answers"]) == ((500, "internal_error"), [])


def test_item_that_returned_500_is_accepted_once_the_fault_is_fixed(app, member):
    item = build_answer_item(member, "Leaking", field="note")
    with fail_writes_of_note(app, "Leaking"):
        first_response = member.push_item(item)

    assert (first_response.status_code, member.push_item(item).status_code) == (500, 200)


@pytest.fixture
def full_batch(integration_client, member):
    """200 items, which answer and submit ten checklists."""
    question_ids = [f"question-{index}" for index in range(19)]
    create_template(integration_client, questions=list(map(build_question, question_ids)))
    answers = list(map(build_submitted_answer, question_ids))
    items = []
    for checklist in create_checklists(integration_client, range(2, 12)):
        items += [
            build_answer_item(member, checklistId=checklist["id"], questionId=question_id)
            for question_id in question_ids
        ]
        items.append(build_submit_item(checklistId=checklist["id"], answers=answers))
    return items


def test_batch_of_200_items_is_accepted(member, full_batch):
    assert [result["status"] for result in member.push_batch(full_batch)] == [200] * 200


def test_batch_of_200_items_takes_at_most_20_statements(member, full_batch):
    with record_statements() as statements:
        member.push_batch(full_batch)

    assert len(statements) <= 20


def test_batch_of_200_items_commits_once(member, full_batch):
    with record_statements() as statements:
        member.push_batch(full_batch)

    assert statements.count("COMMIT") == 1
