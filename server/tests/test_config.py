import pytest

from bluetag.config import load_settings


@pytest.mark.parametrize(
    "name",
    ["DATABASE_URL", "REDIS_URL", "JWT_SECRET_KEY", "INTEGRATION_API_KEY", "MEDIA_DIRECTORY"],
)
def test_missing_setting_is_named_at_startup(server_environment, monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings()


@pytest.mark.parametrize("name", ["JWT_SECRET_KEY", "DATABASE_URL", "PUBLIC_URL"])
def test_invalid_setting_is_named_without_its_value(server_environment, monkeypatch, name):
    monkeypatch.setenv(name, "hunter2")

    with pytest.raises(SystemExit, match=name) as exit_info:
        load_settings()

    assert "hunter2" not in str(exit_info.value)


def test_malformed_rate_limit_stops_the_startup(server_environment, monkeypatch):
    monkeypatch.setenv("CODE_LIMIT_PER_IP", "often")

    with pytest.raises(SystemExit, match="CODE_LIMIT_PER_IP"):
        load_settings()


@pytest.mark.parametrize(("name", "scheme"), [("DATABASE_URL", "postgres"), ("REDIS_URL", "redis")])
def test_malformed_url_is_named_without_its_password(server_environment, monkeypatch, name, scheme):
    monkeypatch.setenv(name, f"{scheme}://user:hunter2/0")

    with pytest.raises(SystemExit, match=name) as exit_info:
        load_settings()

    assert "hunter2" not in str(exit_info.value)
