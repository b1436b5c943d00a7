import json

import pytest

from doorpath.photos.schemas import PhotoSize
from doorpath.photos.storage import get_photo_path
from tests.factories import (
    DEFAULT_LAT,
    DEFAULT_LNG,
    create_available_building,
    create_building,
    create_photo,
)


@pytest.fixture
def output_directory(tmp_path):
    return tmp_path / "export"


@pytest.fixture
def run_export(run_command, organization, output_directory):
    return lambda: run_command("export-organization", organization.id, output_directory)


def read_features(output_directory):
    return json.loads((output_directory / "buildings.geojson").read_bytes())["features"]


def test_writes_a_building_with_its_directions_and_photo(
    organization, run_export, output_directory
):
    photo = create_photo(organization)
    get_photo_path(photo.storage_key, PhotoSize.FULL).write_bytes(b"image")
    create_available_building(organization, photo)

    run_export()

    [feature] = read_features(output_directory)
    [marker], [step] = feature["properties"]["markers"], feature["properties"]["steps"]
    assert feature["geometry"]["coordinates"] == [DEFAULT_LNG, DEFAULT_LAT]
    assert (marker["accessCode"], step["doorbellName"]) == ("K4711#", "Korhonen")
    assert (output_directory / step["photo"]).read_bytes() == b"image"


def test_leaves_out_other_organizations(other_organization, run_export, output_directory):
    create_available_building(other_organization)

    run_export()

    assert read_features(output_directory) == []


def test_another_organization_can_import_the_addresses(
    organization, other_organization, run_export, run_command, output_directory
):
    create_available_building(organization, street="Yläkuja")
    create_building(organization, lat=None, lng=None)
    run_export()

    path = output_directory / "buildings.geojson"
    result = run_command("import-addresses", other_organization.id, path, "--dry-run")

    assert "New: Yläkuja 5, 00100 Helsinki (60.1699, 24.9384)" in result.stdout
    assert "New: Mannerheimintie 5, 00100 Helsinki (no coordinates)" in result.stdout


def test_reports_a_photo_without_a_file(organization, run_export, output_directory):
    photo = create_photo(organization)
    create_available_building(organization, photo)

    result = run_export()

    assert (result.exit_code, len(read_features(output_directory))) == (1, 1)
    assert str(photo.id) in result.stderr


def test_refuses_a_directory_that_has_files(run_export, output_directory):
    output_directory.mkdir()
    (output_directory / "notes.txt").touch()

    assert "is not empty" in run_export().stderr
