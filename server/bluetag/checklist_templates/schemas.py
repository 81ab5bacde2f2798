from typing import Annotated, Literal, Self

from pydantic import Field, StringConstraints, model_validator

from bluetag.schemas import ApiModel, Identifier, Label, StorableText, require_unique_values

MAX_QUESTION_COUNT = 2000
MAX_QUESTION_LENGTH = 2000
MAX_REFERENCE_IMAGES_PER_QUESTION = 20

TemplateKind = Literal["checklist", "functional_test"]
QuestionType = Literal["yes_no_na", "text"]
QuestionText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_QUESTION_LENGTH),
    StorableText,
]


class QuestionInput(ApiModel):
    id: Identifier
    text: QuestionText
    type: QuestionType
    required: bool
    reference_image_ids: list[Identifier] = Field(
        default_factory=list, max_length=MAX_REFERENCE_IMAGES_PER_QUESTION
    )


class SectionInput(ApiModel):
    id: Identifier
    title: Label
    questions: list[QuestionInput] = Field(min_length=1, max_length=MAX_QUESTION_COUNT)


class TemplateInput(ApiModel):
    title: Label
    kind: TemplateKind
    equipment_type: Label
    sections: list[SectionInput] = Field(min_length=1, max_length=MAX_QUESTION_COUNT)

    @model_validator(mode="after")
    def validate_sections(self) -> Self:
        question_ids = [question.id for section in self.sections for question in section.questions]
        if len(question_ids) > MAX_QUESTION_COUNT:
            raise ValueError(
                f"template has {len(question_ids)} questions; the maximum is {MAX_QUESTION_COUNT}"
            )
        require_unique_values("section id", (section.id for section in self.sections))
        require_unique_values("question id", question_ids)
        return self


class QuestionRecord(ApiModel):
    id: str
    text: str
    type: QuestionType
    required: bool
    order: int
    reference_image_ids: list[str]


class SectionRecord(ApiModel):
    id: str
    title: str
    order: int
    questions: list[QuestionRecord]


class TemplateRecord(ApiModel):
    id: str
    version: int
    title: str
    kind: TemplateKind
    equipment_type: str
    sections: list[SectionRecord]

    def get_questions(self) -> dict[str, QuestionRecord]:
        """Map each question id to its question, in display order."""
        return {
            question.id: question for section in self.sections for question in section.questions
        }

    def get_reference_image_ids(self) -> set[str]:
        questions = self.get_questions().values()
        return {image_id for question in questions for image_id in question.reference_image_ids}
