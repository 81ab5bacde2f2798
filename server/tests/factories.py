"""Request bodies (build_*), and records made through the API (create_*)."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests.support.clients import require_success, sign_in


def format_time(clock_time):
    return f"2025-03-04T{clock_time}:00.000Z"


def build_image(image_format="JPEG", size=(64, 48), color="steelblue", **save_options):
    buffer = BytesIO()
    Image.new("RGB", size, color).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def build_equipment(index=1, **overrides):
    return {
        "id": f"equipment-{index}",
        "tag": f"AHU-{index}",
        "name": "Air handling unit",
        "equipmentType": "Air handler",
        "location": "Roof",
    } | overrides


def build_checklist(index=1, **overrides):
    return {
        "id": f"checklist-{index}",
        "equipmentId": f"equipment-{index}",
        "templateId": "template-1",
    } | overrides


def build_question(question_id, **overrides):
    return {
        "id": question_id,
        "text": "Installed?",
        "type": "yes_no_na",
        "required": True,
    } | overrides


def build_template(questions=None, **overrides):
    questions = questions or [
        build_question("filters"),
        build_question("airflow", type="text", required=False),
    ]
    return {
        "title": "Air handler installation",
        "kind": "checklist",
        "equipmentType": "Air handler",
        "sections": [{"id": "general", "title": "General", "questions": questions}],
    } | overrides


def build_item(kind, entity_id, payload):
    payload = {"checklistId": "checklist-1"} | payload
    return {"id": str(uuid4()), "kind": kind, "entityId": entity_id, "payload": payload}


def build_answer_item(author, content="yes", clock_time="09:00", **overrides):
    payload = {
        "questionId": "filters",
        "field": "value",
        "content": content,
        "baseRevisionId": None,
        "answeredBy": author.id,
        "capturedAt": format_time(clock_time),
    }
    return build_item("answer_upsert", str(uuid4()), payload | overrides)


def build_photo_meta_item(author, photo_id="photo-1", **overrides):
    payload = {
        "questionId": "filters",
        "sizeBytes": len(build_image()),
        "takenBy": author.id,
        "capturedAt": format_time("09:30"),
    }
    return build_item("photo_meta", photo_id, payload | overrides)


def build_photo_delete_item(photo_id="photo-1", **overrides):
    return build_item("photo_delete", photo_id, overrides)


def build_submitted_answer(question_id="filters", value="yes", note=None):
    return {"questionId": question_id, "value": value, "note": note}


def build_submit_item(**overrides):
    payload = {"answers": [build_submitted_answer()], "submittedAtLocal": format_time("12:00")}
    return build_item("submit", "checklist-1", payload | overrides)


def put_items(client, collection_name, items, project_id="project-1"):
    return client.put(
        f"/integration/projects/{project_id}/{collection_name}", json={"items": items}
    )


def create_project(client, project_id="project-1", name="Riverside Clinic"):
    body = {"name": name, "site": "12 Mill Road"}
    return require_success(client.put(f"/integration/projects/{project_id}", json=body))


def create_template(client, template_id="template-1", **overrides):
    body = build_template(**overrides)
    return require_success(client.put(f"/integration/templates/{template_id}", json=body))


def create_checklists(client, indexes, project_id="project-1", **overrides):
    """Create equipment-N and checklist-N for each N in indexes."""
    checklists = [build_checklist(index, **overrides) for index in indexes]
    require_success(put_items(client, "equipment", list(map(build_equipment, indexes)), project_id))
    require_success(put_items(client, "checklists", checklists, project_id))
    return checklists


def add_member(client, email, display_name="Dana Ortiz", project_id="project-1"):
    path = f"/integration/projects/{project_id}/members/{email}"
    return require_success(client.put(path, json={"displayName": display_name}))


def remove_member(client, email, project_id="project-1"):
    require_success(client.delete(f"/integration/projects/{project_id}/members/{email}"))


def create_member(client, email, display_name, project_id="project-1"):
    add_member(client, email, display_name, project_id)
    return sign_in(client.application, email)


def create_answer(author, content="yes", clock_time="09:00", **overrides):
    item = build_answer_item(author, content, clock_time, **overrides)
    return require_success(author.push_item(item))["record"]


def create_photo(author, photo_id="photo-1", content=None, **overrides):
    content = content or build_image()
    require_success(author.upload_photo(photo_id, content))
    item = build_photo_meta_item(author, photo_id, sizeBytes=len(content), **overrides)
    return require_success(author.push_item(item))["record"]


def create_checklist_with_image(client, index=2, project_id="project-1"):
    """Create a checklist whose template has the reference image image-1."""
    require_success(client.put("/integration/reference-images/image-1", data=build_image("PNG")))
    question = build_question("filters", referenceImageIds=["image-1"])
    create_template(client, "template-with-image", questions=[question])
    create_checklists(client, [index], project_id, templateId="template-with-image")


def submit_checklist(author):
    create_answer(author)
    return require_success(author.push_item(build_submit_item()))["record"]


def delete_checklist(client):
    require_success(client.delete("/integration/checklists/checklist-1"))


def get_history(client):
    return require_success(client.get("/integration/checklists/checklist-1/history"))
