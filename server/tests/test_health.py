import pytest


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_responds_without_a_token(client, method):
    assert client.open("/health", method=method).status_code == 200
