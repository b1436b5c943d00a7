"""A demo organization with one member of each role."""

from dataclasses import dataclass
from uuid import UUID

from doorpath.auth.identity import Member
from doorpath.auth.models import User
from doorpath.auth.users import get_or_create_user
from doorpath.database import db, get_current_time
from doorpath.organizations.models import Membership, MembershipStatus, Organization

from .people import Person
from .photos import PhotoLibrary


@dataclass(frozen=True)
class Team:
    organization: Organization
    courier: Member
    contributor: Member
    admin: Member
    photos: PhotoLibrary
    # By street and house number.
    building_ids: dict[str, UUID]


def add_user(person: Person) -> User:
    user = get_or_create_user(person.email)
    user.display_name = person.display_name
    if person.status is MembershipStatus.ACTIVE:
        user.last_signed_in_at = get_current_time()
    return user


def add_member(organization: Organization, person: Person) -> Member:
    user = add_user(person)
    db.session.add(
        Membership(
            organization_id=organization.id, user_id=user.id, role=person.role, status=person.status
        )
    )
    return Member(
        user_id=user.id,
        organization_id=organization.id,
        role=person.role,
        country=organization.country,
        default_lat=organization.default_lat,
        default_lng=organization.default_lng,
    )
