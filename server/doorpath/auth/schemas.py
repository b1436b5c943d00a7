from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from doorpath.auth.emails import Email
from doorpath.auth.models import MAX_DISPLAY_NAME_LENGTH, NavigationApp, Units
from doorpath.schemas import RequestModel, ResponseModel

GoogleIdToken = Annotated[str, Field(min_length=1, max_length=4096)]


class CodeRequest(RequestModel):
    email: Email


class CodeVerification(RequestModel):
    email: Email
    code: str = Field(pattern="^[0-9]{6}$")
    google_id_token: GoogleIdToken | None = Field(
        default=None,
        description="After `email_verification_required`: the Google identity to link.",
    )


class GoogleCredentials(RequestModel):
    id_token: GoogleIdToken


class User(ResponseModel):
    id: UUID
    email: str
    display_name: str
    preferred_nav_app: NavigationApp
    units: Units
    created_at: datetime


class UserChanges(RequestModel):
    """An absent or null field stays unchanged."""

    display_name: str | None = Field(default=None, min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)
    preferred_nav_app: NavigationApp | None = None
    units: Units | None = None


class Session(ResponseModel):
    token: str
    user: User
