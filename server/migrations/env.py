"""Alembic's environment. Flask-Migrate runs it inside an application context."""

import logging

from alembic import context

from bluetag.database import db

logging.basicConfig(format="%(message)s")
logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)

if context.is_offline_mode():
    context.configure(dialect_name="postgresql", target_metadata=db.metadata, literal_binds=True)
    with context.begin_transaction():
        context.run_migrations()
else:
    with db.engine.begin() as connection:
        context.configure(connection=connection, target_metadata=db.metadata)
        context.run_migrations()
