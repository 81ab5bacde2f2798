import logging

import pytest

from tests.factories import add_member, build_answer_item
from tests.support.database import fail_writes_of_note


@pytest.fixture(autouse=True)
def capture_info_logs(caplog):
    # mail.log belongs to the test's SMTP server.
    caplog.set_level(logging.ERROR, "mail.log")
    caplog.set_level(logging.INFO)


def test_access_log_holds_the_rule_and_not_the_email(integration_client, project, caplog):
    add_member(integration_client, "kim.novak@example.com")
    integration_client.get("/invite?email=kim.novak@example.com")

    assert "PUT /integration/projects/<project_id>/members/<email> 200" in caplog.text
    assert "kim.novak" not in caplog.text


def test_sign_in_logs_no_code_token_or_email(client, member, mailbox, caplog):
    for _ in range(6):
        client.post("/auth/code", json={"email": member.email})
    code = mailbox[0]["Subject"][:8]

    tokens = client.post("/auth/verify", json={"email": member.email, "code": code}).json

    secrets = [code, member.email, tokens["accessToken"], tokens["refreshToken"]]
    assert "POST /auth/code 429" in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []


def test_database_error_is_logged_without_the_answer(app, member, caplog):
    item = build_answer_item(member, "Cracked coil", field="note")

    with fail_writes_of_note(app, "Cracked coil"):
        member.push_item(item)

    assert "IntegrityError (CheckViolation)" in caplog.text
    assert "Cracked coil" not in caplog.text


def test_smtp_error_is_logged_without_the_recipient(client, member, smtp_server, caplog):
    smtp_server.is_rejecting = True

    client.post("/auth/code", json={"email": member.email})

    assert "SMTPDataError (code 451)" in caplog.text
    assert member.email not in caplog.text
