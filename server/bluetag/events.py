"""Publishes Socket.IO events to Redis, from where the live updates process delivers them."""

from collections.abc import Iterable

from flask import Flask, current_app
from socketio import RedisManager

from bluetag.config import REDIS_TIMEOUTS


def get_event_channel(app: Flask) -> str:
    return f"{app.config['REDIS_KEY_PREFIX']}:events"


def get_user_room(user_id: str) -> str:
    return f"user:{user_id}"


def create_event_publisher(app: Flask) -> RedisManager:
    return RedisManager(
        app.config["REDIS_URL"],
        channel=get_event_channel(app),
        write_only=True,
        logger=app.logger,
        redis_options=dict(REDIS_TIMEOUTS),
    )


def publish_project_changed(project_id: str, user_ids: Iterable[str]) -> None:
    """Notify the devices of user_ids. RedisManager logs a Redis failure and does not raise."""
    rooms = [get_user_room(user_id) for user_id in user_ids]
    # Socket.IO treats an empty list of rooms as a broadcast.
    if rooms:
        current_app.extensions["event_publisher"].emit(
            "project_changed", {"projectId": project_id}, namespace="/", room=rooms
        )
