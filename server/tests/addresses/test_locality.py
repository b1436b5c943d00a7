"""Which text after an address names its locality, another locality, or none."""

import pytest

from tests.factories import DEFAULT_LAT, create_building

FAR_LAT = DEFAULT_LAT + 1


@pytest.fixture
def resolve_id(courier_client):
    def get_building_id(text):
        response = courier_client.post("/addresses/resolve", json={"lines": [text]})
        return response.json["results"][0]["result"]["buildingId"]

    return get_building_id


@pytest.mark.parametrize(
    "ending",
    [
        ", Finland",
        ", leave at the door",
        " (rear entrance), Aubach",
        " c/o Weber, 00100 Aubach",
        ", 3. OG links, 00100 Aubach",
        ", 3. th, 00100 Aubach",
        " 555-123-4567",
        ", Aubach, Tel. +358 40 1234567",
    ],
)
def test_a_remark_is_no_locality(organization, resolve_id, ending):
    building = create_building(organization, "Lindenhof", "5", postcode="00100", city="Aubach")

    assert resolve_id(f"Lindenhof 5{ending}") == str(building.id)


@pytest.mark.parametrize(
    ("postcode", "city", "locality", "is_linked"),
    [
        ("", "Miami", "Miami Beach", False),
        ("", "Miami Beach", "Miami, FL", False),
        ("", "Miami", "Miami FL", True),
        ("", "Miami", "FL", True),
        ("", "Oslo", "Ås", False),
        ("", "上海", "北京", False),
        ("", "New York", "New York City", True),
        ("", "Krems an der Donau", "Krems", True),
        ("E17 8AA", "London", "London E17", True),
        ("E17 8AA", "London", "London E1", False),
        ("E17 8AA", "London", "SW19", False),
        ("SW1A 1AA", "London", "London SW1", True),
        ("N1 1AA", "London", "London N1", True),
        ("7030", "Hoboken", "Hoboken 07030", True),
    ],
)
def test_links_only_within_the_named_locality(
    organization, resolve_id, postcode, city, locality, is_linked
):
    building = create_building(organization, "Quarry Street", "7", postcode=postcode, city=city)

    assert resolve_id(f"7 Quarry Street, {locality}") == (str(building.id) if is_linked else None)


@pytest.mark.parametrize(
    ("street", "text", "is_first"),
    [("2e Hugostraat", "1e Hugostraat 5", False), ("Hugostraat", "1. Hugostraat 5", True)],
)
def test_tells_an_ordinal_from_a_list_number(organization, courier_client, street, text, is_first):
    building = create_building(organization, street, "5")

    results = courier_client.get("/buildings/search", query_string={"q": text}).json["results"]

    assert results[0]["buildingId"] == (str(building.id) if is_first else None)


@pytest.mark.parametrize(
    ("city", "locality"),
    [
        ("Frankfurt am Main", "Frankfurt a.M."),
        ("Frankfurt am Main", "Frankfurt (Main), 2 Pakete"),
        ("Frankfurt am Main", "Frankfurt/M. 60313"),
        ("Frankfurt a. M.", "Frankfurt am Main"),
        ("Frankfurt (Oder)", "Frankfurt a.d. Oder"),
        ("Freiburg im Breisgau", "Freiburg i. Br."),
        ("Ludwigshafen am Rhein", "Ludwigshafen a.R."),
        ("Bad Homburg vor der Höhe", "Bad Homburg v.d.H."),
        ("Alphen aan den Rijn", "Alphen a/d Rijn"),
        ("Boulogne-sur-Mer", "Boulogne s/ Mer"),
        ("Newcastle upon Tyne", "Newcastle-u-Tyne"),
        ("Gorzów Wielkopolski", "Gorzów Wlkp."),
        ("Ростов-на-Дону", "г. Ростов н/Д"),
        ("'s-Gravenhage", "Den Haag"),
        ("München", "Munich"),
    ],
)
def test_another_spelling_names_the_town(organization, find_ids, city, locality):
    create_building(organization, "Lindenhof", "5", postcode="", city="Aubach")
    far = create_building(organization, "Lindenhof", "5", postcode="", city=city, lat=FAR_LAT)

    assert find_ids(f"Lindenhof 5, {locality}") == (far.id, far.id)


@pytest.mark.parametrize(
    ("city", "locality"),
    [
        ("Frankfurt am Main", "Frankfurt a.O."),
        ("Frankfurt (Oder)", "Frankfurt a.M."),
        ("Newcastle upon Tyne", "Newcastle-u-Lyme"),
        ("Santa Anita", "Santa Ana"),
        ("Highland Park", "Highland PA"),
        ("Newport News", "Newport NE"),
        ("George", "George Town"),
        ("Victor", "Victor Harbor"),
        ("Bad Emstal", "Bad Ems"),
    ],
)
def test_another_qualifier_names_another_town(organization, find_ids, city, locality):
    create_building(organization, "Lindenhof", "5", city=city)

    assert find_ids(f"Lindenhof 5, {locality}").linked is None


def test_a_shortened_town_before_the_address_excludes_other_towns(organization, find_ids):
    create_building(organization, "Lindenhof", "5", city="Frankfurt (Oder)")
    create_building(organization, "Zeil", "1", city="Frankfurt am Main", lat=FAR_LAT)

    assert find_ids("Frankfurt a.M., Lindenhof 5") == (None, None)
