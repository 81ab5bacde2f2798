import pytest
from sqlalchemy import text

from tests.support.database import execute_statement


@pytest.fixture
def missing_projects_table(app):
    execute_statement(app, text("ALTER TABLE projects RENAME TO renamed_projects"))
    yield
    execute_statement(app, text("ALTER TABLE renamed_projects RENAME TO projects"))


def test_missing_table_names_the_migration_command(run_command, missing_projects_table):
    result = run_command("create-project", "project-1", "--name", "Clinic")

    assert result.exit_code == 1
    assert "flask --app bluetag db upgrade" in result.stderr
