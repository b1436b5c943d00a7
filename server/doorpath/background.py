"""The Celery application, and enqueueing that waits for the commit."""

from datetime import timedelta
from typing import Any

import structlog
from celery import Celery, Task
from flask import Flask
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import SQLAlchemyError

from doorpath.config import REDIS_TIMEOUT_OPTIONS, Settings
from doorpath.database import run_after_commit

logger = structlog.get_logger()


def create_celery(app: Flask, settings: Settings, beat_schedule: dict[str, Any]) -> Celery:
    class ApplicationTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                try:
                    return self.run(*args, **kwargs)
                except SQLAlchemyError as error:
                    # Celery logs an exception's `repr`, which here would quote row values.
                    logger.exception("task_failed", task=self.name)
                    raise RuntimeError(type(error).__name__) from None

    celery: Celery = Celery("doorpath", task_cls=ApplicationTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            **REDIS_TIMEOUT_OPTIONS,
            "max_retries": 0,
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
        },
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        task_acks_late=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        beat_schedule=beat_schedule,
    )
    celery.set_default()
    return celery


def build_schedule_entry(task: "Task[Any, Any]", interval: timedelta) -> dict[str, Any]:
    """Schedule `task` for beat. A run expires when the next is due, so that none pile up."""
    return {
        "task": task.name,
        "schedule": interval,
        "options": {"expires": interval.total_seconds()},
    }


def enqueue_after_commit(task: "Task[Any, Any]", *args: str) -> None:
    """Enqueue `task` once the transaction commits.

    A broker failure is only logged, so the work must also be recorded in PostgreSQL for a
    scheduled task to enqueue again.
    """

    def enqueue() -> None:
        try:
            task.delay(*args)
        except BrokerError as error:
            logger.warning("enqueue_failed", task=task.name, reason=str(error))

    run_after_commit(enqueue)
