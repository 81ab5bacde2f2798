from datetime import timedelta

import jwt
import pytest
from sqlalchemy import update

from bluetag.auth.models import AuthSession
from bluetag.auth.tasks import remove_expired_credentials
from tests.factories import build_answer_item
from tests.support.clients import create_client, get_outcome, sign_in
from tests.support.database import execute_statement

TOKEN_FAULT = (401, "invalid_token")


def get_token_lifetime(token):
    claims = jwt.decode(token, options={"verify_signature": False})
    return timedelta(seconds=claims["exp"] - claims["iat"])


def refresh_tokens(app, token):
    return create_client(app, token).post("/auth/refresh")


def backdate_sessions(app, day_count):
    refreshed_at = AuthSession.refreshed_at - timedelta(days=day_count)
    execute_statement(app, update(AuthSession).values(refreshed_at=refreshed_at))


def test_access_token_lasts_15_minutes(member):
    assert get_token_lifetime(member.access_token) == timedelta(minutes=15)


def test_refresh_token_lasts_90_days(member):
    assert get_token_lifetime(member.refresh_token) == timedelta(days=90)


def test_refresh_returns_a_working_access_token(app, member):
    access_token = refresh_tokens(app, member.refresh_token).json["accessToken"]

    assert create_client(app, access_token).get("/sync").status_code == 200


def test_refresh_token_works_again_after_a_lost_response(app, member):
    refresh_tokens(app, member.refresh_token)

    assert refresh_tokens(app, member.refresh_token).status_code == 200


def test_access_token_cannot_refresh(app, member):
    assert get_outcome(refresh_tokens(app, member.access_token)) == TOKEN_FAULT


def test_refresh_token_cannot_pull(app, member):
    assert get_outcome(create_client(app, member.refresh_token).get("/sync")) == TOKEN_FAULT


def test_expired_access_token_is_rejected(app, member, monkeypatch):
    monkeypatch.setitem(app.config, "JWT_ACCESS_TOKEN_EXPIRES", timedelta(seconds=-1))

    assert get_outcome(sign_in(app, member.email).client.get("/sync")) == TOKEN_FAULT


def test_rotated_secret_is_a_token_fault(app, member, monkeypatch):
    items = [build_answer_item(member)]
    monkeypatch.setitem(app.config, "JWT_SECRET_KEY", "rotated-" * 8)

    response = member.client.post("/outbox/batch", json={"items": items})

    assert get_outcome(response) == TOKEN_FAULT


def test_items_sent_under_a_rotated_secret_are_accepted_after_sign_in(app, member, monkeypatch):
    items = [build_answer_item(member) for _ in range(20)]
    monkeypatch.setitem(app.config, "JWT_SECRET_KEY", "rotated-" * 8)
    member.client.post("/outbox/batch", json={"items": items})

    results = sign_in(app, member.email).push_batch(items)

    assert [result["status"] for result in results] == [200] * 20


def test_sign_out_revokes_every_token_of_the_session(app, member):
    newer_token = refresh_tokens(app, member.refresh_token).json["refreshToken"]

    create_client(app, newer_token).post("/auth/sign-out")

    assert get_outcome(member.client.get("/sync")) == TOKEN_FAULT
    assert get_outcome(refresh_tokens(app, member.refresh_token)) == TOKEN_FAULT


def test_sign_out_leaves_another_device_signed_in(app, member):
    other_device = sign_in(app, member.email)

    response = create_client(app, member.refresh_token).post("/auth/sign-out")

    assert (response.status_code, other_device.client.get("/sync").status_code) == (204, 200)


@pytest.mark.parametrize(("idle_day_count", "expected_status"), [(89, 200), (91, 401)])
def test_session_ends_90_days_after_its_last_use(app, member, idle_day_count, expected_status):
    backdate_sessions(app, 60)
    refresh_tokens(app, member.refresh_token)
    backdate_sessions(app, idle_day_count)

    remove_expired_credentials()

    assert refresh_tokens(app, member.refresh_token).status_code == expected_status
