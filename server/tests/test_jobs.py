import ssl

from celery import Celery

from bluetag.jobs import build_celery_config


def test_every_scheduled_task_is_registered(app):
    celery_app = app.extensions["celery"]

    scheduled_names = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert scheduled_names - set(celery_app.tasks) == set()


def test_tls_broker_connection_requires_a_trusted_certificate():
    celery_app = Celery(set_as_current=False)

    celery_app.conf.update(build_celery_config("rediss://127.0.0.1", "bluetag"))

    assert celery_app.connection().ssl == {"ssl_cert_reqs": ssl.CERT_REQUIRED}
