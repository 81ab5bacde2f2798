from typing import Annotated, Literal

from pydantic import StringConstraints, computed_field

from bluetag.schemas import ApiModel, Identifier, Timestamp

MediaType = Literal["image/jpeg", "image/png"]


class ReferenceImageRecord(ApiModel):
    id: str
    size_bytes: int
    sha256: str
    media_type: MediaType

    @computed_field  # type: ignore[prop-decorator]
    @property
    def remote_path(self) -> str:
        return f"/reference-images/{self.id}"


class PhotoRecord(ApiModel):
    id: str
    checklist_id: str
    question_id: str
    size_bytes: int
    sha256: str
    taken_by: str
    captured_at: Timestamp
    deleted: bool

    @computed_field  # type: ignore[prop-decorator]
    @property
    def remote_path(self) -> str:
        return f"/photos/{self.id}"


class PhotoUploadQuery(ApiModel):
    checklist_id: Identifier
    sha256: Annotated[str, StringConstraints(pattern=r"^[0-9a-fA-F]{64}$", to_lower=True)]


class PhotoAcceptance(ApiModel):
    photo_id: str


class PhotoRejection(ApiModel):
    photo_id: str
    code: Literal[
        "access_removed",
        "checklist_deleted",
        "photo_id_conflict",
        "invalid_image",
        "image_too_large",
    ]
    reason: str
