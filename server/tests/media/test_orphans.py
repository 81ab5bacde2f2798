import os
from datetime import timedelta

from sqlalchemy import update

from bluetag.media.models import PhotoUpload
from bluetag.media.tasks import remove_orphaned_uploads
from tests.factories import build_image, build_photo_meta_item, create_photo
from tests.support.clients import get_outcome
from tests.support.database import execute_statement


def run_cleanup_after(app, day_count):
    stored_at = PhotoUpload.stored_at - timedelta(days=day_count)
    execute_statement(app, update(PhotoUpload).values(stored_at=stored_at))
    remove_orphaned_uploads()


def test_orphan_and_its_thumbnail_are_removed_after_30_days(app, member):
    member.upload_photo("photo-1", build_image())

    run_cleanup_after(app, 31)

    assert list(app.config["MEDIA_DIRECTORY"].rglob("*.jpg")) == []


def test_younger_upload_can_still_be_attached(app, member):
    member.upload_photo("photo-1", build_image())

    run_cleanup_after(app, 29)

    assert member.push_item(build_photo_meta_item(member)).status_code == 200


def test_attached_photo_is_never_removed(app, member):
    create_photo(member)

    run_cleanup_after(app, 400)

    assert member.client.get("/photos/photo-1", buffered=True).data == build_image()


def test_metadata_for_a_removed_orphan_is_accepted_after_a_new_upload(app, member):
    item = build_photo_meta_item(member)
    member.upload_photo("photo-1", build_image())
    run_cleanup_after(app, 31)

    first_response = member.push_item(item)
    member.upload_photo("photo-1", build_image())

    assert get_outcome(first_response) == (409, "photo_not_uploaded")
    assert member.push_item(item).status_code == 200


def test_only_old_temporary_files_are_removed(app):
    directory = app.config["MEDIA_DIRECTORY"] / "temporary"
    directory.mkdir()
    (directory / "in-progress").touch()
    (directory / "abandoned").touch()
    os.utime(directory / "abandoned", (0, 0))

    remove_orphaned_uploads()

    assert [path.name for path in directory.iterdir()] == ["in-progress"]
