import pytest

from tests.factories import (
    DEFAULT_LAT,
    DEFAULT_LNG,
    create_available_building,
    create_building,
)
from tests.helpers import record_statements

NEAR = {"lat": DEFAULT_LAT + 0.01, "lng": DEFAULT_LNG}
FAR = {"lat": DEFAULT_LAT + 1, "lng": DEFAULT_LNG}
NO_LOCALITY = {"postcode": "", "city": ""}


@pytest.fixture
def search(courier_client):
    def get_results(text, lat=DEFAULT_LAT, lng=DEFAULT_LNG):
        query = {"q": text, "lat": lat, "lng": lng}
        response = courier_client.get("/buildings/search", query_string=query)
        assert response.status_code == 200, response.json
        return response.json["results"]

    return get_results


def list_ids(results):
    return [result["buildingId"] for result in results]


@pytest.mark.parametrize(
    ("street", "house_number", "text"),
    [
        ("Lindenhof", "83", "Lindenhof 83"),
        ("Lindenhof", "83", "83 lindenhof"),
        ("Lindenhof", "83", "Lindenhof83"),
        ("Lindenhof", "83", "Lindenhof, Nr. 83"),
        ("Lindenhof", "83a", "Lindenhof 83 A"),
        ("Lindenhof", "1-3", "Lindenhof 1 – 3"),
        ("Lindenhof", "18/28", "Lindenhof 18/28"),
        ("Lindenhof", "368-TR", "368-tr Lindenhof"),
        ("Rue des Tanneurs", "34BIS", "34 bis rue des Tanneurs"),
        ("Quarry Street", "226 1/2", "226½ Quarry St"),
        ("Grünauer Straße", "7", "Grünauerstraße 7"),
        ("Grünauer Straße", "7", "Gruenauer Str. 7"),
        ("Grünauerstraße", "7", "grunauer strasse 7"),
        ("Ulica Łąkowa", "2", "lakowa 2"),
        ("West 12th Street", "9", "9 W 12 St"),
        ("5TH AVE", "9", "9 Fifth Avenue"),
        ("B Street", "215", "215 B Street"),
        ("Avenue du 8 Mai 1945", "4", "4 av du 8 Mai 1945"),
        ("Straße des 17. Juni", "135", "Straße des 17. Juni 135"),
        ("улица Кленовая", "10 к1", "ул. Кленовая, д. 10, корп. 1"),
        ("улица Кленовая", "8Б", "ulitsa Klenovaya 8b"),
        ("улица Кленовая", "вл.5 стр.8", "ulitsa Klenovaya vl.5 str.8"),
        ("Οδός Ελαιώνος", "11", "ελαιωνος 11"),
        ("青松路", "12号", "青松路12"),
        ("Lindenhof", "83", "Acme GmbH Lindenhof 83"),
        ("Lindenhof", "83", "Maria Weber, Lindenhof 83, 00100 Helsinki"),
        ("Quarry Street", "25", "The Reading Club 25 Quarry Street Helsinki"),
    ],
)
def test_finds_an_equivalent_spelling_and_nothing_else(
    organization, search, street, house_number, text
):
    building = create_building(organization, street, house_number)

    assert list_ids(search(text)) == [str(building.id)]


@pytest.mark.parametrize(
    ("street", "text"),
    [
        ("Lindenhof", "Lnidenhof 7"),
        ("Lindenhof", "Lindnhof 7"),
        ("Lindenhof", "Lindennhof 7"),
        ("Lindenhof", "Mindenhof 7"),
        ("Erlenstraße", "Erlenstarße 7"),
        ("Erlenstr.", "Erlenstarsse 7"),
        ("Erlenstraße", "7 Erlenstra"),
        ("Erlenstraße", "Elren Straße 7"),
        ("QUARRY ST", "7 Qaurry Street"),
        ("Oak Road", "7 Oak Raod"),
        ("Quarry Street", "7 Quarry"),
        ("Rue des Tanneurs", "7 Rue des Tann"),
        ("Rue des Tanneurs", "7 Rue Tanneurs"),
        ("Professor Maanlaan", "Maanlaan 7"),
        ("улица Вишнёвая", "улица Винёвая 7"),
        ("Lindenhof", "Maria Weber Lindenhof 7"),
        ("Lindenhof", "Lindenhof 7, Helsi"),
    ],
)
def test_lists_an_inexact_spelling_before_the_address_as_typed(organization, search, street, text):
    building = create_building(organization, street, "7")

    assert list_ids(search(text))[0] == str(building.id)


def test_ranks_the_typed_number_before_the_same_number_with_a_suffix(organization, search):
    with_suffix = create_available_building(organization, street="Lindenhof", house_number="83a")
    typed = create_building(organization, "Lindenhof", "83")

    assert list_ids(search("Lindenhof 83")) == [str(typed.id), str(with_suffix.id)]


def test_a_number_has_no_data_when_only_its_suffixed_neighbour_is_stored(organization, search):
    create_available_building(organization, street="Lindenhof", house_number="83a")

    first = search("Lindenhof 83")[0]

    assert (first["buildingId"], first["availability"]) == (None, "no_data")


@pytest.mark.parametrize(
    ("street", "house_number", "text"),
    [
        ("Lindenhof", "83", "Lindenhof 83a"),
        ("Lindenhof", "13", "Lindenhof 1-3"),
        ("West 13th Street", "9", "9 West 12th Street"),
        ("East 12th Street", "9", "9 W 12th St"),
        ("Quarry Street", "9", "9 Quarry Avenue"),
        ("7th Avenue", "9", "9 7th Avenue South"),
        ("Rue du Moulin", "9", "Rue Haute du Moulin 9"),
    ],
)
def test_offers_the_address_as_typed_before_a_different_address(
    organization, search, street, house_number, text
):
    create_building(organization, street, house_number, **NO_LOCALITY)

    assert search(text)[0]["buildingId"] is None


@pytest.mark.parametrize("text", ["9 Kiln Road SW2 4JE", "9 Kiln Road Saint Albans"])
def test_does_not_take_a_locality_for_the_end_of_the_street(organization, search, text):
    building = create_building(organization, "Kiln Road", "9", **NO_LOCALITY)

    assert search(text)[0]["buildingId"] == str(building.id)


def test_does_not_take_a_direction_for_the_whole_name(organization, search):
    create_building(organization, "West 10th Street", "7", **NO_LOCALITY)
    typed = create_building(organization, "West 14th Street", "7", **NO_LOCALITY, **NEAR)

    assert search("7 West 14th Srteet")[0]["buildingId"] == str(typed.id)


def test_an_unfinished_street_is_not_also_looked_up_as_a_postcode(organization, search):
    create_building(organization, "Lindenhof", "103")

    with record_statements() as statements:
        search("103 Lindenh")

    assert len(statements) == 4


def test_does_not_take_a_known_street_for_a_typo(organization, search):
    create_building(organization, "Gartenweg", "1")
    create_building(organization, "Kartenweg", "7")

    assert search("Gartenweg 7")[0]["buildingId"] is None


def test_ranks_the_nearer_town_first(organization, search):
    far = create_building(organization, "Lindenhof", "5", postcode="", city="Oberdorf", **FAR)
    near = create_building(organization, "Lindenhof", "5", postcode="", city="Aubach", **NEAR)

    assert list_ids(search("Lindenhof 5")) == [str(near.id), str(far.id)]


@pytest.mark.parametrize(
    "text",
    ["Lindenhof 5, Oberdorf", "Lindenhof 5 80331", "Oberdorf, Lindenhof 5", "Lindenhof Oberdorf"],
)
def test_ranks_the_named_town_first(organization, search, text):
    create_building(organization, "Lindenhof", "5", postcode="10115", city="Aubach", **NEAR)
    far = create_building(organization, "Lindenhof", "5", postcode="80331", city="Oberdorf", **FAR)

    assert search(text)[0]["buildingId"] == str(far.id)


@pytest.mark.parametrize(
    "text", ["Lindenhof 5, Oberdorf", "Lindenhof 5, Talheim", "Oberdorf, Lindenhof 5"]
)
def test_offers_the_address_as_typed_first_when_the_named_town_lacks_it(organization, search, text):
    other = create_building(organization, "Lindenhof", "5", city="Aubach")
    create_building(organization, "Marktplatz", "1", city="Oberdorf", **FAR)

    assert list_ids(search(text)) == [None, str(other.id)]


def test_returns_the_unit(organization, search):
    building = create_building(organization, "2nd Avenue", "410")

    first = search("410 2nd Ave APT 3")[0]

    assert (first["buildingId"], first["unitNumber"]) == (str(building.id), "3")


def test_offers_an_unknown_address_exactly_as_typed(search):
    assert search("Rue Haute - Voie 81") == [
        {
            "buildingId": None,
            "directionsBuildingId": None,
            "directionsAddress": None,
            "formattedAddress": "Rue Haute - Voie 81",
            "lat": None,
            "lng": None,
            "distanceMeters": None,
            "unitNumber": None,
            "availability": "no_data",
        }
    ]


@pytest.mark.parametrize("text", ["Lindenhof", "lin", "3533 JT", "3533jt Aubach", "353"])
def test_lists_the_nearest_buildings_of_a_street_or_postcode(organization, search, text):
    locality = {"postcode": "3533JT", "city": "Aubach"}
    second = create_building(organization, "Lindenhof", "1", **locality, **NEAR)
    first = create_building(organization, "Lindenhof", "2", **locality)
    create_building(organization, "Marktplatz", "1")

    assert list_ids(search(text))[:2] == [str(first.id), str(second.id)]


def test_finds_a_postcode_with_a_house_number(organization, search):
    create_building(organization, "Lindenhof", "94", postcode="3533JT")
    building = create_building(organization, "Lindenhof", "96", postcode="3533JT")

    assert list_ids(search("3533 JT 96")) == [str(building.id)]


def test_a_short_prefix_finds_the_nearby_street_among_many(organization, search):
    for letter in "abcdefghijklmnopqrstuvwxy":
        create_building(organization, f"Lind{letter}weg", "1", **FAR)
    near = create_building(organization, "Lindzweg", "1")

    assert search("Lin")[0]["buildingId"] == str(near.id)


def test_finds_a_building_without_coordinates(organization, search):
    building = create_building(organization, "Lindenhof", "5", lat=None, lng=None)

    first = search("Lindenhof 5")[0]

    assert (first["buildingId"], first["distanceMeters"]) == (str(building.id), None)


def test_measures_the_distance_from_the_position(organization, search):
    create_building(organization, "Lindenhof", "5", **NEAR)

    assert search("Lindenhof 5")[0]["distanceMeters"] == 1112


def test_has_no_distance_without_a_position(organization, search):
    create_building(organization, "Lindenhof", "5")

    assert search("Lindenhof 5", lat=None, lng=None)[0]["distanceMeters"] is None


@pytest.mark.parametrize("text", ["Lindenhof 5", "Lindnhof 5", "Lindenhof", "00100"])
def test_never_returns_a_building_of_another_organization(other_organization, search, text):
    create_available_building(other_organization, street="Lindenhof", house_number="5")

    assert list_ids(search(text)) == [None]


@pytest.mark.parametrize(
    "text",
    ["%%%", "'; DROP TABLE buildings; --", "1 2 3 4 5 6 7 8 9", "\\ \\", "🏠🏠🏠", "ﷺ" * 300],
)
def test_offers_text_that_is_no_address_as_typed(organization, search, text):
    create_building(organization)

    assert [result["formattedAddress"] for result in search(text)] == [text]


@pytest.mark.parametrize("text", ["Linden \u0301 hof 5", "Lindenhof 5, ъ"])
def test_ignores_a_word_without_a_latin_equivalent(organization, search, text):
    building = create_building(organization, "Lindenhof", "5", **NO_LOCALITY)

    assert list_ids(search(text))[0] == str(building.id)


@pytest.mark.parametrize("text", ["ab", " ab ", "x" * 301, "Linden\x00hof 5"])
def test_refuses_an_invalid_query(courier_client, text):
    response = courier_client.get("/buildings/search", query_string={"q": text})

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")


def test_an_exact_match_takes_one_query_besides_authentication(organization, search):
    create_building(organization, "Lindenhof", "5")

    with record_statements() as statements:
        search("Lindenhof 5")

    assert len(statements) == 2


@pytest.mark.parametrize("text", ["Acme, Lindnhof 5", "Lindenhof", "00100", "00100 5"])
def test_each_statement_fits_the_parse_cache_of_psycopg(organization, search, text):
    create_building(organization, "Lindenhof", "5")

    with record_statements() as statements:
        search(text)

    assert max(len(statement.encode()) for statement in statements) < 4096
