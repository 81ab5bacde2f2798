"""The Bluetag server."""

from pathlib import Path

from flask import Flask
from flask_compress import Compress
from flask_mail import Mail
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from bluetag.auth.guards import jwt_manager
from bluetag.auth.rate_limits import limiter
from bluetag.commands import register_commands
from bluetag.config import Settings, build_flask_config, load_settings
from bluetag.database import db
from bluetag.error_handlers import register_error_handlers
from bluetag.events import create_event_publisher
from bluetag.jobs import create_celery_app
from bluetag.logs import configure_logging
from bluetag.request_bodies import discard_unread_body
from bluetag.routing import register_routes

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_base_app(settings: Settings | None = None) -> Flask:
    """Create what the API and the Socket.IO process share. settings defaults to the environment."""
    app = Flask(__name__, static_folder=None)
    app.config.update(build_flask_config(settings or load_settings()))
    configure_logging(app)
    register_error_handlers(app)
    app.after_request(discard_unread_body)
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt_manager.init_app(app)
    return app


def create_app(settings: Settings | None = None) -> Flask:
    app = create_base_app(settings)
    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    Mail(app)
    Compress(app)
    limiter.init_app(app)
    app.extensions["celery"] = create_celery_app(app)
    app.extensions["event_publisher"] = create_event_publisher(app)
    register_routes(app)
    register_commands(app)
    return app
