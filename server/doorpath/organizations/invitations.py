"""Invitations: memberships that become active when their email's owner signs in."""

from collections.abc import Collection
from contextlib import suppress
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from doorpath.auth.emails import normalize_email
from doorpath.auth.users import get_or_create_users
from doorpath.background import enqueue_after_commit
from doorpath.database import db, get_current_time
from doorpath.errors import ConflictError
from doorpath.organizations.models import Membership, MembershipStatus, Role
from doorpath.organizations.schemas import InvitationOutcome, InvitationResult
from doorpath.organizations.tasks import send_invitations
from doorpath.realtime.events import emit_to_admins

OUTCOME_BY_EXISTING_STATUS = {
    MembershipStatus.INVITED: InvitationOutcome.ALREADY_INVITED,
    MembershipStatus.ACTIVE: InvitationOutcome.ALREADY_MEMBER,
}

ACCEPT_STATEMENT = (
    update(Membership)
    .where(
        Membership.user_id == bindparam("invited_id"), Membership.status == MembershipStatus.INVITED
    )
    .values(status=MembershipStatus.ACTIVE, invitation_due_at=None)
    .returning(Membership.organization_id)
)


class AlreadyInvitedError(ConflictError):
    code = "already_invited"
    message = "This person is already invited"


class AlreadyMemberError(ConflictError):
    code = "already_member"
    message = "This person is already a member"


def invite_users(
    organization_id: UUID, emails: Collection[str], role: Role
) -> dict[str, InvitationOutcome]:
    """Invite normalized addresses. Current members and invitations stay as they are."""
    email_by_user_id = {user.id: email for email, user in get_or_create_users(emails).items()}
    existing_memberships = db.session.execute(
        select(Membership.user_id, Membership.status).where(
            Membership.organization_id == organization_id,
            Membership.user_id.in_(email_by_user_id),
            Membership.status != MembershipStatus.REMOVED,
        )
    )
    outcomes = dict.fromkeys(emails, InvitationOutcome.INVITED)
    for user_id, status in existing_memberships:
        outcomes[email_by_user_id.pop(user_id)] = OUTCOME_BY_EXISTING_STATUS[status]
    if email_by_user_id:
        add_invitations(organization_id, email_by_user_id.keys(), role)
    return outcomes


def add_invitations(organization_id: UUID, user_ids: Collection[UUID], role: Role) -> None:
    invitation = {
        "role": role,
        "status": MembershipStatus.INVITED,
        "invitation_due_at": get_current_time(),
    }
    rows = [{"organization_id": organization_id, "user_id": id_, **invitation} for id_ in user_ids]
    db.session.execute(
        insert(Membership)
        .values(rows)
        .on_conflict_do_update(constraint="pk_memberships", set_=invitation)
    )
    enqueue_after_commit(send_invitations)
    emit_to_admins(organization_id, "membership", organization_id)


def invite_user(organization_id: UUID, email: str, role: Role) -> None:
    outcome = invite_users(organization_id, {email}, role)[email]
    if outcome is InvitationOutcome.ALREADY_INVITED:
        raise AlreadyInvitedError
    if outcome is InvitationOutcome.ALREADY_MEMBER:
        raise AlreadyMemberError


def invite_pasted_emails(
    organization_id: UUID, texts: list[str], role: Role
) -> list[InvitationResult]:
    """Invite the valid addresses among `texts`, and return one result for each text."""
    email_by_text = {}
    for text in texts:
        with suppress(ValueError):
            email_by_text[text] = normalize_email(text)
    outcomes = invite_users(organization_id, set(email_by_text.values()), role)

    results = []
    for text in texts:
        email = email_by_text.get(text)
        outcome = outcomes[email] if email else InvitationOutcome.INVALID_EMAIL
        results.append(InvitationResult(email=text, outcome=outcome))
        if email and outcome is InvitationOutcome.INVITED:
            outcomes[email] = InvitationOutcome.ALREADY_INVITED
    return results


def resend_invitation(membership: Membership) -> None:
    if membership.status is not MembershipStatus.INVITED:
        raise AlreadyMemberError
    membership.invitation_due_at = get_current_time()
    enqueue_after_commit(send_invitations)


def accept_invitations(user_id: UUID) -> None:
    organization_ids = (
        db.session.connection().scalars(ACCEPT_STATEMENT, {"invited_id": user_id}).all()
    )
    for organization_id in organization_ids:
        emit_to_admins(organization_id, "membership", user_id)
