from functools import partial

from tests.support.clients import get_outcome
from tests.support.concurrency import run_interleaved


def request_code(client, email="dana@example.com", ip_address="192.0.2.1", **options):
    return client.post(
        "/auth/code", json={"email": email}, environ_base={"REMOTE_ADDR": ip_address}, **options
    )


def test_sixth_request_for_one_email_and_ip_address_is_limited(client):
    statuses = [request_code(client).status_code for _ in range(5)]

    assert (statuses, get_outcome(request_code(client))) == ([204] * 5, (429, "rate_limited"))


def test_request_in_progress_counts_toward_the_limit(app, client):
    send_request = partial(request_code, client)
    for _ in range(4):
        send_request()

    responses = run_interleaved(app, send_request, "FROM users", send_request)

    assert [response.status_code for response in responses] == [204, 429]


def test_email_case_does_not_reset_the_limit(client):
    for _ in range(5):
        request_code(client)

    assert request_code(client, " DANA@example.com").status_code == 429


def test_untrusted_forwarded_header_does_not_reset_the_limit(client):
    for _ in range(5):
        request_code(client)

    assert request_code(client, headers={"X-Forwarded-For": "192.0.2.9"}).status_code == 429


def test_thirty_users_on_one_ip_address_are_not_limited(client):
    responses = [request_code(client, f"user{index}@example.com") for index in range(30)]

    assert {response.status_code for response in responses} == {204}


def test_limited_client_does_not_consume_the_limit_per_email(client):
    for _ in range(30):
        request_code(client)

    assert request_code(client, ip_address="192.0.2.2").status_code == 204


def test_one_email_is_limited_across_ip_addresses(client):
    responses = [request_code(client, ip_address=f"192.0.2.{index}") for index in range(21)]

    assert [response.status_code for response in responses] == [204] * 20 + [429]


def test_one_ip_address_is_limited_across_emails(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "CODE_LIMIT_PER_IP", "2 per hour")

    responses = [request_code(client, f"user{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]
