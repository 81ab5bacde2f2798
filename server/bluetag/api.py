"""Request validation. The same declarations produce the OpenAPI document."""

import re
from collections.abc import Callable
from typing import Any, TypeVar

from flask import current_app, request
from pydantic import BaseModel, ValidationError
from spectree import SpecTree
from spectree.plugins.flask_plugin import FlaskPlugin
from werkzeug.exceptions import BadRequest, UnsupportedMediaType

from bluetag.errors import ApiError
from bluetag.schemas import (
    IDENTIFIER_PATTERN,
    IDENTIFIER_RULE,
    ErrorResponse,
    format_validation_error,
)

ModelT = TypeVar("ModelT", bound=BaseModel)


def parse_input(model: type[ModelT], data: object) -> ModelT:
    try:
        return model.model_validate(data)
    except ValidationError as error:
        raise ApiError("invalid_request", format_validation_error(error)) from None


def validate_path_identifiers() -> None:
    for name, value in (request.view_args or {}).items():
        if name.endswith("_id") and not re.fullmatch(IDENTIFIER_PATTERN, value):
            raise ApiError("invalid_request", f"{name} {IDENTIFIER_RULE}")


def require_json_body() -> None:
    try:
        request.get_json()
    except UnsupportedMediaType:
        raise ApiError("invalid_request", "Content-Type must be application/json") from None
    except (BadRequest, RecursionError):
        raise ApiError("invalid_request", "the request body is not valid JSON") from None


def parse_declared_body() -> None:
    """Parse a JSON route's body before spectree, which reads a malformed one as empty."""
    metadata = api.get_function_metadata(current_app.view_functions[str(request.endpoint)])
    if metadata and metadata.json:
        require_json_body()


def raise_validation_error(
    _request: Any, _response: Any, error: Exception | None, *_context: Any
) -> None:
    if isinstance(error, ValidationError):
        raise ApiError("invalid_request", format_validation_error(error))


class NamedOperationPlugin(FlaskPlugin):
    """Names each operation after its view, which gives generated clients readable methods."""

    def get_func_operation_id(self, func: Callable[..., Any], path: str, method: str) -> str:
        return func.__name__


api = SpecTree(
    backend=NamedOperationPlugin,
    title="Bluetag API",
    version="1.0.0",
    before=raise_validation_error,
    validation_error_status=400,
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent_name, name: name,
)
