"""Creates the demo organizations, and copies of them for end-to-end tests."""

from dataclasses import replace
from typing import Annotated
from uuid import uuid4

from pydantic import Field

from doorpath.database import db
from doorpath.organizations.models import Organization, UnlockPolicy
from doorpath.organizations.schemas import OrganizationName
from doorpath.schemas import RequestModel

from ..district.generate import COURIER_POSITION
from ..pictures.logos import Logo, LogoShape
from . import activity, people
from .buildings import ALL_DIRECTIONS, add_addresses, publish_directions
from .people import Person
from .photos import PhotoLibrary
from .team import Team, add_member, add_user


class OrganizationOptions(RequestModel):
    name: OrganizationName = "Swift Parcel"
    primary_color: Annotated[str, Field(pattern="^#[0-9A-Fa-f]{6}$")] = "#0B6E6E"
    monthly_quota: Annotated[int, Field(ge=0)] | None = None
    has_logo: bool = True
    logo_shape: LogoShape = "parcel"
    has_activity: bool = True


def _create_organization(options: OrganizationOptions, members: list[Person]) -> Team:
    """`members` starts with a courier, a contributor and an admin."""
    organization = Organization(
        name=options.name,
        primary_color=options.primary_color,
        default_lat=COURIER_POSITION.lat,
        default_lng=COURIER_POSITION.lng,
        unlock_policy=(
            UnlockPolicy.UNLIMITED if options.monthly_quota is None else UnlockPolicy.QUOTA
        ),
        monthly_quota=options.monthly_quota,
        time_zone="Europe/Berlin",
        country="DE",
    )
    db.session.add(organization)
    db.session.flush()
    courier, contributor, admin, *colleagues = (
        add_member(organization, person) for person in members
    )
    photos = PhotoLibrary(organization.id, contributor.user_id)
    team = Team(organization, courier, contributor, admin, photos, add_addresses(organization))

    for directions in ALL_DIRECTIONS:
        # These predate the members, so they are in nobody's "My contributions".
        publish_directions(team, directions).author_id = None
    if options.has_logo:
        logo_photo_id = photos.get_photo_id(Logo(options.logo_shape, options.primary_color))
        db.session.flush()
        organization.logo_photo_id = logo_photo_id
    if options.has_activity:
        activity.add_stop_list(team)
        activity.add_contributions(team, requester=colleagues[0])
        for colleague, unlock_count in zip(colleagues, (11, 7, 4), strict=False):
            activity.add_unlocks(team, colleague, unlock_count)
    return team


def create_demo_organizations() -> None:
    _create_organization(
        OrganizationOptions(monthly_quota=40),
        [
            people.COURIER,
            people.CONTRIBUTOR,
            people.ADMIN,
            *people.COLLEAGUES,
            people.MEMBER_OF_BOTH,
        ],
    )
    _create_organization(
        OrganizationOptions(
            name="Redleaf Grocers",
            primary_color="#C62828",
            monthly_quota=2,
            logo_shape="leaf",
            has_activity=False,
        ),
        [
            people.SECOND_COURIER,
            people.SECOND_CONTRIBUTOR,
            people.SECOND_ADMIN,
            people.MEMBER_OF_BOTH,
        ],
    )
    add_user(people.NON_MEMBER)


def create_test_organization(options: OrganizationOptions) -> Team:
    """Create an organization whose members belong to no other."""
    suffix = uuid4().hex[:6]
    members = [people.COURIER, people.CONTRIBUTOR, people.ADMIN]
    if options.has_activity:
        members += people.COLLEAGUES
    return _create_organization(
        options,
        [replace(person, email=person.email.replace("@", f".{suffix}@")) for person in members],
    )
