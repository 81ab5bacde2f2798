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


def test_every_scheduled_task_is_registered(app):
    celery_app = app.extensions["celery"]

    scheduled_names = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert scheduled_names - set(celery_app.tasks) == set()


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_answers_without_a_token(client, method):
    assert client.open("/health", method=method).status_code == 200
