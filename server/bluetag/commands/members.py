import click
from flask.cli import with_appcontext
from sqlalchemy import select

from bluetag.auth.models import User
from bluetag.commands.execution import ServiceCommand, finish_command
from bluetag.commands.parameters import LABEL, email_argument, project_id_argument
from bluetag.database import db
from bluetag.projects import members


@click.command(cls=ServiceCommand)
@project_id_argument
@email_argument
@click.option(
    "--name",
    type=LABEL,
    help="The name beside their answers. Default: their current name, or EMAIL up to the @.",
)
@with_appcontext
def invite_member(project_id: str, email: str, name: str | None) -> None:
    """Share a project and mail the invitation."""
    current_name = db.session.scalar(select(User.display_name).filter_by(email=email))
    display_name = name or current_name or email.partition("@")[0]
    outcome = members.upsert_member(project_id, email, display_name).outcome
    summaries = {
        "created": f"Invited {email} to {project_id}. The worker sends the invitation.",
        "updated": f"Renamed {email} to {display_name}.",
        "unchanged": f"{email} is already a member of {project_id}.",
    }
    finish_command(summaries[outcome])


@click.command(cls=ServiceCommand)
@project_id_argument
@email_argument
@with_appcontext
def remove_member(project_id: str, email: str) -> None:
    """End a member's access. Their answers and photos stay."""
    # A mistyped address must not look like access that was revoked.
    if not members.remove_member(project_id, email):
        raise click.ClickException(f"{email} is not a member of {project_id}")
    finish_command(f"Removed {email} from {project_id}.")
