"""Arguments and options that several commands share."""

from pathlib import Path
from typing import Any

import click
from pydantic import TypeAdapter, ValidationError

from bluetag.schemas import IDENTIFIER_RULE, Email, Identifier, Label, OptionalLabel


class ValidatedText(click.ParamType[str]):
    """Validates a parameter with one of the API's field types."""

    name = "text"

    def __init__(self, field_type: Any, error_message: str | None = None) -> None:
        self.adapter: TypeAdapter[str] = TypeAdapter(field_type)
        self.error_message = error_message

    def convert(self, value: str, param: click.Parameter | None, ctx: click.Context | None) -> str:
        try:
            return self.adapter.validate_python(value)
        except ValidationError as error:
            cause = error.errors()[0]["msg"].removeprefix("Value error, ")
            self.fail(self.error_message or cause, param, ctx)


IDENTIFIER = ValidatedText(Identifier, IDENTIFIER_RULE)
LABEL = ValidatedText(Label)
OPTIONAL_LABEL = ValidatedText(OptionalLabel)

project_id_argument = click.argument("project_id", type=IDENTIFIER)
template_id_argument = click.argument("template_id", type=IDENTIFIER)
email_argument = click.argument("email", type=ValidatedText(Email))
file_argument = click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
sheet_option = click.option(
    "--sheet", "sheet_name", help="The sheet to read, if several have the expected columns."
)
dry_run_option = click.option("--dry-run", is_flag=True, help="Print the counts and save nothing.")
