"""Celery configuration, shared by the processes that queue tasks and by the worker."""

import logging
import ssl
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask
from kombu.exceptions import OperationalError

from bluetag.config import REDIS_TIMEOUTS

logger = logging.getLogger(__name__)

SCHEDULE_BY_TASK_NAME = {
    "bluetag.projects.tasks.send_pending_invitations": timedelta(minutes=5),
    "bluetag.media.tasks.remove_orphaned_uploads": crontab(hour=3, minute=0),
    "bluetag.auth.tasks.remove_expired_credentials": crontab(hour=3, minute=30),
}


def build_celery_config(redis_url: str, key_prefix: str) -> dict[str, Any]:
    uses_tls = redis_url.startswith("rediss://")
    return {
        "broker_url": redis_url,
        # By default, Celery does not verify the certificate of a rediss:// broker.
        "broker_use_ssl": {"ssl_cert_reqs": ssl.CERT_REQUIRED} if uses_tls else False,
        "broker_transport_options": {
            "global_keyprefix": f"{key_prefix}:celery:",
            "max_retries": 0,
            **REDIS_TIMEOUTS,
        },
        "broker_connection_max_retries": None,
        # One immediate retry replaces a pooled connection that was closed.
        "task_publish_retry_policy": {"max_retries": 1, "interval_start": 0},
        "task_acks_late": True,
        "task_ignore_result": True,
        "worker_prefetch_multiplier": 1,
        "worker_enable_remote_control": False,
        "beat_schedule": {
            name: {"task": name, "schedule": schedule}
            for name, schedule in SCHEDULE_BY_TASK_NAME.items()
        },
    }


def create_celery_app(app: Flask) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app: Celery = Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        build_celery_config(app.config["REDIS_URL"], app.config["REDIS_KEY_PREFIX"])
    )
    celery_app.set_default()
    return celery_app


def queue_task(task: "Task[Any, None]", *args: str | int) -> bool:
    """Queue task with args hidden from the logs. Return False if Redis is unavailable."""
    try:
        task.apply_async(args, argsrepr="(hidden)")  # type: ignore[call-arg]
    except OperationalError:
        logger.error("Redis is unavailable: %s was not queued", task.name)
        return False
    return True
