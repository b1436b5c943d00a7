"""Who is calling: the session and the membership, loaded in one query."""

from dataclasses import dataclass
from uuid import UUID

from flask import Request
from sqlalchemy import and_, bindparam, select

from doorpath.auth.models import UserSession
from doorpath.auth.tokens import decode_session_id
from doorpath.database import db, get_current_time
from doorpath.organizations.models import Membership, MembershipStatus, Organization, Role

ORGANIZATION_HEADER = "X-Organization-Id"


@dataclass(frozen=True)
class Member:
    """An active membership, with the organization's fields that address lookups need."""

    user_id: UUID
    organization_id: UUID
    role: Role
    country: str
    default_lat: float
    default_lng: float

    @property
    def is_admin(self) -> bool:
        return self.role is Role.ADMIN

    @property
    def is_contributor(self) -> bool:
        """Whether the role is contributor or above, which reads directions without an unlock."""
        return self.role is not Role.COURIER


@dataclass(frozen=True)
class Identity:
    """Flask-Login's user object. `member` is None without an active membership."""

    user_id: UUID
    session_id: UUID
    member: Member | None
    is_authenticated: bool = True


IDENTITY_QUERY = (
    select(
        UserSession.user_id,
        Organization.id,
        Membership.role,
        Organization.country,
        Organization.default_lat,
        Organization.default_lng,
    )
    .select_from(UserSession)
    .outerjoin(
        Membership,
        and_(
            Membership.user_id == UserSession.user_id,
            Membership.organization_id == bindparam("organization_id"),
            Membership.status == MembershipStatus.ACTIVE,
        ),
    )
    .outerjoin(Organization, Organization.id == Membership.organization_id)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"))
)


def load_identity(token: str, organization_id: UUID | None) -> Identity | None:
    """Return the identity of `token`, or None if it is invalid, revoked or expired."""
    session_id = decode_session_id(token)
    if session_id is None:
        return None
    parameters = {
        "session_id": session_id,
        "organization_id": organization_id,
        "now": get_current_time(),
    }
    row = db.session.connection().execute(IDENTITY_QUERY, parameters).first()
    if row is None:
        return None
    return Identity(row.user_id, session_id, member=Member(*row) if row.role else None)


def parse_organization_id(request: Request) -> UUID | None:
    return request.headers.get(ORGANIZATION_HEADER, type=UUID)


def load_request_identity(request: Request) -> Identity | None:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    return load_identity(authorization.token, parse_organization_id(request))
