from collections.abc import Sequence
from fnmatch import fnmatchcase
from uuid import uuid4

import click
from flask.cli import with_appcontext
from sqlalchemy import select

from bluetag.checklist_templates.service import find_latest_template
from bluetag.checklists.assignment import create_checklists
from bluetag.checklists.models import Checklist
from bluetag.checklists.schemas import ChecklistInput
from bluetag.commands.execution import ServiceCommand, finish_command
from bluetag.commands.parameters import dry_run_option, project_id_argument, template_id_argument
from bluetag.database import db
from bluetag.projects.bulk import match_any
from bluetag.projects.locking import lock_project
from bluetag.projects.models import Equipment
from bluetag.spreadsheets.cells import get_match_key
from bluetag.spreadsheets.progress import iterate_batches

MAX_LISTED_TYPE_COUNT = 50


def find_equipment_types(project_id: str, patterns: Sequence[str]) -> list[str]:
    """Return the project's types that match patterns. Each pattern must match at least one."""
    statement = select(Equipment.equipment_type).filter_by(project_id=project_id).distinct()
    types = sorted(db.session.scalars(statement))
    if not types:
        raise click.ClickException(f"project {project_id} has no equipment; run import-equipment")
    matching_types = set()
    for pattern in patterns:
        # Only * and ? are wildcards: brackets occur in type names.
        glob = get_match_key(pattern).replace("[", "[[]")
        matches = [name for name in types if fnmatchcase(get_match_key(name), glob)]
        if not matches:
            raise click.ClickException(
                f'no equipment type matches "{pattern}"; select types with --equipment-type. '
                f"The project's types include: {', '.join(types[:MAX_LISTED_TYPE_COUNT])}"
            )
        matching_types.update(matches)
    return sorted(matching_types)


@click.command(cls=ServiceCommand)
@project_id_argument
@template_id_argument
@click.option(
    "--equipment-type",
    "patterns",
    multiple=True,
    help="A type, or a pattern such as 'VAV*'. Repeatable. Default: the template's type.",
)
@dry_run_option
@with_appcontext
def assign_checklists(
    project_id: str, template_id: str, patterns: Sequence[str], dry_run: bool
) -> None:
    """Create one checklist per item of an equipment type.

    Equipment that already has a checklist of this template, even a deleted one, is skipped.
    """
    project = lock_project(project_id)
    template = find_latest_template(template_id)
    if template is None:
        raise click.ClickException(f"template {template_id} does not exist")
    types = find_equipment_types(project_id, patterns or [template.equipment_type])
    click.echo(f"Equipment types: {', '.join(types)}")

    equipment_ids = db.session.scalars(
        select(Equipment.id)
        .where(Equipment.project_id == project_id, match_any(Equipment.equipment_type, types))
        .order_by(Equipment.change_number)
    ).all()
    assigned_ids = set(
        db.session.scalars(
            select(Checklist.equipment_id).filter_by(project_id=project_id, template_id=template_id)
        )
    )
    items = [
        ChecklistInput(id=str(uuid4()), equipment_id=equipment_id, template_id=template_id)
        for equipment_id in equipment_ids
        if equipment_id not in assigned_ids
    ]
    for batch in iterate_batches(items, "Saving checklists"):
        create_checklists(project, batch)
    finish_command(
        f"Checklists: {len(items)} created, {len(equipment_ids) - len(items)} already assigned.",
        dry_run=dry_run,
    )
