"""Two API processes, a socket process and two workers behave as one server."""

import json
from functools import partial
from types import SimpleNamespace

import pytest

from doorpath.auth.tokens import start_session
from doorpath.database import db
from doorpath.organizations.models import Membership, UnlockPolicy
from tests.factories import create_available_building, create_membership
from tests.helpers import count_rows, read_sign_in_code, run_concurrently, wait_until
from tests.stack import HttpClient, Stack

EVENT_TIMEOUT_SECONDS = 20


@pytest.fixture(scope="module")
def stack(migrated_app, settings, tmp_path_factory):
    with Stack(settings, tmp_path_factory.mktemp("logs")) as stack:
        servers = [stack.start_api(), stack.start_api(), stack.start_sockets()]
        stack.start_worker()
        stack.start_worker()
        *stack.api_urls, stack.socket_url = (server.wait_until_healthy().url for server in servers)
        yield stack


@pytest.fixture
def sign_in_member(stack, open_socket):
    """Return a function that gives a member a client of each API process and a socket."""

    def sign_in(membership):
        token = start_session(membership.user_id)
        db.session.commit()
        organization_id = str(membership.organization_id)
        auth = {"token": token, "organizationId": organization_id}
        return SimpleNamespace(
            auth=auth,
            apis=[HttpClient(url, token, organization_id) for url in stack.api_urls],
            open_socket=partial(open_socket, stack.socket_url, auth),
        )

    return sign_in


def change_color(admin_session):
    assert admin_session.apis[0].send("PATCH", "/organization", {"primaryColor": "#FF0000"}).ok


def receive_event(socket):
    return socket.events.get(timeout=EVENT_TIMEOUT_SECONDS)


def test_code_from_one_process_signs_in_on_the_other_and_is_not_logged(app, stack, inbox):
    first, second = map(HttpClient, stack.api_urls)
    first.send("POST", "/auth/email/request", {"email": "maria@example.com"})
    code = read_sign_in_code(wait_until(lambda: inbox, timeout_seconds=60)[0])

    response = second.send(
        "POST", "/auth/email/verify", {"email": "maria@example.com", "code": code}
    )

    logs = stack.read_logs()
    assert response.json()["token"] not in logs
    assert f"{code} is your" not in logs
    assert "maria@example.com" not in logs


def test_request_is_logged_as_json_with_its_id(stack):
    response = HttpClient(stack.api_urls[0]).send("GET", "/health?q=Private+street")

    request_id = response.headers["X-Request-Id"]
    [line] = [line for line in stack.read_logs().splitlines() if request_id in line]
    assert json.loads(line).items() >= {"path": "/health", "status": 204}.items()
    assert "Private" not in line


def test_quota_holds_across_processes(organization, courier, sign_in_member):
    organization.unlock_policy, organization.monthly_quota = UnlockPolicy.QUOTA, 2
    apis = sign_in_member(courier).apis
    buildings = [create_available_building(organization, house_number=str(n)) for n in range(1, 21)]

    responses = run_concurrently(
        [
            partial(apis[index % 2].send, "POST", f"/buildings/{building.id}/unlock")
            for index, building in enumerate(buildings)
        ]
    )

    assert sorted(response.status_code for response in responses) == [200] * 2 + [402] * 18


def test_rate_limit_holds_across_processes(app, stack, mail_server, inbox):
    apis = [HttpClient(url) for url in stack.api_urls]
    body = {"email": "limited@example.com"}

    responses = [apis[index % 2].send("POST", "/auth/email/request", body) for index in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
    wait_until(lambda: len(inbox) == 5, timeout_seconds=60)


def test_two_workers_send_each_invitation_once(admin, sign_in_member, inbox):
    apis = sign_in_member(admin).apis
    emails = [f"courier{index:02}@example.com" for index in range(20)]

    for api, half in zip(apis, (emails[:10], emails[10:]), strict=True):
        api.send("POST", "/organization/invitations", {"emails": half, "role": "courier"})

    is_unsent = Membership.invitation_due_at.is_not(None)
    wait_until(lambda: count_rows(Membership, is_unsent) == 0, timeout_seconds=60)
    assert sorted(message["To"] for message in inbox) == emails


def test_sign_out_ends_the_session_in_every_process(courier, sign_in_member):
    session = sign_in_member(courier)
    socket = session.open_socket()

    session.apis[0].send("POST", "/auth/signout")

    assert session.apis[1].send("GET", "/me").status_code == 401
    assert socket.disconnected.wait(EVENT_TIMEOUT_SECONDS)


def test_event_reaches_only_its_organization(
    organization, other_organization, courier, admin, sign_in_member
):
    other_admin = sign_in_member(create_membership(other_organization, "admin"))
    socket, other_socket = sign_in_member(courier).open_socket(), other_admin.open_socket()

    change_color(sign_in_member(admin))
    change_color(other_admin)

    assert receive_event(socket) == ("organization", {"id": str(organization.id)})
    assert receive_event(other_socket) == ("organization", {"id": str(other_organization.id)})


def test_socket_of_a_removed_member_receives_nothing(courier, contributor, admin, sign_in_member):
    removed_socket = sign_in_member(courier).open_socket()
    remaining_socket = sign_in_member(contributor).open_socket()
    admin_session = sign_in_member(admin)

    admin_session.apis[1].send("DELETE", f"/organization/members/{courier.user_id}")
    change_color(admin_session)

    assert receive_event(remaining_socket)[0] == "organization"
    assert removed_socket.disconnected.wait(EVENT_TIMEOUT_SECONDS)
    assert removed_socket.events.empty()


@pytest.mark.parametrize("auth", [None, {"token": "a.b.c"}, {"token": 1, "organizationId": 2}])
def test_socket_without_valid_credentials_is_refused(app, stack, open_socket, auth):
    assert open_socket(stack.socket_url, auth).refusal == "unauthorized"


def test_socket_for_another_organization_is_refused(
    stack, courier, other_organization, sign_in_member, open_socket
):
    auth = sign_in_member(courier).auth | {"organizationId": str(other_organization.id)}

    assert open_socket(stack.socket_url, auth).refusal == "membership_removed"
