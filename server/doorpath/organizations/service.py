"""Creating and changing organizations."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import contains_eager

from doorpath.database import db
from doorpath.errors import ValidationFailedError
from doorpath.organizations.invitations import invite_users
from doorpath.organizations.models import (
    Membership,
    MembershipStatus,
    Organization,
    Role,
    UnlockPolicy,
)
from doorpath.organizations.schemas import NewOrganization, OrganizationChanges
from doorpath.organizations.time_zones import get_country_by_time_zone, get_country_names
from doorpath.photos.models import Photo, PhotoPurpose
from doorpath.realtime.events import emit_to_organization

NULLABLE_FIELDS = {"logo_photo_id", "monthly_quota"}

ACTIVE_MEMBERSHIPS_QUERY = (
    select(Membership)
    .join(Membership.organization)
    .options(contains_eager(Membership.organization))
    .where(Membership.user_id == bindparam("user_id"), Membership.status == MembershipStatus.ACTIVE)
    .order_by(Organization.name, Organization.id)
)


def create_organization(details: NewOrganization) -> Organization:
    """Add an organization and invite its first admin."""
    country = (details.country or get_country_by_time_zone().get(details.time_zone, "")).upper()
    if country not in get_country_names():
        raise ValidationFailedError("Give the country as a two-letter code such as FI")
    organization = Organization(
        name=details.name,
        default_lat=details.lat,
        default_lng=details.lng,
        time_zone=details.time_zone,
        country=country,
    )
    db.session.add(organization)
    db.session.flush()
    invite_users(organization.id, {details.admin_email}, Role.ADMIN)
    return organization


def update_organization(organization: Organization, changes: OrganizationChanges) -> None:
    if changes.country not in (None, organization.country):
        raise ValidationFailedError("The country can't be changed: addresses use its format")
    if changes.logo_photo_id is not None:
        check_logo(organization.id, changes.logo_photo_id)
    for name, value in changes.model_dump(exclude_unset=True).items():
        if value is not None or name in NULLABLE_FIELDS:
            setattr(organization, name, value)
    if organization.unlock_policy is UnlockPolicy.QUOTA and organization.monthly_quota is None:
        raise ValidationFailedError("Enter the number of unlocks per month")
    emit_to_organization(organization.id, "organization", organization.id)


def check_logo(organization_id: UUID, photo_id: UUID) -> None:
    # Every member can read the logo, so a building's photo must never become one.
    photo = db.session.get(Photo, photo_id, with_for_update={"read": True, "key_share": True})
    if not photo or photo.organization_id != organization_id or photo.purpose != PhotoPurpose.LOGO:
        raise ValidationFailedError("Upload the logo again")


def list_active_memberships(user_id: UUID) -> list[Membership]:
    return list(db.session.scalars(ACTIVE_MEMBERSHIPS_QUERY, {"user_id": user_id}))
