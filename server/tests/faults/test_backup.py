"""The backup and restore commands of docs/deployment.md."""

import subprocess

import pytest

from tests.disposable_services import get_postgres_program
from tests.scene import Scene

pytestmark = pytest.mark.faults


def run(program, *arguments):
    subprocess.run([program, *arguments], check=True, capture_output=True)


def test_restored_backup_serves_the_same_directions(
    courier, connect, postgres, settings, directory
):
    scene = Scene(courier)
    building = scene.unlock(scene.get_building())
    paths = [
        f"/photos/{scene.create_step_photo(building)}",
        f"/buildings/{building.id}",
        f"/buildings/search?q={building.formatted_address}",
        scene.create_list()[0],
    ]
    client = connect(courier)
    expected_responses = [(200, client.send("GET", path).content) for path in paths]
    dump_path, archive_path = directory / "doorpath.dump", directory / "media.tar"
    media_directory = settings.media_directory
    maintenance_url = postgres.url.removesuffix("postgres") + "template1"

    run(get_postgres_program("pg_dump"), "--format=custom", "--file", dump_path, postgres.url)
    run("tar", "--create", "--file", archive_path, "--directory", media_directory, ".")
    run(get_postgres_program("dropdb"), "--force", "--maintenance-db", maintenance_url, "postgres")
    media_directory.rename(directory / "lost-media")
    assert client.send("GET", paths[1]).status_code == 503
    run(get_postgres_program("createdb"), "--maintenance-db", maintenance_url, "postgres")
    media_directory.mkdir()
    run(
        get_postgres_program("pg_restore"),
        "--single-transaction",
        "--no-owner",
        "--dbname",
        postgres.url,
        dump_path,
    )
    run("tar", "--extract", "--file", archive_path, "--directory", media_directory)

    responses = [client.send("GET", path) for path in paths]
    assert [
        (response.status_code, response.content) for response in responses
    ] == expected_responses
