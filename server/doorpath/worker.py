"""Entry point for Celery's worker and beat."""

from celery import Celery
from celery.signals import worker_process_init

from doorpath.database import db
from doorpath.wsgi import app as flask_app

app: Celery = flask_app.extensions["celery"]


@worker_process_init.connect
def discard_inherited_connections(**_kwargs: object) -> None:
    with flask_app.app_context():
        db.engine.dispose(close=False)
