"""No column is misread, and none that tells two buildings apart is silently ignored."""

import pytest

from doorpath.addresses.address import Address


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("No.,Address\n1,100 Main St\n", "'1' is not the house number in '100 Main St'"),
        ("Nr.;Straße\n1;Lindenhof 5\n2;Eckweg 8\n", "'Straße' already has house numbers"),
        ("Straße;Hausnummer;Zusatz\nLindenhof;83;a\n", "--column suffix=Zusatz"),
        ("Address,Ship City\n100 Main St,Aubach\n", "--column city='Ship City'"),
        ("Address,delivery_zip\n100 Main St,01067\n", "--column postcode=delivery_zip"),
        ("Address\nFlat 2\n", "'Flat 2' has no street"),
        ("Address\nP.O. Box 12, Aubach\n", "has no street"),
        ("Address\n01067 Aubach\n", "'01067 Aubach' has no street"),
        ("Address\n1 Broadway New York NY 10004\n", "needs a comma"),
    ],
)
def test_names_the_cause_instead_of_importing_a_wrong_address(
    run_import, list_addresses, content, expected_message
):
    result = run_import(content)

    assert expected_message in result.output
    assert list_addresses() == []


@pytest.mark.parametrize(
    ("content", "option", "expected"),
    [
        ("No.,Address\n1,100 Main St\n", "number=", ("Main St", "100")),
        ("Nr.;Straße\n1;Lindenhof 5\n", "number=", ("Lindenhof", "5")),
        ("Numer;Ulica\n5;3 Maja\n", "number=Numer", ("3 Maja", "5")),
        ("Straße;Nr;Zusatz\nLindenhof;83;a\n", "suffix=Zusatz", ("Lindenhof", "83a")),
        ("Straße;Nr;Zusatz\nLindenhof;83;Hof\n", "suffix=", ("Lindenhof", "83")),
    ],
)
def test_a_column_option_settles_an_ambiguous_column(
    run_import, list_addresses, content, option, expected
):
    run_import(content, "--column", option)

    assert list_addresses() == [Address(*expected)]


def test_reads_two_neighbouring_numbers_as_a_list(run_import, list_addresses):
    run_import("Street;Number\nLindenhof;98,100\n")

    assert list_addresses() == [Address("Lindenhof", "98,100")]


def test_reads_numbered_streets_as_names(run_import, list_addresses):
    run_import("Number,Street\n9,5 AVENUE\n9,WEST 23 STREET\n")

    assert [address.street for address in list_addresses()] == ["5 AVENUE", "WEST 23 STREET"]


@pytest.mark.parametrize(
    ("cells", "expected_street"),
    [
        ("N,Main,St,", "N Main St"),
        (",Park,Ave,SW", "Park Ave SW"),
        ("N,North Main Street,St,", "North Main Street"),
        (",St Marks,St,", "St Marks St"),
    ],
)
def test_joins_the_columns_of_a_street_name(run_import, list_addresses, cells, expected_street):
    run_import(f"Number,Pre Direction,Street Name,Street Type,Post Direction\n10,{cells}\n")

    assert list_addresses() == [Address(expected_street, "10")]


def test_divides_a_column_with_postcode_and_city(run_import, list_addresses):
    run_import("Straße;Nr;PLZ/Ort\nLindenhof;5;01067 Aubach\n")

    assert list_addresses() == [Address("Lindenhof", "5", "01067", "Aubach")]


def test_leaves_a_lettered_unit_out_of_the_street(run_import, list_addresses):
    run_import("Address\n100 Church St 4B\n")

    assert list_addresses() == [Address("Church St", "100")]


def test_keeps_cities_apart_whose_names_start_alike(run_import, list_addresses):
    run_import("Address,City\n3 Maple Rd,Union\n3 Maple Rd,Union City\n")

    assert [address.city for address in list_addresses()] == ["Union", "Union City"]


def test_keeps_cities_of_one_name_apart_by_their_state(run_import, list_addresses):
    run_import("Address,City,State\n3 Maple Rd,Springfield,IL\n3 Maple Rd,Springfield,MA\n")

    assert [address.city for address in list_addresses()] == ["Springfield IL", "Springfield MA"]
