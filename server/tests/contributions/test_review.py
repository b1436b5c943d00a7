from functools import partial

import pytest

from doorpath.buildings.models import Building, Marker
from doorpath.contributions import review
from doorpath.organizations.models import Role
from tests.contributions.builders import (
    build_edit,
    build_marker,
    build_new_building,
    build_step,
    post_approval,
    publish_contribution,
    submit_contribution,
)
from tests.factories import (
    DEFAULT_LAT,
    create_available_building,
    create_building,
    create_membership,
)
from tests.helpers import count_rows, create_client, run_concurrently

VERSION_CONFLICT = {"error": "Data changed, re-review", "code": "version_conflict"}


def get_building(client, building_id):
    return client.get(f"/buildings/{building_id}").json


def approve_concurrently(client, contribution_ids):
    approvals = [partial(post_approval, client, id) for id in contribution_ids]
    return sorted(run_concurrently(approvals), key=lambda response: response.status_code)


@pytest.fixture
def building_id(admin_client):
    body = build_new_building(steps=[build_step(text="First version")])
    return publish_contribution(admin_client, body)["buildingId"]


def test_approval_makes_the_building_available_at_version_1(
    contributor_client, admin_client, courier_client
):
    contribution = publish_contribution(admin_client, build_new_building(), contributor_client)

    building = get_building(courier_client, contribution["buildingId"])
    [own_contribution] = contributor_client.get("/contributions").json["contributions"]
    assert (building["availability"], building["version"]) == ("available", 1)
    assert own_contribution["status"] == "approved"


def test_approval_writes_every_field_and_keeps_ids(admin_client):
    door = build_marker(photoId=None, unitRanges="37-72", accessCode="12#", accessHours="7-21")
    step = build_step(floor=-1, doorbellName="Aalto", elevator=True, trolleyOk=True, photoId=None)
    step |= {"markerId": door["id"], "doorMarkerId": door["id"]}

    contribution = publish_contribution(
        admin_client, build_new_building(markers=[door], steps=[step])
    )

    directions = get_building(admin_client, contribution["buildingId"])["directions"]
    assert directions == {"markers": [door], "steps": [step]}


def test_approval_emits_the_building_and_the_contribution(
    contributor_client, admin_client, emitted_events
):
    contribution_id = submit_contribution(contributor_client, build_new_building())
    emitted_events.clear()

    building_id = post_approval(admin_client, contribution_id).json["buildingId"]

    events = [(event.name, event.id) for event in emitted_events]
    assert events == [("building", building_id), ("contribution", contribution_id)]


def test_new_building_fills_the_imported_draft(organization, admin_client):
    draft = create_building(organization)

    contribution = publish_contribution(admin_client, build_new_building(street="MANNERHEIMINTIE"))

    assert contribution["buildingId"] == str(draft.id)


def test_same_street_and_number_far_away_is_another_building(admin_client, building_id):
    body = build_new_building(lat=DEFAULT_LAT + 1, postcode="13100", city="Hämeenlinna")

    assert publish_contribution(admin_client, body)["buildingId"] != building_id


def test_edit_can_reorder_steps_under_the_same_ids(admin_client, building_id):
    door = build_marker()
    first, second = build_step(1, markerId=door["id"]), build_step(2)
    publish_contribution(
        admin_client, build_edit(building_id, 1, markers=[door], steps=[first, second])
    )
    reordered = [first | {"order": 2}, second | {"order": 1}]

    publish_contribution(admin_client, build_edit(building_id, 2, markers=[door], steps=reordered))

    building = get_building(admin_client, building_id)
    assert building["version"] == 3
    assert [step["id"] for step in building["directions"]["steps"]] == [second["id"], first["id"]]


def test_marker_id_of_another_building_leaves_that_building_alone(other_organization, admin_client):
    [marker] = create_available_building(other_organization).markers

    publish_contribution(
        admin_client, build_new_building(markers=[build_marker(id=str(marker.id))])
    )

    assert marker.label == "Courtyard door"
    assert count_rows(Marker) == 2


def test_concurrent_edits_give_one_success_and_one_conflict(admin_client, building_id):
    ids = [submit_contribution(admin_client, build_edit(building_id)) for _ in range(2)]

    success, conflict = approve_concurrently(admin_client, ids)

    assert (success.status_code, conflict.status_code) == (200, 409)
    assert conflict.json == VERSION_CONFLICT
    assert get_building(admin_client, building_id)["version"] == 2


def test_concurrent_new_buildings_give_one_success_and_one_conflict(admin_client):
    ids = [submit_contribution(admin_client, build_new_building()) for _ in range(2)]

    success, conflict = approve_concurrently(admin_client, ids)

    assert (success.status_code, conflict.status_code) == (200, 409)
    assert conflict.json == VERSION_CONFLICT
    assert count_rows(Building) == 1


def test_contribution_is_approved_only_once(admin_client):
    contribution_id = submit_contribution(admin_client, build_new_building())

    success, conflict = approve_concurrently(admin_client, [contribution_id] * 2)

    assert conflict.json["code"] == "already_reviewed"
    assert get_building(admin_client, success.json["buildingId"])["version"] == 1


def test_outdated_edit_shows_the_base_and_the_current_version(admin_client, building_id):
    contribution_id = submit_contribution(admin_client, build_edit(building_id))
    publish_contribution(admin_client, build_edit(building_id, steps=[build_step(text="Newer")]))

    detail = admin_client.get(f"/contributions/{contribution_id}").json

    assert (detail["base"]["version"], detail["base"]["steps"][0]["text"]) == (1, "First version")
    assert (detail["current"]["version"], detail["current"]["steps"][0]["text"]) == (2, "Newer")


def test_outdated_edit_needs_the_current_version(admin_client, building_id):
    contribution_id = submit_contribution(admin_client, build_edit(building_id))
    publish_contribution(admin_client, build_edit(building_id, 1))
    publish_contribution(admin_client, build_edit(building_id, 2))

    assert post_approval(admin_client, contribution_id, expectedVersion=2).json == VERSION_CONFLICT
    assert post_approval(admin_client, contribution_id, expectedVersion=3).status_code == 200


def test_outdated_new_building_can_replace_the_first_one(admin_client):
    contribution_id = submit_contribution(admin_client, build_new_building())
    building_id = publish_contribution(admin_client, build_new_building())["buildingId"]

    version = admin_client.get(f"/contributions/{contribution_id}").json["current"]["version"]
    response = post_approval(admin_client, contribution_id, expectedVersion=version)

    assert response.json["buildingId"] == building_id
    assert get_building(admin_client, building_id)["version"] == 2


def test_corrected_address_absorbs_its_draft(organization, admin_client, building_id):
    create_building(organization, house_number="7")

    publish_contribution(admin_client, build_edit(building_id, houseNumber="7"))

    assert count_rows(Building) == 1
    assert get_building(admin_client, building_id)["houseNumber"] == "7"


def test_edit_cannot_take_an_available_buildings_address(organization, admin_client, building_id):
    create_available_building(organization, house_number="7")
    contribution_id = submit_contribution(admin_client, build_edit(building_id, houseNumber="7"))

    assert post_approval(admin_client, contribution_id).json["code"] == "address_taken"


def test_failed_approval_changes_nothing(admin_client, building_id, emitted_events, monkeypatch):
    contribution_id = submit_contribution(admin_client, build_edit(building_id, houseNumber="9"))
    expected_building = get_building(admin_client, building_id)
    emitted_events.clear()

    def raise_error(*_arguments, **_options):
        raise RuntimeError("The last step of the approval failed")

    monkeypatch.setattr(review, "emit_to_admins", raise_error)

    assert post_approval(admin_client, contribution_id).status_code == 500
    assert get_building(admin_client, building_id) == expected_building
    assert admin_client.get(f"/contributions/{contribution_id}").json["status"] == "pending"
    assert emitted_events == []


@pytest.mark.parametrize(("data", "status"), [(None, 200), ("{broken", 422)])
def test_approval_body_may_be_absent_but_not_malformed(admin_client, data, status):
    url = f"/contributions/{submit_contribution(admin_client, build_new_building())}/approve"

    assert admin_client.post(url, data=data, content_type="application/json").status_code == status


def test_rejection_shows_its_note_to_the_author(contributor_client, admin_client):
    url = f"/contributions/{submit_contribution(contributor_client, build_new_building())}"

    admin_client.post(f"{url}/reject", json={"note": "Wrong door"})

    contribution = contributor_client.get(url).json
    assert (contribution["status"], contribution["reviewNote"]) == ("rejected", "Wrong door")
    assert count_rows(Building) == 0


@pytest.mark.parametrize("body", [{}, {"note": "  "}])
def test_rejection_needs_a_note(admin_client, body):
    url = f"/contributions/{submit_contribution(admin_client, build_new_building())}/reject"

    assert admin_client.post(url, json=body).status_code == 422


@pytest.mark.parametrize("action", ["approve", "reject"])
def test_only_this_organizations_admins_review(contributor_client, other_organization, action):
    url = f"/contributions/{submit_contribution(contributor_client, build_new_building())}/{action}"
    other_admin_client = create_client(create_membership(other_organization, Role.ADMIN))

    assert contributor_client.post(url, json={"note": "No"}).status_code == 403
    assert other_admin_client.post(url, json={"note": "No"}).status_code == 404
