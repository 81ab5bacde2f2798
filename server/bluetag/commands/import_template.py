from contextlib import ExitStack
from pathlib import Path
from typing import get_args

import click
from flask.cli import with_appcontext

from bluetag.checklist_templates.schemas import TemplateInput, TemplateKind
from bluetag.checklist_templates.service import upsert_template
from bluetag.commands.execution import ServiceCommand, finish_command, print_columns
from bluetag.commands.parameters import (
    LABEL,
    dry_run_option,
    file_argument,
    sheet_option,
    template_id_argument,
)
from bluetag.errors import ApiError
from bluetag.media.images import ReceivedImage, receive_image
from bluetag.media.reference_images import register_reference_image, store_reference_image
from bluetag.spreadsheets.errors import SpreadsheetError
from bluetag.spreadsheets.questions import QUESTION_LAYOUT, QuestionParser
from bluetag.spreadsheets.reader import read_table


class ImageLoader:
    """Verifies reference images, and keeps them in temporary files until exit_stack closes."""

    def __init__(self, directory: Path, exit_stack: ExitStack) -> None:
        self.directory = directory.resolve()
        self.exit_stack = exit_stack
        self.images_by_path: dict[Path, ReceivedImage] = {}

    def load_image(self, relative_path: str) -> str:
        """Return the image's id, which is its hash: a replaced file makes a new version."""
        path = (self.directory / relative_path.replace("\\", "/")).resolve()
        # Otherwise a spreadsheet could publish any image on this machine to a project's members.
        if not path.is_relative_to(self.directory):
            raise SpreadsheetError(f'"{relative_path}" is outside the directory of the file')
        if path not in self.images_by_path:
            try:
                with path.open("rb") as stream:
                    image = self.exit_stack.enter_context(receive_image(stream))
            except (ApiError, OSError) as error:
                raise SpreadsheetError(f'cannot load "{relative_path}": {error}') from error
            register_reference_image(image.sha256, image)
            self.images_by_path[path] = image
        return self.images_by_path[path].sha256

    def store_images(self) -> None:
        for image in self.images_by_path.values():
            store_reference_image(image.sha256, image)


@click.command(cls=ServiceCommand)
@template_id_argument
@file_argument
@click.option("--title", type=LABEL, required=True, help="The title that the app shows.")
@click.option("--kind", type=click.Choice(get_args(TemplateKind)), required=True)
@click.option("--equipment-type", type=LABEL, required=True, help="The type that it applies to.")
@sheet_option
@dry_run_option
@with_appcontext
def import_template(
    template_id: str,
    file: Path,
    title: str,
    kind: TemplateKind,
    equipment_type: str,
    sheet_name: str | None,
    dry_run: bool,
) -> None:
    """Import a template from a CSV or XLSX file.

    The columns are Section, Question, Type, Required and Reference Image. Changed content makes
    a new version, which only new checklists use.
    """
    table = read_table(file, [QUESTION_LAYOUT], sheet_name)
    print_columns(table.header)
    with ExitStack() as exit_stack:
        image_loader = ImageLoader(file.parent, exit_stack)
        sections = QuestionParser(table, image_loader.load_image).parse_sections()
        content = TemplateInput(
            title=title, kind=kind, equipment_type=equipment_type, sections=sections
        )
        result = upsert_template(template_id, content)
        if not dry_run:
            image_loader.store_images()

    template = result.template
    finish_command(
        f"Template {template_id} {result.outcome}: version {template.version}. "
        f"Sections: {len(template.sections)}, questions: {len(template.get_questions())}, "
        f"reference images: {len(template.get_reference_image_ids())}.",
        dry_run=dry_run,
    )
