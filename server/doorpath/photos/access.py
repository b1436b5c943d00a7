"""Who may see a photo, as SQL conditions on `Photo`."""

from sqlalchemy import ColumnElement, and_, exists, or_

from doorpath.auth.identity import Member
from doorpath.buildings.models import Marker, Step, Unlock
from doorpath.contributions.models import Contribution, ContributionPhoto, ContributionStatus
from doorpath.database import get_current_time
from doorpath.organizations.models import Organization
from doorpath.photos.models import Photo

PHOTO_HOLDERS: tuple[type[Marker], type[Step]] = (Marker, Step)

IS_CURRENT_LOGO = exists().where(
    Organization.id == Photo.organization_id, Organization.logo_photo_id == Photo.id
)
IS_IN_BUILDING = or_(*(exists().where(model.photo_id == Photo.id) for model in PHOTO_HOLDERS))
IS_IN_CONTRIBUTION = exists().where(ContributionPhoto.photo_id == Photo.id)
IS_REFERENCED = or_(IS_CURRENT_LOGO, IS_IN_BUILDING, IS_IN_CONTRIBUTION)


def build_is_readable(member: Member) -> ColumnElement[bool]:
    is_in_organization = Photo.organization_id == member.organization_id
    if member.is_admin:
        return is_in_organization
    if member.is_contributor:
        return and_(is_in_organization, _build_contributor_rule(member))
    return and_(is_in_organization, _build_courier_rule(member))


def _build_contributor_rule(member: Member) -> ColumnElement[bool]:
    """Allow everything but other contributors' unapproved work."""
    is_in_own_or_approved_contribution = IS_IN_CONTRIBUTION.where(
        Contribution.id == ContributionPhoto.contribution_id,
        or_(
            Contribution.author_id == member.user_id,
            Contribution.status == ContributionStatus.APPROVED,
        ),
    )
    return or_(
        Photo.uploaded_by == member.user_id,
        IS_CURRENT_LOGO,
        IS_IN_BUILDING,
        is_in_own_or_approved_contribution,
    )


def _build_courier_rule(member: Member) -> ColumnElement[bool]:
    """Allow the logo, and the photos of buildings that have a valid unlock."""
    is_in_unlocked_building = (
        exists().where(
            model.photo_id == Photo.id,
            Unlock.building_id == model.building_id,
            Unlock.user_id == member.user_id,
            Unlock.expires_at > get_current_time(),
        )
        for model in PHOTO_HOLDERS
    )
    return or_(IS_CURRENT_LOGO, *is_in_unlocked_building)
