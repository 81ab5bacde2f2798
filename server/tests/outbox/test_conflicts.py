from datetime import UTC, datetime, timedelta

from tests.factories import (
    build_answer_item,
    create_answer,
    create_member,
    format_time,
    get_history,
    submit_checklist,
)
from tests.support.clients import get_outcome


def format_relative_time(**offset):
    return (datetime.now(UTC) + timedelta(**offset)).isoformat()


def test_earlier_concurrent_answer_is_rejected_with_the_current_record(member, teammate):
    current = create_answer(teammate, "yes", "10:00")
    item = build_answer_item(member, "no", "09:00")

    response = member.push_item(item)

    assert response.status_code == 409
    assert response.json == {
        "itemId": item["id"],
        "code": "newer_answer",
        "reason": "Newer answer by another team member",
        "record": current,
    }


def test_conflict_with_the_same_user_names_the_other_device(member):
    create_answer(member, "yes", "10:00")

    response = member.push_item(build_answer_item(member, "no", "09:00"))

    assert response.json["reason"] == "Newer answer from your other device"


def test_earlier_concurrent_note_is_rejected(member, teammate):
    create_answer(teammate, "Replaced", "10:00", field="note")

    response = member.push_item(build_answer_item(member, "Dirty", "09:00", field="note"))

    assert get_outcome(response) == (409, "newer_answer")


def test_tie_keeps_the_current_answer(member, teammate):
    create_answer(teammate, "yes", "09:00")

    response = member.push_item(build_answer_item(member, "no", "09:00"))

    assert get_outcome(response) == (409, "newer_answer")


def test_later_concurrent_answer_names_the_value_that_it_replaced(member, teammate):
    create_answer(teammate, "no", "09:00")

    create_answer(member, "yes", "10:00")

    [record] = teammate.pull_page()["answers"]
    expected = {"value": "no", "answeredBy": teammate.id, "capturedAt": format_time("09:00")}
    assert (record["value"], record["replacedRevision"]) == ("yes", expected)


def test_later_equal_answer_names_no_replaced_value(member, teammate):
    create_answer(teammate, "yes", "09:00")

    assert create_answer(member, "yes", "10:00")["replacedRevision"] is None


def test_correction_of_a_seen_value_clears_the_replaced_value(member, teammate):
    create_answer(teammate, "no", "09:00")
    seen = create_answer(member, "yes", "10:00")

    record = create_answer(member, "na", "11:00", baseRevisionId=seen["valueRevisionId"])

    assert record["replacedRevision"] is None


def test_latest_of_three_concurrent_answers_wins(integration_client, member, teammate):
    third_user = create_member(integration_client, "kim@example.com", "Kim Novak")

    member.push_item(build_answer_item(member, "yes", "09:00"))
    teammate.push_item(build_answer_item(teammate, "yes", "11:00"))
    third_user.push_item(build_answer_item(third_user, "no", "10:00"))

    [record] = member.pull_page()["answers"]
    assert (record["value"], record["answeredBy"]) == ("yes", teammate.id)


def test_correction_wins_after_the_clock_goes_back(member):
    first = build_answer_item(member, "yes", "10:00")
    correction = build_answer_item(member, "no", "09:00", baseRevisionId=first["id"])

    member.push_batch([first, correction])

    assert member.pull_page()["answers"][0]["value"] == "no"


def test_teammate_corrects_a_seen_answer_from_a_clock_a_day_ahead(member, teammate):
    seen = create_answer(member, "yes", capturedAt=format_relative_time(days=1))

    record = create_answer(teammate, "no", baseRevisionId=seen["valueRevisionId"])

    assert record["value"] == "no"


def test_future_capture_time_compares_as_its_received_time(member, teammate):
    create_answer(member, "yes", capturedAt=format_relative_time(days=1))

    record = create_answer(teammate, "no", capturedAt=format_relative_time())

    assert record["value"] == "no"


def test_earlier_equal_answer_is_accepted_for_the_history_only(
    integration_client, member, teammate
):
    current = create_answer(teammate, "yes", "10:00")

    record = create_answer(member, "yes", "09:00")

    last_revision = get_history(integration_client)["revisions"][-1]
    assert record == current
    assert (last_revision["authorId"], last_revision["applied"]) == (member.id, False)


def test_equal_answer_to_a_submitted_checklist_is_accepted_without_effect(member, teammate):
    submit_checklist(member)

    assert create_answer(teammate, "yes", "13:00")["answeredBy"] == member.id


def test_different_answer_to_a_submitted_checklist_is_rejected(member, teammate):
    submit_checklist(member)

    response = teammate.push_item(build_answer_item(teammate, "no", "13:00"))

    assert get_outcome(response) == (409, "already_submitted")
