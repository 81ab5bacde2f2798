"""Isolated use of the PostgreSQL and Redis servers that the tests share."""

import os
import socket
import time
from contextlib import contextmanager
from uuid import uuid4

from redis import Redis
from sqlalchemy import NullPool, create_engine, make_url, text

POSTGRESQL_URL = make_url(os.environ.get("TEST_DATABASE_URL", "postgresql://127.0.0.1/postgres"))
REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379")


def create_autocommit_engine(database_url):
    url = make_url(database_url).set(drivername="postgresql+psycopg2")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)


@contextmanager
def create_temporary_database():
    name = f"bluetag_test_{uuid4().hex}"
    engine = create_autocommit_engine(POSTGRESQL_URL)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))
    try:
        yield POSTGRESQL_URL.set(database=name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


@contextmanager
def reserve_redis_prefix():
    prefix = f"bluetag-test-{uuid4().hex}"
    with Redis.from_url(REDIS_URL) as redis:
        redis.ping()
        try:
            yield prefix
        finally:
            for key in redis.scan_iter(f"{prefix}*"):
                redis.delete(key)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(predicate, timeout_seconds=60):
    """Return the first truthy result of predicate."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was still false after {timeout_seconds} seconds")
        time.sleep(0.02)
    return result


def wait_for_subscriber(channel):
    with Redis.from_url(REDIS_URL) as redis:
        wait_until(lambda: redis.pubsub_numsub(channel)[0][1])
