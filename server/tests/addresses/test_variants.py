"""Other spellings of a street or number that rank first in search and link a stop."""

import pytest

from doorpath.addresses.candidates import MAX_NAMES_PER_TERM
from doorpath.addresses.normalization import normalize_street
from tests.factories import create_building


@pytest.mark.parametrize(
    ("street", "house_number", "text"),
    [
        ("Broadway", "One", "One Broadway"),
        ("Broadway", "One", "1 Broadway"),
        ("2nd Avenue", "410", "410 Second Avenue"),
        ("Second Avenue", "410", "410 2nd Ave"),
        ("West 42nd Street", "11", "11 West Forty-Second Street"),
        ("125th Street", "11", "11 One Hundred Twenty-Fifth St"),
        ("8 Mile Road", "300", "300 Eight Mile Rd"),
        ("2e Daalsedijk", "14", "Tweede Daalsedijk 14"),
        ("2e Daalsedijk", "14", "2de Daalsedijk 14"),
        ("Eerste Bloemstraat", "20-2", "1e Bloemstraat 20 II"),
        ("Rue du Dix-Huit Juin", "9", "9 rue du 18 Juin"),
        ("Calle 15", "9", "Calle Quince, 9"),
        ("Rue du Premier Mai", "9", "9 rue du 1er Mai"),
        ("Via Venti Settembre", "10", "Via XX Settembre 10"),
        ("ulica 3 Maja", "7", "ul. 3-go Maja 7"),
        ("1-я Кленовая улица", "3", "Первая Кленовая 3"),
    ],
)
def test_a_number_as_a_word_equals_its_digits(organization, find_ids, street, house_number, text):
    building = create_building(organization, street, house_number)

    assert find_ids(text) == (building.id, building.id)


@pytest.mark.parametrize(
    ("street", "house_number", "text"),
    [
        ("2e Daalsedijk", "14", "Eerste Daalsedijk 14"),
        ("Daalsedijk", "14", "Tweede Daalsedijk 14"),
        ("Fifteenth Street", "9", "9 Fiftieth Street"),
        ("Broadway", "2", "One Broadway"),
        ("Sisters Road", "7", "12 Seven Sisters Road"),
        ("Sisters Road", "7", "Seven Sisters Road, 12"),
        ("Hills", "7", "12 Mill Lane, Seven Hills"),
    ],
)
def test_a_number_word_equals_no_other_number(organization, find_ids, street, house_number, text):
    create_building(organization, street, house_number)

    assert find_ids(text) == (None, None)


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("Quince Street", "15th Street"),
        ("Dix Street NE", "10th Street NE"),
        ("Premier Avenue", "First Avenue"),
        ("Quinta Drive", "5th Drive"),
        ("Rua dos Irmãos", "Rua Dois Irmãos"),
    ],
)
def test_a_name_that_is_a_number_in_another_language_has_its_own_key(first, second):
    assert normalize_street(first) != normalize_street(second)


@pytest.mark.parametrize(
    "text", ["One Broadway", "Level 9, One Broadway, Helsinki 00100", "One Broadway Suite 400"]
)
def test_a_house_number_as_a_word_ranks_first_and_does_not_link(organization, find_ids, text):
    building = create_building(organization, "Broadway", "1")

    assert find_ids(text) == (building.id, None)


def test_a_stored_street_ranks_before_a_house_number_as_a_word(organization, find_ids):
    create_building(organization, "Oaks Road", "3")
    building = create_building(organization, "Three Oaks Road", "88")

    assert find_ids("Three Oaks Road") == (building.id, None)


def test_lists_a_street_whose_name_starts_with_a_number_word(organization, find_ids):
    building = create_building(organization, "Seven Sisters Road", "88")

    assert find_ids("Seven Sisters Road") == (building.id, None)


@pytest.mark.parametrize(
    ("street", "text"),
    [
        ("Martin Luther King Boulevard", "7 MLK Blvd"),
        ("Martin Luther King Boulevard", "7 M.L.K. Blvd"),
        ("Martin Luther King Jr Boulevard", "7 MLK Blvd"),
        ("Martin Luther King Boulevard", "7 Dr. M. L. King Jr. Blvd"),
        ("West Martin Luther King Drive", "7 W MLK Dr"),
        ("Martin Luther King Avenue Southeast", "7 MLK Ave SE"),
        ("MLK Blvd", "7 Martin Luther King Boulevard"),
        ("Mahatma Gandhi Road", "7, M.G. Road"),
        ("John F. Kennedylaan", "J.F. Kennedylaan 7"),
        ("John Fitzgerald Kennedylaan", "JF Kennedyln 7"),
        ("J.F. Kennedylaan", "John F. Kennedylaan 7"),
        ("Willem Barentszstraat", "W. Barentszstraat 7"),
        ("Robert Schumanlaan", "R. Schumanlaan 7"),
        ("Laan van Meerdervoort", "Laan v. Meerdervoort 7"),
        ("Johann-Sebastian-Bach-Straße", "J.-S.-Bach-Str. 7"),
        ("Große Bergstraße", "Gr. Bergstr. 7"),
        ("Rue Jean-Jacques Rousseau", "7 rue JJ Rousseau"),
        ("Большая Садовая улица", "ул. Б. Садовая 7"),
    ],
)
def test_initials_equal_the_full_name(organization, find_ids, street, text):
    building = create_building(organization, street, "7")

    assert find_ids(text) == (building.id, building.id)


@pytest.mark.parametrize(
    ("street", "text"),
    [
        ("Calle de Alcalá", "C/ Alcalá nº 7"),
        ("Paseo de la Castellana", "Pº Castellana, 7"),
        ("Piazza San Marco", "P.zza S. Marco n. 7"),
        ("Sankt Eriksgatan", "S:t Eriksgatan 7"),
        ("проспект Мира", "Мира пр-кт, 7"),
    ],
)
def test_a_short_form_of_the_type_and_particles_equals_the_name(
    organization, find_ids, street, text
):
    building = create_building(organization, street, "7")

    assert find_ids(text) == (building.id, building.id)


@pytest.mark.parametrize(
    ("street", "text"),
    [
        ("Martin Luther King Boulevard", "7 MLK Ave"),
        ("Edward Lee Morgan Street", "7 Elm Street"),
        ("Willow Park Avenue", "7 W Park Avenue"),
        ("W Park Avenue", "7 Willow Park Avenue"),
        ("Bishops Mill Lane", "7 B Mill Lane"),
        ("Robert F. Kennedylaan", "J.F. Kennedylaan 7"),
        ("Burgemeester Bosstraat", "Bosstraat 7"),
        ("Burgemeester Bosstraat", "Prof. Bosstraat 7"),
        ("K Street Northeast", "7 Kearny Street NE"),
        ("Kearny Street Northeast", "7 K St NE"),
        ("West Kearny Street", "7 W K Street"),
        ("East Street", "7 E Street"),
        ("N Street NW", "7 North Street NW"),
        ("Grove Park", "7 Park Grove"),
        ("Mill End Lane", "7 Mill Lane End"),
        ("Johns Street", "7 St Johns"),
        ("Am Markt", "Zum Markt 7"),
        ("Van Dijkstraat", "Dijk Straat 7"),
    ],
)
def test_does_not_link_another_name_with_the_same_letters(organization, find_ids, street, text):
    create_building(organization, street, "7")

    assert find_ids(text).linked is None


@pytest.mark.parametrize("other_number", ["7", "9"])
def test_does_not_link_initials_that_fit_two_streets(organization, find_ids, other_number):
    create_building(organization, "Jan Steenstraat", "7")
    create_building(organization, "Jacob Steenstraat", other_number)

    assert find_ids("J. Steenstraat 7").linked is None


def test_does_not_link_initials_that_more_streets_share_than_a_query_returns(
    organization, find_ids
):
    create_building(organization, "Maa Gan Road", "7")
    for count in range(MAX_NAMES_PER_TERM):
        create_building(organization, f"Mi{'l' * count} Gan Road", "1")
    create_building(organization, "Muz Gan Road", "7")

    assert find_ids("7 MG Road").linked is None


def test_does_not_take_a_stored_street_for_a_variant_of_another(organization, find_ids):
    create_building(organization, "Rue Fontaine", "1")
    create_building(organization, "Rue de la Fontaine", "7")

    assert find_ids("7 Rue Fontaine") == (None, None)


@pytest.mark.parametrize(
    ("street", "text"), [("Great Portland Street", "7 Gt Portland St"), ("Storgata", "Storgt. 7")]
)
def test_ranks_a_contracted_word_first(organization, find_ids, street, text):
    building = create_building(organization, street, "7")

    assert find_ids(text).first == building.id


@pytest.mark.parametrize(
    ("postcode", "text"),
    [("3551EJ", "3551 ej, 14"), ("YO1 7HH", "14 YO1 7HH"), ("YO1 7HH", "yo17hh 14")],
)
def test_a_postcode_with_letters_replaces_the_street(organization, find_ids, postcode, text):
    create_building(organization, "Mill Lane", "16", postcode=postcode)
    building = create_building(organization, "Mill Lane", "14", postcode=postcode)

    assert find_ids(text) == (building.id, building.id)


def test_does_not_link_by_a_postcode_of_digits(organization, find_ids):
    create_building(organization, "Mill Lane", "14", postcode="10115")

    assert find_ids("10115 14").linked is None
