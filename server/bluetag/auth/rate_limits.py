"""Limits on POST /auth/code. Users often share an IP address, so the pair has the lowest one."""

from collections.abc import Callable

from flask import current_app, request
from flask_limiter import Limiter, RouteLimit
from flask_limiter.util import get_remote_address

from bluetag.api import parse_input
from bluetag.auth.codes import compute_keyed_hash
from bluetag.auth.schemas import CodeRequest

limiter = Limiter(get_remote_address)


def get_email_key() -> str:
    # Flask-Limiter writes its keys to Redis and to the log.
    return compute_keyed_hash(parse_input(CodeRequest, request.get_json()).email)


def get_email_and_ip_key() -> str:
    return f"{get_email_key()}:{get_remote_address()}"


def limit_code_requests(setting_name: str, get_key: Callable[[], str]) -> RouteLimit:
    return limiter.limit(lambda: current_app.config[setting_name], key_func=get_key)
