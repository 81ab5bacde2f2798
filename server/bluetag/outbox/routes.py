"""Both routes skip spectree's validation, which would fail the request for one invalid item."""

from typing import Any

from flask import Blueprint, request
from flask_jwt_extended import get_jwt_identity
from spectree import Response

from bluetag.api import api, parse_declared_body, parse_input
from bluetag.auth.guards import require_access_token
from bluetag.outbox.schemas import (
    BatchEnvelope,
    ItemEnvelope,
    OutboxAcceptance,
    OutboxBatchRequest,
    OutboxBatchResponse,
    OutboxItem,
    OutboxRejection,
)
from bluetag.outbox.service import process_items
from bluetag.transactions import commit_changes

blueprint = Blueprint("outbox", __name__, url_prefix="/outbox")
blueprint.before_request(require_access_token)
blueprint.before_request(parse_declared_body)


@blueprint.post("")
@api.validate(
    json=OutboxItem,
    resp=Response(HTTP_200=OutboxAcceptance, HTTP_409=OutboxRejection, HTTP_422=OutboxRejection),
    skip_validation=True,
)
def push_item() -> tuple[dict[str, Any], int]:
    """Apply one outbox item. An id that was sent before receives its original outcome."""
    [result] = process_items(get_jwt_identity(), [parse_input(ItemEnvelope, request.get_json())])
    commit_changes()
    return result.model_dump(mode="json", exclude={"status"}), result.status


@blueprint.post("/batch")
@api.validate(
    json=OutboxBatchRequest, resp=Response(HTTP_200=OutboxBatchResponse), skip_validation=True
)
def push_batch() -> OutboxBatchResponse:
    """Apply outbox items in order, with one result per item."""
    results = process_items(
        get_jwt_identity(), parse_input(BatchEnvelope, request.get_json()).items
    )
    commit_changes()
    return OutboxBatchResponse(results=results)
