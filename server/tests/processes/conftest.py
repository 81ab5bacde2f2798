"""The production processes, which reach PostgreSQL and Redis through proxies."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import pytest
import requests

from tests.support.tcp_proxy import run_tcp_proxy

SERVER_DIRECTORY = Path(__file__).parents[2]


@contextmanager
def run_module(arguments, environment, **options):
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, **options) as process:
        try:
            yield
        finally:
            process.terminate()


@contextmanager
def run_gunicorn(arguments, environment):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        descriptor = listener.fileno()
        command = ["gunicorn", "--bind", f"fd://{descriptor}", "--workers", "1", *arguments]
        with run_module(command, environment, pass_fds=[descriptor]):
            requests.get(f"{url}/health", timeout=120).raise_for_status()
            yield url


@pytest.fixture(scope="package")
def postgresql_proxy(server_environment):
    with run_tcp_proxy(server_environment["DATABASE_URL"], 5432) as proxy:
        yield proxy


@pytest.fixture(scope="package")
def redis_proxy(server_environment):
    with run_tcp_proxy(server_environment["REDIS_URL"], 6379) as proxy:
        yield proxy


@pytest.fixture(scope="package")
def process_environment(migrated_app, postgresql_proxy, redis_proxy):
    return os.environ | {
        "DATABASE_URL": postgresql_proxy.url,
        "REDIS_URL": redis_proxy.url,
        "TRUSTED_PROXY_COUNT": "1",
    }


@pytest.fixture(scope="package")
def api_url(process_environment):
    worker_arguments = ["celery", "-A", "bluetag.worker", "worker", "--concurrency", "1"]
    with (
        run_module(worker_arguments, process_environment),
        run_gunicorn(["bluetag:create_app()"], process_environment) as url,
    ):
        yield url


@pytest.fixture(scope="package")
def socket_url(process_environment):
    arguments = ["--worker-class", "gevent", "bluetag.live_updates:create_socket_app()"]
    with run_gunicorn(arguments, process_environment) as url:
        yield url


@pytest.fixture
def member_session(member):
    with requests.Session() as session:
        session.headers["Authorization"] = f"Bearer {member.access_token}"
        yield session
