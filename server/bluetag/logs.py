"""Logging that holds no sign-in code, token, email address or answer."""

import logging
import time
from smtplib import SMTPResponseException

from flask import Flask, Response, g, request
from sqlalchemy.exc import DBAPIError

access_logger = logging.getLogger("bluetag.access")


def describe_exception(error: BaseException) -> str:
    """Name an exception without its message, which can quote the data that caused it."""
    name = type(error).__name__
    if isinstance(error, DBAPIError):
        return f"{name} ({type(error.orig).__name__})"
    if isinstance(error, SMTPResponseException):
        return f"{name} (code {error.smtp_code})"
    return name


def start_request_timer() -> None:
    g.request_start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    # The rule is logged instead of the URL, whose path and query can hold an email address.
    rule = request.url_rule or "(no route)"
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    access_logger.info("%s %s %d %.0f ms", request.method, rule, response.status_code, duration_ms)
    return response


def configure_logging(app: Flask) -> None:
    # app.logger is named "bluetag", so it is the parent of every module's logger.
    app.logger.setLevel(logging.INFO)
    app.before_request(start_request_timer)
    app.after_request(log_request)
