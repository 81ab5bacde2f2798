"""The layout of MEDIA_DIRECTORY, and durable writes to it.

A file name holds the content's hash, so different bytes can never replace a stored file.
"""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from flask import Response, current_app, send_file
from werkzeug.utils import secure_filename

from bluetag.errors import ApiError
from bluetag.media.models import Photo, PhotoUpload, ReferenceImage


def get_temporary_directory() -> Path:
    return Path(current_app.config["MEDIA_DIRECTORY"], "temporary")


def get_media_path(category: str, image: Photo | PhotoUpload | ReferenceImage, suffix: str) -> Path:
    file_name = secure_filename(f"{image.sha256}-{image.id}{suffix}")
    return Path(current_app.config["MEDIA_DIRECTORY"], category, image.sha256[:2], file_name)


def get_photo_path(photo: Photo | PhotoUpload) -> Path:
    return get_media_path("photos", photo, ".jpg")


def get_thumbnail_path(photo: Photo | PhotoUpload) -> Path:
    return get_media_path("thumbnails", photo, ".jpg")


def get_reference_image_path(image: ReferenceImage) -> Path:
    suffix = ".png" if image.media_type == "image/png" else ".jpg"
    return get_media_path("reference-images", image, suffix)


@contextmanager
def reserve_temporary_path() -> Iterator[Path]:
    """Yield a path on the media volume, and remove its file unless it was moved."""
    directory = get_temporary_directory()
    directory.mkdir(parents=True, exist_ok=True)
    path = directory / uuid4().hex
    try:
        yield path
    finally:
        path.unlink(missing_ok=True)


def fsync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def persist_file(temporary_path: Path, destination: Path) -> None:
    """Rename a file atomically, so that it is complete and survives a power loss."""
    destination.parent.mkdir(parents=True, exist_ok=True)
    fsync_path(temporary_path)
    temporary_path.replace(destination)
    # The hash and category directories may be new as well.
    for directory in destination.parents[:3]:
        fsync_path(directory)


def send_image(path: Path, media_type: str = "image/jpeg") -> Response:
    if not path.exists():
        raise ApiError("not_found", "the image file is missing from MEDIA_DIRECTORY")
    response = send_file(path, media_type)
    response.cache_control.private = True
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
