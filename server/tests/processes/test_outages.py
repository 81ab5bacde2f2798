from concurrent.futures import ThreadPoolExecutor

import requests
from sqlalchemy import text

from bluetag.database import db
from bluetag.events import get_event_channel
from bluetag.projects.tasks import send_pending_invitations
from tests.factories import build_answer_item, get_history
from tests.support.database import has_blocked_session
from tests.support.services import wait_for_subscriber, wait_until
from tests.support.socket_client import connect_socket


def test_postgresql_outage_is_503_and_not_a_token_fault(api_url, postgresql_proxy, member_session):
    with postgresql_proxy.simulate_outage():
        response = member_session.get(f"{api_url}/sync")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_first_request_after_a_postgresql_outage_succeeds(
    api_url, postgresql_proxy, member_session
):
    expected = member_session.get(f"{api_url}/sync").json()
    with postgresql_proxy.simulate_outage():
        pass

    assert member_session.get(f"{api_url}/sync").json() == expected


def test_write_disconnected_from_postgresql_is_stored_once_by_its_retry(
    app, api_url, postgresql_proxy, integration_client, member, member_session
):
    item = build_answer_item(member)
    with ThreadPoolExecutor() as executor, app.app_context():
        # The request writes its answer, then waits here before it can store the outcome.
        db.session.execute(text("LOCK TABLE outbox_outcomes IN SHARE MODE"))
        future = executor.submit(member_session.post, f"{api_url}/outbox", json=item)
        wait_until(lambda: has_blocked_session(app))
        with postgresql_proxy.simulate_outage():
            first_response = future.result()

    retry_response = member_session.post(f"{api_url}/outbox", json=item)

    assert (first_response.status_code, retry_response.status_code) == (503, 200)
    assert len(get_history(integration_client)["revisions"]) == 1


def test_redis_outage_does_not_fail_a_write(api_url, redis_proxy, member, member_session):
    with redis_proxy.simulate_outage():
        response = member_session.post(f"{api_url}/outbox", json=build_answer_item(member))

    assert member.pull_page()["answers"] == [response.json()["record"]]


def test_invitation_is_sent_after_a_redis_outage(app, api_url, redis_proxy, project, mailbox):
    with redis_proxy.simulate_outage():
        response = requests.put(
            f"{api_url}/integration/projects/project-1/members/kim@example.com",
            json={"displayName": "Kim Novak"},
            headers={"Authorization": f"Bearer {app.config['INTEGRATION_API_KEY']}"},
        )

    send_pending_invitations()

    assert (response.status_code, [mail["To"] for mail in mailbox]) == (200, ["kim@example.com"])


def test_code_request_is_503_until_redis_is_back(api_url, redis_proxy, member, mailbox):
    with redis_proxy.simulate_outage():
        outage_response = requests.post(f"{api_url}/auth/code", json={"email": member.email})

    response = requests.post(f"{api_url}/auth/code", json={"email": member.email})

    assert (outage_response.status_code, response.status_code) == (503, 204)
    assert wait_until(lambda: mailbox)[0]["To"] == member.email


def test_events_resume_after_a_redis_outage(
    app, api_url, socket_url, redis_proxy, member, member_session
):
    with connect_socket(socket_url, member.access_token) as connection:
        with redis_proxy.simulate_outage():
            member_session.post(f"{api_url}/outbox", json=build_answer_item(member, "yes", "09:00"))
        wait_for_subscriber(get_event_channel(app))

        member_session.post(f"{api_url}/outbox", json=build_answer_item(member, "no", "10:00"))

        assert connection.receive_event() == {"projectId": "project-1"}


def test_handshake_during_a_postgresql_outage_is_answered(socket_url, postgresql_proxy, member):
    with (
        postgresql_proxy.simulate_outage(),
        connect_socket(socket_url, member.access_token) as connection,
    ):
        assert connection.handshake == {"message": "service_unavailable"}
