"""A postcode that lost its leading zeros gets them back, or a message that names the cause."""

import io

import openpyxl
import pytest

from doorpath.database import db

HEADER = "street,number,postcode,city,lat,lon\n"
DRESDEN = "51.05,13.74"
VIENNA = "48.21,16.37"
# About 200 m from Germany, whose postcodes have one digit more.
KREUZLINGEN = "47.654,9.172"


@pytest.fixture
def import_postcodes(run_import, list_addresses):
    def run(*rows, options=()):
        lines = (f"Lindenhof,{number},{row}\n" for number, row in enumerate(rows, 1))
        result = run_import(HEADER + "".join(lines), *options)
        return [address.postcode for address in list_addresses()], result.output

    return run


@pytest.fixture
def import_postcode_cell(run_import, list_addresses):
    """Import a workbook with one address, which has no coordinates."""

    def run(cell, *options):
        workbook, content = openpyxl.Workbook(), io.BytesIO()
        workbook.active.append(["street", "number", "postcode"])
        workbook.active.append(["Lindenhof", 5, cell])
        workbook.save(content)
        result = run_import(content.getvalue(), *options, name="addresses.xlsx")
        return [address.postcode for address in list_addresses()], result.output

    return run


@pytest.fixture
def set_country(organization):
    def save_country(country):
        organization.country = country
        db.session.commit()

    return save_country


@pytest.mark.parametrize("country", ["DE", "AT"])
@pytest.mark.parametrize(
    ("postcode", "position", "expected"),
    [
        ("1067", DRESDEN, "01067"),
        ("1067.0", DRESDEN, "01067"),
        ("1.067", DRESDEN, "01067"),
        ("1\u202f067", DRESDEN, "01067"),
        ("1'067", DRESDEN, "01067"),
        ("21.341.234", "42.35,-71.13", "021341234"),
        ("100", "-1.29,36.82", "00100"),
        ("10010", "40.84,111.75", "010010"),
        ("2134", "42.35,-71.13", "02134"),
        ("21341234", "42.35,-71.13", "021341234"),
        ("100", "60.17,24.94", "00100"),
        ("150", "59.91,10.75", "0150"),
        ("10011", "44.43,26.10", "010011"),
        ("1067", VIENNA, "1067"),
        ("10115", "52.53,13.38", "10115"),
        ("75", "48.86,2.35", "75"),
    ],
)
def test_pads_to_the_length_of_the_country_at_the_coordinates(
    set_country, import_postcodes, country, postcode, position, expected
):
    set_country(country)

    postcodes, _ = import_postcodes(f"{postcode},,{position}")

    assert postcodes == [expected]


@pytest.mark.parametrize(
    ("postcode", "position"),
    [
        ("3551", "52.10,5.10"),
        ("SW1A 1AA", "51.50,-0.14"),
        ("02134-1234", "42.35,-71.13"),
        ("100-0001", "35.68,139.75"),
        ("114 55", "59.34,18.08"),
        ("110 001", "28.63,77.22"),
        ("1000-001", "38.73,-9.14"),
        ("8", "53.34,-6.29"),
    ],
)
def test_leaves_a_complete_postcode_unchanged(import_postcodes, postcode, position):
    postcodes, _ = import_postcodes(f"{postcode},,{position}")

    assert postcodes == [postcode]


@pytest.mark.parametrize(
    ("country", "cell", "expected"),
    [("FI", 100, "00100"), ("DE", 1067, "01067"), ("DE", 10115, "10115"), ("AT", 1067, "1067")],
)
def test_pads_a_numeric_cell_for_the_organization_country(
    set_country, import_postcode_cell, country, cell, expected
):
    set_country(country)

    postcodes, _ = import_postcode_cell(cell)

    assert postcodes == [expected]


@pytest.mark.parametrize(
    ("country", "code", "expected"), [("AT", "DE", "01067"), ("DE", "AT", "1067")]
)
def test_pads_a_numeric_cell_for_the_named_country(
    set_country, import_postcode_cell, country, code, expected
):
    set_country(country)

    postcodes, _ = import_postcode_cell(1067, "--postcode-country", code)

    assert postcodes == [expected]


def test_reports_a_short_postcode_in_a_text_cell(set_country, import_postcode_cell):
    set_country("DE")

    postcodes, output = import_postcode_cell("1067")

    assert postcodes == []
    assert "'1067' may be '01067'" in output


def test_pads_each_row_of_a_file_with_several_countries(import_postcodes):
    postcodes, _ = import_postcodes(f"1067,Dresden,{DRESDEN}", f"1067,Wien,{VIENNA}")

    assert postcodes == ["01067", "1067"]


def test_pads_a_postcode_inside_a_whole_address(run_import, list_addresses):
    run_import(f'address,lat,lon\n"Lindenhof 5, 1067 Dresden",{DRESDEN}\n')

    assert list_addresses()[0].postcode == "01067"


def test_reports_a_short_postcode_without_coordinates(set_country, import_postcodes):
    set_country("DE")

    postcodes, output = import_postcodes("10115,Berlin,,", "1067,Dresden,,")

    assert postcodes == ["10115"]
    assert "row 3, column postcode: '1067' may be '01067', as spreadsheets drop" in output


def test_keeps_a_postcode_that_is_complete_in_the_organization_country(
    set_country, import_postcodes
):
    set_country("AT")

    postcodes, _ = import_postcodes("1067,Wien,,")

    assert postcodes == ["1067"]


@pytest.mark.parametrize(("code", "expected"), [("de", "01067"), ("AT", "1067")])
def test_the_named_country_decides_without_coordinates(import_postcodes, code, expected):
    postcodes, _ = import_postcodes("1067,,,", options=["--postcode-country", code])

    assert postcodes == [expected]


def test_coordinates_take_precedence_over_the_named_country(import_postcodes):
    postcodes, _ = import_postcodes(f"1067,,{VIENNA}", options=["--postcode-country", "DE"])

    assert postcodes == ["1067"]


def test_refuses_an_unknown_country_code(import_postcodes):
    _, output = import_postcodes("1067,,,", options=["--postcode-country", "Germany"])

    assert "'Germany' is not a two-letter country code" in output


@pytest.mark.parametrize(("country", "expected"), [("CH", ["8280"]), ("DE", [])])
def test_pads_nothing_at_a_border(set_country, import_postcodes, country, expected):
    set_country(country)

    postcodes, _ = import_postcodes(f"8280,Kreuzlingen,{KREUZLINGEN}")

    assert postcodes == expected


def test_ignores_the_named_country_at_a_border_of_two_others(set_country, import_postcodes):
    set_country("CH")

    postcodes, _ = import_postcodes(f"8280,,{KREUZLINGEN}", options=["--postcode-country", "US"])

    assert postcodes == ["8280"]


def test_accepts_a_city_name_with_five_and_nine_digit_zip_codes(set_country, import_postcodes):
    set_country("US")

    postcodes, _ = import_postcodes("011031234,Springfield,,", "62701,Springfield,,")

    assert postcodes == ["011031234", "62701"]


@pytest.mark.parametrize("other_row", ["01069,Dresden,,", f"1069,Dresden,{DRESDEN}"])
def test_refuses_a_city_whose_other_postcodes_show_the_loss(
    set_country, import_postcodes, other_row
):
    set_country("AT")

    postcodes, output = import_postcodes("1067,Dresden,,", other_row)

    assert postcodes == []
    assert "Dresden has the postcodes '01069' and '1067'" in output


def test_importing_the_file_again_without_its_zeros_changes_nothing(import_postcodes):
    import_postcodes(f"01067,Dresden,{DRESDEN}")

    _, output = import_postcodes(f"1067,Dresden,{DRESDEN}")

    assert "0 new, 0 updated and 1 unchanged" in output
