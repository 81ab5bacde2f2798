"""The Flask commands with which a project team imports projects and exports results."""

from flask import Flask

from bluetag.commands.assign_checklists import assign_checklists
from bluetag.commands.create_project import create_project
from bluetag.commands.export_results import export_results
from bluetag.commands.import_equipment import import_equipment
from bluetag.commands.import_template import import_template
from bluetag.commands.members import invite_member, remove_member


def register_commands(app: Flask) -> None:
    for command in (
        create_project,
        import_equipment,
        import_template,
        assign_checklists,
        invite_member,
        remove_member,
        export_results,
    ):
        app.cli.add_command(command)
