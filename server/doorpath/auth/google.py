"""Verification of Google ID tokens."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from http import HTTPStatus

from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token
from pydantic import BaseModel
from requests import Session

from doorpath.auth.emails import Email
from doorpath.errors import ApiError, ServiceUnavailableError

CERTIFICATE_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 10


class InvalidGoogleTokenError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "invalid_google_token"
    message = "Google sign-in didn't work. Try again, or use your email."


class GoogleClaims(BaseModel):
    sub: str
    email: Email
    email_verified: bool = False
    hd: str | None = None
    name: str | None = None


@dataclass(frozen=True)
class GoogleIdentity:
    subject: str
    email: str
    name: str | None
    # True when Google hosts the mailbox, so that the account proves who owns `email`.
    is_email_authoritative: bool


GoogleTokenVerifier = Callable[[str], GoogleIdentity]


def create_google_token_verifier(
    client_ids: list[str], send_request: Callable[..., object] | None = None
) -> GoogleTokenVerifier:
    """Create a verifier of tokens issued to `client_ids`; `send_request` fetches certificates."""
    send_request = send_request or partial(
        Request(CacheControl(Session())), timeout=CERTIFICATE_TIMEOUT_SECONDS
    )

    def verify_google_token(token: str) -> GoogleIdentity:
        if not client_ids:
            raise InvalidGoogleTokenError("Google sign-in isn't set up. Use your email.")
        # The library's messages can contain the token, so they are not chained.
        try:
            payload = verify_oauth2_token(  # type: ignore[no-untyped-call]
                token, send_request, audience=client_ids, clock_skew_in_seconds=CLOCK_SKEW_SECONDS
            )
            claims = GoogleClaims.model_validate(payload)
        except TransportError:
            raise ServiceUnavailableError("Google can't be reached. Use your email.") from None
        except (GoogleAuthError, TypeError, ValueError):
            raise InvalidGoogleTokenError from None
        is_hosted = claims.email.endswith("@gmail.com") or bool(claims.hd)
        return GoogleIdentity(
            subject=claims.sub,
            email=claims.email,
            name=claims.name,
            is_email_authoritative=is_hosted and claims.email_verified,
        )

    return verify_google_token
