"""Gives every failure a JSON body of the form {code, reason}."""

import logging
import traceback

from flask import Flask, Response, jsonify
from flask_limiter import RateLimitExceeded
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException

from bluetag.errors import ApiError
from bluetag.logs import describe_exception

logger = logging.getLogger(__name__)


def handle_api_error(error: ApiError) -> tuple[Response, int]:
    return jsonify(code=error.code, reason=error.reason), error.status


def handle_rate_limit(_error: RateLimitExceeded) -> tuple[Response, int]:
    return handle_api_error(ApiError("rate_limited", "Too many codes requested. Try again later."))


def handle_http_error(error: HTTPException) -> tuple[Response, int]:
    response = jsonify(code=error.name.lower().replace(" ", "_"), reason=error.description)
    for name, value in error.get_headers():
        response.headers.setdefault(name, value)
    return response, error.code or 500


def is_database_outage(error: Exception) -> bool:
    is_disconnect = isinstance(error, exc.DBAPIError) and error.connection_invalidated
    return is_disconnect or isinstance(error, exc.OperationalError | exc.TimeoutError)


def handle_unexpected_error(error: Exception) -> tuple[Response, int]:
    if is_database_outage(error):
        logger.error("PostgreSQL is unavailable: %s", describe_exception(error))
        return handle_api_error(ApiError("service_unavailable", "the database is unavailable"))
    stack_trace = "".join(traceback.format_tb(error.__traceback__))
    logger.error("Unhandled %s\n%s", describe_exception(error), stack_trace)
    return handle_api_error(ApiError("internal_error", "the request failed unexpectedly"))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(RateLimitExceeded, handle_rate_limit)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(Exception, handle_unexpected_error)
