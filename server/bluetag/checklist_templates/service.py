from collections.abc import Collection
from dataclasses import dataclass

from sqlalchemy import func, select, tuple_

from bluetag.checklist_templates.models import ProjectTemplate, TemplateVersion
from bluetag.checklist_templates.schemas import (
    QuestionRecord,
    SectionRecord,
    TemplateInput,
    TemplateRecord,
)
from bluetag.database import db
from bluetag.errors import ApiError
from bluetag.media.models import ProjectReferenceImage, ReferenceImage
from bluetag.projects.bulk import match_any, write_rows
from bluetag.projects.models import Project
from bluetag.projects.schemas import UpsertOutcome

# A template id and a version.
TemplateKey = tuple[str, int]


@dataclass(frozen=True)
class TemplateUpsert:
    template: TemplateRecord
    outcome: UpsertOutcome


def get_latest_versions(template_ids: Collection[str]) -> dict[str, int]:
    rows = db.session.execute(
        select(TemplateVersion.id, func.max(TemplateVersion.version))
        .where(match_any(TemplateVersion.id, template_ids))
        .group_by(TemplateVersion.id)
    )
    return dict(rows.all())


def get_templates(keys: Collection[TemplateKey]) -> dict[TemplateKey, TemplateRecord]:
    versions = db.session.scalars(
        select(TemplateVersion).where(tuple_(TemplateVersion.id, TemplateVersion.version).in_(keys))
    )
    return {(row.id, row.version): TemplateRecord.model_validate(row) for row in versions}


def find_latest_template(template_id: str) -> TemplateRecord | None:
    latest = db.session.scalar(
        select(TemplateVersion)
        .filter_by(id=template_id)
        .order_by(TemplateVersion.version.desc())
        .limit(1)
    )
    return TemplateRecord.model_validate(latest) if latest else None


def build_template(template_id: str, version: int, content: TemplateInput) -> TemplateRecord:
    sections = [
        SectionRecord(
            id=section.id,
            title=section.title,
            order=section_index,
            questions=[
                QuestionRecord(**dict(question), order=question_index)
                for question_index, question in enumerate(section.questions)
            ],
        )
        for section_index, section in enumerate(content.sections)
    ]
    return TemplateRecord(
        id=template_id,
        version=version,
        title=content.title,
        kind=content.kind,
        equipment_type=content.equipment_type,
        sections=sections,
    )


def require_reference_images(image_ids: set[str]) -> None:
    stored_ids = db.session.scalars(
        select(ReferenceImage.id).where(match_any(ReferenceImage.id, image_ids))
    )
    if missing_ids := image_ids.difference(stored_ids):
        raise ApiError("unknown_reference", f"reference image {min(missing_ids)} does not exist")


def upsert_template(template_id: str, content: TemplateInput) -> TemplateUpsert:
    """Store content as a new version, unless it equals the latest version."""
    # A new template has no row to lock, so an advisory lock serializes its version numbers.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(template_id))))
    latest = find_latest_template(template_id)
    if latest and latest == build_template(template_id, latest.version, content):
        return TemplateUpsert(latest, "unchanged")
    template = build_template(template_id, latest.version + 1 if latest else 1, content)
    require_reference_images(template.get_reference_image_ids())
    db.session.add(TemplateVersion(**template.model_dump(by_alias=False)))
    return TemplateUpsert(template, "updated" if latest else "created")


def share_templates(project: Project, keys: Collection[TemplateKey]) -> None:
    """Add template versions and their reference images to what a locked project's devices pull."""
    shared_keys = db.session.execute(
        select(ProjectTemplate.template_id, ProjectTemplate.template_version).filter_by(
            project_id=project.id
        )
    )
    templates = get_templates(set(keys).difference(map(tuple, shared_keys))).values()
    write_rows(
        project,
        ProjectTemplate,
        [{"template_id": item.id, "template_version": item.version} for item in templates],
    )
    image_ids = {image_id for item in templates for image_id in item.get_reference_image_ids()}
    shared_image_ids = db.session.scalars(
        select(ProjectReferenceImage.reference_image_id).filter_by(project_id=project.id)
    )
    write_rows(
        project,
        ProjectReferenceImage,
        [{"reference_image_id": image_id} for image_id in image_ids.difference(shared_image_ids)],
    )
