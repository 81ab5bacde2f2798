"""Error reporting, output and the final commit of a command."""

from typing import Any

import click
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from bluetag.database import db
from bluetag.errors import ApiError
from bluetag.schemas import format_validation_error
from bluetag.spreadsheets.errors import SpreadsheetError
from bluetag.spreadsheets.headers import Header
from bluetag.transactions import commit_changes


class ServiceCommand(click.Command):
    """Prints an expected failure as a message instead of a traceback, and exits with status 1."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except (ApiError, OSError, SpreadsheetError) as error:
            raise click.ClickException(str(error)) from error
        except ValidationError as error:
            raise click.ClickException(format_validation_error(error)) from error
        except OperationalError as error:
            raise click.ClickException(f"database error: {error.orig}") from error
        except ProgrammingError as error:
            cause = str(error.orig).splitlines()[0]
            raise click.ClickException(
                f"database error: {cause}; "
                "if the schema is missing or outdated, run flask --app bluetag db upgrade"
            ) from error


def print_columns(header: Header) -> None:
    """Print the mapped and the ignored columns, so that an unrecognized title is visible."""
    used_titles = [header.titles[index] for index in header.column_indexes.values()]
    click.echo(f"Columns read: {', '.join(used_titles)}")
    if header.ignored_titles:
        click.echo(f"Columns ignored: {', '.join(header.ignored_titles)}")


def finish_command(summary: str, *, dry_run: bool = False) -> None:
    if dry_run:
        db.session.rollback()
        click.echo(f"{summary}\nDry run: nothing was saved.")
    else:
        commit_changes()
        click.echo(summary)
