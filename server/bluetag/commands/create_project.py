import click
from flask.cli import with_appcontext
from sqlalchemy import select

from bluetag.commands.execution import ServiceCommand, finish_command
from bluetag.commands.parameters import LABEL, OPTIONAL_LABEL, project_id_argument
from bluetag.database import db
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
