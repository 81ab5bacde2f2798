import click
from flask.cli import with_appcontext
from sqlalchemy import select

from bluetag.auth.models import User
from bluetag.commands.execution import ServiceCommand, finish_command
from bluetag.commands.parameters import LABEL, OPTIONAL_LABEL, email_argument, project_id_argument
from bluetag.database import db
from bluetag.projects import members
from bluetag.projects.models import Project
from bluetag.projects.schemas import ProjectInput
from bluetag.projects.service import upsert_project


@click.command(cls=ServiceCommand)
@project_id_argument
@click.option("--name", type=LABEL, required=True, help="The name that the app shows.")
@click.option("--site", type=OPTIONAL_LABEL, help="The building or its address.")
@with_appcontext
def create_project(project_id: str, name: str, site: str | None) -> None:
    """Create a project, or change its name and site."""
    if site is None:
        site = db.session.scalar(select(Project.site).filter_by(id=project_id)) or ""
    outcome = upsert_project(project_id, ProjectInput(name=name, site=site))
    finish_command(f"Project {project_id} {outcome}.")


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
