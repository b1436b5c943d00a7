"""Mail and live updates resume unaided after their services fail."""

import signal

import pytest

from doorpath.organizations.models import Membership
from tests.factories import create_available_building
from tests.helpers import count_rows, read_sign_in_code, wait_until
from tests.stack import HttpClient, SocketClient

pytestmark = pytest.mark.faults

RECOVERY_TIMEOUT_SECONDS = 150
EMAIL = "maria@example.com"


@pytest.fixture
def worker(stack):
    stack.start_beat()
    worker = stack.start_worker()
    wait_until(lambda: "[queues]" in worker.log_path.read_text(), timeout_seconds=120)
    return worker


def invite(client, emails):
    return client.send("POST", "/organization/invitations", {"emails": emails, "role": "courier"})


def request_code(client):
    return client.send("POST", "/auth/email/request", {"email": EMAIL})


def verify_code(client, code):
    return client.send("POST", "/auth/email/verify", {"email": EMAIL, "code": code})


def wait_until_invitations_are_sent():
    is_unsent = Membership.invitation_due_at.is_not(None)
    wait_until(lambda: count_rows(Membership, is_unsent) == 0, RECOVERY_TIMEOUT_SECONDS)


def test_worker_is_killed_mid_task(worker, admin, connect, inbox):
    emails = [f"courier{index}@example.com" for index in range(200)]
    invite(connect(admin), emails)
    wait_until(lambda: inbox)

    worker.kill()
    assert len(inbox) < len(emails)
    worker.start()

    wait_until_invitations_are_sent()
    # SMTP has no transactions: the message that was in flight can arrive twice, with one id.
    recipient_by_message_id = {message["Message-ID"]: message["To"] for message in inbox}
    assert sorted(recipient_by_message_id.values()) == sorted(emails)
    assert len(inbox) <= len(emails) + 1


def test_smtp_stops_and_returns(worker, admin, connect, mail_server, inbox):
    client = connect(admin)
    mail_server.stop()
    assert invite(client, ["invited@example.com"]).ok
    assert request_code(client).ok
    wait_until(lambda: "ConnectionRefusedError" in worker.log_path.read_text())

    mail_server.start()

    wait_until_invitations_are_sent()
    [code_message] = wait_until(lambda: mail_server.find_messages(EMAIL))
    assert verify_code(client, read_sign_in_code(code_message)).ok
    assert len(inbox) == 2


def test_worker_survives_a_postgres_restart(worker, api, postgres, inbox):
    client = HttpClient(api.url)
    request_code(client)
    wait_until(lambda: len(inbox) == 1)

    postgres.kill()
    postgres.start()

    assert request_code(client).ok
    assert wait_until(lambda: len(inbox) == 2)


@pytest.mark.parametrize(
    "signal_number", [signal.SIGKILL, signal.SIGSTOP], ids=["killed", "frozen"]
)
def test_couriers_work_without_redis(organization, courier, connect, redis, signal_number):
    client = connect(courier)
    building = create_available_building(organization)
    path = f"/lists/{client.send('POST', '/lists', {'name': 'Round'}).json()['id']}"
    client.send("POST", f"{path}/stops", {"stops": [{"text": "Mannerheimintie 5"}]})
    stop_id = client.send("GET", path).json()["stops"][0]["id"]

    redis.send_signal(signal_number)

    results = client.send("GET", "/buildings/search?q=Mannerheimintie 5").json()["results"]
    assert results[0]["availability"] == "available"
    assert client.send("POST", f"/buildings/{building.id}/unlock").json()["directions"]
    assert client.send("PUT", f"{path}/status", {"stopIds": [stop_id], "status": "done"}).ok
    assert client.send("GET", "/ready").json() == {"isRedisAvailable": False}
    assert request_code(client).status_code == 503


def test_code_attempts_stay_limited_without_redis(worker, api, redis, inbox):
    client = HttpClient(api.url)
    request_code(client)
    code = read_sign_in_code(wait_until(lambda: inbox)[0])
    wrong_code = f"{(int(code) + 1) % 1_000_000:06}"

    redis.kill()

    statuses = [verify_code(client, guess).status_code for guess in [wrong_code] * 5 + [code]]
    assert statuses == [400] * 6


def test_mail_and_sockets_recover_from_a_redis_restart(
    stack, worker, organization, admin, courier, connect, redis, inbox, clean_up
):
    admin_client, courier_client = connect(admin), connect(courier)
    socket_url = stack.start_sockets().wait_until_healthy().url
    admin_socket, courier_socket = (
        SocketClient().connect(socket_url, client.socket_auth)
        for client in (admin_client, courier_client)
    )
    clean_up(admin_socket.close)

    redis.kill()
    assert invite(admin_client, [EMAIL]).ok
    assert admin_client.send("DELETE", f"/organization/members/{courier.user_id}").ok
    assert courier_socket.disconnected.wait(RECOVERY_TIMEOUT_SECONDS)
    redis.start()

    def is_event_delivered():
        admin_client.send("PATCH", "/organization", {"primaryColor": "#FF0000"})
        return not admin_socket.events.empty()

    wait_until_invitations_are_sent()
    assert [message["To"] for message in inbox] == [EMAIL]
    assert wait_until(is_event_delivered, RECOVERY_TIMEOUT_SECONDS)
    assert request_code(admin_client).ok
