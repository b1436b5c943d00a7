from uuid import uuid4

import pytest

from doorpath.contributions.models import Contribution, ContributionPhoto
from doorpath.organizations.models import Role
from doorpath.realtime.rooms import get_member_room
from tests.contributions.builders import (
    build_edit,
    build_marker,
    build_new_building,
    build_step,
    publish_contribution,
    submit_contribution,
)
from tests.factories import create_available_building, create_membership, create_photo
from tests.helpers import count_rows, create_client, run_concurrently
from tests.photos.images import upload_photo

DOOR = build_marker()
PARKING = build_marker(type="parking")


def test_submission_is_pending(contributor_client):
    body = build_new_building()

    contribution = contributor_client.post("/contributions", json=body).json

    assert contribution["id"] == body["id"]
    assert contribution["status"] == "pending"
    assert contribution["formattedAddress"] == "Mannerheimintie 5, 00100 Helsinki"


def test_submission_notifies_its_author_and_admins(
    organization, contributor, admin, courier, contributor_client, emitted_events
):
    contribution_id = submit_contribution(contributor_client, build_new_building())

    rooms = {get_member_room(organization.id, member.user_id) for member in (contributor, admin)}
    assert emitted_events == [("contribution", contribution_id, rooms)]


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"markers": []}, "Add at least one door"),
        ({"markers": [PARKING]}, "Add at least one door"),
        ({"steps": []}, "Add at least one step"),
        ({"steps": [build_step(1), build_step(3)]}, "without gaps"),
        ({"steps": [build_step(1), build_step(1)]}, "without gaps"),
        ({"steps": [build_step() for _ in range(31)]}, "at most 30 items"),
        ({"markers": [build_marker() for _ in range(21)]}, "at most 20 items"),
        ({"markers": [DOOR, DOOR]}, "needs its own id"),
        ({"markers": [build_marker(label="x" * 61)]}, "at most 60 characters"),
        ({"markers": [DOOR, PARKING | {"accessCode": "1"}]}, "Only a door"),
        ({"steps": [build_step(text="x" * 281)]}, "at most 280 characters"),
        ({"steps": [build_step(text=" ")]}, "at least 1 character"),
        ({"steps": [build_step(text="a\x00b")]}, "NUL"),
        ({"steps": [build_step(markerId=str(uuid4()))]}, "marker that doesn't exist"),
        (
            {"markers": [DOOR, PARKING], "steps": [build_step(doorMarkerId=PARKING["id"])]},
            "door that doesn't exist",
        ),
        (
            {"markers": [DOOR, build_marker()], "steps": [build_step(doorMarkerId=DOOR["id"])]},
            "step for each door",
        ),
        ({"lat": 91}, "less than or equal to 90"),
        ({"street": "!!!"}, "Enter a street and a house number"),
    ],
)
def test_invalid_payload_is_refused(contributor_client, fields, message):
    response = contributor_client.post("/contributions", json=build_new_building(**fields))

    assert response.status_code == 422
    assert message in response.json["error"]
    assert count_rows(Contribution) == 0


def test_payload_at_every_limit_is_approved(admin_client):
    markers = [
        build_marker(label="🚪" * 60, unitRanges="1" * 120, accessCode="1" * 30) for _ in range(20)
    ]
    steps = [build_step(order, text="🚪" * 280, doorbellName="x" * 60) for order in range(1, 31)]

    contribution = publish_contribution(
        admin_client, build_new_building(markers=markers, steps=steps)
    )

    counts = admin_client.get(f"/buildings/{contribution['buildingId']}").json["counts"]
    assert (counts["markers"], counts["steps"]) == (20, 30)


def test_retry_after_a_lost_response_gives_one_contribution_with_all_photos(
    contributor_client, admin_client
):
    photo_ids = [str(uuid4()), str(uuid4())]
    body = build_new_building(
        markers=[build_marker(photoId=photo_ids[0])], steps=[build_step(photoId=photo_ids[1])]
    )

    for _attempt in range(2):
        for photo_id in photo_ids:
            upload_photo(contributor_client, id=photo_id)
        submit_contribution(contributor_client, body)

    statuses = [admin_client.get(f"/photos/{photo_id}").status_code for photo_id in photo_ids]
    assert count_rows(Contribution) == 1
    assert count_rows(ContributionPhoto) == 2
    assert statuses == [200, 200]


def test_concurrent_retries_give_one_contribution(contributor_client):
    body = build_new_building()

    results = run_concurrently([lambda: submit_contribution(contributor_client, body)] * 4)

    assert results == [body["id"]] * 4
    assert count_rows(Contribution) == 1


def test_id_of_another_author_reveals_nothing(contributor_client, admin_client):
    body = build_new_building()
    submit_contribution(admin_client, body)

    assert contributor_client.post("/contributions", json=body).status_code == 409


def test_payload_cannot_reference_another_organizations_photo(admin_client, other_organization):
    step = build_step(photoId=str(create_photo(other_organization).id))

    response = admin_client.post("/contributions", json=build_new_building(steps=[step]))

    assert (response.status_code, response.json["code"]) == (422, "photo_missing")


def test_payload_cannot_reference_a_colleagues_unapproved_photo(organization, contributor_client):
    colleague_client = create_client(create_membership(organization, Role.CONTRIBUTOR))
    step = build_step(photoId=upload_photo(colleague_client))

    response = contributor_client.post("/contributions", json=build_new_building(steps=[step]))

    assert response.json["code"] == "photo_missing"


def test_edit_can_keep_a_photo_that_a_later_version_removed(contributor_client, admin_client):
    steps = [build_step(photoId=upload_photo(admin_client))]
    building_id = publish_contribution(admin_client, build_new_building(steps=steps))["buildingId"]
    publish_contribution(admin_client, build_edit(building_id))

    response = contributor_client.post("/contributions", json=build_edit(building_id, steps=steps))

    assert response.status_code == 201


@pytest.mark.parametrize("contribution_type", ["new_building", "edit", "request"])
def test_submission_cannot_reference_another_organizations_building(
    admin_client, other_organization, contribution_type
):
    body = build_edit(create_available_building(other_organization).id)
    body["type"] = contribution_type
    if contribution_type == "request":
        del body["payload"]

    assert admin_client.post("/contributions", json=body).status_code == 404


@pytest.mark.parametrize("contribution_type", ["new_building", "edit"])
def test_courier_cannot_propose_directions(organization, courier_client, contribution_type):
    body = build_edit(create_available_building(organization).id) | {"type": contribution_type}

    response = courier_client.post("/contributions", json=body)

    assert (response.status_code, response.json["code"]) == (403, "forbidden")


def test_edit_cannot_claim_a_future_version(organization, contributor_client):
    body = build_edit(create_available_building(organization).id, base_version=2)

    assert contributor_client.post("/contributions", json=body).status_code == 422


def test_withdrawal_erases_the_content(contributor_client):
    body = build_new_building() | {"authorNote": "Checked today"}
    url = f"/contributions/{submit_contribution(contributor_client, body)}"

    statuses = [contributor_client.delete(url).status_code for _attempt in range(2)]

    contribution = contributor_client.get(url).json
    assert statuses == [204, 204]
    assert contribution["status"] == "withdrawn"
    assert (contribution["payload"], contribution["authorNote"]) == (None, None)


def test_late_retry_does_not_undo_a_withdrawal(contributor_client):
    body = build_new_building()
    contributor_client.delete(f"/contributions/{submit_contribution(contributor_client, body)}")

    assert contributor_client.post("/contributions", json=body).json["status"] == "withdrawn"


def test_only_the_author_can_withdraw(contributor_client, admin_client):
    contribution_id = submit_contribution(contributor_client, build_new_building())

    assert admin_client.delete(f"/contributions/{contribution_id}").status_code == 404


def test_approved_contribution_cannot_be_withdrawn(admin_client):
    contribution = publish_contribution(admin_client, build_new_building())

    response = admin_client.delete(f"/contributions/{contribution['id']}")

    assert (response.status_code, response.json["code"]) == (409, "already_reviewed")
