from contextlib import suppress
from functools import partial
from typing import IO

from flask import Response, request
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

DISCARD_CHUNK_BYTES = 64 * 1024


def discard_stream(stream: IO[bytes]) -> None:
    with suppress(HTTPException):
        while stream.read(DISCARD_CHUNK_BYTES):
            pass


def discard_unread_body(response: Response) -> Response:
    """Read the rest of a rejected request's body once the response is sent.

    Otherwise gunicorn resets the connection, and a device that is still uploading sees a network
    failure instead of the 401 that makes it refresh its token.
    """
    if response.status_code >= 400:
        with suppress(RequestEntityTooLarge):
            response.call_on_close(partial(discard_stream, request.stream))
    return response
