"""Which building a contribution is about."""

from uuid import UUID

from sqlalchemy import select

from doorpath.addresses.address import Address
from doorpath.addresses.identity import find_building
from doorpath.buildings.models import Building
from doorpath.contributions.models import Contribution, ContributionType
from doorpath.database import db
from doorpath.errors import NotFoundError


def get_building(organization_id: UUID, building_id: UUID) -> Building:
    building = db.session.scalar(
        select(Building).where(
            Building.id == building_id, Building.organization_id == organization_id
        )
    )
    if building is None:
        raise NotFoundError("This building no longer exists")
    return building


def find_target_building(contribution: Contribution, address: Address) -> Building | None:
    """Return the record that a proposal for `address` would replace, or None for a new one.

    A new building goes to the record that has its address, even one created after submission.
    """
    if contribution.type is ContributionType.NEW_BUILDING and (
        building := find_building(contribution.organization_id, address)
    ):
        return building
    if contribution.building_id is None:
        return None
    return get_building(contribution.organization_id, contribution.building_id)
