from pathlib import Path

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect

from bluetag import create_base_app
from bluetag.auth.models import User
from bluetag.config import Settings
from bluetag.database import db
from bluetag.integration.history import read_checklist_history
from bluetag.outbox.schemas import ItemEnvelope
from bluetag.outbox.service import process_items
from bluetag.sync.service import read_sync_page
from tests.factories import build_answer_item
from tests.support.services import create_temporary_database

FIXTURE_PATH = Path(__file__).parent / "fixtures" / "revision_0001.sql"
FIXTURE_USER = User(id="a1cea636-3c10-4e0e-8757-e88ebb898b6c")
# The last cursor that the fixture's database gave to that user's device.
FIXTURE_CURSOR = "eyJwb3NpdGlvbnMiOnsiNWUyOTU5MGIxOTJiIjoyMH19"


@pytest.fixture
def empty_database(server_environment):
    with (
        create_temporary_database() as database_url,
        create_base_app(Settings(database_url=database_url)).app_context(),
    ):
        yield


@pytest.fixture
def upgraded_fixture(empty_database):
    with db.engine.begin() as connection:
        connection.exec_driver_sql(FIXTURE_PATH.read_text(encoding="utf-8"))
    upgrade()


def get_schema_differences():
    return compare_metadata(MigrationContext.configure(db.session.connection()), db.metadata)


def push_items(items):
    results = process_items(FIXTURE_USER.id, list(map(ItemEnvelope.model_validate, items)))
    db.session.commit()
    return results


def test_migrations_match_the_models(empty_database):
    upgrade()

    assert get_schema_differences() == []


def test_downgrade_removes_every_table(empty_database):
    upgrade()

    downgrade(revision="base")

    assert inspect(db.engine).get_table_names() == ["alembic_version"]


def test_first_format_upgrades_to_the_models(upgraded_fixture):
    assert get_schema_differences() == []


def test_first_format_keeps_its_answers_and_photos(upgraded_fixture):
    page = read_sync_page(FIXTURE_USER.id, since="")

    assert {(answer.value, answer.note) for answer in page.answers} == {
        ("yes", "Filters are on order"),
        ("4,200 cfm", None),
    }
    assert [photo.id for photo in page.photos] == ["photo-1"]


def test_first_format_keeps_its_history(upgraded_fixture):
    history = read_checklist_history("checklist-1")

    assert len(history.revisions) == 4
    assert [event.submitted_by for event in history.events] == [FIXTURE_USER.id]


def test_first_format_replays_its_stored_outcomes(upgraded_fixture):
    item = build_answer_item(FIXTURE_USER, "na")

    accepted, rejected = push_items(
        [item | {"id": "accepted-item"}, item | {"id": "rejected-item"}]
    )

    assert (accepted.status, rejected.code) == (200, "newer_answer")


def test_first_format_cursor_pulls_only_later_changes(upgraded_fixture):
    [result] = push_items([build_answer_item(FIXTURE_USER, checklistId="checklist-2")])

    page = read_sync_page(FIXTURE_USER.id, FIXTURE_CURSOR)

    assert (page.answers, page.checklists) == ([result.record], [])
