from flask import Flask

from bluetag import health
from bluetag.api import validate_path_identifiers
from bluetag.auth import routes as auth_routes
from bluetag.integration import routes as integration_routes
from bluetag.media import routes as media_routes
from bluetag.outbox import routes as outbox_routes
from bluetag.projects import routes as project_routes
from bluetag.sync import routes as sync_routes


def register_routes(app: Flask) -> None:
    app.config["PROVIDE_AUTOMATIC_OPTIONS"] = False
    app.url_map.merge_slashes = False
    app.before_request(validate_path_identifiers)
    app.register_blueprint(health.blueprint)
    app.register_blueprint(auth_routes.blueprint)
    app.register_blueprint(project_routes.blueprint)
    app.register_blueprint(sync_routes.blueprint)
    app.register_blueprint(outbox_routes.blueprint)
    app.register_blueprint(media_routes.blueprint)
    app.register_blueprint(integration_routes.blueprint)
