import hashlib
import shutil
from io import BytesIO

from PIL import ExifTags, Image

from tests.factories import (
    build_image,
    build_photo_delete_item,
    create_checklist_with_image,
    create_photo,
)
from tests.support.clients import get_outcome


def get_thumbnail_size(user):
    response = user.client.get("/photos/photo-1/thumbnail", buffered=True)
    return Image.open(BytesIO(response.data)).size


def test_teammate_downloads_the_uploaded_bytes(member, teammate):
    photo = create_photo(member)

    response = teammate.client.get(photo["remotePath"], buffered=True)

    assert (response.data, response.mimetype) == (build_image(), "image/jpeg")


def test_photo_is_not_stored_by_shared_caches(member):
    photo = create_photo(member)

    assert member.client.get(photo["remotePath"], buffered=True).cache_control.private


def test_upload_queues_the_thumbnail(app, member):
    member.upload_photo("photo-1", build_image())

    assert len(list(app.config["MEDIA_DIRECTORY"].glob("thumbnails/*/*.jpg"))) == 1


def test_thumbnail_is_served_before_the_worker_has_made_it(app, member):
    create_photo(member, content=build_image(size=(2048, 1536)))
    shutil.rmtree(app.config["MEDIA_DIRECTORY"] / "thumbnails")

    assert get_thumbnail_size(member) == (400, 300)


def test_thumbnail_follows_the_exif_orientation(member):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    create_photo(member, content=build_image(size=(2048, 1536), exif=exif))

    assert get_thumbnail_size(member) == (300, 400)


def test_upload_without_metadata_is_not_served(member, teammate):
    member.upload_photo("photo-1", build_image())

    assert get_outcome(teammate.client.get("/photos/photo-1")) == (404, "not_found")


def test_deleted_photo_is_not_served(member):
    create_photo(member)
    member.push_item(build_photo_delete_item())

    assert get_outcome(member.client.get("/photos/photo-1")) == (404, "not_found")


def test_photo_whose_file_is_lost_is_404(app, member):
    create_photo(member)
    shutil.rmtree(app.config["MEDIA_DIRECTORY"] / "photos")

    assert get_outcome(member.client.get("/photos/photo-1")) == (404, "not_found")


def test_reference_image_matches_its_pulled_record(integration_client, member):
    create_checklist_with_image(integration_client)
    [record] = member.pull_page()["referenceImages"]

    response = member.client.get(record["remotePath"], buffered=True)

    assert hashlib.sha256(response.data).hexdigest() == record["sha256"]
    assert (len(response.data), response.mimetype) == (record["sizeBytes"], record["mediaType"])
