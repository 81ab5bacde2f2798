from flask import Blueprint
from flask_jwt_extended import get_jwt_identity
from spectree import Response

from bluetag.api import api
from bluetag.auth.guards import require_access_token
from bluetag.sync.schemas import PageQuery, SyncPage
from bluetag.sync.service import read_sync_page

blueprint = Blueprint("sync", __name__)
blueprint.before_request(require_access_token)


@blueprint.get("/sync")
@api.validate(resp=Response(HTTP_200=SyncPage))
def get_sync_page(query: PageQuery) -> tuple[SyncPage, dict[str, str]]:
    """Pull the next page of changes in the user's projects."""
    return read_sync_page(get_jwt_identity(), query.since), {"Cache-Control": "no-store"}
