import re
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from bluetag.auth.models import SignInCode
from tests.support.clients import get_outcome
from tests.support.database import execute_statement
from tests.support.smtp import get_mail_body

EMAIL = "dana@example.com"

pytestmark = pytest.mark.usefixtures("member")


def request_code(client, mailbox, email=EMAIL):
    client.post("/auth/code", json={"email": email})
    return re.search(r"\b\d{8}\b", get_mail_body(mailbox[-1])).group()


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def test_mailed_code_signs_the_user_in(client, mailbox, member):
    response = verify_code(client, request_code(client, mailbox))

    assert response.json["user"] == {"id": member.id, "email": EMAIL, "displayName": "Dana Ortiz"}


def test_email_is_trimmed_and_compared_without_case(client, mailbox):
    code = request_code(client, mailbox, " Dana@Example.com ")

    assert verify_code(client, code, "DANA@example.com").status_code == 200


def test_unknown_email_gets_204_and_no_mail(client, mailbox):
    response = client.post("/auth/code", json={"email": "unknown@example.com"})

    assert (response.status_code, mailbox) == (204, [])


@pytest.mark.parametrize("code", ["00000000", "12", "", "é\0"])
def test_wrong_code_is_rejected(client, mailbox, code):
    request_code(client, mailbox)

    assert get_outcome(verify_code(client, code)) == (401, "invalid_code")


def test_code_of_another_user_is_rejected(client, mailbox, teammate):
    code = request_code(client, mailbox, teammate.email)

    assert get_outcome(verify_code(client, code)) == (401, "invalid_code")


def test_code_works_once(client, mailbox):
    code = request_code(client, mailbox)
    verify_code(client, code)

    assert get_outcome(verify_code(client, code)) == (401, "invalid_code")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
def test_code_expires_after_ten_minutes(app, client, mailbox, age_minutes, expected_status):
    code = request_code(client, mailbox)
    expires_at = SignInCode.expires_at - timedelta(minutes=age_minutes)
    execute_statement(app, update(SignInCode).values(expires_at=expires_at))

    assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_five_wrong_attempts_invalidate_the_code(client, mailbox, attempt_count, expected_status):
    code = request_code(client, mailbox)
    for _ in range(attempt_count):
        verify_code(client, "00000000")

    assert verify_code(client, code).status_code == expected_status


def test_new_request_leaves_the_earlier_code_valid(client, mailbox):
    earlier_code = request_code(client, mailbox)
    request_code(client, mailbox)

    assert verify_code(client, earlier_code).status_code == 200


def test_code_is_not_stored_in_plain_text(app, client, mailbox):
    code = request_code(client, mailbox)

    [row] = execute_statement(app, select(SignInCode))

    assert code not in str(row)
