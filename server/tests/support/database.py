from contextlib import contextmanager

from sqlalchemy import Engine, event, text

from bluetag.database import db


def execute_statement(app, statement):
    with app.app_context(), db.engine.begin() as connection:
        result = connection.execute(statement)
        return result.all() if result.returns_rows else None


@contextmanager
def listen_to_engine(event_name, listener):
    event.listen(Engine, event_name, listener)
    try:
        yield
    finally:
        event.remove(Engine, event_name, listener)


@contextmanager
def record_statements():
    """Yield a list that collects the text of each SQL statement, commits included."""
    statements = []
    with (
        listen_to_engine("before_cursor_execute", lambda *args: statements.append(args[2])),
        listen_to_engine("commit", lambda _connection: statements.append("COMMIT")),
    ):
        yield statements


@contextmanager
def fail_writes_of_note(app, note):
    """Make PostgreSQL raise an error that quotes the row when an answer has this note."""
    execute_statement(
        app, text(f"ALTER TABLE answers ADD CONSTRAINT fault CHECK (note <> '{note}')")
    )
    try:
        yield
    finally:
        execute_statement(app, text("ALTER TABLE answers DROP CONSTRAINT fault"))


def has_blocked_session(app):
    statement = text(
        "SELECT pid FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    return bool(execute_statement(app, statement))
