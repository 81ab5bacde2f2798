from base64 import urlsafe_b64decode, urlsafe_b64encode

from pydantic import BaseModel, Field, NonNegativeInt

from bluetag.errors import ApiError
from bluetag.sync.schemas import RowCounts


class Cursor(BaseModel):
    # The last change number delivered for each project, by the membership's cursor key.
    positions: dict[str, NonNegativeInt] = Field(default_factory=dict)
    # Carried between the pages of one pull, so that rows are not counted again for each page.
    remaining: RowCounts | None = None


def encode_cursor(cursor: Cursor) -> str:
    content = cursor.model_dump_json(exclude_none=True).encode()
    return urlsafe_b64encode(content).decode().rstrip("=")


def decode_cursor(since: str) -> Cursor:
    if not since:
        return Cursor()
    try:
        return Cursor.model_validate_json(urlsafe_b64decode(f"{since}=="))
    except ValueError:
        raise ApiError("invalid_request", "since is not a cursor from an earlier page") from None
