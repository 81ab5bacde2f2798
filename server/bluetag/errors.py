"""The catalogue of error codes."""

STATUS_BY_CODE = {
    "invalid_request": 400,
    "incomplete_upload": 400,
    "invalid_code": 401,
    "invalid_token": 401,
    "not_found": 404,
    "access_removed": 409,
    "already_submitted": 409,
    "answers_changed": 409,
    "checklist_deleted": 409,
    "id_conflict": 409,
    "newer_answer": 409,
    "not_photo_author": 409,
    "photo_id_conflict": 409,
    "photo_limit_reached": 409,
    "photo_not_uploaded": 409,
    "image_too_large": 413,
    "author_mismatch": 422,
    "invalid_image": 422,
    "invalid_payload": 422,
    "required_answer_missing": 422,
    "unknown_reference": 422,
    "rate_limited": 429,
    "internal_error": 500,
    "service_unavailable": 503,
}


class ApiError(Exception):
    """An expected failure. Routes send it as {code, reason}, and commands print the reason."""

    def __init__(self, code: str, reason: str) -> None:
        super().__init__(reason)
        self.code = code
        self.reason = reason
        self.status = STATUS_BY_CODE[code]
