"""Signing in and out."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import bindparam, delete, update

from doorpath.auth.google import GoogleIdentity
from doorpath.auth.models import MAX_DISPLAY_NAME_LENGTH, User, UserSession
from doorpath.auth.tokens import SESSION_LIFETIME, start_session
from doorpath.auth.users import find_google_user, get_or_create_user
from doorpath.database import db, get_current_time
from doorpath.errors import ApiError
from doorpath.organizations.invitations import accept_invitations
from doorpath.realtime.events import disconnect_room
from doorpath.realtime.rooms import get_session_room

EXTEND_SESSION_STATEMENT = (
    update(UserSession)
    .where(
        UserSession.id == bindparam("session_id"), UserSession.expires_at < bindparam("due_before")
    )
    .values(expires_at=bindparam("new_expiry"))
)


class EmailVerificationRequiredError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "email_verification_required"
    message = "Confirm your email address with a code first"


def sign_in(user: User) -> str:
    """Accept the user's invitations and return a new session token."""
    user.last_signed_in_at = get_current_time()
    accept_invitations(user.id)
    return start_session(user.id)


def get_or_link_google_user(identity: GoogleIdentity) -> User:
    user = find_google_user(identity.subject)
    if user is not None:
        return user
    if not identity.is_email_authoritative:
        raise EmailVerificationRequiredError
    user = get_or_create_user(identity.email)
    # An address that Google reassigned belongs to a new subject, who must not inherit it unasked.
    if user.google_subject not in (None, identity.subject):
        raise EmailVerificationRequiredError
    link_google_identity(user, identity)
    return user


def link_google_identity(user: User, identity: GoogleIdentity) -> None:
    """Link `identity` to `user`, whose email is proven, if it is for that email and unlinked."""
    if identity.email != user.email or find_google_user(identity.subject) is not None:
        return
    user.google_subject = identity.subject
    if user.last_signed_in_at is None and identity.name:
        user.display_name = identity.name[:MAX_DISPLAY_NAME_LENGTH]


def extend_session(session_id: UUID) -> None:
    """Restart the session's lifetime, writing at most once a day."""
    expires_at = get_current_time() + SESSION_LIFETIME
    parameters = {
        "session_id": session_id,
        "new_expiry": expires_at,
        "due_before": expires_at - timedelta(days=1),
    }
    db.session.connection().execute(EXTEND_SESSION_STATEMENT, parameters)


def end_session(session_id: UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    disconnect_room(get_session_room(session_id))
