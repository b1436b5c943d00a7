"""No route reveals locked directions, or reads or changes another organization's data."""

import re

import pytest
from sqlalchemy import select, text

from doorpath.buildings.models import Marker, Step
from doorpath.database import Base, db
from doorpath.organizations.models import Role
from doorpath.routing import Access
from tests.factories import create_membership, create_organization
from tests.helpers import create_client
from tests.sample_requests import ROUTES
from tests.scene import Scene

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
MEMBER_OPERATION_IDS = [name for name, route in ROUTES.items() if route.access is Access.MEMBER]
ORGANIZATION_OPERATION_IDS = [
    name for name, route in ROUTES.items() if route.access not in (Access.PUBLIC, Access.SIGNED_IN)
]


class LockedScene(Scene):
    def unlock(self, building):
        return building


def dump_rows():
    return {
        row
        for table in Base.metadata.sorted_tables
        for row in db.session.scalars(text(f"SELECT row::text FROM {table.name} AS row"))
    }


def get_locked_values():
    markers = select(Marker.id, Marker.label, Marker.access_code, Marker.access_hours)
    steps = select(Step.id, Step.text, Step.doorbell_name, Step.photo_id)
    rows = [*db.session.execute(markers), *db.session.execute(steps)]
    return {str(value) for row in rows for value in row if value}


@pytest.mark.parametrize("operation_id", sorted(set(MEMBER_OPERATION_IDS) - {"unlockBuilding"}))
def test_route_reveals_nothing_of_a_locked_building(operation_id, courier):
    scene = LockedScene(courier)
    scene.create_step_photo(scene.get_building())

    response = ROUTES[operation_id].prepare(scene).send(scene.client)

    assert not response.mimetype or response.mimetype == "application/json"
    assert {value for value in get_locked_values() if value in response.text} == set()


@pytest.mark.parametrize("operation_id", ORGANIZATION_OPERATION_IDS)
def test_route_does_not_reach_another_organization(operation_id, admin):
    scene = Scene(admin)
    scene.create_list()
    scene.submit_colleague_edit()
    sample = ROUTES[operation_id].prepare(scene)
    rows = dump_rows()
    stored_ids = set(UUID_PATTERN.findall("".join(rows)))
    outsider = create_client(create_membership(create_organization(), Role.ADMIN))

    response = sample.send(outsider)

    assert rows <= dump_rows()
    assert stored_ids.isdisjoint(UUID_PATTERN.findall(response.text))
    if UUID_PATTERN.search(sample.path):
        # Deleting an unknown stop list succeeds, so that a replay is harmless.
        assert response.status_code == 404 or (sample.method, response.status_code) == (
            "DELETE",
            204,
        )
