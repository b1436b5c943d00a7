"""Every route against every kind of caller."""

import re

import pytest
from pydantic.alias_generators import to_camel

from doorpath.organizations.models import MembershipStatus, Role
from doorpath.routing import Access, get_route_options
from tests.factories import create_membership
from tests.helpers import create_user_client, record_statements
from tests.sample_requests import ROUTES
from tests.scene import Scene

CALLERS = ("anonymous", "invited", "removed", "other admin", "courier", "contributor", "admin")
OK, NO_SESSION, NO_MEMBER, NO_ROLE = (
    "ok",
    "401 unauthorized",
    "403 membership_removed",
    "403 forbidden",
)
EXPECTED_OUTCOMES = {
    Access.PUBLIC: (OK, OK, OK, OK, OK, OK, OK),
    Access.SIGNED_IN: (NO_SESSION, OK, OK, OK, OK, OK, OK),
    Access.MEMBER: (NO_SESSION, NO_MEMBER, NO_MEMBER, NO_MEMBER, OK, OK, OK),
    Access.CONTRIBUTOR: (NO_SESSION, NO_MEMBER, NO_MEMBER, NO_MEMBER, NO_ROLE, OK, OK),
    Access.ADMIN: (NO_SESSION, NO_MEMBER, NO_MEMBER, NO_MEMBER, NO_ROLE, NO_ROLE, OK),
}


def get_options_by_operation_id(app):
    return {
        to_camel(view.__name__): get_route_options(view) for view in app.view_functions.values()
    }


def describe_outcome(response):
    return OK if response.status_code < 300 else f"{response.status_code} {response.json['code']}"


@pytest.fixture
def outsider_clients(anonymous_client, organization, other_organization):
    create_membership(other_organization, Role.ADMIN)
    memberships = {
        "invited": create_membership(organization, Role.ADMIN, status=MembershipStatus.INVITED),
        "removed": create_membership(organization, Role.ADMIN, status=MembershipStatus.REMOVED),
        "other admin": create_membership(other_organization, Role.ADMIN),
    }
    return {"anonymous": anonymous_client} | {
        caller: create_user_client(membership.user, organization)
        for caller, membership in memberships.items()
    }


def test_every_route_declares_its_expected_rule(app):
    options = get_options_by_operation_id(app)

    assert {name: option.access for name, option in options.items()} == {
        name: route.access for name, route in ROUTES.items()
    }


def test_route_without_a_rule_refuses_everyone(app, admin_client, monkeypatch):
    monkeypatch.setattr(get_options_by_operation_id(app)["getUser"], "access", None)

    assert admin_client.get("/me").status_code == 500


@pytest.mark.parametrize("operation_id", ROUTES)
def test_route_admits_only_its_callers(operation_id, outsider_clients, courier, contributor, admin):
    route = ROUTES[operation_id]
    scenes = {member.role.value: Scene(member) for member in (courier, contributor, admin)}
    outcomes = {}

    for caller in CALLERS:
        scene = scenes.get(caller, scenes["admin"])
        response = route.prepare(scene).send(outsider_clients.get(caller, scene.client))
        outcomes[caller] = describe_outcome(response)

    assert outcomes == dict(zip(CALLERS, EXPECTED_OUTCOMES[route.access], strict=True))


def test_read_only_routes_never_write(app, admin):
    scene = Scene(admin)
    options = get_options_by_operation_id(app)
    samples = [route.prepare(scene) for name, route in ROUTES.items() if options[name].is_read_only]

    with record_statements() as statements:
        for sample in samples:
            sample.send(scene.client)

    assert {statement.split()[0] for statement in statements} <= {"SELECT", "WITH"}
    assert not [sql for sql in statements if re.search(r"\b(INSERT|UPDATE|DELETE)\b", sql)]
