"""Entry point of the Socket.IO process, which runs under gunicorn's gevent worker."""

from flask import Flask
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError
from sqlalchemy.exc import DBAPIError

from bluetag import create_base_app, health
from bluetag.auth.guards import get_access_token_session_id
from bluetag.events import get_event_channel, get_session_room

MAX_CLIENT_MESSAGE_BYTES = 4096


def join_session_room(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session_id = get_access_token_session_id(token) if isinstance(token, str) else None
    except DBAPIError:
        # Any other exception would leave the handshake unanswered.
        raise ConnectionRefusedError("service_unavailable") from None
    if session_id is None:
        raise ConnectionRefusedError("invalid_token")
    join_room(get_session_room(session_id))


def create_socket_app() -> Flask:
    app = create_base_app()
    app.register_blueprint(health.blueprint)
    socket_server = SocketIO(  # type: ignore[call-arg]  # The stubs omit transports.
        app,
        async_mode="gevent",
        message_queue=app.config["REDIS_URL"],
        channel=get_event_channel(app),
        transports=["websocket"],
        # The handshake authenticates with a token and no cookie, so any origin is safe.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
    )
    socket_server.on_event("connect", join_session_room)
    return app
