from datetime import timedelta

import pytest

from doorpath.buildings.models import Step, StepKind
from doorpath.database import get_current_time
from tests.factories import (
    create_available_building,
    create_building,
    create_membership,
    create_photo,
    create_unlock,
    save,
)
from tests.helpers import record_statements


@pytest.fixture
def building(organization):
    return create_available_building(organization, photo=create_photo(organization))


def get_details(client, building):
    return client.get(f"/buildings/{building.id}").json


def test_locked_building_shows_only_counts(building, courier_client):
    details = get_details(courier_client, building)

    assert (details["availability"], details["directions"]) == ("available", None)
    assert details["counts"] == {"doors": 1, "markers": 1, "steps": 1, "photos": 1}


def test_unlocked_building_shows_its_door_code(building, courier, courier_client):
    create_unlock(courier, building)

    details = get_details(courier_client, building)

    assert details["availability"] == "unlocked"
    assert details["directions"]["markers"][0]["accessCode"] == "K4711#"


def test_expired_unlock_locks_the_building(building, courier, courier_client):
    create_unlock(courier, building, created_at=get_current_time() - timedelta(days=30))

    assert get_details(courier_client, building)["directions"] is None


def test_unlock_of_a_colleague_does_not_count(organization, building, courier_client):
    create_unlock(create_membership(organization), building)

    assert get_details(courier_client, building)["directions"] is None


def test_contributor_reads_steps_in_order_without_an_unlock(building, contributor_client):
    for order in (3, 2):
        save(Step(building_id=building.id, order=order, kind=StepKind.FLOOR, text="Go up"))

    steps = get_details(contributor_client, building)["directions"]["steps"]

    assert [step["order"] for step in steps] == [1, 2, 3]


def test_draft_has_no_data(organization, admin_client):
    details = get_details(admin_client, create_building(organization))

    assert details["availability"] == "no_data"
    assert details["directionsBuildingId"] is details["directions"] is None


def test_draft_points_to_an_available_neighbour(organization, building, courier, courier_client):
    corner = create_building(organization, street="Kaivokatu", lat=building.lat + 0.0001)
    create_unlock(courier, building)

    details = get_details(courier_client, corner)

    assert details["availability"] == "unlocked"
    assert details["directionsBuildingId"] == str(building.id)
    assert details["directionsAddress"] == building.formatted_address
    assert details["directions"] is None


def test_building_is_read_in_one_statement(building, contributor_client):
    url = f"/buildings/{building.id}"

    with record_statements() as statements:
        contributor_client.get(url)

    _identity_statement, *building_statements = statements
    assert len(building_statements) == 1


def test_verification_changes_only_the_date(building, courier, courier_client):
    create_unlock(courier, building)
    before = get_details(courier_client, building)

    courier_client.post(f"/buildings/{building.id}/verify")

    after = get_details(courier_client, building)
    assert after.pop("lastVerifiedAt") > before.pop("lastVerifiedAt")
    assert after == before


def test_locked_building_cannot_be_verified(building, courier_client):
    assert courier_client.post(f"/buildings/{building.id}/verify").status_code == 403
