"""Writes openapi.json from the routes: `python -m bluetag.openapi`.

spectree describes JSON bodies and query strings. This module adds binary bodies, path
parameters, bearer tokens and the errors that are common to many routes.
"""

import json
from pathlib import Path
from typing import Any

from flask import Flask

from bluetag.api import api
from bluetag.routing import register_routes
from bluetag.schemas import IDENTIFIER_PATTERN

DOCUMENT_PATH = Path(__file__).parent.parent / "openapi.json"

JsonObject = dict[str, Any]

BINARY = {"schema": {"type": "string", "format": "binary"}}
JPEG = {"image/jpeg": BINARY}
JPEG_OR_PNG = {"image/jpeg": BINARY, "image/png": BINARY}
ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}}

# The content that a GET of each path returns, and that a PUT of it accepts.
NON_JSON_CONTENT_BY_PATH = {
    "/invite": {"text/html": {"schema": {"type": "string"}}},
    "/photos/{photo_id}": JPEG,
    "/photos/{photo_id}/thumbnail": JPEG,
    "/reference-images/{image_id}": JPEG_OR_PNG,
    "/integration/photos/{photo_id}": JPEG,
    "/integration/reference-images/{image_id}": JPEG_OR_PNG,
}
PUBLIC_PATHS = {"/health", "/invite", "/auth/code", "/auth/verify"}
SECURITY_DESCRIPTIONS = {
    "accessToken": "The accessToken from /auth/verify or /auth/refresh.",
    "refreshToken": "The refreshToken from /auth/verify or /auth/refresh.",
    "integrationKey": "The server's INTEGRATION_API_KEY.",
}


def get_security_scheme(path: str) -> str:
    if path.startswith("/integration/"):
        return "integrationKey"
    return "refreshToken" if path.startswith("/auth/") else "accessToken"


def add_error_response(operation: JsonObject, status: str, description: str) -> None:
    operation["responses"].setdefault(
        status, {"description": description, "content": ERROR_CONTENT}
    )


def complete_operation(path: str, method: str, operation: JsonObject) -> None:
    if content := NON_JSON_CONTENT_BY_PATH.get(path):
        if method == "put":
            operation["requestBody"] = {"required": True, "content": content}
        else:
            operation["responses"]["200"] = {"description": "OK", "content": content}
    for parameter in operation["parameters"]:
        if parameter["in"] == "path":
            is_email = parameter["name"] == "email"
            parameter["schema"] |= (
                {"format": "email"} if is_email else {"pattern": IDENTIFIER_PATTERN}
            )
            add_error_response(operation, "400", "Bad Request")
            add_error_response(operation, "404", "Not Found")
    if path not in PUBLIC_PATHS:
        operation["security"] = [{get_security_scheme(path): []}]
        add_error_response(operation, "401", "Unauthorized")
    if "requestBody" in operation:
        add_error_response(operation, "413", "Content Too Large")
        # Python 3.13 renamed this status, and the document must not depend on the interpreter.
        operation["responses"]["413"]["description"] = "Content Too Large"
    add_error_response(operation, "503", "Service Unavailable")


def build_document() -> JsonObject:
    app = Flask(__name__, static_folder=None)
    register_routes(app)
    with app.app_context():
        document: JsonObject = api.spec
    for path, operations in document["paths"].items():
        for method, operation in operations.items():
            complete_operation(path, method, operation)
    document["components"]["securitySchemes"] = {
        name: {"type": "http", "scheme": "bearer", "description": description}
        for name, description in SECURITY_DESCRIPTIONS.items()
    }
    return document


def format_document() -> str:
    return json.dumps(build_document(), indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    DOCUMENT_PATH.write_text(format_document(), encoding="utf-8")
