"""Gives a demo organization the district's addresses and directions."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import insert

from doorpath.addresses.identity import build_address_columns, lock_addresses
from doorpath.addresses.street_index import index_streets
from doorpath.buildings.models import Building
from doorpath.contributions.models import Contribution
from doorpath.contributions.review import approve_contribution
from doorpath.contributions.schemas import DirectionsSubmission
from doorpath.contributions.submission import submit_contribution
from doorpath.database import db, get_current_time
from doorpath.organizations.models import Organization

from ..district.generate import get_houses_by_address
from .businesses import BUSINESSES
from .directions import DemoDirections
from .homes import HOMES
from .payloads import build_address, build_payload
from .team import Team

ALL_DIRECTIONS = [*HOMES, *BUSINESSES]


def add_addresses(organization: Organization) -> dict[str, UUID]:
    """Add a draft for each house, and return the ids by street and house number."""
    houses = get_houses_by_address()
    building_ids = {name: uuid4() for name in houses}
    addresses = [build_address(house) for house in houses.values()]
    lock_addresses(organization.id)
    section_ids = index_streets(organization.id, addresses)
    rows = [
        {
            "id": building_id,
            "organization_id": organization.id,
            **build_address_columns(address, section_id, organization.country),
        }
        for building_id, address, section_id in zip(
            building_ids.values(), addresses, section_ids, strict=True
        )
    ]
    db.session.execute(insert(Building), rows)
    return building_ids


def propose_directions(
    team: Team, directions: DemoDirections, note: str | None = None
) -> Contribution:
    """Submit `directions` as the team's contributor."""
    building = db.session.get_one(Building, team.building_ids[directions.address])
    submission = DirectionsSubmission(
        type="edit" if building.version else "new_building",
        building_id=building.id,
        author_note=note,
        payload=build_payload(directions, building.id, team.photos),
    )
    return submit_contribution(team.contributor, submission)


def publish_directions(team: Team, directions: DemoDirections) -> Contribution:
    """Submit and approve `directions`, dated back to their last verification."""
    contribution = propose_directions(team, directions)
    approve_contribution(team.admin, contribution.id, expected_version=None)
    verified_at = get_current_time() - timedelta(days=directions.days_since_verification)
    contribution.created_at = contribution.reviewed_at = verified_at
    db.session.get_one(Building, contribution.building_id).last_verified_at = verified_at
    return contribution
