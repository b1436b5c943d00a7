"""Session tokens: JSON Web Tokens that name a `UserSession` row, which holds the expiry."""

from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt

from doorpath.auth.models import UserSession
from doorpath.config import get_settings
from doorpath.database import db, get_current_time

ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=90)


def create_signing_key(secret: str) -> jwt.Key:
    return jwt.Key.from_secret(secret.encode(), ALGORITHM)


def start_session(user_id: UUID) -> str:
    """Add a session for `user_id` and return its token."""
    session = UserSession(user_id=user_id, expires_at=get_current_time() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    key = create_signing_key(get_settings().secret_key.get_secret_value())
    return jwt.encode({"sub": str(user_id), "jti": str(session.id)}, key, ALGORITHM)


# A signature stays valid, and only valid tokens are cached. Revocation is checked in the row.
@lru_cache(maxsize=10_000)
def verify_token(token: str, secret: str) -> UUID:
    claims = jwt.decode(
        token, create_signing_key(secret), [ALGORITHM], options={"require": ["jti"]}
    )
    return UUID(claims["jti"])


def decode_session_id(token: str) -> UUID | None:
    """Return the session id in `token`, or None if this server did not sign it."""
    try:
        return verify_token(token, get_settings().secret_key.get_secret_value())
    except (jwt.InvalidTokenError, ValueError):
        return None
