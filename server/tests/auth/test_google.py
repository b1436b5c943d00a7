import json
import time
from types import SimpleNamespace

import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from google.auth import crypt, jwt
from google.auth.exceptions import TransportError

from doorpath.auth.google import create_google_token_verifier
from doorpath.organizations.models import MembershipStatus
from tests.factories import create_membership, create_user
from tests.helpers import sign_in

CLIENT_ID = "ios-client"
KEY_ID = "key-1"
GOOGLE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def sign_token(key=GOOGLE_KEY, **claims):
    now = int(time.time())
    defaults = {
        "iss": "https://accounts.google.com",
        "aud": CLIENT_ID,
        "sub": "1001",
        "email": "maria@gmail.com",
        "email_verified": True,
        "name": "Maria Laine",
        "iat": now,
        "exp": now + 3600,
    }
    return jwt.encode(crypt.RSASigner(key, KEY_ID), defaults | claims).decode()


def serve_certificates(_url, **_options):
    pem = GOOGLE_KEY.public_key().public_bytes(
        serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
    )
    return SimpleNamespace(status=200, data=json.dumps({KEY_ID: pem.decode()}).encode())


@pytest.fixture
def install_verifier(app, monkeypatch):
    def install(client_ids=("android-client", CLIENT_ID), send_request=serve_certificates):
        verifier = create_google_token_verifier(list(client_ids), send_request)
        monkeypatch.setitem(app.extensions, "verify_google_token", verifier)

    return install


@pytest.fixture
def post_token(anonymous_client, install_verifier):
    install_verifier()
    return lambda token: anonymous_client.post("/auth/google", json={"idToken": token})


def test_valid_token_creates_an_account_with_its_name(post_token):
    user = post_token(sign_token()).json["user"]

    assert (user["email"], user["displayName"]) == ("maria@gmail.com", "Maria Laine")


@pytest.mark.parametrize(
    "claims",
    [{"aud": "another-app"}, {"iss": "https://example.com"}, {"exp": 1}, {"email": None}],
    ids=["audience", "issuer", "expired", "no email"],
)
def test_token_with_invalid_claims_is_refused(post_token, claims):
    assert post_token(sign_token(**claims)).json["code"] == "invalid_google_token"


def test_token_signed_with_another_key_is_refused(post_token):
    other_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    assert post_token(sign_token(other_key)).json["code"] == "invalid_google_token"


@pytest.mark.parametrize("token", ["text", "a.b.c", "e30.e30.e30", "W10.W10.W10", "ä.ö.ü"])
def test_malformed_token_is_refused(post_token, token):
    assert post_token(token).json["code"] == "invalid_google_token"


def test_no_token_is_accepted_without_client_ids(post_token, install_verifier):
    install_verifier(client_ids=[])

    assert post_token(sign_token()).json["code"] == "invalid_google_token"


def test_unreachable_google_gives_503(post_token, install_verifier):
    def raise_transport_error(_url, **_options):
        raise TransportError

    install_verifier(send_request=raise_transport_error)

    assert post_token(sign_token()).status_code == 503


def test_user_is_identified_by_subject_after_an_email_change(post_token):
    first = post_token(sign_token())
    second = post_token(sign_token(email="maria@example.com"))

    assert first.json["user"]["id"] == second.json["user"]["id"]


def test_hosted_domain_accepts_an_invitation(post_token, organization):
    user = create_user(email="maria@example.com")
    membership = create_membership(organization, user=user, status=MembershipStatus.INVITED)

    post_token(sign_token(email="Maria@example.com", hd="example.com"))

    assert membership.status is MembershipStatus.ACTIVE


@pytest.mark.parametrize("claims", [{"email": "maria@example.com"}, {"email_verified": False}])
def test_unproven_email_needs_a_code(post_token, claims):
    assert post_token(sign_token(**claims)).json["code"] == "email_verification_required"


def test_reassigned_email_needs_a_code(post_token):
    post_token(sign_token())

    assert post_token(sign_token(sub="2002")).json["code"] == "email_verification_required"


def test_email_code_links_the_google_identity(post_token, anonymous_client, inbox):
    token = sign_token(email="maria@example.com")
    user = sign_in(anonymous_client, inbox, "maria@example.com", googleIdToken=token).json["user"]

    assert post_token(token).json["user"]["id"] == user["id"]


def test_code_for_another_email_links_nothing(post_token, anonymous_client, inbox):
    token = sign_token(email="maria@example.com")
    sign_in(anonymous_client, inbox, "other@example.com", googleIdToken=token)

    assert post_token(token).json["code"] == "email_verification_required"
