"""Every form of one address file gives the same buildings, or a message that names the cause."""

import datetime
import io
import json

import openpyxl
import pytest

from doorpath.addresses.address import Address
from doorpath.addresses.importing import tables

HEADER = ["Street", "Number", "Postcode", "City", "Lat", "Lon"]
ROWS = [
    ["Grünauer Straße", "7a", "01067", "Mühldorf", "60.1705", "24.9401"],
    ["Rue de l’Étang", "12", "00100", "Vallée", "60.1811", "24.9502"],
]
EXPECTED = [Address(*row[:4], float(row[4]), float(row[5])) for row in ROWS]


def join_rows(rows, delimiter=",", newline="\n"):
    return "".join(delimiter.join(row) + newline for row in rows)


def build_workbook(**rows_by_sheet):
    workbook = openpyxl.Workbook()
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    content = io.BytesIO()
    workbook.save(content)
    return content.getvalue()


def build_feature(address, geometry=None):
    names = ["addr:street", "addr:housenumber", "addr:postcode", "addr:city"]
    return {
        "type": "Feature",
        "properties": dict(zip(names, address[:4], strict=True)),
        "geometry": geometry or {"type": "Point", "coordinates": [address.lng, address.lat]},
    }


CLEAN = join_rows([HEADER, *ROWS])
FEATURES = [build_feature(address) for address in EXPECTED]
COLLECTION = json.dumps({"type": "FeatureCollection", "features": FEATURES}, ensure_ascii=False)
TEXT_FORMS = {
    "clean": CLEAN,
    "crlf": join_rows([HEADER, *ROWS], newline="\r\n"),
    "tabs": join_rows([HEADER, *ROWS], "\t"),
    "pipes": join_rows([HEADER, *ROWS], "|"),
    "decimal commas": join_rows([HEADER, *ROWS], ";").replace(".", ","),
    "separator line": "sep=;\n" + join_rows([HEADER, *ROWS], ";"),
    "title": "Addresses, spring round\n\n" + CLEAN,
    "empty rows": join_rows([HEADER, [], ROWS[0], [""] * 6, ROWS[1], [" "]]),
    "repeated header": join_rows([HEADER, ROWS[0], HEADER, ROWS[1]]),
    "quoted": join_rows([[f'"{cell}"' for cell in row] for row in [HEADER, *ROWS]], ", "),
    "padded": join_rows([HEADER, *ROWS], " ;\xa0"),
    "trailing delimiter": join_rows([HEADER, *ROWS], newline=",\n"),
    "upper case header": join_rows([[name.upper() for name in HEADER], *ROWS]),
    "German header": join_rows([["Straße", "Haus-Nr.", "PLZ", "Ort", "y", "x"], *ROWS]),
    "guarded postcodes": CLEAN.replace("01067", '="01067"').replace("00100", "'00100"),
    "address column": "Address,Latitude,Longitude\n"
    + "".join(f'"{row[0]} {row[1]}, {row[2]} {row[3]}",{row[4]},{row[5]}\n' for row in ROWS),
    "number in the street column": join_rows(
        [["Street", *HEADER[2:]], *([f"{row[1]} {row[0]}", *row[2:]] for row in ROWS)]
    ),
}


@pytest.mark.parametrize("form", TEXT_FORMS)
def test_reads_delimited_text(run_import, list_addresses, form):
    result = run_import(TEXT_FORMS[form])

    assert list_addresses() == EXPECTED
    assert "0 skipped" in result.stdout


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize(
    ("name", "content"), [("a.csv", CLEAN), ("a.geojson", COLLECTION)], ids=["csv", "geojson"]
)
def test_decodes_text(run_import, list_addresses, encoding, name, content):
    run_import(content, name=name, encoding=encoding)

    assert list_addresses() == EXPECTED


def test_decodes_a_file_whose_only_accent_comes_late(run_import, list_addresses):
    rows = [["Main Street", "1", "", "", "", ""]] * 5000 + ROWS[:1]

    run_import(join_rows([HEADER, *rows]), encoding="cp1252")

    assert list_addresses()[0] == EXPECTED[0]


def test_decodes_utf_8_that_does_not_look_like_prose(run_import, list_addresses):
    run_import("street,number,note\nSchützenweg,1,\x1b[32m>>|<<\x1b[0m\n")

    assert list_addresses()[0].street == "Schützenweg"


def test_reads_a_single_column_with_unquoted_commas(run_import, list_addresses):
    run_import("Address\nLindenhof 5, Flat 2, 01067 Aubach\n")

    assert list_addresses() == [Address("Lindenhof", "5", "01067", "Aubach")]


def test_reads_a_workbook_with_a_title_and_numeric_cells(run_import, list_addresses):
    rows = [
        ["Grünauer Straße", "7a", 1067, "Mühldorf", 60.1705, 24.9401],
        ["Rue de l’Étang", 12, 100, "Vallée", 60.1811, 24.9502],
    ]
    content = build_workbook(Notes=[["Read me"]], Data=[["Spring round"], [], HEADER, *rows])

    run_import(content, name="addresses.xlsx")

    assert list_addresses() == EXPECTED


def test_reads_one_feature_per_line(run_import, list_addresses):
    run_import("\n".join(map(json.dumps, FEATURES)), name="addresses.geojson")

    assert list_addresses() == EXPECTED


def test_takes_the_centre_of_an_outline(run_import, list_addresses):
    outline = {"type": "Polygon", "coordinates": [[[24, 60], [25, 60], [25, 61], [24, 60]]]}

    run_import(json.dumps(build_feature(EXPECTED[0], outline)), name="addresses.geojson")

    assert list_addresses()[0].position == (60.5, 24.5)


def test_reads_columns_that_are_named_explicitly(run_import, list_addresses):
    content = join_rows([["A", "B", "C", "Street", "E", "F"], *ROWS])
    columns = ["street=A", "number=B", "postcode=C", "city=Street", "lat=E", "lng=f"]

    run_import(content, *(f"--column={column}" for column in columns))

    assert list_addresses() == EXPECTED


def test_joins_a_suffix_column_to_the_number(run_import, list_addresses):
    run_import("voie_nom;numero;suffixe\nRue Haute;3;bis\nRue Haute;4;A\n")

    assert [address.house_number for address in list_addresses()] == ["3 bis", "4A"]


@pytest.mark.parametrize(
    ("name", "content", "expected_message"),
    [
        ("a.csv", "", "the file is empty"),
        ("a.csv", join_rows(ROWS), "the header row is missing"),
        ("a.csv", "STN;HNR;PLZ\nLindenhof;5;01067\n", "cannot be identified among 'STN', 'HNR'"),
        ("a.csv", "street,number,x,y\nLindenhof,5,26010.2,21847.6\n", "coordinates are projected"),
        ("a.csv", "street,number,lat,lon\nLindenhof,5,24.94,60.17\n", "are swapped"),
        ("a.csv", CLEAN + '"Lindenhof,5\nLindenhof,6\n', "quotation mark in line 4 is not closed"),
        ("a.csv", "street,number\n", "No row has a valid address"),
        ("a.csv", CLEAN.encode("utf-16-le"), "UTF-16"),
        ("a.csv", "street,number\nLindenhof,5\n".encode("utf-16-le"), "UTF-16"),
        ("a.csv", "street,number\nKałuży,5\n".encode("cp1250"), "save it as UTF-8"),
        ("a.csv", "street,number\nКленовая,5\n".encode("cp1251"), "save it as UTF-8"),
        ("a.csv", CLEAN.encode() + "Süd,5\n".encode("cp1252"), "save it as UTF-8"),
        ("a.csv", build_workbook(), "ZIP archive"),
        ("a.xlsx", CLEAN, "not a readable .xlsx file"),
        ("a.geojson", COLLECTION[:-20], "not valid JSON"),
        ("a.geojson", '{"rows": []}', "not GeoJSON"),
    ],
    ids=lambda value: value[:20] if isinstance(value, str) else "bytes",
)
def test_refuses_a_file_and_names_the_cause(
    run_import, list_addresses, name, content, expected_message
):
    result = run_import(content, name=name)

    assert (result.exit_code, list_addresses()) == (1, [])
    assert expected_message in result.stderr


def test_refuses_a_mapping_to_an_absent_column(run_import):
    result = run_import(CLEAN, "--column", "street=Road")

    assert "--column street=Road names no column" in result.stderr


def test_imports_without_coordinates_that_are_ignored(run_import, list_addresses):
    run_import("street,number,x,y\nLindenhof,5,26010.2,21847.6\n", "--column=lat=", "--column=lng=")

    assert list_addresses() == [Address("Lindenhof", "5")]


@pytest.mark.parametrize(
    ("limit", "expected_message"),
    [("MAX_ROW_COUNT", "at most 1 rows"), ("MAX_FILE_BYTES", "limit")],
)
def test_refuses_a_file_past_a_limit(
    run_import, list_addresses, monkeypatch, limit, expected_message
):
    monkeypatch.setattr(tables, limit, 1)

    result = run_import(CLEAN)

    assert expected_message in result.stderr
    assert list_addresses() == []


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        (",5,,,,", "row 3, column Street: the street is missing"),
        ("Lindenhof,,,,,", "row 3, column Number: the number is missing"),
        ("Lindenhof,03-Jan,,,,", "row 3, column Number: '03-Jan' is a date"),
        ('Lindenhof,"1,818",,,,', "row 3, column Number: '1,818' has a thousands separator"),
        ("Lindenhof,1 818,,,,", "row 3, column Number: '1 818' has a thousands separator"),
        ("Lindenhof,Jan-45,,,,", "row 3, column Number: 'Jan-45' is a date"),
        ("Lindenhof,5,,,24.9,60.1", "row 3, column Lat: latitude and longitude are swapped"),
        ("Lindenhof,5,,,north,24.9", "row 3, column Lat: 'north' is not a number"),
        ("Lindenhof,5,,,160.1,24.9", "row 3, column Lat: 160.1 is not a latitude"),
        ("Lindenhof,5,,,60.1,", "row 3, column Lon: one of the two coordinates is missing"),
        ("Lindenhof,5,,,60,1,24,9", "row 3: it has 8 cells and the header has 6"),
        ('"Linden"hof,5,,,,', "row 3: a quotation mark is misplaced"),
        (f"{'x' * 201},5,,,,", "row 3, column Street: the value has more than 200"),
    ],
)
def test_reports_a_bad_row_and_imports_the_others(
    run_import, list_addresses, row, expected_message
):
    result = run_import(join_rows([HEADER, ROWS[0], [row], ROWS[1]]))

    assert expected_message in result.stdout
    assert list_addresses() == EXPECTED


def test_reports_a_house_number_that_a_spreadsheet_made_a_date(run_import):
    rows = [HEADER, ROWS[0], ["Lindenhof", datetime.date(2026, 3, 1)]]

    result = run_import(build_workbook(Data=rows), name="addresses.xlsx")

    assert "(Data), row 3, column Number: '2026-03-01' is a date" in result.stdout
