from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import select, update

from doorpath.database import db, get_current_time
from doorpath.photos.models import Photo
from doorpath.photos.schemas import PhotoSize
from doorpath.photos.storage import get_photo_path
from doorpath.photos.tasks import BEAT_SCHEDULE
from tests.contributions.builders import build_new_building, build_step, submit_contribution
from tests.factories import create_available_building, create_photo, save
from tests.helpers import count_rows
from tests.photos.images import upload_photo


@pytest.fixture
def run_cleanup(app):
    def run(photo_age_days=8):
        created_at = get_current_time() - timedelta(days=photo_age_days)
        db.session.execute(update(Photo).values(created_at=created_at))
        db.session.commit()
        task_name = BEAT_SCHEDULE["delete-unreferenced-photos"]["task"]
        app.extensions["celery"].tasks[task_name].apply(throw=True)

    return run


def test_unreferenced_photo_is_deleted_with_its_files(contributor_client, run_cleanup):
    storage_key = db.session.get(Photo, UUID(upload_photo(contributor_client))).storage_key

    run_cleanup()

    assert count_rows(Photo) == 0
    assert not any(get_photo_path(storage_key, size).exists() for size in PhotoSize)


def test_recent_photo_is_kept(organization, run_cleanup):
    create_photo(organization)

    run_cleanup(photo_age_days=6)

    assert count_rows(Photo) == 1


def test_referenced_photos_are_kept(organization, contributor_client, run_cleanup):
    organization.logo_photo_id = create_photo(organization).id
    save(organization)
    create_available_building(organization, photo=create_photo(organization), house_number="7")
    step = build_step(photoId=upload_photo(contributor_client))
    submit_contribution(contributor_client, build_new_building(steps=[step]))
    unreferenced_id = create_photo(organization).id

    run_cleanup()

    remaining_ids = db.session.scalars(select(Photo.id)).all()
    assert len(remaining_ids) == 3
    assert unreferenced_id not in remaining_ids


def test_photo_of_a_withdrawn_contribution_is_deleted(contributor_client, run_cleanup):
    body = build_new_building(steps=[build_step(photoId=upload_photo(contributor_client))])
    contributor_client.delete(f"/contributions/{submit_contribution(contributor_client, body)}")

    run_cleanup()

    assert count_rows(Photo) == 0


def test_queued_submission_succeeds_after_uploading_again(contributor_client, run_cleanup):
    photo_id = upload_photo(contributor_client)
    body = build_new_building(steps=[build_step(photoId=photo_id)])
    run_cleanup()

    refusal = contributor_client.post("/contributions", json=body)
    upload_photo(contributor_client, id=photo_id)
    retry = contributor_client.post("/contributions", json=body)

    assert refusal.json["code"] == "photo_missing"
    assert retry.status_code == 201
    assert contributor_client.get(f"/photos/{photo_id}").status_code == 200
