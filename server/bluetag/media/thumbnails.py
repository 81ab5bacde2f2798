from pathlib import Path

from PIL import Image, ImageOps

from bluetag.media.models import Photo, PhotoUpload
from bluetag.media.storage import (
    get_photo_path,
    get_thumbnail_path,
    persist_file,
    reserve_temporary_path,
)

THUMBNAIL_EDGE_PIXELS = 400
THUMBNAIL_JPEG_QUALITY = 80


def ensure_thumbnail(photo: Photo | PhotoUpload) -> Path:
    """Return the thumbnail's path, and create the file from the photo if it is missing."""
    photo_path, thumbnail_path = get_photo_path(photo), get_thumbnail_path(photo)
    if photo_path.exists() and not thumbnail_path.exists():
        with Image.open(photo_path) as image, reserve_temporary_path() as temporary_path:
            image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
            thumbnail = ImageOps.exif_transpose(image).convert("RGB")
            thumbnail.save(temporary_path, "JPEG", quality=THUMBNAIL_JPEG_QUALITY)
            persist_file(temporary_path, thumbnail_path)
    return thumbnail_path
