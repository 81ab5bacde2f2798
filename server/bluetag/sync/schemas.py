from pydantic import Field

from bluetag.auth.schemas import UserRecord
from bluetag.checklist_templates.schemas import TemplateRecord
from bluetag.checklists.schemas import AnswerRecord, ChecklistRecord
from bluetag.media.schemas import PhotoRecord, ReferenceImageRecord
from bluetag.projects.schemas import EquipmentRecord, ProjectRecord
from bluetag.schemas import ApiModel


class PageQuery(ApiModel):
    since: str = Field(
        default="", description="The cursor of the previous page. Omit it for the first page."
    )


class RowCounts(ApiModel):
    projects: int
    equipment: int
    templates: int
    reference_images: int
    checklists: int
    answers: int
    photos: int


class ChangeSet(ApiModel):
    projects: list[ProjectRecord]
    users: list[UserRecord] = Field(description="Current and former members of these projects.")
    equipment: list[EquipmentRecord]
    templates: list[TemplateRecord]
    reference_images: list[ReferenceImageRecord]
    checklists: list[ChecklistRecord]
    answers: list[AnswerRecord]
    photos: list[PhotoRecord]


class ChangePage(ChangeSet):
    """Rows changed since a cursor. A row can arrive before its parent."""

    cursor: str
    has_more: bool = Field(description="Whether another page follows, even if this one is empty.")


class SyncPage(ChangePage):
    remaining_row_counts: RowCounts = Field(
        description="Rows still to come after this page; an estimate while others write."
    )
    project_ids: list[str] = Field(description="Every project now shared with the user.")
