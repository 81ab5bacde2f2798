from functools import partial

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert

from bluetag.checklists.models import Checklist
from bluetag.checklists.rejections import build_access_error, require_not_deleted
from bluetag.checklists.service import lock_checklist_project
from bluetag.database import db, get_current_time
from bluetag.errors import ApiError
from bluetag.jobs import queue_task
from bluetag.media.images import ReceivedImage
from bluetag.media.models import Photo, PhotoUpload
from bluetag.media.storage import get_photo_path, persist_file
from bluetag.media.tasks import create_thumbnail
from bluetag.projects.access import is_member, select_shared_project_ids
from bluetag.transactions import call_after_commit


def store_photo(user_id: str, photo_id: str, checklist_id: str, received: ReceivedImage) -> None:
    """Store the bytes of a photo. Other devices see it once its photo_meta is accepted."""
    checklist = db.session.get(Checklist, checklist_id)
    if checklist is None:
        raise build_access_error()
    # Membership is read under the lock, since it may have ended during the wait.
    project = lock_checklist_project(checklist)
    if not is_member(project.id, user_id):
        raise build_access_error()
    require_not_deleted(checklist)
    binding = {"uploaded_by": user_id, "checklist_id": checklist_id, "sha256": received.sha256}
    db.session.execute(
        insert(PhotoUpload)
        .values(id=photo_id, size_bytes=received.size_bytes, **binding)
        .on_conflict_do_nothing()
    )
    upload = db.session.scalar(select(PhotoUpload).filter_by(id=photo_id, **binding))
    if upload is None:
        raise ApiError("photo_id_conflict", "A different photo is already stored in its place")
    persist_file(received.temporary_path, get_photo_path(upload))
    upload.stored_at = get_current_time()
    call_after_commit(partial(queue_task, create_thumbnail, photo_id))


def get_photo(photo_id: str, *conditions: ColumnElement[bool]) -> Photo:
    photo = db.session.scalar(select(Photo).where(Photo.id == photo_id, *conditions))
    if photo is None:
        raise ApiError("not_found", f"photo {photo_id} does not exist")
    return photo


def get_shared_photo(user_id: str, photo_id: str) -> Photo:
    is_shared = Photo.project_id.in_(select_shared_project_ids(user_id))
    return get_photo(photo_id, is_shared, ~Photo.deleted)
