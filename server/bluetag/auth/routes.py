from flask import Blueprint, request
from flask_jwt_extended import get_jwt, get_jwt_identity, verify_jwt_in_request
from flask_limiter.util import get_remote_address
from spectree import Response

from bluetag.api import api, parse_declared_body
from bluetag.auth.rate_limits import get_email_and_ip_key, get_email_key, limit_code_requests
from bluetag.auth.schemas import CodeRequest, SignInResponse, TokenPair, VerifyRequest
from bluetag.auth.sessions import SESSION_ID_CLAIM, refresh_session, revoke_session, start_session
from bluetag.auth.tasks import send_sign_in_code
from bluetag.errors import ApiError
from bluetag.jobs import queue_task
from bluetag.schemas import ErrorResponse
from bluetag.transactions import commit_changes

MAX_AUTH_REQUEST_BYTES = 4096

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.before_request
def parse_limited_body() -> None:
    request.max_content_length = MAX_AUTH_REQUEST_BYTES
    parse_declared_body()


# Limits are counted from the innermost decorator and stop at the first that is exceeded, so one
# blocked client does not consume the wider limits.
@blueprint.post("/code")
@limit_code_requests("CODE_LIMIT_PER_EMAIL", get_email_key)
@limit_code_requests("CODE_LIMIT_PER_IP", get_remote_address)
@limit_code_requests("CODE_LIMIT_PER_EMAIL_AND_IP", get_email_and_ip_key)
@api.validate(resp=Response("HTTP_204", HTTP_429=ErrorResponse))
def request_code(json: CodeRequest) -> tuple[str, int]:
    """Mail a sign-in code. The response is the same whether or not the account exists."""
    if not queue_task(send_sign_in_code, json.email):
        raise ApiError("service_unavailable", "the mail queue is unavailable")
    return "", 204


@blueprint.post("/verify")
@api.validate(resp=Response(HTTP_200=SignInResponse, HTTP_401=ErrorResponse))
def verify_code(json: VerifyRequest) -> SignInResponse:
    """Exchange a sign-in code for tokens."""
    response = start_session(json.email, json.code)
    commit_changes()
    if response is None:
        raise ApiError("invalid_code", "That code is wrong or has expired.")
    return response


@blueprint.post("/refresh")
@api.validate(resp=Response(HTTP_200=TokenPair))
def refresh_tokens() -> TokenPair:
    """Exchange a refresh token for new tokens."""
    verify_jwt_in_request(refresh=True)
    tokens = refresh_session(get_jwt_identity(), get_jwt()[SESSION_ID_CLAIM])
    commit_changes()
    return tokens


@blueprint.post("/sign-out")
@api.validate(resp=Response("HTTP_204"))
def end_session() -> tuple[str, int]:
    """Revoke every token of the refresh token's session."""
    verify_jwt_in_request(refresh=True)
    revoke_session(get_jwt()[SESSION_ID_CLAIM])
    commit_changes()
    return "", 204
