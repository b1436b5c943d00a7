"""Who may see a photo, as SQL conditions on `Photo`."""

from sqlalchemy import and_, bindparam, exists, or_

from doorpath.buildings.models import Marker, Step, Unlock
from doorpath.contributions.models import Contribution, ContributionPhoto, ContributionStatus
from doorpath.organizations.models import Organization, Role
from doorpath.photos.models import Photo

PHOTO_HOLDERS: tuple[type[Marker], type[Step]] = (Marker, Step)

IS_CURRENT_LOGO = exists().where(
    Organization.id == Photo.organization_id, Organization.logo_photo_id == Photo.id
)
IS_IN_BUILDING = or_(*(exists().where(model.photo_id == Photo.id) for model in PHOTO_HOLDERS))
IS_IN_CONTRIBUTION = exists().where(ContributionPhoto.photo_id == Photo.id)
IS_REFERENCED = or_(IS_CURRENT_LOGO, IS_IN_BUILDING, IS_IN_CONTRIBUTION)

IS_IN_ORGANIZATION = Photo.organization_id == bindparam("organization_id")
IS_OWN_UPLOAD = Photo.uploaded_by == bindparam("user_id")
IS_IN_OWN_OR_APPROVED_CONTRIBUTION = IS_IN_CONTRIBUTION.where(
    Contribution.id == ContributionPhoto.contribution_id,
    or_(
        Contribution.author_id == bindparam("user_id"),
        Contribution.status == ContributionStatus.APPROVED,
    ),
)
IS_IN_UNLOCKED_BUILDING = or_(
    *(
        exists().where(
            model.photo_id == Photo.id,
            Unlock.building_id == model.building_id,
            Unlock.user_id == bindparam("user_id"),
            Unlock.expires_at > bindparam("now"),
        )
        for model in PHOTO_HOLDERS
    )
)

# These take the parameters of `build_member_parameters`.
IS_READABLE_BY_ROLE = {
    Role.ADMIN: IS_IN_ORGANIZATION,
    Role.CONTRIBUTOR: and_(
        IS_IN_ORGANIZATION,
        or_(IS_OWN_UPLOAD, IS_CURRENT_LOGO, IS_IN_BUILDING, IS_IN_OWN_OR_APPROVED_CONTRIBUTION),
    ),
    Role.COURIER: and_(IS_IN_ORGANIZATION, or_(IS_CURRENT_LOGO, IS_IN_UNLOCKED_BUILDING)),
}
