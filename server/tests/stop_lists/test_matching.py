import pytest

from doorpath.database import db
from tests.factories import DEFAULT_LAT, create_available_building, create_building, create_unlock
from tests.helpers import record_statements
from tests.stop_lists.list_client import ListClient, build_numbered_stops


def add_stop(stop_list, text, **fields):
    assert stop_list.post_stops([{"text": text, **fields}]).status_code == 204
    return stop_list.get_stops()[-1]


def test_matched_stop_keeps_its_text_and_unit(organization, stop_list):
    building = create_available_building(organization)
    assert (
        add_stop(stop_list, "mannerheimintie 5, apt 12").items()
        >= {
            "text": "mannerheimintie 5, apt 12",
            "unitNumber": "12",
            "formattedAddress": building.formatted_address,
            "lat": building.lat,
            "buildingId": str(building.id),
            "directionsBuildingId": str(building.id),
            "availability": "available",
        }.items()
    )


@pytest.mark.parametrize("text", ["Nowhere  Lane 7, apt 3", "Kiosk behind the mill", "%_\\ 😀"])
def test_unmatched_stop_keeps_its_text_exactly(organization, stop_list, text):
    create_available_building(organization)
    stop = add_stop(stop_list, text)
    assert (stop["text"], stop["formattedAddress"]) == (text, text)
    assert (stop["buildingId"], stop["availability"]) == (None, "no_data")


def test_house_number_does_not_match_its_suffixed_neighbour(organization, stop_list):
    create_available_building(organization, house_number="83a")
    assert add_stop(stop_list, "Mannerheimintie 83")["buildingId"] is None


def test_ambiguous_text_is_not_linked(organization, stop_list):
    create_building(organization)
    create_building(organization, postcode="33100", city="Tampere", lat=61.5)
    assert add_stop(stop_list, "Mannerheimintie 5")["buildingId"] is None


def test_picked_building_resolves_ambiguous_text(organization, stop_list):
    create_building(organization)
    picked = create_building(organization, postcode="33100", city="Tampere", lat=61.5)
    stop = add_stop(stop_list, "Mannerheimintie 5", buildingId=str(picked.id))
    assert stop["formattedAddress"] == picked.formatted_address


def test_building_of_another_organization_is_not_linked(other_organization, stop_list):
    building = create_available_building(other_organization)
    stop = add_stop(stop_list, "Somewhere 1", buildingId=str(building.id))
    assert (stop["buildingId"], stop["formattedAddress"]) == (None, "Somewhere 1")


def test_stop_gains_its_building_when_data_appears(organization, stop_list):
    add_stop(stop_list, "Mannerheimintie 5, Helsinki")
    building = create_available_building(organization)
    [stop] = stop_list.get_stops()
    assert (stop["buildingId"], stop["availability"]) == (str(building.id), "available")


def test_stop_follows_a_corrected_pin(organization, stop_list):
    building = create_building(organization)
    add_stop(stop_list, "Mannerheimintie 5")
    building.lat = 60.171
    db.session.commit()
    assert stop_list.get_values("lat") == [60.171]


def test_stop_shows_the_owners_unlock(organization, courier, stop_list):
    create_unlock(courier, create_available_building(organization))
    assert add_stop(stop_list, "Mannerheimintie 5")["availability"] == "unlocked"


def test_stop_names_the_neighbour_whose_directions_it_uses(organization, stop_list):
    create_building(organization)
    neighbour = create_available_building(organization, street="Bulevardi", lat=DEFAULT_LAT + 1e-4)
    stop = add_stop(stop_list, "Mannerheimintie 5")
    assert stop["directionsBuildingId"] == str(neighbour.id)
    assert stop["directionsAddress"] == neighbour.formatted_address


def test_query_count_does_not_depend_on_the_stop_count(organization, courier_client):
    for number in range(1, 41, 2):
        create_available_building(organization, house_number=str(number))

    def count_queries(stop_count):
        stop_list = ListClient(courier_client)
        stop_list.create()
        with record_statements() as write_statements:
            stop_list.post_stops(build_numbered_stops(stop_count))
        with record_statements() as read_statements:
            assert len(stop_list.get_stops()) == stop_count
        return len(write_statements), len(read_statements)

    assert count_queries(5) == count_queries(200)
