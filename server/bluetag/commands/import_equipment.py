from collections import defaultdict
from collections.abc import Collection, Sequence
from pathlib import Path

import click
from flask.cli import with_appcontext
from sqlalchemy import select

from bluetag.commands.execution import ServiceCommand, finish_command, print_columns
from bluetag.commands.parameters import (
    dry_run_option,
    file_argument,
    project_id_argument,
    sheet_option,
)
from bluetag.database import db
from bluetag.projects.locking import lock_project
from bluetag.projects.models import Equipment
from bluetag.projects.schemas import EquipmentInput
from bluetag.projects.service import upsert_equipment
from bluetag.spreadsheets.cells import get_match_key
from bluetag.spreadsheets.equipment import EQUIPMENT_LAYOUTS, parse_equipment
from bluetag.spreadsheets.progress import iterate_batches
from bluetag.spreadsheets.reader import read_table


def match_stored_equipment(
    project_id: str, items: Sequence[EquipmentInput], imported_fields: Collection[str]
) -> None:
    """Give each item with a known tag its stored id, and the values that the file omits."""
    stored_by_tag = defaultdict(list)
    for stored in db.session.execute(
        select(Equipment.id, Equipment.tag, Equipment.name, Equipment.location).filter_by(
            project_id=project_id
        )
    ):
        stored_by_tag[get_match_key(stored.tag)].append(stored)

    for item in items:
        matches = stored_by_tag.get(get_match_key(item.tag))
        if not matches:
            continue
        if len(matches) > 1:
            raise click.ClickException(
                f'tag "{item.tag}" matches the equipment ids '
                f"{', '.join(sorted(stored.id for stored in matches))}; "
                "give them distinct tags through the integration API"
            )
        [stored] = matches
        item.id = stored.id
        if "name" not in imported_fields:
            item.name = stored.name
        if "location" not in imported_fields:
            item.location = stored.location


@click.command(cls=ServiceCommand)
@project_id_argument
@file_argument
@sheet_option
@dry_run_option
@with_appcontext
def import_equipment(project_id: str, file: Path, sheet_name: str | None, dry_run: bool) -> None:
    """Import equipment from a CSV, XLSX or COBie file.

    The columns are Tag, Name, Type and Location. A row updates the equipment that has its tag.
    """
    table = read_table(file, EQUIPMENT_LAYOUTS, sheet_name)
    print_columns(table.header)
    items = parse_equipment(table)

    lock_project(project_id)
    match_stored_equipment(project_id, items, table.header.column_indexes)
    counts = [
        upsert_equipment(project_id, batch) for batch in iterate_batches(items, "Saving equipment")
    ]
    finish_command(
        f"Equipment: {sum(count.created_count for count in counts)} created, "
        f"{sum(count.updated_count for count in counts)} updated, "
        f"{sum(count.unchanged_count for count in counts)} unchanged.",
        dry_run=dry_run,
    )
