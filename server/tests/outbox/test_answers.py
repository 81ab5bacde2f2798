from datetime import UTC, datetime

import pytest

from tests.factories import build_answer_item, create_answer, delete_checklist, format_time
from tests.support.clients import get_outcome


def test_answer_keeps_its_author_and_capture_time(member):
    record = create_answer(member, "yes", capturedAt="2025-03-04T04:00:00.250-05:00")

    assert (record["answeredBy"], record["capturedAt"]) == (member.id, "2025-03-04T09:00:00.250Z")


def test_server_adds_its_own_received_time(member):
    start_time = datetime.now(UTC).replace(microsecond=0)

    record = create_answer(member)

    assert start_time <= datetime.fromisoformat(record["receivedAt"]) <= datetime.now(UTC)


def test_item_id_becomes_the_revision_id(member):
    item = build_answer_item(member)

    assert member.push_item(item).json["record"]["valueRevisionId"] == item["id"]


def test_pulled_answer_equals_the_acknowledged_record(member, teammate):
    record = create_answer(member)

    assert teammate.pull_page()["answers"] == [record]


def test_note_and_concurrent_answer_are_both_kept_with_their_authors(member, teammate):
    create_answer(teammate, "Bent frame", "10:00", field="note")

    record = create_answer(member, "no", "09:00")

    assert (record["value"], record["answeredBy"]) == ("no", member.id)
    assert (record["note"], record["noteAuthorId"]) == ("Bent frame", teammate.id)
    assert record["noteCapturedAt"] == format_time("10:00")


@pytest.mark.parametrize("content", [None, "", " \n\t", "\u00a0\ufeff"])
def test_blank_text_is_stored_as_null(member, content):
    assert create_answer(member, content, questionId="airflow")["value"] is None


@pytest.mark.parametrize("content", [" 1,200 cfm\n", "\x1f", "=1+1 '; -- %s", "😀" * 2000])
def test_other_text_is_stored_exactly_as_sent(member, content):
    create_answer(member, content, questionId="airflow")

    assert member.pull_page()["answers"][0]["value"] == content


def test_note_limit_counts_code_points(member):
    note = "a" * 999 + "😀"

    assert create_answer(member, note, field="note")["note"] == note


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"field": "note", "content": "a" * 1001}, "note has 1001 characters; the maximum is 1000"),
        ({"questionId": "airflow", "content": "a" * 2001}, "at most 2000 characters"),
        ({"questionId": "airflow", "content": "a\0"}, "U+0000"),
        ({"questionId": "airflow", "content": "\ud83d"}, "content"),
        ({"content": "maybe"}, "must be yes, no, na or null"),
        ({"questionId": "unknown"}, "questionId unknown is not in checklist"),
        ({"capturedAt": "2025-03-04T09:00:00"}, "timezone"),
        ({"capturedAt": "0001-01-01T00:00:00+14:00"}, "year is 1"),
    ],
)
def test_invalid_payload_is_rejected_with_its_cause(member, overrides, expected_reason):
    response = member.push_item(build_answer_item(member, **overrides))

    assert get_outcome(response) == (422, "invalid_payload")
    assert expected_reason in response.json["reason"]


def test_answer_attributed_to_another_user_is_rejected(member, teammate):
    response = member.push_item(build_answer_item(teammate))

    assert get_outcome(response) == (422, "author_mismatch")


def test_answer_to_a_deleted_checklist_is_rejected(integration_client, member):
    delete_checklist(integration_client)

    assert get_outcome(member.push_item(build_answer_item(member))) == (409, "checklist_deleted")
