"""Rate limits. Each function counts the current request, and raises 429 past the limit.

Flask-Limiter shares a limit between threads, so the values of one request travel in `g`.
"""

from uuid import UUID

from flask import g
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from doorpath.config import get_settings

limiter = Limiter(get_remote_address)

SIGN_IN_LIMIT = limiter.limit(lambda: get_settings().sign_in_limit_per_ip)
CODE_REQUEST_LIMIT = limiter.limit(
    lambda: get_settings().code_request_limit_per_email, key_func=lambda: g.limited_email
)
INVITATION_LIMIT = limiter.shared_limit(
    lambda: get_settings().invitation_limit_per_organization,
    scope="invitations",
    key_func=lambda: str(g.limited_organization_id),
    cost=lambda: g.invitation_mail_count,
)


def limit_sign_in_requests() -> None:
    with SIGN_IN_LIMIT:
        pass


def limit_code_requests(email: str) -> None:
    g.limited_email = email
    with CODE_REQUEST_LIMIT:
        pass


def limit_invitation_mails(organization_id: UUID, mail_count: int) -> None:
    g.limited_organization_id, g.invitation_mail_count = organization_id, mail_count
    with INVITATION_LIMIT:
        pass
