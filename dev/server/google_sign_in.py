"""A stand-in for Google's token verification."""

from doorpath.auth.google import GoogleIdentity, InvalidGoogleTokenError

from .demo.people import COURIER

GOOGLE_ID_TOKEN = "dev-google-token"


def verify_fixed_token(token: str) -> GoogleIdentity:
    """Accept only GOOGLE_ID_TOKEN, as the demo courier."""
    if token != GOOGLE_ID_TOKEN:
        raise InvalidGoogleTokenError
    return GoogleIdentity(
        subject="demo-courier",
        email=COURIER.email,
        name=COURIER.display_name,
        is_email_authoritative=True,
    )
