import pytest
from hypothesis import given
from hypothesis import strategies as st

from doorpath.addresses.address import Address, format_address
from doorpath.addresses.normalization import normalize_house_number, normalize_street
from doorpath.addresses.parser import parse_address
from doorpath.addresses.parts import extract_parts
from doorpath.addresses.units import is_unit_listed

names = st.from_regex(r"[BFGKL][aiäéø][lnr][bdk][aiü][mnz]", fullmatch=True)
streets = st.builds(
    str.format,
    st.sampled_from(["{}straße", "{} Street", "Rue de la {}", "West {} Avenue", "Am {}", "{}katu"]),
    names,
)
integers = st.integers(1, 999)
house_numbers = st.builds(
    str.format,
    st.sampled_from(["{0}", "{0}a", "{0}-{1}", "{0}/{1}", "{0} bis"]),
    integers,
    integers,
)
addresses = st.builds(
    Address, streets, house_numbers, st.sampled_from(["", "01067", "3533 JT", "EC2Y 9AW"]), names
)
countries = st.sampled_from(["DE", "FR", "US"])


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Lindenhof 83a, 01067 Aubach", ("Lindenhof", "83a", "01067", "Aubach", None)),
        ("Lindenhof 83\n01067 Aubach", ("Lindenhof", "83", "01067", "Aubach", None)),
        ("410 2nd Ave APT 3", ("2nd Ave", "410", "", "", "3")),
        ("30 W 26th St 6th Fl", ("W 26th St", "30", "", "", None)),
        ("12 Quarry St Springfield", ("Quarry St", "12", "", "Springfield", None)),
        ("Flat 3, 2 Kiln Lane, York YO1 7HH", ("Kiln Lane", "2", "YO1 7HH", "York", "3")),
        ("Acme GmbH Erlenstr. 5, Top 2", ("Erlenstr.", "5", "", "", "2")),
        ("Koivukuja 5 A 12, 00100 Helsinki", ("Koivukuja", "5 A", "00100", "Helsinki", "12")),
        ("Kanalgatan 7, 194 61 Västby", ("Kanalgatan", "7", "194 61", "Västby", None)),
        ("Am Stock 3, 01067 Aubach", ("Am Stock", "3", "01067", "Aubach", None)),
        ("7 Rue Porte d'Aval", ("Rue Porte d'Aval", "7", "", "", None)),
        ("40 O'Leary Street", ("O'Leary Street", "40", "", "", None)),
        ("Rue Haute - Voie 81", ("Rue Haute - Voie", "81", "", "", None)),
        ("ул. Кленовая, д. 21А кБ, кв. 4", ("ул. Кленовая", "21А кБ", "", "", "4")),
        ("1e Bloemstraat 20-2", ("1e Bloemstraat", "20-2", "", "", None)),
        ("200 M.L.K. Blvd", ("M.L.K. Blvd", "200", "", "", None)),
        ("Rua Alta, 100 - Centro", ("Rua Alta", "100", "", "Centro", None)),
        ("Calle Mayor nº 45, 2ºizq", ("Calle Mayor", "45", "", "", None)),
        ("140 Rue Haute Bât B esc 2", ("Rue Haute", "140", "", "", "B 2")),
        ("Seven Sisters Road", ("Seven Sisters Road", "", "", "", None)),
        ("Lindenhof", ("Lindenhof", "", "", "", None)),
    ],
)
def test_divides_text_into_parts(text, expected):
    assert extract_parts(parse_address(text)) == expected


@pytest.mark.parametrize(
    ("unit", "unit_ranges", "expected"),
    [
        ("b", "A, B", True),
        ("B", "A-C", True),
        ("36", "1-36", True),
        ("B7", "B1–B12", True),
        ("B 9", "B", True),
        ("3", "2, 4", False),
        ("37", "1-36", False),
        ("A7", "B1-B12", False),
        ("A", "", False),
    ],
)
def test_looks_up_a_unit_in_unit_ranges(unit, unit_ranges, expected):
    assert is_unit_listed(unit, unit_ranges) == expected


@given(addresses, countries)
def test_parsing_reverses_formatting(address, country):
    parts = extract_parts(parse_address(format_address(address, country), country))

    assert parts[:4] == address[:4]


@given(addresses, countries, st.sampled_from(["Apt", "Flat", "Whg.", "#"]), integers)
def test_a_unit_changes_no_other_part(address, country, keyword, unit):
    text = format_address(address, country).replace(",", f" {keyword} {unit},", 1)

    assert extract_parts(parse_address(text, country)) == (*address[:4], str(unit))


@given(streets)
def test_the_street_key_ignores_case_and_spacing(street):
    assert normalize_street(f" {street.upper().replace(' ', '  ')} ") == normalize_street(street)


@given(house_numbers, house_numbers)
def test_different_house_numbers_have_different_keys(first, second):
    assert (normalize_house_number(first) == normalize_house_number(second)) == (first == second)


@given(st.text(max_size=60) | st.text("aB1 2,-/#.°дк", max_size=30), st.sampled_from(["AU", "PL"]))
def test_the_parts_of_any_text_come_from_that_text(text, country):
    parsed = parse_address(text, country)

    assert all(part in parsed.text for part in extract_parts(parsed)[:4])
