from datetime import timedelta
from functools import partial

import pytest
import time_machine
from kombu.exceptions import OperationalError
from sqlalchemy import select

from doorpath.auth.models import SignInCode, User
from doorpath.auth.tasks import send_sign_in_codes
from doorpath.database import db, get_current_time
from tests.helpers import count_rows, read_sign_in_code, run_concurrently, sign_in

EMAIL = "maria@example.com"


@pytest.fixture
def request_code(anonymous_client):
    return lambda email=EMAIL: anonymous_client.post("/auth/email/request", json={"email": email})


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code, email=EMAIL: anonymous_client.post(
        "/auth/email/verify", json={"email": email, "code": code}
    )


@pytest.fixture
def code(request_code, inbox):
    request_code()
    return read_sign_in_code(inbox[0])


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_mailed_code_gives_a_working_token(anonymous_client, code, verify_code):
    token = verify_code(code).json["token"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == EMAIL


def test_emails_compare_without_case(anonymous_client, inbox):
    first = sign_in(anonymous_client, inbox, "Maria@Example.COM")
    second = sign_in(anonymous_client, inbox, EMAIL)

    assert first.json["user"]["id"] == second.json["user"]["id"]


def test_requesting_a_code_creates_no_account(code):
    assert count_rows(User) == 0


def test_code_is_stored_hashed(code):
    assert len(db.session.scalar(select(SignInCode.code_hash))) == 64


def test_wrong_code_is_refused(code, verify_code):
    response = verify_code(get_wrong_code(code))

    assert (response.status_code, response.json["code"]) == (400, "invalid_code")


def test_code_is_bound_to_its_email(code, verify_code):
    assert verify_code(code, email="other@example.com").status_code == 400


def test_code_works_once_under_concurrency(code, verify_code):
    responses = run_concurrently([lambda: verify_code(code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(540, 200), (601, 400)])
def test_code_lasts_ten_minutes(code, verify_code, elapsed_seconds, expected_status):
    with time_machine.travel(get_current_time() + timedelta(seconds=elapsed_seconds)):
        assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(code, verify_code, wrong_attempt_count, expected_status):
    run_concurrently([lambda: verify_code(get_wrong_code(code))] * wrong_attempt_count)

    assert verify_code(code).status_code == expected_status


def test_new_code_replaces_the_earlier_one(request_code, verify_code, monkeypatch):
    drawn_numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(drawn_numbers))
    request_code()
    request_code()

    assert verify_code("111111").status_code == 400
    assert verify_code("222222").status_code == 200


def test_requests_are_limited_per_email(request_code, inbox):
    for _ in range(5):
        request_code()

    response = request_code(EMAIL.upper())

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert len(inbox) == 5


def test_concurrent_requests_count_against_their_own_email(request_code, monkeypatch):
    monkeypatch.setattr(send_sign_in_codes, "delay", lambda: None)
    emails = [f"courier{index}@example.com" for index in range(4)]

    responses = run_concurrently([partial(request_code, email) for email in emails * 5])

    assert {response.status_code for response in responses} == {204}
    assert {request_code(email).status_code for email in emails} == {429}


def test_requests_are_limited_per_ip_address(app, settings, verify_code, monkeypatch):
    strict_settings = settings.model_copy(update={"sign_in_limit_per_ip": "2 per minute"})
    monkeypatch.setitem(app.extensions, "settings", strict_settings)

    assert [verify_code("000000").status_code for _ in range(3)] == [400, 400, 429]


def test_a_depot_can_sign_in_from_one_ip_address(request_code, monkeypatch):
    monkeypatch.setattr(send_sign_in_codes, "delay", lambda: None)

    statuses = {request_code(f"courier{index}@example.com").status_code for index in range(100)}

    assert statuses == {204}


@pytest.mark.parametrize(
    "email",
    ["", "maria", "a@b", "=?utf-8?q?maria?=@example.com", "a@example.com\nBcc: b@example.com"],
)
def test_invalid_email_is_refused(request_code, email):
    response = request_code(email)

    assert (response.status_code, response.json["error"]) == (422, "Enter a valid email address")


def test_broker_failure_gives_503_and_keeps_the_earlier_code(
    code, request_code, verify_code, monkeypatch
):
    def raise_broker_error():
        raise OperationalError

    monkeypatch.setattr(send_sign_in_codes, "delay", raise_broker_error)

    assert request_code().status_code == 503
    assert verify_code(code).status_code == 200


def test_scheduled_run_sends_a_deferred_code_once(request_code, verify_code, mail_server, inbox):
    mail_server.refusal_by_recipient[EMAIL] = "451 Try again later"
    request_code()
    mail_server.refusal_by_recipient.clear()

    send_sign_in_codes()
    send_sign_in_codes()

    [message] = inbox
    assert verify_code(read_sign_in_code(message)).status_code == 200
