from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from bluetag.database import db
from bluetag.errors import ApiError
from bluetag.media.images import ReceivedImage
from bluetag.media.models import ProjectReferenceImage, ReferenceImage
from bluetag.media.schemas import ReferenceImageRecord
from bluetag.media.storage import get_reference_image_path, persist_file
from bluetag.projects.access import select_shared_project_ids


def register_reference_image(image_id: str, received: ReceivedImage) -> ReferenceImage:
    """Insert the row without storing the file. An id is bound to its first content."""
    db.session.execute(
        insert(ReferenceImage)
        .values(
            id=image_id,
            size_bytes=received.size_bytes,
            sha256=received.sha256,
            media_type=received.media_type,
        )
        .on_conflict_do_nothing()
    )
    image = db.session.get_one(ReferenceImage, image_id)
    if image.sha256 != received.sha256:
        reason = f"reference image {image_id} already has different bytes; use a new id"
        raise ApiError("id_conflict", reason)
    return image


def store_reference_image(image_id: str, received: ReceivedImage) -> ReferenceImageRecord:
    image = register_reference_image(image_id, received)
    persist_file(received.temporary_path, get_reference_image_path(image))
    return ReferenceImageRecord.model_validate(image)


def get_shared_reference_image(user_id: str, image_id: str) -> ReferenceImage:
    image = db.session.scalar(
        select(ReferenceImage)
        .join(ProjectReferenceImage)
        .where(
            ReferenceImage.id == image_id,
            ProjectReferenceImage.project_id.in_(select_shared_project_ids(user_id)),
        )
        .limit(1)
    )
    if image is None:
        raise ApiError("not_found", f"reference image {image_id} does not exist")
    return image
