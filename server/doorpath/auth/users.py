"""Finding and creating accounts by email address."""

from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from doorpath.auth.models import MAX_DISPLAY_NAME_LENGTH, User
from doorpath.database import db

IS_NOT_DELETED = User.deletion_requested_at.is_(None)


def get_default_display_name(email: str) -> str:
    return email.partition("@")[0][:MAX_DISPLAY_NAME_LENGTH]


def get_or_create_users(emails: Collection[str]) -> dict[str, User]:
    """Return the account of each normalized address, locked against a concurrent deletion."""
    if not emails:
        return {}
    statement = insert(User).values(
        # Sorted, so that concurrent transactions lock the rows in the same order.
        [
            {"email": email, "display_name": get_default_display_name(email)}
            for email in sorted(emails)
        ]
    )
    statement = statement.on_conflict_do_update(
        index_elements=[User.email], index_where=IS_NOT_DELETED, set_={"email": User.email}
    )
    return {user.email: user for user in db.session.scalars(statement.returning(User))}


def get_or_create_user(email: str) -> User:
    return get_or_create_users([email])[email]


def find_google_user(subject: str) -> User | None:
    return db.session.scalar(
        select(User).where(User.google_subject == subject).with_for_update(key_share=True)
    )
