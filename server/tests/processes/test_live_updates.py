from contextlib import contextmanager

import pytest
from flask_jwt_extended import decode_token

from bluetag.auth.sessions import SESSION_ID_CLAIM
from bluetag.database import db
from bluetag.events import get_event_channel, publish_project_changed
from bluetag.projects.schemas import ProjectInput
from bluetag.projects.service import upsert_project
from bluetag.transactions import commit_changes
from tests.factories import add_member, create_answer, create_project, remove_member
from tests.support.clients import create_client, sign_in
from tests.support.services import wait_for_subscriber
from tests.support.socket_client import connect_socket

PROJECT_CHANGED = {"projectId": "project-1"}
TOKEN_FAULT = {"message": "invalid_token"}


@pytest.fixture
def record_events(app, socket_url):
    """Return a context manager whose list holds, on exit, the events that a user received."""

    @contextmanager
    def record_user_events(user):
        events = []
        with connect_socket(socket_url, user.access_token) as connection:
            wait_for_subscriber(get_event_channel(app))
            yield events
            # Events arrive in order, so every earlier one precedes this sentinel.
            with app.app_context():
                session_id = decode_token(user.access_token)[SESSION_ID_CLAIM]
                publish_project_changed("sentinel", [session_id])
            events.extend(iter(connection.receive_event, {"projectId": "sentinel"}))

    return record_user_events


def test_member_is_notified_of_a_teammates_answer(record_events, member, teammate):
    with record_events(member) as events:
        create_answer(teammate)

    assert events == [PROJECT_CHANGED]


def test_non_member_receives_no_event(record_events, member, non_member):
    with record_events(non_member) as events:
        create_answer(member)

    assert events == []


def test_new_member_is_notified_on_an_existing_connection(
    record_events, integration_client, non_member
):
    with record_events(non_member) as events:
        add_member(integration_client, non_member.email, "Lee Park")

    assert events == [PROJECT_CHANGED]


def test_removed_member_receives_only_the_event_of_the_removal(
    record_events, integration_client, member, teammate
):
    with record_events(member) as events:
        remove_member(integration_client, member.email)
        create_answer(teammate)

    assert events == [PROJECT_CHANGED]


def test_open_connection_receives_no_event_after_sign_out(app, record_events, member, teammate):
    with record_events(member) as events:
        create_client(app, member.refresh_token).post("/auth/sign-out")
        create_answer(teammate)

    assert events == []


def test_sign_out_on_another_device_does_not_stop_events(app, record_events, member, teammate):
    other_device = sign_in(app, member.email)

    with record_events(member) as events:
        create_client(app, other_device.refresh_token).post("/auth/sign-out")
        create_answer(teammate)

    assert events == [PROJECT_CHANGED]


def test_change_to_a_project_without_members_is_not_broadcast(
    record_events, integration_client, non_member
):
    with record_events(non_member) as events:
        create_project(integration_client, name="Renamed")

    assert events == []


def test_put_that_changes_nothing_sends_no_event(record_events, integration_client, member):
    with record_events(member) as events:
        create_project(integration_client)

    assert events == []


def test_rolled_back_change_sends_no_event(app, record_events, member):
    with record_events(member) as events, app.app_context():
        upsert_project("project-1", ProjectInput(name="Renamed", site=""))
        db.session.rollback()
        commit_changes()

    assert events == []


@pytest.mark.parametrize("token", [None, 1, "not-a-token", "\ud83d"])
def test_handshake_without_a_valid_token_is_rejected(socket_url, token):
    with connect_socket(socket_url, token) as connection:
        assert connection.handshake == TOKEN_FAULT


def test_handshake_with_a_refresh_token_is_rejected(socket_url, member):
    with connect_socket(socket_url, member.refresh_token) as connection:
        assert connection.handshake == TOKEN_FAULT


def test_handshake_after_sign_out_is_rejected(app, socket_url, member):
    create_client(app, member.refresh_token).post("/auth/sign-out")

    with connect_socket(socket_url, member.access_token) as connection:
        assert connection.handshake == TOKEN_FAULT
