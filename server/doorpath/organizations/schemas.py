from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from doorpath.auth.emails import MAX_EMAIL_LENGTH, Email
from doorpath.organizations.models import MAX_NAME_LENGTH, MembershipStatus, Role, UnlockPolicy
from doorpath.organizations.time_zones import validate_time_zone
from doorpath.schemas import Latitude, Longitude, QueryModel, RequestModel, ResponseModel

MAX_MONTHLY_QUOTA = 100_000
MAX_INVITATION_COUNT = 200

OrganizationName = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]


class Organization(ResponseModel):
    id: UUID
    name: str
    logo_photo_id: UUID | None
    primary_color: str
    default_lat: float
    default_lng: float
    unlock_policy: UnlockPolicy
    monthly_quota: int | None
    time_zone: str
    country: str


class NewOrganization(RequestModel):
    name: OrganizationName
    admin_email: Email
    time_zone: TimeZoneName
    lat: Latitude
    lng: Longitude
    country: str | None = None


class OrganizationChanges(RequestModel):
    """An absent field stays unchanged. Null clears `logoPhotoId` and `monthlyQuota`."""

    name: OrganizationName | None = None
    logo_photo_id: UUID | None = None
    primary_color: str | None = Field(default=None, pattern="^#[0-9A-Fa-f]{6}$")
    default_lat: Latitude | None = None
    default_lng: Longitude | None = None
    unlock_policy: UnlockPolicy | None = None
    monthly_quota: int | None = Field(default=None, ge=0, le=MAX_MONTHLY_QUOTA)
    time_zone: TimeZoneName | None = None
    country: str | None = Field(default=None, description="Accepted only if it is unchanged.")


class Membership(ResponseModel):
    organization: Organization
    role: Role


class MembershipList(ResponseModel):
    memberships: list[Membership]


class TimeZone(ResponseModel):
    name: str
    country_name: str
    utc_offset_minutes: int


class TimeZoneList(ResponseModel):
    time_zones: list[TimeZone]


class Member(ResponseModel):
    user_id: UUID
    email: str
    display_name: str | None = Field(description="Null until the invitation is accepted.")
    role: Role
    status: MembershipStatus
    unlocks_this_month: int


class MemberQuery(QueryModel):
    q: str = Field(default="", max_length=MAX_EMAIL_LENGTH, description="Part of a name or email.")
    status: MembershipStatus | None = Field(default=None, description="`invited` or `active`.")
    cursor: str = Field(default="", max_length=MAX_EMAIL_LENGTH)
    limit: int = Field(default=50, ge=1, le=200)


class MemberPage(ResponseModel):
    members: list[Member]
    next_cursor: str | None


class NewMember(RequestModel):
    email: Email
    role: Role


class MemberChanges(RequestModel):
    role: Role


class NewInvitations(RequestModel):
    emails: list[Annotated[str, Field(max_length=1000)]] = Field(
        min_length=1, max_length=MAX_INVITATION_COUNT
    )
    role: Role


class InvitationOutcome(StrEnum):
    INVITED = "invited"
    ALREADY_INVITED = "already_invited"
    ALREADY_MEMBER = "already_member"
    INVALID_EMAIL = "invalid_email"


class InvitationResult(ResponseModel):
    email: str = Field(description="The address as it was sent.")
    outcome: InvitationOutcome


class InvitationResultList(ResponseModel):
    results: list[InvitationResult]
