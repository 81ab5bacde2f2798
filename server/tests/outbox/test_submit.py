from tests.factories import (
    build_answer_item,
    build_image,
    build_photo_meta_item,
    build_question,
    build_submit_item,
    build_submitted_answer,
    create_answer,
    create_template,
    format_time,
    submit_checklist,
)
from tests.support.clients import get_outcome


def test_submit_records_its_author_and_both_times(member):
    record = submit_checklist(member)

    assert (record["status"], record["submittedBy"]) == ("submitted_recorded", member.id)
    assert record["recordedAtServer"] > record["submittedAtLocal"] == format_time("12:00")


def test_teammate_pulls_the_submitted_checklist(member, teammate):
    cursor = teammate.get_latest_cursor()

    record = submit_checklist(member)

    assert teammate.pull_page(cursor)["checklists"] == [record]


def test_answer_photo_and_submit_are_recorded_in_one_batch(member):
    member.upload_photo("photo-1", build_image())

    results = member.push_batch(
        [build_answer_item(member), build_photo_meta_item(member), build_submit_item()]
    )

    assert [result["status"] for result in results] == [200, 200, 200]


def test_second_submit_is_rejected_with_the_first_record(member, teammate):
    record = submit_checklist(member)

    response = teammate.push_item(build_submit_item())

    assert (get_outcome(response), response.json["record"]) == ((409, "already_submitted"), record)


def test_submit_is_rejected_if_a_teammate_changed_a_value(member, teammate):
    create_answer(member, "yes", "09:00")
    create_answer(teammate, "no", "10:00")

    response = member.push_item(build_submit_item())

    assert get_outcome(response) == (409, "answers_changed")
    assert response.json["record"]["status"] == "open"


def test_submit_is_rejected_if_a_teammate_added_a_note(member, teammate):
    create_answer(member)
    create_answer(teammate, "Damper is stuck", questionId="airflow", field="note")

    assert get_outcome(member.push_item(build_submit_item())) == (409, "answers_changed")


def test_submit_is_rejected_if_the_server_lacks_one_of_its_answers(member):
    assert get_outcome(member.push_item(build_submit_item())) == (409, "answers_changed")


def test_note_does_not_answer_a_required_question(member):
    create_answer(member, "No access", field="note")
    item = build_submit_item(answers=[build_submitted_answer(value=None, note="No access")])

    assert get_outcome(member.push_item(item)) == (422, "required_answer_missing")


def test_cleared_answer_need_not_be_listed(member):
    create_answer(member, None, questionId="airflow")

    assert submit_checklist(member)["status"] == "submitted_recorded"


def test_blank_submitted_text_equals_null(member):
    create_answer(member)
    answers = [build_submitted_answer(note=" "), build_submitted_answer("airflow", "\ufeff")]

    assert member.push_item(build_submit_item(answers=answers)).status_code == 200


def test_repeated_question_is_an_invalid_payload(member):
    item = build_submit_item(answers=[build_submitted_answer()] * 2)

    assert get_outcome(member.push_item(item)) == (422, "invalid_payload")


def test_new_template_version_adds_no_requirement_to_an_open_checklist(integration_client, member):
    create_template(
        integration_client, questions=[build_question("filters"), build_question("belt")]
    )

    assert submit_checklist(member)["templateVersion"] == 1
