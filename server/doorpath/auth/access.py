"""Enforcement of the access rule that each route declares with `routing.requires`."""

from flask import request
from flask_login import current_user

from doorpath.auth.identity import ORGANIZATION_HEADER, Identity, Member, parse_organization_id
from doorpath.errors import (
    ForbiddenError,
    MembershipRemovedError,
    UnauthorizedError,
    ValidationFailedError,
)
from doorpath.organizations.models import Role
from doorpath.routing import Access, get_current_route_options

ROLES_BY_ACCESS = {
    Access.MEMBER: {Role.COURIER, Role.CONTRIBUTOR, Role.ADMIN},
    Access.CONTRIBUTOR: {Role.CONTRIBUTOR, Role.ADMIN},
    Access.ADMIN: {Role.ADMIN},
}


def get_current_identity() -> Identity:
    identity = current_user._get_current_object()
    if not isinstance(identity, Identity):
        raise UnauthorizedError
    return identity


def get_current_member() -> Member:
    member = get_current_identity().member
    if member is not None:
        return member
    # The app erases its data on `membership_removed`, so a malformed header gets another code.
    if parse_organization_id(request) is None:
        raise ValidationFailedError(f"The {ORGANIZATION_HEADER} header must be a UUID")
    raise MembershipRemovedError


def enforce_access_rule() -> None:
    options = get_current_route_options()
    if options is None or options.access is Access.PUBLIC:
        return
    if options.access is None:
        raise RuntimeError(f"Route {request.endpoint} declares no access rule")
    if options.access is Access.SIGNED_IN:
        get_current_identity()
    elif get_current_member().role not in ROLES_BY_ACCESS[options.access]:
        raise ForbiddenError
