from uuid import UUID, uuid4

import pytest
from sqlalchemy import select, text

from doorpath.auth.models import User
from doorpath.auth.tasks import erase_deleted_accounts
from doorpath.contributions.models import Contribution
from doorpath.database import Base, db
from doorpath.organizations.models import Role
from doorpath.photos.models import Photo
from doorpath.photos.schemas import PhotoSize
from doorpath.photos.storage import get_photo_path
from tests.contributions.builders import build_new_building, build_step, submit_contribution
from tests.factories import create_available_building, create_membership, create_photo
from tests.helpers import count_rows, create_client, run_concurrently, sign_in
from tests.photos.images import upload_photo


@pytest.fixture
def lose_erasure_message(monkeypatch):
    monkeypatch.setattr(erase_deleted_accounts, "delay", lambda: None)


def find_tables_containing(value):
    return [
        table.name
        for table in Base.metadata.sorted_tables
        if db.session.scalar(
            text(f"SELECT count(*) FROM {table.name} AS row WHERE strpos(row::text, :value) > 0"),
            {"value": value},
        )
    ]


def submit_building(client, house_number):
    position = {"lat": 60.17, "lng": 24.94}
    payload = {
        "building": {"street": "Bulevardi", "houseNumber": house_number, **position},
        "markers": [{"id": str(uuid4()), "type": "door", "label": "Main door", **position}],
        "steps": [{"id": str(uuid4()), "order": 1, "kind": "door", "text": "Use the main door"}],
    }
    body = {"id": str(uuid4()), "type": "new_building", "payload": payload}
    response = client.post("/contributions", json=body | {"authorNote": "Call me on 0401234567"})
    assert response.status_code == 201
    return response.json["id"]


def test_deletion_revokes_every_session_at_once(courier, courier_client, lose_erasure_message):
    other_device = create_client(courier)

    courier_client.delete("/me")

    assert courier_client.get("/me").status_code == 401
    assert other_device.get("/me").status_code == 401


def test_erasure_leaves_no_trace_of_a_courier(organization, courier, courier_client):
    user_id, email = str(courier.user_id), courier.user.email
    building = create_available_building(organization)
    courier_client.post(f"/buildings/{building.id}/unlock")
    courier_client.post("/lists", json={"id": str(uuid4()), "name": "Monday round"})
    courier_client.post("/auth/email/request", json={"email": email})
    assert {"unlocks", "stop_lists"} <= set(find_tables_containing(user_id))

    courier_client.delete("/me")

    for value in (user_id, email, "Monday round"):
        assert find_tables_containing(value) == []


def test_approved_building_stays_without_an_author(
    organization, contributor, contributor_client, admin_client
):
    user_id = contributor.user_id
    create_photo(organization, uploaded_by=user_id)
    approved_id = submit_building(contributor_client, "1")
    submit_building(contributor_client, "3")
    approval = admin_client.post(f"/contributions/{approved_id}/approve", json={})

    contributor_client.delete("/me")

    building = admin_client.get(f"/buildings/{approval.json['buildingId']}").json
    assert building["counts"]["steps"] == 1
    assert db.session.scalars(select(Contribution.author_id)).all() == [None]
    assert find_tables_containing(str(user_id)) == find_tables_containing("0401234567") == []


def test_erasure_deletes_the_photos_of_unapproved_work(contributor_client):
    photo_id = upload_photo(contributor_client)
    storage_key = db.session.get_one(Photo, UUID(photo_id)).storage_key
    submit_contribution(
        contributor_client, build_new_building(steps=[build_step(photoId=photo_id)])
    )

    contributor_client.delete("/me")

    assert count_rows(Photo) == 0
    assert not any(get_photo_path(storage_key, size).exists() for size in PhotoSize)


def test_erasure_keeps_the_photos_of_approved_directions(contributor_client, admin_client):
    photo_id = upload_photo(contributor_client)
    body = build_new_building(steps=[build_step(photoId=photo_id)])
    contribution_id = submit_contribution(contributor_client, body)
    admin_client.post(f"/contributions/{contribution_id}/approve", json={})

    contributor_client.delete("/me")

    assert admin_client.get(f"/photos/{photo_id}").status_code == 200


def test_scheduled_run_erases_after_a_lost_message(courier_client, lose_erasure_message):
    courier_client.delete("/me")
    assert count_rows(User) == 1

    erase_deleted_accounts()

    assert count_rows(User) == 0


def test_signing_in_before_erasure_starts_a_new_account(
    courier, courier_client, anonymous_client, inbox, lose_erasure_message
):
    former_id = str(courier.user_id)
    courier_client.delete("/me")

    new_id = sign_in(anonymous_client, inbox, courier.user.email).json["user"]["id"]
    erase_deleted_accounts()

    assert new_id != former_id
    assert [str(user_id) for user_id in db.session.scalars(select(User.id))] == [new_id]


def test_last_admin_cannot_delete_the_account(admin_client):
    assert admin_client.delete("/me").json["code"] == "last_admin"
    assert admin_client.get("/organization").status_code == 200


def test_two_admins_cannot_both_delete_their_accounts(organization, admin_client):
    clients = [admin_client, create_client(create_membership(organization, Role.ADMIN))]

    responses = run_concurrently([lambda client=client: client.delete("/me") for client in clients])

    assert sorted(response.status_code for response in responses) == [204, 409]
