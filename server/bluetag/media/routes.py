import flask
from flask import Blueprint, request
from flask_jwt_extended import get_jwt_identity
from spectree import Response

from bluetag.api import api
from bluetag.auth.guards import require_access_token
from bluetag.errors import ApiError
from bluetag.media.images import receive_image, require_allowed_size
from bluetag.media.photos import get_shared_photo, store_photo
from bluetag.media.reference_images import get_shared_reference_image
from bluetag.media.schemas import PhotoAcceptance, PhotoRejection, PhotoUploadQuery
from bluetag.media.storage import get_photo_path, get_reference_image_path, send_image
from bluetag.media.thumbnails import ensure_thumbnail
from bluetag.transactions import commit_changes

blueprint = Blueprint("media", __name__)
blueprint.before_request(require_access_token)


@blueprint.put("/photos/<photo_id>")
@api.validate(
    resp=Response(
        HTTP_200=PhotoAcceptance,
        HTTP_409=PhotoRejection,
        HTTP_413=PhotoRejection,
        HTTP_422=PhotoRejection,
    )
)
def upload_photo(
    photo_id: str, query: PhotoUploadQuery
) -> PhotoAcceptance | tuple[PhotoRejection, int]:
    """Store a photo's JPEG bytes. An incomplete body is a 400, which the device retries."""
    try:
        # Checked before request.stream, whose own size limit raises an error without photoId.
        require_allowed_size(request.content_length or 0)
        with receive_image(request.stream, ["JPEG"], request.content_length, query.sha256) as image:
            store_photo(get_jwt_identity(), photo_id, query.checklist_id, image)
    except ApiError as error:
        if error.code == "incomplete_upload":
            raise
        rejection = {"photo_id": photo_id, "code": error.code, "reason": error.reason}
        return PhotoRejection.model_validate(rejection), error.status
    commit_changes()
    return PhotoAcceptance(photo_id=photo_id)


@blueprint.get("/photos/<photo_id>")
def download_photo(photo_id: str) -> flask.Response:
    """Download a photo of one of the user's projects."""
    return send_image(get_photo_path(get_shared_photo(get_jwt_identity(), photo_id)))


@blueprint.get("/photos/<photo_id>/thumbnail")
def download_thumbnail(photo_id: str) -> flask.Response:
    """Download the thumbnail of a photo of one of the user's projects."""
    return send_image(ensure_thumbnail(get_shared_photo(get_jwt_identity(), photo_id)))


@blueprint.get("/reference-images/<image_id>")
def download_reference_image(image_id: str) -> flask.Response:
    """Download a reference image of one of the user's projects."""
    image = get_shared_reference_image(get_jwt_identity(), image_id)
    return send_image(get_reference_image_path(image), image.media_type)
