from datetime import timedelta

import pytest

from doorpath.addresses.address import METERS_PER_DEGREE
from doorpath.database import get_current_time
from tests.factories import (
    DEFAULT_LAT,
    create_available_building,
    create_building,
    create_membership,
    create_unlock,
)

ADDRESS = {"street": "Lindenhof", "house_number": "5"}


def get_first_result(client):
    return client.get("/buildings/search", query_string={"q": "Lindenhof 5"}).json["results"][0]


def create_neighbour(organization, meters, street="Querweg", house_number="5"):
    lat = DEFAULT_LAT + meters / METERS_PER_DEGREE
    return create_available_building(
        organization, street=street, house_number=house_number, lat=lat
    )


def test_a_draft_has_no_data(organization, courier_client):
    create_building(organization, **ADDRESS)

    result = get_first_result(courier_client)

    assert (result["availability"], result["directionsBuildingId"]) == ("no_data", None)


def test_an_available_building_has_its_own_directions(organization, courier_client):
    create_neighbour(organization, meters=0)
    building = create_available_building(organization, **ADDRESS)

    result = get_first_result(courier_client)

    assert result["availability"] == "available"
    assert (result["directionsBuildingId"], result["directionsAddress"]) == (str(building.id), None)


def test_a_neighbour_with_the_same_number_supplies_directions(organization, courier_client):
    create_building(organization, **ADDRESS)
    neighbour = create_neighbour(organization, meters=24)

    result = get_first_result(courier_client)

    assert result["availability"] == "available"
    assert result["directionsBuildingId"] == str(neighbour.id)
    assert result["directionsAddress"] == neighbour.formatted_address


@pytest.mark.parametrize(("meters", "house_number"), [(26, "5"), (5, "5a"), (5, "6")])
def test_a_distant_or_differently_numbered_neighbour_supplies_none(
    organization, courier_client, meters, house_number
):
    create_building(organization, **ADDRESS)
    create_neighbour(organization, meters, house_number=house_number)

    assert get_first_result(courier_client)["availability"] == "no_data"


def test_the_nearest_neighbour_supplies_directions(organization, courier_client):
    create_building(organization, **ADDRESS)
    create_neighbour(organization, meters=20)
    nearest = create_neighbour(organization, meters=10, street="Eckweg")

    assert get_first_result(courier_client)["directionsBuildingId"] == str(nearest.id)


def test_a_neighbour_on_the_same_street_precedes_a_nearer_one(organization, courier_client):
    create_building(organization, **ADDRESS)
    create_neighbour(organization, meters=5)
    same_street = create_neighbour(organization, meters=20, street="Lindenhof")

    assert get_first_result(courier_client)["directionsBuildingId"] == str(same_street.id)


def test_a_building_of_another_organization_supplies_none(
    organization, other_organization, courier_client
):
    create_building(organization, **ADDRESS)
    create_available_building(other_organization, **ADDRESS)

    assert get_first_result(courier_client)["availability"] == "no_data"


@pytest.mark.parametrize(("age_days", "expected"), [(29, "unlocked"), (31, "available")])
def test_an_unlock_counts_until_it_expires(
    organization, courier, courier_client, age_days, expected
):
    building = create_available_building(organization, **ADDRESS)
    create_unlock(courier, building, get_current_time() - timedelta(days=age_days))

    assert get_first_result(courier_client)["availability"] == expected


def test_an_unlock_of_another_courier_does_not_count(organization, courier_client):
    building = create_available_building(organization, **ADDRESS)
    create_unlock(create_membership(organization), building)

    assert get_first_result(courier_client)["availability"] == "available"


def test_available_buildings_are_unlocked_for_contributors(organization, contributor_client):
    create_available_building(organization, **ADDRESS)

    assert get_first_result(contributor_client)["availability"] == "unlocked"
