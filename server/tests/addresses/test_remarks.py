"""Which words around an address are a remark or a recipient, and which a town."""

import pytest

from doorpath.addresses.parser import parse_address
from doorpath.addresses.parts import extract_parts
from tests.factories import DEFAULT_LAT, create_building


@pytest.fixture
def building(organization):
    return create_building(organization, "Mill Lane", "12", postcode="00100", city="Aubach")


@pytest.mark.parametrize("address", ["Mill Lane 12", "12 Mill Lane"])
@pytest.mark.parametrize(
    "ending",
    [
        ", Anna Berg",
        " Anna Berg",
        " (Mrs Okafor)",
        " - J. Okafor",
        ", de Vries",
        " bei Yıldız",
        ", Acme Widgets Ltd",
        ", 2 parcels",
        " 2 parcels",
        ", 4 tyres",
        ", Anna Berg, 2 parcels",
        " x2",
        ", 5kg, COD £25.50",
        " 10:00-12:00",
        ", ab 14 Uhr",
        ", gate code 4471",
        ", blue door",
        ", leave with neighbour at no 14",
        " (bij de buren afgeven)",
        ", anna@example.com",
        ", 06 12 34 56 78",
        ", tel. 601 234 567",
        ", EG rechts",
    ],
)
def test_a_trailing_remark_is_no_town(building, find_ids, address, ending):
    assert find_ids(address + ending) == (building.id, building.id)


@pytest.mark.parametrize(
    "text",
    [
        "Order #48213, 12 Mill Lane",
        "10:30 Mill Lane 12",
        "Anna Berg - Mill Lane 12 - Aubach",
        "Okafor: Mill Lane 12",
        "Okafor; Mill Lane 12; 00100 Aubach",
        "Okafor\tMill Lane 12\tAubach",
    ],
)
def test_a_leading_remark_is_no_part_of_the_address(building, find_ids, text):
    assert find_ids(text) == (building.id, building.id)


@pytest.mark.parametrize(
    "ending",
    [
        "Talheim",
        "Market Weighton",
        "Talheim, Anna Berg",
        "Anna Berg, Talheim",
        "Talheim, 2 parcels",
        "Talheim please knock",
        "leave at the door 80331 Talheim",
        "80331 Anna Berg",
        "3 Madrid",
        "Alice Springs",
        "Maria Enzersdorf",
        "Jim Thorpe, PA",
        "N. Charleston",
        "Adelaide SA",
        "postal code 80331",
    ],
)
def test_words_without_the_form_of_a_remark_are_another_town(building, find_ids, ending):
    assert find_ids(f"Mill Lane 12, {ending}") == (None, None)


@pytest.mark.parametrize("city", ["Anna Paulowna", "Anna Paulowna aan Zee"])
def test_a_stored_town_is_no_recipient(organization, building, find_ids, city):
    create_building(organization, "Kerkweg", "1", postcode="", city=city, lat=DEFAULT_LAT + 1)

    assert find_ids("Mill Lane 12, Anna Paulowna") == (None, None)


def test_a_recipient_does_not_choose_between_two_towns(organization, building, find_ids):
    create_building(organization, "Mill Lane", "12", city="Oberdorf", lat=DEFAULT_LAT + 1)

    assert find_ids("Mill Lane 12, Anna Berg") == (building.id, None)


@pytest.mark.parametrize(
    ("street", "text"),
    [
        ("Call Lane", "7, Call Lane"),
        ("Dock Hill Road", "7, Dock Hill Road"),
        ("Achterom", "7, Achterom"),
        ("Parcel Road", "Unit 2, 7 Parcel Road"),
        ("Box Lane", "Flat 3, 7 Box Lane"),
        ("Anna Berg Straße", "7, Anna Berg Straße"),
    ],
)
def test_a_street_that_starts_like_a_remark_stays(organization, find_ids, street, text):
    building = create_building(organization, street, "7")

    assert find_ids(text) == (building.id, building.id)


def test_a_name_stays_the_city_when_no_record_can_decide():
    assert extract_parts(parse_address("Kerkweg 5, Anna Paulowna")).city == "Anna Paulowna"
