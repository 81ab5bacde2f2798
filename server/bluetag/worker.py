"""Entry point of `celery -A bluetag.worker worker`."""

from celery import Celery
from flask.logging import default_handler

from bluetag import create_app

flask_app = create_app()
# Celery adds its own handler to the root logger.
flask_app.logger.removeHandler(default_handler)
app: Celery = flask_app.extensions["celery"]
