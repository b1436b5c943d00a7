from datetime import timedelta

import jwt
import pytest
import time_machine

from doorpath.auth.models import SignInCode, User, UserSession
from doorpath.auth.tasks import delete_expired_records
from doorpath.auth.tokens import decode_session_id
from doorpath.database import get_current_time
from tests.helpers import count_rows, create_client, record_statements


def travel_days(day_count):
    return time_machine.travel(get_current_time() + timedelta(days=day_count))


def test_sign_out_revokes_only_that_token(courier, courier_client):
    other_device = create_client(courier)

    courier_client.post("/auth/signout")

    assert courier_client.get("/me").status_code == 401
    assert other_device.get("/me").status_code == 200


def test_token_signed_with_another_key_is_refused(courier_client):
    claims = {"jti": str(decode_session_id(courier_client.token))}
    token = jwt.encode(claims, jwt.Key.from_secret(b"k" * 32, "HS256"), "HS256")

    assert (
        courier_client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401
    )


@pytest.mark.parametrize(
    "header", ["", "Bearer", "Bearer a.b.c", "Bearer a=b", "Basic YTpi", "Bearer ä"]
)
def test_malformed_authorization_is_refused(anonymous_client, header):
    assert anonymous_client.get("/me", headers={"Authorization": header}).status_code == 401


def test_unused_session_expires_after_90_days(courier_client):
    with travel_days(91):
        assert courier_client.get("/me").status_code == 401


def test_opening_the_app_extends_the_session(courier_client):
    with travel_days(80):
        courier_client.get("/me/memberships")

    with travel_days(160):
        assert courier_client.get("/me").status_code == 200


def test_session_and_membership_cost_one_query(courier_client):
    with record_statements() as statements:
        courier_client.get("/organization/members")

    assert len(statements) == 1


def test_malformed_organization_header_is_not_reported_as_removal(courier_client):
    response = courier_client.get("/organization", headers={"X-Organization-Id": "undefined"})

    assert response.json["code"] == "validation_failed"


def test_preferences_are_saved(courier_client):
    courier_client.patch("/me", json={"units": "imperial", "preferredNavApp": "waze"})

    user = courier_client.get("/me").json

    assert (user["units"], user["preferredNavApp"]) == ("imperial", "waze")
    assert user["displayName"] == "Alex Virtanen"


def test_blank_display_name_is_refused(courier_client):
    assert courier_client.patch("/me", json={"displayName": "  "}).status_code == 422


@pytest.mark.parametrize(("day_count", "expected_counts"), [(0, (1, 1)), (1, (0, 1)), (91, (0, 0))])
def test_clean_up_deletes_only_expired_codes_and_sessions(
    courier_client, day_count, expected_counts
):
    courier_client.post("/auth/email/request", json={"email": "maria@example.com"})

    with travel_days(day_count):
        delete_expired_records()

    assert (count_rows(SignInCode), count_rows(UserSession)) == expected_counts


def test_clean_up_deletes_the_account_of_a_revoked_invitation(admin_client):
    kept, revoked = (
        admin_client.post("/organization/members", json={"email": email, "role": "courier"}).json
        for email in ("kept@example.com", "revoked@example.com")
    )
    admin_client.delete(f"/organization/members/{revoked['userId']}")

    delete_expired_records()

    assert count_rows(User, User.email == kept["email"]) == 1
    assert count_rows(User, User.email == revoked["email"]) == 0
