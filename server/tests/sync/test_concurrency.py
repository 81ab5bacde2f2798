"""Each race is forced by running a second request from inside the first one's transaction."""

from functools import partial

from tests.factories import (
    add_member,
    build_answer_item,
    build_equipment,
    build_image,
    build_submit_item,
    create_answer,
    create_checklists,
    create_project,
    create_template,
    get_history,
    put_items,
    remove_member,
)
from tests.support.clients import get_outcome
from tests.support.concurrency import run_interleaved


def test_slow_write_is_not_missed_by_a_pull_that_saw_a_later_write(app, member, teammate):
    def write_and_pull():
        create_answer(teammate, "900 cfm", questionId="airflow")
        return teammate.pull_page()

    _, first_page = run_interleaved(
        app, partial(create_answer, member), "FROM answers", write_and_pull
    )

    answers = first_page["answers"] + teammate.pull_page(first_page["cursor"])["answers"]
    assert sorted(answer["questionId"] for answer in answers) == ["airflow", "filters"]


def test_answer_cannot_change_while_a_submit_is_being_recorded(app, member, teammate):
    create_answer(member)

    responses = run_interleaved(
        app,
        partial(member.push_item, build_submit_item()),
        "FROM answers",
        partial(teammate.push_item, build_answer_item(teammate, "no", "13:00")),
    )

    assert list(map(get_outcome, responses)) == [(200, None), (409, "already_submitted")]


def test_concurrent_duplicate_is_applied_once(app, integration_client, member):
    push_item = partial(member.push_item, build_answer_item(member))

    responses = run_interleaved(app, push_item, "FROM outbox_outcomes", push_item)

    assert [response.status_code for response in responses] == [200, 200]
    assert len(get_history(integration_client)["revisions"]) == 1


def test_write_that_waited_for_a_removal_is_rejected(app, integration_client, member):
    _, response = run_interleaved(
        app,
        partial(remove_member, integration_client, member.email),
        "UPDATE memberships",
        partial(member.push_item, build_answer_item(member)),
    )

    assert get_outcome(response) == (409, "access_removed")


def test_upload_that_waited_for_a_removal_is_rejected(app, integration_client, member):
    _, response = run_interleaved(
        app,
        partial(remove_member, integration_client, member.email),
        "UPDATE memberships",
        partial(member.upload_photo, "photo-1", build_image()),
    )

    assert get_outcome(response) == (409, "access_removed")


def test_page_is_read_from_one_snapshot(app, member, teammate):
    answer = create_answer(member, "yes", "09:00")

    page, _ = run_interleaved(
        app, member.pull_page, "FROM equipment", partial(create_answer, teammate, "no", "10:00")
    )

    assert page["answers"] == [answer]


def test_two_projects_cannot_claim_one_equipment_id(app, integration_client, non_member):
    put_equipment = partial(put_items, integration_client, "equipment", [build_equipment(2)])

    responses = run_interleaved(
        app, put_equipment, "INSERT INTO equipment", partial(put_equipment, "project-2")
    )

    assert list(map(get_outcome, responses)) == [(200, None), (409, "id_conflict")]


def test_concurrent_template_changes_get_consecutive_versions(app, integration_client):
    templates = run_interleaved(
        app,
        partial(create_template, integration_client, title="First"),
        "FROM template_versions",
        partial(create_template, integration_client, title="Second"),
    )

    assert [template["version"] for template in templates] == [1, 2]


def test_batches_with_opposite_project_order_do_not_deadlock(
    app, integration_client, member, teammate
):
    create_project(integration_client, "project-2")
    create_checklists(integration_client, [2], "project-2")
    for user in (member, teammate):
        add_member(integration_client, user.email, project_id="project-2")

    def push_answers(author, checklist_ids):
        items = [build_answer_item(author, checklistId=value) for value in checklist_ids]
        return [result["status"] for result in author.push_batch(items)]

    statuses = run_interleaved(
        app,
        partial(push_answers, member, ["checklist-1", "checklist-2"]),
        "FROM projects",
        partial(push_answers, teammate, ["checklist-2", "checklist-1"]),
    )

    assert statuses == ([200, 200], [200, 200])
