from typing import Annotated, Literal

from pydantic import AfterValidator, StringConstraints

from bluetag.schemas import ApiModel, Identifier, StorableText, Timestamp

MAX_VALUE_LENGTH = 2000
MAX_NOTE_LENGTH = 1000

# What JavaScript's trim() removes. The default of str.strip differs, and the device and the
# server must agree on which text is blank.
JAVASCRIPT_WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)


def convert_blank_to_null(content: str | None) -> str | None:
    return content if content and content.strip(JAVASCRIPT_WHITESPACE) else None


AnswerField = Literal["value", "note"]
AnswerContent = Annotated[
    Annotated[str, StringConstraints(max_length=MAX_VALUE_LENGTH), StorableText] | None,
    AfterValidator(convert_blank_to_null),
]


class ChecklistInput(ApiModel):
    id: Identifier
    equipment_id: Identifier
    template_id: Identifier


class ChecklistRecord(ApiModel):
    id: str
    project_id: str
    equipment_id: str
    template_id: str
    template_version: int
    status: Literal["open", "submitted_recorded"]
    submitted_by: str | None
    submitted_at_local: Timestamp | None
    recorded_at_server: Timestamp | None
    deleted: bool


class ReplacedRevision(ApiModel):
    """A different value that the author of the current value had not seen."""

    value: str | None
    answered_by: str
    captured_at: Timestamp


class AnswerRecord(ApiModel):
    id: str
    checklist_id: str
    question_id: str
    value: str | None
    note: str | None
    answered_by: str | None
    captured_at: Timestamp | None
    received_at: Timestamp | None
    value_revision_id: str | None
    note_revision_id: str | None
    note_author_id: str | None
    note_captured_at: Timestamp | None
    replaced_revision: ReplacedRevision | None


class SubmittedAnswer(ApiModel):
    question_id: Identifier
    value: AnswerContent
    note: AnswerContent
