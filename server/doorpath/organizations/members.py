"""Changing and ending memberships.

Every change locks the organization's row first, so that concurrent changes cannot leave it
without an admin.
"""

from uuid import UUID

from sqlalchemy import exists, select

from doorpath.auth.identity import Member
from doorpath.database import db
from doorpath.errors import ConflictError, ForbiddenError, MembershipRemovedError, NotFoundError
from doorpath.organizations.models import Membership, MembershipStatus, Organization, Role
from doorpath.realtime.events import disconnect_room, emit_to_admins
from doorpath.realtime.rooms import get_member_room


class LastAdminError(ConflictError):
    code = "last_admin"


def lock_organization(admin: Member) -> Organization:
    """Lock the organization, and check that `admin` was not demoted while waiting for it."""
    organization = db.session.get_one(
        Organization, admin.organization_id, with_for_update={"key_share": True}
    )
    membership = db.session.get(Membership, (admin.organization_id, admin.user_id))
    if membership is None or membership.status is not MembershipStatus.ACTIVE:
        raise MembershipRemovedError
    if membership.role is not Role.ADMIN:
        raise ForbiddenError
    return organization


def lock_membership(admin: Member, user_id: UUID) -> Membership:
    """Lock the organization and return the user's invited or active membership."""
    lock_organization(admin)
    membership = db.session.get(
        Membership, (admin.organization_id, user_id), with_for_update={"key_share": True}
    )
    if membership is None or membership.status is MembershipStatus.REMOVED:
        raise NotFoundError("This person is no longer a member")
    return membership


def check_not_last_admin(membership: Membership) -> None:
    if membership.role is not Role.ADMIN or membership.status is not MembershipStatus.ACTIVE:
        return
    has_other_admin = exists().where(
        Membership.organization_id == membership.organization_id,
        Membership.user_id != membership.user_id,
        Membership.role == Role.ADMIN,
        Membership.status == MembershipStatus.ACTIVE,
    )
    if not db.session.scalar(select(has_other_admin)):
        raise LastAdminError(
            f"{membership.organization.name} needs an admin. Make someone else an admin first."
        )


def set_role(membership: Membership, role: Role) -> None:
    if role is not Role.ADMIN:
        check_not_last_admin(membership)
    membership.role = role
    user_id = membership.user_id
    emit_to_admins(membership.organization_id, "membership", user_id, also_to=user_id)


def end_membership(membership: Membership) -> None:
    check_not_last_admin(membership)
    membership.status = MembershipStatus.REMOVED
    membership.invitation_due_at = None
    disconnect_room(get_member_room(membership.organization_id, membership.user_id))
    emit_to_admins(membership.organization_id, "membership", membership.user_id)


def leave_all_organizations(user_id: UUID) -> None:
    is_current = (Membership.user_id == user_id) & (Membership.status != MembershipStatus.REMOVED)
    db.session.execute(
        select(Organization.id)
        .where(Organization.id.in_(select(Membership.organization_id).where(is_current)))
        .order_by(Organization.id)
        .with_for_update(key_share=True)
    )
    for membership in db.session.scalars(select(Membership).where(is_current)).all():
        end_membership(membership)
