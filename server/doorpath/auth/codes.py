"""One-time sign-in codes.

A request only records that a code is due. The mail task draws the code, so it reaches neither
the broker nor a log, and PostgreSQL holds only its keyed hash.
"""

import hmac
import secrets
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import delete, select

from doorpath.auth.models import SignInCode
from doorpath.config import get_settings
from doorpath.database import db, get_current_time
from doorpath.errors import ApiError

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


class InvalidCodeError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "invalid_code"
    message = "That code is wrong or has expired"


def hash_code(sign_in_code: SignInCode, code: str) -> str:
    key = get_settings().secret_key.get_secret_value()
    return hmac.digest(key.encode(), f"{sign_in_code.id}:{code}".encode(), "sha256").hex()


def add_code_request(email: str) -> SignInCode:
    expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    sign_in_code = SignInCode(email=email, expires_at=expires_at)
    db.session.add(sign_in_code)
    return sign_in_code


def draw_code(sign_in_code: SignInCode) -> str:
    code = f"{secrets.randbelow(1_000_000):06}"
    sign_in_code.code_hash = hash_code(sign_in_code, code)
    return code


def redeem_code(email: str, code: str) -> bool:
    """Use up the latest code of `email` if `code` matches it, and count the attempt if not.

    The caller must commit in both cases.
    """
    latest = db.session.scalar(
        select(SignInCode)
        .where(SignInCode.email == email, SignInCode.expires_at > get_current_time())
        .order_by(SignInCode.created_at.desc())
        .limit(1)
        .with_for_update()
    )
    if latest is None or latest.code_hash is None or latest.attempt_count >= MAX_ATTEMPT_COUNT:
        return False
    if not hmac.compare_digest(latest.code_hash, hash_code(latest, code)):
        latest.attempt_count += 1
        return False
    db.session.execute(delete(SignInCode).where(SignInCode.email == email))
    return True
