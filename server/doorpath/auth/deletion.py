"""Account deletion: access ends with the request, and a task erases the data."""

from uuid import UUID

from sqlalchemy import delete

from doorpath.auth.models import SignInCode, User, UserSession
from doorpath.contributions.erasure import erase_author_data
from doorpath.database import db, get_current_time
from doorpath.organizations.members import leave_all_organizations
from doorpath.photos.service import delete_unreferenced_uploads


def request_account_deletion(user_id: UUID) -> None:
    leave_all_organizations(user_id)
    user = db.session.get_one(User, user_id)
    user.deletion_requested_at = get_current_time()
    user.google_subject = None
    db.session.execute(delete(UserSession).where(UserSession.user_id == user_id))
    db.session.execute(delete(SignInCode).where(SignInCode.email == user.email))


def erase_account(user: User) -> None:
    """Delete the user. Memberships, unlocks and lists cascade; approved data loses its author."""
    erase_author_data(user.id)
    delete_unreferenced_uploads(user.id)
    db.session.delete(user)
