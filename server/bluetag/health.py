from typing import Literal

from flask import Blueprint
from spectree import Response

from bluetag.api import api
from bluetag.schemas import ApiModel

blueprint = Blueprint("health", __name__)


class HealthResponse(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@api.validate(resp=Response(HTTP_200=HealthResponse))
def get_health() -> HealthResponse:
    """Report that the process accepts requests."""
    return HealthResponse(status="ok")
