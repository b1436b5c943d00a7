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
        " Mrs Okafor",
        ", Aubach, Anna Berg",
        ", Anna Berg, Aubach",
        " (Mrs Okafor)",
        " - Herr Yıldız",
        ", Acme Widgets Ltd",
        ", 2 parcels",
        " 2 parcels",
        ", Mrs Okafor, 2 parcels",
        ", call on arrival",
        ", at the door",
        ", please knock",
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
        "Talheim, Mrs Okafor",
        "3 madrid",
        "near Talheim",
        "bei Talheim",
        "Mobile 36602-1234",
    ],
)
def test_words_without_the_form_of_a_remark_are_another_town(building, find_ids, ending):
    assert find_ids(f"Mill Lane 12, {ending}") == (None, None)


TOWNS_LIKE_NAMES = [
    "Anna Paulowna",
    "Benito Juárez",
    "Jim Thorpe",
    "Maria Saal",
    "Victor Harbor",
    "George Town",
    "Virginia Beach",
    "St. Anton",
    "Č. Budějovice",
    "Dr. Phillips",
    "Chez-le-Bart",
    "Jackson",
    "Wilson",
    "Berg",
    "Martin",
    "Vries",
]
TOWNS_LIKE_REMARKS = [
    "Knock",
    "Aub",
    "Opp",
    "Cash",
    "The Entrance",
    "Dock Junction",
    "Door County",
    "Bell",
    "Parcel",
    "Three Oaks",
    "Sevenoaks",
    "Dreieich",
]


@pytest.mark.parametrize("town", TOWNS_LIKE_NAMES + TOWNS_LIKE_REMARKS)
def test_a_town_without_records_excludes_other_towns(organization, find_ids, town):
    create_building(organization, "Mill Lane", "12", city="Talheim")

    assert find_ids(f"Mill Lane 12, {town}") == (None, None)


@pytest.mark.parametrize("town", TOWNS_LIKE_NAMES + TOWNS_LIKE_REMARKS)
def test_a_stored_town_selects_its_record(organization, building, find_ids, town):
    far = create_building(organization, "Mill Lane", "12", city=town, lat=DEFAULT_LAT + 1)

    assert find_ids(f"Mill Lane 12, {town}") == (far.id, far.id)


def test_a_town_before_a_company_is_no_part_of_its_name(building, find_ids):
    assert find_ids("Mill Lane 12 Talheim Acme Ltd") == (None, None)


def test_search_offers_the_record_second_after_a_bare_name(building, courier_client):
    response = courier_client.get(
        "/buildings/search", query_string={"q": "Mill Lane 12, Anna Berg"}
    )

    assert [item["buildingId"] for item in response.json["results"]] == [None, str(building.id)]


@pytest.mark.parametrize(
    ("street", "house_number"),
    [
        ("Berga", "1:23"),
        ("Rue de la Commande", "120"),
        ("The Knock", "7"),
        ("Twelve Trees Crescent", "7"),
        ("Rue du Huit Mai", "7"),
        ("Via Quattro Novembre", "7"),
    ],
)
def test_finds_a_record_by_its_formatted_address(organization, find_ids, street, house_number):
    building = create_building(organization, street, house_number)

    assert find_ids(building.formatted_address) == (building.id, building.id)


def test_a_recipient_does_not_choose_between_two_towns(organization, building, find_ids):
    create_building(organization, "Mill Lane", "12", city="Oberdorf", lat=DEFAULT_LAT + 1)

    assert find_ids("Mill Lane 12, Mrs Okafor") == (building.id, None)


@pytest.mark.parametrize(
    ("street", "text"),
    [
        ("Call Lane", "7, Call Lane"),
        ("Dock Hill Road", "7, Dock Hill Road"),
        ("Achterom", "7, Achterom"),
        ("The Knock", "7 The Knock"),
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
