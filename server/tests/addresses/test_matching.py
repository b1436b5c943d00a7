import pytest

from doorpath.database import db
from tests.factories import DEFAULT_LAT, create_available_building, create_building
from tests.helpers import record_statements

NO_LOCALITY = {"postcode": "", "city": ""}


@pytest.fixture
def resolve(courier_client):
    def resolve_lines(*lines):
        response = courier_client.post("/addresses/resolve", json={"lines": lines})
        assert response.status_code == 200, response.json
        return response.json["results"]

    return resolve_lines


def get_link(resolved):
    [line] = resolved
    return line["result"]["buildingId"], line["result"]["unitNumber"]


def create_building_with_units(organization, unit_ranges):
    building = create_available_building(organization, street="Lindenhof", house_number="52")
    building.markers[0].unit_ranges = unit_ranges
    db.session.commit()
    return building


@pytest.mark.parametrize(
    ("text", "expected_unit"),
    [
        ("25 Quarry Street", None),
        ("25 quarry st, 00100 Helsinki", None),
        ("25 Quarry St Helsinki, Finland", None),
        ("Maria Weber, 25 Quarry St", None),
        ("Flat 3, 25 Quarry Street", "3"),
        ("25 Quarry St #4B, Helsinki", "4B"),
    ],
)
def test_links_a_line_that_names_one_building(organization, resolve, text, expected_unit):
    building = create_building(organization, "Quarry Street", "25")

    assert get_link(resolve(text)) == (str(building.id), expected_unit)


@pytest.mark.parametrize(
    ("street", "house_number", "text"),
    [
        ("Lindenhof", "83a", "Lindenhof 83"),
        ("Lindenhof", "83", "Lindenhof 83a"),
        ("Lindenhof", "13", "Lindenhof 1-3"),
        ("Lindenhof", "83", "Lindnhof 83"),
        ("Landstraße", "3", "Untere Landstraße 3"),
        ("Bach-Straße", "3", "Sebastian-Bach-Straße 3"),
        ("7th Avenue", "9", "9 7th Avenue South"),
        ("Rue Victor", "9", "9 Rue Victor Hugo"),
        ("Main Street", "100", "100 N Main Street"),
        ("Lindenhof", "83", "Lindenhof"),
    ],
)
def test_does_not_link_a_similar_address(organization, resolve, street, house_number, text):
    create_building(organization, street, house_number, **NO_LOCALITY)

    assert get_link(resolve(text))[0] is None


@pytest.mark.parametrize(
    "text",
    [
        "Lindenhof 5, New York",
        "Lindenhof 5, 99999",
        "Lindenhof 5, 99999 York",
        "Leeds, Lindenhof 5",
    ],
)
def test_does_not_link_across_localities(organization, resolve, text):
    create_building(organization, "Lindenhof", "5", city="York")
    create_building(organization, "Marktplatz", "1", city="Leeds")

    assert get_link(resolve(text))[0] is None


def test_a_blank_stored_locality_fits_any(organization, resolve):
    building = create_building(organization, "Lindenhof", "5", **NO_LOCALITY)

    assert get_link(resolve("Lindenhof 5, 80331 Oberdorf"))[0] == str(building.id)


def test_an_address_in_two_towns_is_ambiguous_until_one_is_named(organization, resolve):
    create_building(organization, "Lindenhof", "5", city="Aubach")
    far = create_building(organization, "Lindenhof", "5", city="Oberdorf", lat=DEFAULT_LAT + 1)

    unnamed, named = resolve("Lindenhof 5", "Lindenhof 5, Oberdorf")

    assert (unnamed["isAmbiguous"], unnamed["result"]["buildingId"]) == (True, None)
    assert (named["isAmbiguous"], named["result"]["buildingId"]) == (False, str(far.id))


def test_an_exact_record_wins_over_a_listed_unit(organization, resolve):
    create_building_with_units(organization, "A-C")
    exact = create_building(organization, "Lindenhof", "52b")

    assert get_link(resolve("Lindenhof 52 B")) == (str(exact.id), None)


@pytest.mark.parametrize(("text", "unit"), [("Lindenhof 52 B", "B"), ("Lindenhof 52 B 9", "B 9")])
def test_a_letter_is_a_unit_where_a_door_lists_it(organization, resolve, text, unit):
    building = create_building_with_units(organization, "A, B")

    assert get_link(resolve(text)) == (str(building.id), unit)


def test_a_letter_is_no_unit_where_no_door_lists_it(organization, resolve):
    create_building_with_units(organization, "A")

    assert get_link(resolve("Lindenhof 52 B")) == (None, None)


@pytest.mark.parametrize(("country", "text"), [("PL", "Lipowa 12/3"), ("AU", "3/12 Lipowa")])
def test_a_slash_separates_the_unit_in_some_countries(organization, resolve, country, text):
    organization.country = country
    building = create_building(organization, "Lipowa", "12")

    assert get_link(resolve(text)) == (str(building.id), "3")


def test_keeps_unmatched_text_with_its_unit_and_parts(resolve):
    text = "Lindenhof  83a, Whg. 4, 80331 Oberdorf"

    [line] = resolve(text)

    assert (line["text"], line["result"]["formattedAddress"]) == (text, text)
    assert line["result"]["unitNumber"] == "4"
    assert line["parts"] == {
        "street": "Lindenhof",
        "houseNumber": "83a",
        "postcode": "80331",
        "city": "Oberdorf",
    }


def test_never_links_a_building_of_another_organization(other_organization, resolve):
    create_building(other_organization, "Lindenhof", "5")

    assert get_link(resolve("Lindenhof 5"))[0] is None


def test_takes_as_many_queries_for_200_lines_as_for_one(organization, resolve):
    create_available_building(organization, street="Lindenhof", house_number="5")

    with record_statements() as single_statements:
        resolve("Maria Weber, Lindenhof 5")
    with record_statements() as batch_statements:
        results = resolve(*(f"Maria Weber, Lindenhof {number}" for number in range(1, 201)))

    assert len(batch_statements) == len(single_statements)
    assert [line["text"] for line in results if line["result"]["buildingId"]] == [
        "Maria Weber, Lindenhof 5"
    ]


def test_refuses_more_than_200_lines(courier_client):
    response = courier_client.post("/addresses/resolve", json={"lines": ["Lindenhof 5"] * 201})

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")
