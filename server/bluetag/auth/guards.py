"""Bearer token checks. Every fault is a 401, because devices read 422 as a rejected change."""

import hmac
from typing import Any

from flask import Response, current_app, request
from flask_jwt_extended import JWTManager, decode_token, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from bluetag.auth.sessions import SESSION_ID_CLAIM, is_session_active
from bluetag.error_handlers import handle_api_error
from bluetag.errors import ApiError

jwt_manager = JWTManager()


@jwt_manager.token_in_blocklist_loader
def is_token_revoked(_header: dict[str, Any], claims: dict[str, Any]) -> bool:
    return not is_session_active(claims.get(SESSION_ID_CLAIM))


@jwt_manager.unauthorized_loader
@jwt_manager.invalid_token_loader
@jwt_manager.expired_token_loader
@jwt_manager.revoked_token_loader
def handle_token_fault(*_details: object) -> tuple[Response, int]:
    reason = "the bearer token is missing, invalid, expired or revoked"
    return handle_api_error(ApiError("invalid_token", reason))


def require_access_token() -> None:
    verify_jwt_in_request()


def require_integration_key() -> None:
    expected = f"Bearer {current_app.config['INTEGRATION_API_KEY']}"
    actual = request.headers.get("Authorization", "")
    if not hmac.compare_digest(actual.encode(), expected.encode()):
        raise ApiError("invalid_token", "the bearer token is not INTEGRATION_API_KEY")


def get_access_token_session_id(token: str) -> str | None:
    """Verify a token that arrived outside an HTTP header. Return None for any fault."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException, UnicodeEncodeError):
        return None
    is_valid = claims["type"] == "access" and is_session_active(claims.get(SESSION_ID_CLAIM))
    return claims[SESSION_ID_CLAIM] if is_valid else None
