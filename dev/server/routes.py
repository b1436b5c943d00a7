"""Routes for the preview and the end-to-end tests. They need no authentication."""

from functools import cache
from typing import cast
from uuid import UUID

from flask import Response, current_app, json, request
from flask_openapi import APIBlueprint

from doorpath.auth import schemas as auth_schemas
from doorpath.auth.models import User
from doorpath.auth.service import sign_in
from doorpath.auth.users import get_or_create_user
from doorpath.database import db
from doorpath.organizations.schemas import Organization
from doorpath.routing import Access, requires
from doorpath.schemas import ResponseModel

from .demo.buildings import ALL_DIRECTIONS
from .demo.organizations import OrganizationOptions, create_test_organization
from .demo.people import TEST_LOGINS
from .district.generate import generate_geojson
from .google_sign_in import GOOGLE_ID_TOKEN
from .inbox import Inbox, MailMessage

blueprint = APIBlueprint("development", __name__, url_prefix="/dev", doc_ui=False)


class Login(ResponseModel):
    email: str
    description: str


class LoginList(ResponseModel):
    logins: list[Login]
    google_id_token: str


class MailList(ResponseModel):
    messages: list[MailMessage]


class CreatedOrganization(ResponseModel):
    organization: Organization
    users: dict[str, auth_schemas.Session]
    buildings: dict[str, UUID]


def _start_session(user: User) -> auth_schemas.Session:
    return auth_schemas.Session(token=sign_in(user), user=auth_schemas.User.model_validate(user))


@cache
def _serialize_district() -> str:
    return json.dumps(generate_geojson(), separators=(",", ":"))


@blueprint.get("/district.geojson")
@requires(Access.PUBLIC)
def get_district() -> Response:
    return Response(_serialize_district(), mimetype="application/geo+json")


@blueprint.get("/logins")
@requires(Access.PUBLIC)
def list_logins() -> LoginList:
    logins = [Login(email=person.email, description=text) for person, text in TEST_LOGINS.items()]
    return LoginList(logins=logins, google_id_token=GOOGLE_ID_TOKEN)


@blueprint.get("/mail")
@requires(Access.PUBLIC)
def list_mail() -> MailList:
    inbox = cast(Inbox, current_app.extensions["inbox"])
    return MailList(messages=inbox.list_messages(request.args.get("to")))


@blueprint.post("/sessions")
@requires(Access.PUBLIC)
def create_session(body: auth_schemas.CodeRequest) -> auth_schemas.Session:
    """Sign `email` in without a code."""
    session = _start_session(get_or_create_user(body.email))
    db.session.commit()
    return session


@blueprint.post("/organizations")
@requires(Access.PUBLIC)
def create_organization(body: OrganizationOptions) -> CreatedOrganization:
    """Create a copy of the demo organization, with a session for each role."""
    team = create_test_organization(body)
    result = CreatedOrganization(
        organization=Organization.model_validate(team.organization),
        users={
            member.role: _start_session(db.session.get_one(User, member.user_id))
            for member in (team.courier, team.contributor, team.admin)
        },
        buildings={item.address: team.building_ids[item.address] for item in ALL_DIRECTIONS},
    )
    db.session.commit()
    return result
