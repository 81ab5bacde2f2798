from typing import Literal

from bluetag.schemas import ApiModel, Email, Identifier, Label, OptionalLabel, Timestamp

UpsertOutcome = Literal["created", "updated", "unchanged"]


class UpsertCounts(ApiModel):
    created_count: int
    updated_count: int
    unchanged_count: int


class ProjectInput(ApiModel):
    name: Label
    site: OptionalLabel


class ProjectRecord(ApiModel):
    id: str
    name: str
    site: str
    member_ids: list[str]
    updated_at: Timestamp


class EquipmentInput(ApiModel):
    id: Identifier
    tag: Label
    name: OptionalLabel
    equipment_type: Label
    location: OptionalLabel = ""


class EquipmentRecord(ApiModel):
    id: str
    project_id: str
    tag: str
    name: str
    equipment_type: str
    location: str


class MemberAddress(ApiModel):
    email: Email


class MemberInput(ApiModel):
    display_name: Label


class InviteQuery(ApiModel):
    email: str = ""
