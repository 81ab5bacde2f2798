import pytest

from tests.support.clients import require_success


@pytest.fixture
def run_command(app):
    def invoke_command(*arguments):
        return app.test_cli_runner().invoke(args=list(map(str, arguments)), catch_exceptions=False)

    return invoke_command


@pytest.fixture
def get_results(integration_client):
    """Read project-1 as the integration API and devices see it."""

    def get_page(since=""):
        path = "/integration/projects/project-1/results"
        return require_success(integration_client.get(path, query_string={"since": since}))

    return get_page
