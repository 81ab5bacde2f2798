import hashlib
from dataclasses import dataclass

from flask.testing import FlaskClient
from sqlalchemy import select

from bluetag.auth.codes import create_code
from bluetag.auth.models import User
from bluetag.database import db


def create_client(app, token):
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def require_success(response):
    assert response.status_code in (200, 204), response.text
    return response.json


def get_outcome(response):
    """Return the status and the error code, which is None for a success."""
    return response.status_code, response.json.get("code")


@dataclass
class Member:
    """A signed-in user, with the requests that a device makes."""

    id: str
    email: str
    access_token: str
    refresh_token: str
    client: FlaskClient

    def push_item(self, item):
        return self.client.post("/outbox", json=item)

    def push_batch(self, items):
        return require_success(self.client.post("/outbox/batch", json={"items": items}))["results"]

    def pull_page(self, cursor=""):
        return require_success(self.client.get("/sync", query_string={"since": cursor}))

    def pull_pages(self, cursor=""):
        pages = [self.pull_page(cursor)]
        while pages[-1]["hasMore"]:
            pages.append(self.pull_page(pages[-1]["cursor"]))
        return pages

    def get_latest_cursor(self):
        return self.pull_pages()[-1]["cursor"]

    def upload_photo(self, photo_id, content, checklist_id="checklist-1", **options):
        query = {"checklistId": checklist_id, "sha256": hashlib.sha256(content).hexdigest()}
        options = {"data": content, "query_string": query, "content_type": "image/jpeg"} | options
        return self.client.put(f"/photos/{photo_id}", **options)


def sign_in(app, email):
    with app.app_context():
        code = create_code(db.session.scalars(select(User).filter_by(email=email)).one())
        db.session.commit()
    response = app.test_client().post("/auth/verify", json={"email": email, "code": code})
    body = require_success(response)
    client = create_client(app, body["accessToken"])
    return Member(body["user"]["id"], email, body["accessToken"], body["refreshToken"], client)
