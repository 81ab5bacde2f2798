"""Receives and verifies image bytes."""

import hashlib
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import IO

from PIL import Image

from bluetag.errors import ApiError
from bluetag.media.schemas import MediaType
from bluetag.media.storage import reserve_temporary_path

MAX_IMAGE_MEGABYTES = 20
MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * 1024 * 1024
MAX_IMAGE_MEGAPIXELS = 50
CHUNK_BYTES = 64 * 1024


@dataclass(frozen=True)
class ReceivedImage:
    temporary_path: Path
    size_bytes: int
    sha256: str
    media_type: MediaType


def require_allowed_size(size_bytes: int) -> None:
    if size_bytes > MAX_IMAGE_BYTES:
        raise ApiError("image_too_large", f"The image is larger than {MAX_IMAGE_MEGABYTES} MB")


def copy_stream(stream: IO[bytes], destination: Path) -> tuple[int, str]:
    """Write stream to destination, and return its length in bytes and its SHA-256 hash."""
    digest = hashlib.sha256()
    size_bytes = 0
    with destination.open("wb") as file:
        while chunk := stream.read(CHUNK_BYTES):
            size_bytes += len(chunk)
            require_allowed_size(size_bytes)
            digest.update(chunk)
            file.write(chunk)
    return size_bytes, digest.hexdigest()


def verify_image(path: Path, formats: Sequence[str]) -> MediaType:
    """Decode the whole file, since Pillow's verify() accepts a truncated JPEG."""
    try:
        with Image.open(path, formats=list(formats)) as image:
            if image.width * image.height > MAX_IMAGE_MEGAPIXELS * 1_000_000:
                raise Image.DecompressionBombError
            # A JPEG is decoded at its smallest scale, which reads every byte in less memory.
            image.draft(None, (1, 1))
            image.load()
            return "image/png" if image.format == "PNG" else "image/jpeg"
    except Image.DecompressionBombError:
        reason = f"The image is larger than {MAX_IMAGE_MEGAPIXELS} megapixels"
        raise ApiError("image_too_large", reason) from None
    except (OSError, SyntaxError, ValueError):
        reason = f"The file is damaged or is not a {' or '.join(formats)} image"
        raise ApiError("invalid_image", reason) from None


@contextmanager
def receive_image(
    stream: IO[bytes],
    formats: Sequence[str] = ("JPEG", "PNG"),
    expected_size_bytes: int | None = None,
    expected_sha256: str | None = None,
) -> Iterator[ReceivedImage]:
    """Copy stream to a temporary file, verify it, and yield it for the caller to persist."""
    require_allowed_size(expected_size_bytes or 0)
    with reserve_temporary_path() as path:
        size_bytes, sha256 = copy_stream(stream, path)
        if expected_size_bytes not in (None, size_bytes):
            reason = f"received {size_bytes} of {expected_size_bytes} bytes"
            raise ApiError("incomplete_upload", reason)
        if expected_sha256 not in (None, sha256):
            reason = f"the body has sha256 {sha256}; expected {expected_sha256}"
            raise ApiError("incomplete_upload", reason)
        yield ReceivedImage(path, size_bytes, sha256, verify_image(path, formats))
