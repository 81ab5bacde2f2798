import json

import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from bluetag.openapi import DOCUMENT_PATH, format_document, get_security_scheme
from tests.factories import create_answer, create_checklist_with_image, create_photo

CONFORMANCE_CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
STORED_IDS = {
    "path.project_id": "project-1",
    "path.checklist_id": "checklist-1",
    "path.photo_id": "photo-1",
    "path.image_id": "image-1",
}

config = schemathesis.Config.from_dict(
    {
        "seed": 1,
        "parameters": STORED_IDS,
        "suppress-health-check": ["all"],
        "generation": {"max-examples": 10, "database": "none"},
        "phases": {"coverage": {"enabled": False}},
    }
)
schemathesis.serializer.alias(["image/jpeg", "image/png"], "application/octet-stream")
schema = schemathesis.openapi.from_path(DOCUMENT_PATH, config=config)


@pytest.fixture
def tokens_by_scheme(app, integration_client, member):
    create_answer(member)
    create_photo(member)
    create_checklist_with_image(integration_client)
    return {
        "accessToken": member.access_token,
        "refreshToken": member.refresh_token,
        "integrationKey": app.config["INTEGRATION_API_KEY"],
    }


def test_committed_document_matches_the_routes():
    assert json.loads(DOCUMENT_PATH.read_text()) == json.loads(format_document())


@schema.parametrize()
def test_generated_request_gets_a_documented_response(case, app, tokens_by_scheme):
    token = tokens_by_scheme[get_security_scheme(case.path)]
    # Schemathesis does not decompress the response of a WSGI application.
    headers = {"Authorization": f"Bearer {token}", "Accept-Encoding": "identity"}

    case.call_and_validate(app=app, headers=headers, checks=CONFORMANCE_CHECKS)
