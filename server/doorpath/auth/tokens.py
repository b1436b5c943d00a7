"""Session tokens: JSON Web Tokens that name a `UserSession` row, which holds the expiry."""

from datetime import timedelta
from uuid import UUID

import jwt

from doorpath.auth.models import UserSession
from doorpath.config import get_settings
from doorpath.database import db, get_current_time

ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=90)


def get_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(get_settings().secret_key.get_secret_value().encode(), ALGORITHM)


def start_session(user_id: UUID) -> str:
    """Add a session for `user_id` and return its token."""
    session = UserSession(user_id=user_id, expires_at=get_current_time() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    return jwt.encode({"sub": str(user_id), "jti": str(session.id)}, get_signing_key(), ALGORITHM)


def decode_session_id(token: str) -> UUID | None:
    """Return the session id in `token`, or None if this server did not sign it."""
    try:
        claims = jwt.decode(token, get_signing_key(), [ALGORITHM], options={"require": ["jti"]})
        return UUID(claims["jti"])
    except (jwt.InvalidTokenError, ValueError):
        return None
