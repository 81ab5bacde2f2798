from contextlib import suppress
from datetime import datetime, timedelta

from celery import shared_task
from sqlalchemy import exists, select

from bluetag.checklists.models import Checklist
from bluetag.database import db, get_current_time
from bluetag.media.models import Photo, PhotoUpload
from bluetag.media.storage import get_photo_path, get_temporary_directory, get_thumbnail_path
from bluetag.media.thumbnails import ensure_thumbnail
from bluetag.projects.locking import lock_project

ORPHAN_RETENTION_PERIOD = timedelta(days=30)


@shared_task
def create_thumbnail(photo_id: str) -> None:
    ensure_thumbnail(db.session.get_one(PhotoUpload, photo_id))


def remove_temporary_files(cutoff_time: datetime) -> None:
    """Remove the partial files that killed processes left behind."""
    for path in get_temporary_directory().glob("*"):
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff_time.timestamp():
                path.unlink()


@shared_task
def remove_orphaned_uploads() -> None:
    """Remove the files of old uploads that no photo_meta attached to a question."""
    cutoff_time = get_current_time() - ORPHAN_RETENTION_PERIOD
    orphans = (
        select(PhotoUpload)
        .join(Checklist)
        .where(PhotoUpload.stored_at < cutoff_time, ~exists().where(Photo.id == PhotoUpload.id))
    )
    project_ids = db.session.scalars(orphans.with_only_columns(Checklist.project_id).distinct())
    for project_id in project_ids.all():
        # Under the lock, no photo_meta can attach an upload between this query and the removal.
        lock_project(project_id)
        for upload in db.session.scalars(orphans.where(Checklist.project_id == project_id)):
            get_photo_path(upload).unlink(missing_ok=True)
            get_thumbnail_path(upload).unlink(missing_ok=True)
            upload.stored_at = None
        db.session.commit()
    remove_temporary_files(cutoff_time)
