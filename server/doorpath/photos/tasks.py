from typing import Any

from celery import shared_task
from celery.schedules import crontab

from doorpath.database import db
from doorpath.photos import service


@shared_task
def delete_unreferenced_photos() -> None:
    while service.delete_unreferenced_photo_batch():
        db.session.commit()


BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "delete-unreferenced-photos": {
        "task": f"{__name__}.delete_unreferenced_photos",
        "schedule": crontab(hour="3", minute="20"),
    },
}
