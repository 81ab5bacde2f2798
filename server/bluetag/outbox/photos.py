"""The photo_meta and photo_delete handlers."""

from bluetag.checklists.rejections import require_not_submitted
from bluetag.database import db
from bluetag.errors import ApiError
from bluetag.media.models import Photo, PhotoUpload
from bluetag.media.storage import get_photo_path
from bluetag.outbox.context import ChecklistContext
from bluetag.outbox.schemas import PhotoDeleteItem, PhotoMetaItem
from bluetag.projects.locking import allocate_change_number

MAX_PHOTOS_PER_QUESTION = 10


def require_photo_capacity(context: ChecklistContext, question_id: str) -> None:
    photo_count = sum(
        photo.question_id == question_id and not photo.deleted for photo in context.photos.values()
    )
    if photo_count >= MAX_PHOTOS_PER_QUESTION:
        reason = f"This question already has {MAX_PHOTOS_PER_QUESTION} photos"
        raise ApiError("photo_limit_reached", reason)


def get_stored_upload(context: ChecklistContext, item: PhotoMetaItem) -> PhotoUpload:
    upload = context.user_uploads.get(item.entity_id)
    if upload is None or not get_photo_path(upload).exists():
        raise ApiError("photo_not_uploaded", "This photo has not finished uploading")
    if upload.size_bytes != item.payload.size_bytes:
        reason = f"sizeBytes is {item.payload.size_bytes}; the upload has {upload.size_bytes} bytes"
        raise ApiError("invalid_payload", reason)
    return upload


def attach_photo(context: ChecklistContext, item: PhotoMetaItem) -> None:
    context.require_author(item.payload.taken_by)
    question = context.get_question(item.payload.question_id)
    if attached := context.photos.get(item.entity_id):
        if (attached.taken_by, attached.question_id) != (context.user_id, question.id):
            reason = f"photo {attached.id} already has a different takenBy or questionId"
            raise ApiError("invalid_payload", reason)
        return
    require_not_submitted(context.checklist)
    require_photo_capacity(context, question.id)
    upload = get_stored_upload(context, item)
    photo = Photo(
        id=upload.id,
        project_id=context.project.id,
        checklist_id=context.checklist.id,
        question_id=question.id,
        size_bytes=upload.size_bytes,
        sha256=upload.sha256,
        taken_by=context.user_id,
        captured_at=item.payload.captured_at,
        received_at=context.received_at,
        deleted=False,
        change_number=allocate_change_number(context.project),
    )
    db.session.add(photo)
    context.photos[photo.id] = photo


def delete_photo(context: ChecklistContext, item: PhotoDeleteItem) -> None:
    """Succeeds for an unknown id, since the device cannot know if its photo_meta arrived."""
    photo = context.photos.get(item.entity_id)
    if photo is None or photo.deleted:
        return
    if photo.taken_by != context.user_id:
        raise ApiError("not_photo_author", "Only the person who took this photo can delete it")
    require_not_submitted(context.checklist)
    photo.deleted = True
    photo.change_number = allocate_change_number(context.project)
