"""Publishes Socket.IO events to Redis, from where the live updates process delivers them."""

from collections.abc import Iterable

from flask import Flask, current_app
from socketio import RedisManager

from bluetag.config import REDIS_TIMEOUTS


def get_event_channel(app: Flask) -> str:
    return f"{app.config['REDIS_KEY_PREFIX']}:events"


def get_session_room(session_id: str) -> str:
    """Rooms are per session, so a connection that outlives its sign-out receives nothing."""
    return f"session:{session_id}"


def create_event_publisher(app: Flask) -> RedisManager:
    return RedisManager(
        app.config["REDIS_URL"],
        channel=get_event_channel(app),
        write_only=True,
        logger=app.logger,
        redis_options=dict(REDIS_TIMEOUTS),
    )


def publish_project_changed(project_id: str, session_ids: Iterable[str]) -> None:
    """Notify the devices of session_ids. RedisManager logs a Redis failure and does not raise."""
    rooms = [get_session_room(session_id) for session_id in session_ids]
    # Socket.IO treats an empty list of rooms as a broadcast.
    if rooms:
        current_app.extensions["event_publisher"].emit(
            "project_changed", {"projectId": project_id}, namespace="/", room=rooms
        )
