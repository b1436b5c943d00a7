"""What an import does with rows that are, or were, stored buildings."""

import pytest

from doorpath.addresses.identity import change_address
from doorpath.addresses.importing import writing
from doorpath.addresses.importing.rows import RowCollector
from doorpath.buildings.models import BuildingStatus
from doorpath.database import db
from tests.factories import create_building
from tests.helpers import run_concurrently

HEADER = "id,street,number,unit,postcode,city,lat,lon\n"
LINDENHOF = "n1,Lindenhof,5,,00100,Aubach,60.17,24.94\n"


@pytest.fixture
def import_rows(run_import):
    return lambda *rows: run_import(HEADER + "".join(rows)).stdout


@pytest.fixture
def list_labels(list_buildings):
    return lambda: [building.formatted_address for building in list_buildings()]


def approve_address(building, **changes):
    change_address(building, building.address._replace(**changes))
    building.status, building.version = BuildingStatus.AVAILABLE, 1
    db.session.commit()


def test_creates_a_searchable_draft(import_rows, list_buildings, courier_client):
    import_rows(LINDENHOF)

    [building] = list_buildings()
    response = courier_client.get("/buildings/search", query_string={"q": "Lindnhof 5"})

    assert (building.status, building.version) == (BuildingStatus.DRAFT, 0)
    assert response.json["results"][0]["buildingId"] == str(building.id)


def test_formats_addresses_for_the_country(organization, import_rows, list_labels):
    organization.country = "US"
    db.session.commit()

    import_rows(LINDENHOF)

    assert list_labels() == ["5 Lindenhof, Aubach 00100"]


def test_units_and_spellings_of_one_address_become_one_building(import_rows, list_labels):
    import_rows(
        "n1,Erlenstraße,5a,1,,,60.17,24.94\n",
        "n2,ERLENSTR.,5 A,2,00100,,60.171,24.94\n",
        'n3,Erlen Strasse,"5a, Floor 2",,,Aubach,,\n',
        'n4,Erlenstraße,"5a, courtyard",,,,60.17,24.94\n',
    )

    assert list_labels() == ["Erlenstraße 5a, 00100 Aubach"]


@pytest.mark.parametrize(
    "other_row",
    [
        "n2,Lindenhof,5a,,00100,Aubach,60.17,24.94\n",
        "n2,Lindenhof,5,,00100,Aubach,60.172,24.94\n",
        "n2,Lindenhof,5,,,Oberdorf,,\n",
    ],
    ids=["suffix", "222 m away", "other city without coordinates"],
)
def test_keeps_different_addresses_apart(import_rows, list_buildings, other_row):
    import_rows(LINDENHOF, other_row)

    assert len(list_buildings()) == 2


def test_importing_again_changes_nothing(import_rows):
    rows = [LINDENHOF, "n2,Lindenhof,5,,,,60.1715,24.94\n", "n3,Lindenhof,5,,,,60.173,24.94\n"]
    import_rows(*rows)

    assert "0 new, 0 updated and 2 unchanged" in import_rows(*rows)


@pytest.mark.parametrize(
    ("row", "changes"),
    [
        ("n1,Lindenhof,5,,00200,Aubach,60.1701,24.94\n", {"postcode": "00200", "lat": 60.1701}),
        ("n1,Lindenhof,5,,00100,Aubach,60.18,24.94\n", {"lat": 60.18}),
        ("n1,Lindenplatz,5,,00100,Aubach,60.17,24.94\n", {"street": "Lindenplatz"}),
    ],
)
def test_updates_a_draft_from_its_own_source(import_rows, list_buildings, row, changes):
    import_rows(LINDENHOF)
    [building] = list_buildings()
    expected = building.address._replace(**changes)

    import_rows(row)

    assert (list_buildings(), building.address) == ([building], expected)


def test_another_source_only_fills_blank_fields(import_rows, list_buildings):
    import_rows("n1,Lindenhof,5,,,Aubach,60.17,24.94\n")

    import_rows("w9,LINDENHOF,5,,00100,Oberdorf,60.1701,24.94\n")

    assert list_buildings()[0].address == ("Lindenhof", "5", "00100", "Aubach", 60.17, 24.94)


def test_an_id_that_an_unrelated_file_reuses_overwrites_nothing(import_rows, list_labels):
    import_rows(LINDENHOF)

    import_rows("n1,Lindenhof,7,,00100,Aubach,60.1701,24.94\n")

    assert list_labels() == ["Lindenhof 5, 00100 Aubach", "Lindenhof 7, 00100 Aubach"]


def test_an_id_that_another_town_reuses_moves_nothing(import_rows, list_buildings):
    import_rows("1,Lindenhof,5,,,,60.17,24.94\n")

    import_rows("1,Lindenhof,5,,,,61.5,23.76\n")

    assert [building.lat for building in list_buildings()] == [60.17, 61.5]


def test_a_second_address_of_one_parcel_id_is_a_new_building(import_rows, list_buildings):
    import_rows(LINDENHOF)

    import_rows(LINDENHOF, "n1,Eckweg,1,,00100,Aubach,60.17,24.94\n")

    assert len(list_buildings()) == 2


def test_never_overwrites_a_contributed_building(import_rows, list_buildings):
    import_rows(LINDENHOF)
    [building] = list_buildings()
    approve_address(building, lat=60.1702)

    import_rows("n1,Lindenhof,5,,00200,Oberdorf,60.17,24.94\n")

    assert (list_buildings(), building.lat, building.city) == ([building], 60.1702, "Aubach")


@pytest.mark.parametrize("changes", [{"house_number": "7"}, {"street": "Eckweg"}, {"lat": 60.18}])
@pytest.mark.parametrize("row", [LINDENHOF, LINDENHOF.removeprefix("n1")], ids=["id", "no id"])
def test_does_not_bring_back_a_corrected_address(import_rows, list_buildings, row, changes):
    import_rows(row)
    [building] = list_buildings()
    approve_address(building, **changes)
    corrected = building.address

    import_rows(row)

    assert [item.address for item in list_buildings()] == [corrected]


def test_ignores_the_buildings_of_another_organization(other_organization, import_rows):
    create_building(other_organization, "Lindenhof", "5", lat=60.17, lng=24.94, geocoder_id="n1")

    assert "1 new, 0 updated" in import_rows(LINDENHOF)


def test_a_dry_run_previews_and_saves_nothing(run_import, list_buildings):
    result = run_import(HEADER + LINDENHOF, "--dry-run")

    assert "New: Lindenhof 5, 00100 Aubach (60.17, 24.94)" in result.stdout
    assert list_buildings() == []


def test_an_interrupted_import_can_be_run_again(import_rows, list_labels, monkeypatch):
    rows = [f",{street},1,,,,,\n" for street in ("Ahornweg", "Birkenweg", "Erlenweg")]
    format_address = writing.format_address

    def fail_on_second_street(address, country):
        if address.street == "Birkenweg":
            raise ConnectionError
        return format_address(address, country)

    monkeypatch.setattr(writing, "BATCH_ROW_COUNT", 1)
    with monkeypatch.context() as patch:
        patch.setattr(writing, "format_address", fail_on_second_street)
        with pytest.raises(ConnectionError):
            import_rows(*rows)
    db.session.rollback()
    assert "Ahornweg 1" in list_labels()

    import_rows(*rows)

    assert list_labels() == ["Ahornweg 1", "Birkenweg 1", "Erlenweg 1"]


def test_concurrent_imports_create_each_building_once(app, organization, tmp_path, list_buildings):
    path = tmp_path / "addresses.csv"
    path.write_text(HEADER + "".join(f",Lindenhof,{number},,,,,\n" for number in range(1, 51)))
    store = read_rows(organization, path)

    def run_import():
        with app.app_context():
            return list(writing.import_rows(organization, store, dry_run=False))

    run_concurrently([run_import] * 3)

    assert len(list_buildings()) == 50


def read_rows(organization, path):
    collector = RowCollector(organization, report=lambda _message: None)
    collector.read_file(path, overrides={})
    return collector.store
