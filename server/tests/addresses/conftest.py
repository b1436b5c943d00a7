from typing import NamedTuple
from uuid import UUID

import pytest
from sqlalchemy import select

from doorpath.buildings.models import Building
from doorpath.database import db


class FoundIds(NamedTuple):
    """The building of the first search result and of a resolved line. None is "as typed"."""

    first: UUID | None
    linked: UUID | None


@pytest.fixture
def run_command(app):
    def run(*arguments):
        result = app.test_cli_runner().invoke(
            args=list(map(str, arguments)), catch_exceptions=False
        )
        db.session.rollback()
        db.session.expire_all()
        return result

    return run


@pytest.fixture
def run_import(run_command, organization, tmp_path):
    """Write `content` to a file and import it."""

    def run(content, *options, name="addresses.csv", encoding="utf-8"):
        path = tmp_path / name
        path.write_bytes(content.encode(encoding) if isinstance(content, str) else content)
        return run_command("import-addresses", organization.id, path, *options)

    return run


@pytest.fixture
def list_buildings(organization):
    def list_sorted():
        query = select(Building).where(Building.organization_id == organization.id)
        return list(db.session.scalars(query.order_by(Building.formatted_address, Building.lat)))

    return list_sorted


@pytest.fixture
def list_addresses(list_buildings):
    return lambda: [building.address for building in list_buildings()]


@pytest.fixture
def find_ids(courier_client):
    """Search and resolve one text."""

    def find(text):
        searched = courier_client.get("/buildings/search", query_string={"q": text})
        resolved = courier_client.post("/addresses/resolve", json={"lines": [text]})
        results = searched.json["results"][0], resolved.json["results"][0]["result"]
        return FoundIds(*(item["buildingId"] and UUID(item["buildingId"]) for item in results))

    return find
