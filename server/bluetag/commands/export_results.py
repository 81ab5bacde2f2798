from datetime import UTC, tzinfo
from pathlib import Path
from tempfile import TemporaryDirectory
from zoneinfo import ZoneInfo, available_timezones

import click
from flask.cli import with_appcontext

from bluetag.checklists.results import get_sorted_checklist_ids, read_results
from bluetag.commands.execution import ServiceCommand
from bluetag.commands.parameters import project_id_argument
from bluetag.database import get_current_time
from bluetag.projects.access import get_project_users
from bluetag.projects.service import get_project
from bluetag.spreadsheets.progress import iterate_batches
from bluetag.spreadsheets.results import WORKBOOK_NAME, ResultsWriter
from bluetag.transactions import begin_snapshot

CHECKLIST_BATCH_SIZE = 500


def parse_timezone(ctx: click.Context, param: click.Parameter, name: str | None) -> tzinfo:
    if name is None:
        return UTC
    if name not in available_timezones():
        raise click.BadParameter(f"{name} is not an IANA time zone, such as America/Chicago")
    return ZoneInfo(name)


@click.command(cls=ServiceCommand)
@project_id_argument
@click.argument("output_directory", type=click.Path(file_okay=False, path_type=Path))
@click.option(
    "--timezone",
    callback=parse_timezone,
    help="The time zone of the exported times, such as America/Chicago. Default: UTC.",
)
@with_appcontext
def export_results(project_id: str, output_directory: Path, timezone: tzinfo) -> None:
    """Export a project's results workbook and photos.

    OUTPUT_DIRECTORY must be new or empty.
    """
    begin_snapshot()
    project = get_project(project_id)
    user_names = {user.id: user.display_name for user in get_project_users([project_id])}
    export_time = get_current_time()
    output_directory.mkdir(parents=True, exist_ok=True)
    if any(output_directory.iterdir()):
        raise click.ClickException(f"{output_directory} is not empty; use a new or empty directory")

    # A failed export leaves nothing that could be mistaken for a complete one.
    with TemporaryDirectory(prefix="incomplete-", dir=output_directory) as staging_directory:
        writer = ResultsWriter(Path(staging_directory), user_names, timezone)
        checklist_ids = get_sorted_checklist_ids(project_id)
        for batch in iterate_batches(checklist_ids, "Exporting checklists", CHECKLIST_BATCH_SIZE):
            for result in read_results(batch):
                writer.write_checklist(result)
        writer.save_workbook(project, export_time)
        for path in Path(staging_directory).iterdir():
            path.rename(output_directory / path.name)

    click.echo(
        f"Wrote {output_directory / WORKBOOK_NAME}. "
        f"Checklists: {writer.checklists.row_count} ({writer.submitted_count} submitted), "
        f"answers: {writer.answers.row_count} ({writer.no_answers.row_count} No), "
        f"photos: {writer.photos.row_count}."
    )
    if writer.missing_photo_count:
        raise click.ClickException(
            f"photo files missing from MEDIA_DIRECTORY: {writer.missing_photo_count}; "
            "the Photos sheet marks them"
        )
