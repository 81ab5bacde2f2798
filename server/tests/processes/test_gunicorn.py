import hashlib
import socket
from contextlib import closing
from http.client import HTTPConnection

import requests

from tests.factories import build_image
from tests.support.services import wait_until


def build_upload_path(content):
    return f"/photos/photo-1?checklistId=checklist-1&sha256={hashlib.sha256(content).hexdigest()}"


def open_connection(api_url):
    return closing(HTTPConnection(api_url.removeprefix("http://"), timeout=60))


def test_worker_mails_the_sign_in_code(api_url, member, mailbox):
    requests.post(f"{api_url}/auth/code", json={"email": member.email})

    assert wait_until(lambda: mailbox)[0]["To"] == member.email


def test_worker_makes_the_thumbnail_of_a_chunked_upload(app, api_url, member_session):
    content = build_image()

    response = member_session.put(api_url + build_upload_path(content), data=iter([content]))

    assert response.status_code == 200
    assert wait_until(lambda: list(app.config["MEDIA_DIRECTORY"].glob("thumbnails/*/*.jpg")))


def test_connection_that_ends_after_300_of_800_kb_stores_nothing(app, api_url, member):
    content = build_image().ljust(800_000, b"\0")
    headers = {"Authorization": f"Bearer {member.access_token}", "Content-Length": len(content)}

    with open_connection(api_url) as connection:
        connection.request("PUT", build_upload_path(content), content[:300_000], headers)
        connection.sock.shutdown(socket.SHUT_WR)
        status = connection.getresponse().status

    assert (status, list(app.config["MEDIA_DIRECTORY"].glob("*/*"))) == (400, [])


def test_large_upload_with_an_invalid_token_gets_401_and_no_connection_reset(api_url):
    content = bytes(15_000_000)

    with open_connection(api_url) as connection:
        connection.request(
            "PUT", build_upload_path(content), content, {"Authorization": "Bearer x"}
        )

        assert connection.getresponse().status == 401


def test_rate_limit_uses_the_address_from_the_trusted_proxy(app, api_url):
    forwarded_addresses = ["192.0.2.1"] * 5 + ["192.0.2.2, 192.0.2.1", "192.0.2.2"]

    statuses = [
        requests.post(
            f"{api_url}/auth/code",
            json={"email": "unknown@example.com"},
            headers={"X-Forwarded-For": addresses},
        ).status_code
        for addresses in forwarded_addresses
    ]

    assert statuses[-2:] == [429, 204]
