"""The API for the project team's web system."""

import flask
from flask import Blueprint, request
from spectree import Response

from bluetag.api import api, parse_declared_body, parse_input
from bluetag.auth.guards import require_integration_key
from bluetag.auth.schemas import AccountRecord
from bluetag.checklist_templates.schemas import TemplateInput, TemplateRecord
from bluetag.checklist_templates.service import upsert_template
from bluetag.checklists import service as checklist_service
from bluetag.checklists.assignment import upsert_checklists
from bluetag.checklists.schemas import ChecklistRecord
from bluetag.integration.history import read_checklist_history
from bluetag.integration.schemas import ChecklistHistory, ChecklistList, EquipmentList
from bluetag.media.images import receive_image
from bluetag.media.photos import get_photo
from bluetag.media.reference_images import store_reference_image
from bluetag.media.schemas import ReferenceImageRecord
from bluetag.media.storage import get_photo_path, send_image
from bluetag.projects.members import remove_member, upsert_member
from bluetag.projects.schemas import (
    MemberAddress,
    MemberInput,
    ProjectInput,
    ProjectRecord,
    UpsertCounts,
)
from bluetag.projects.service import (
    build_project_records,
    get_project,
    upsert_equipment,
    upsert_project,
)
from bluetag.schemas import ErrorResponse
from bluetag.sync.schemas import ChangePage, PageQuery
from bluetag.sync.service import read_project_page
from bluetag.transactions import commit_changes

blueprint = Blueprint("integration", __name__, url_prefix="/integration")
blueprint.before_request(require_integration_key)
blueprint.before_request(parse_declared_body)


def declare_errors(*statuses: int) -> dict[str, type[ErrorResponse]]:
    return {f"HTTP_{status}": ErrorResponse for status in statuses}


@blueprint.put("/projects/<project_id>")
@api.validate(resp=Response(HTTP_200=ProjectRecord))
def put_project(project_id: str, json: ProjectInput) -> ProjectRecord:
    """Create a project, or change its name and site."""
    upsert_project(project_id, json)
    [record] = build_project_records([get_project(project_id)])
    commit_changes()
    return record


@blueprint.put("/projects/<project_id>/equipment")
@api.validate(resp=Response(HTTP_200=UpsertCounts, **declare_errors(409)))
def put_equipment(project_id: str, json: EquipmentList) -> UpsertCounts:
    """Create or update equipment, all or nothing. Equipment that is not listed stays."""
    counts = upsert_equipment(project_id, json.items)
    commit_changes()
    return counts


@blueprint.put("/reference-images/<image_id>")
@api.validate(resp=Response(HTTP_200=ReferenceImageRecord, **declare_errors(409, 413, 422)))
def put_reference_image(image_id: str) -> ReferenceImageRecord:
    """Store JPEG or PNG bytes. Different bytes for a used id are rejected."""
    with receive_image(request.stream, expected_size_bytes=request.content_length) as image:
        record = store_reference_image(image_id, image)
    commit_changes()
    return record


@blueprint.put("/templates/<template_id>")
@api.validate(resp=Response(HTTP_200=TemplateRecord, **declare_errors(422)))
def put_template(template_id: str, json: TemplateInput) -> TemplateRecord:
    """Store a template. Changed content makes a new version, which only new checklists use."""
    template = upsert_template(template_id, json).template
    commit_changes()
    return template


@blueprint.put("/projects/<project_id>/checklists")
@api.validate(resp=Response(HTTP_200=UpsertCounts, **declare_errors(409, 422)))
def put_checklists(project_id: str, json: ChecklistList) -> UpsertCounts:
    """Create checklists and restore deleted ones, all or nothing."""
    counts = upsert_checklists(project_id, json.items)
    commit_changes()
    return counts


@blueprint.put("/projects/<project_id>/members/<email>")
@api.validate(resp=Response(HTTP_200=AccountRecord))
def put_member(project_id: str, email: str, json: MemberInput) -> AccountRecord:
    """Share a project. A new member is mailed an invitation."""
    address = parse_input(MemberAddress, {"email": email})
    account = upsert_member(project_id, address.email, json.display_name).account
    commit_changes()
    return account


@blueprint.delete("/projects/<project_id>/members/<email>")
@api.validate(resp=Response("HTTP_204"))
def delete_member(project_id: str, email: str) -> tuple[str, int]:
    """End a member's access. Their answers and photos stay."""
    remove_member(project_id, parse_input(MemberAddress, {"email": email}).email)
    commit_changes()
    return "", 204


@blueprint.delete("/checklists/<checklist_id>")
@api.validate(resp=Response("HTTP_204"))
def delete_checklist(checklist_id: str) -> tuple[str, int]:
    """Remove a checklist from devices. Its history stays."""
    checklist_service.delete_checklist(checklist_id)
    commit_changes()
    return "", 204


@blueprint.post("/checklists/<checklist_id>/reopen")
@api.validate(resp=Response(HTTP_200=ChecklistRecord, **declare_errors(409)))
def reopen_checklist(checklist_id: str) -> ChecklistRecord:
    """Allow edits to a submitted checklist. Its history keeps the submit."""
    record = checklist_service.reopen_checklist(checklist_id)
    commit_changes()
    return record


@blueprint.get("/projects/<project_id>/results")
@api.validate(resp=Response(HTTP_200=ChangePage))
def get_results(project_id: str, query: PageQuery) -> ChangePage:
    """Read the next page of a project's changes, in the records that devices pull.

    A photo's bytes are at /integration followed by its remotePath.
    """
    return read_project_page(project_id, query.since)


@blueprint.get("/checklists/<checklist_id>/history")
@api.validate(resp=Response(HTTP_200=ChecklistHistory))
def get_history(checklist_id: str) -> ChecklistHistory:
    """Read every accepted edit, status change and photo of a checklist."""
    return read_checklist_history(checklist_id)


@blueprint.get("/photos/<photo_id>")
def export_photo(photo_id: str) -> flask.Response:
    """Download a photo of any project, also a deleted one."""
    return send_image(get_photo_path(get_photo(photo_id)))
