import pytest
from kombu.exceptions import OperationalError

from doorpath.database import db, get_current_time
from doorpath.organizations.models import MembershipStatus
from doorpath.organizations.tasks import send_invitation_mail, send_invitations
from tests.factories import create_membership, create_user
from tests.helpers import create_user_client, record_statements, sign_in

EMAIL = "maria@example.com"


@pytest.fixture
def invite(admin_client):
    return lambda email=EMAIL, role="courier": admin_client.post(
        "/organization/members", json={"email": email, "role": role}
    )


@pytest.fixture
def invite_list(admin_client):
    return lambda emails: admin_client.post(
        "/organization/invitations", json={"emails": emails, "role": "courier"}
    )


def get_roles(client, **options):
    memberships = client.get("/me/memberships", **options).json["memberships"]
    return [membership["role"] for membership in memberships]


def test_invitation_is_mailed(invite, inbox):
    response = invite()

    [message] = inbox
    assert (response.status_code, response.json["status"]) == (201, "invited")
    assert (message["To"], message["Subject"]) == (EMAIL, "Join Harbour Couriers on Doorpath")


def test_signing_in_accepts_the_invitation(invite, organization, anonymous_client, inbox):
    invite("Maria@Example.com")

    token = sign_in(anonymous_client, inbox, EMAIL).json["token"]

    headers = {"Authorization": f"Bearer {token}", "X-Organization-Id": str(organization.id)}
    assert anonymous_client.get("/organization", headers=headers).status_code == 200


def test_loading_memberships_accepts_the_invitation(invite):
    client = create_user_client(create_user(email=EMAIL))
    assert get_roles(client) == []

    invite(role="contributor")

    assert get_roles(client) == ["contributor"]


def test_revoked_invitation_grants_nothing(invite, admin_client):
    client = create_user_client(create_user(email=EMAIL))

    admin_client.delete(f"/organization/members/{invite().json['userId']}")

    assert get_roles(client) == []


def test_removed_member_can_be_invited_with_another_role(invite, organization):
    user = create_user(email=EMAIL)
    create_membership(organization, user=user, status=MembershipStatus.REMOVED)

    invite(role="admin")

    assert get_roles(create_user_client(user)) == ["admin"]


def test_inviting_a_member_changes_nothing(invite, admin, admin_client):
    assert invite(admin.user.email).json["code"] == "already_member"
    assert get_roles(admin_client) == ["admin"]


def test_invitation_does_not_reveal_the_name_on_an_account(invite, admin_client):
    create_user(email=EMAIL, display_name="Private Name")

    assert invite().json["displayName"] is None
    assert admin_client.get("/organization/members?q=Private").json["members"] == []


def test_pasted_list_has_a_result_for_each_address(invite, invite_list, courier, inbox):
    invite()
    inbox.clear()
    emails = ["new@example.com", "no address", EMAIL, courier.user.email, "NEW@example.com"]

    results = invite_list(emails).json["results"]

    assert [result["email"] for result in results] == emails
    assert [result["outcome"] for result in results] == [
        "invited",
        "invalid_email",
        "already_invited",
        "already_member",
        "already_invited",
    ]
    assert [message["To"] for message in inbox] == ["new@example.com"]


def test_list_of_only_invalid_addresses_is_answered(invite_list):
    assert invite_list(["x"]).json["results"] == [{"email": "x", "outcome": "invalid_email"}]


def test_query_count_does_not_grow_with_the_list(invite_list, monkeypatch):
    monkeypatch.setattr(send_invitations, "delay", lambda: None)

    with record_statements() as short_list_statements:
        invite_list([EMAIL])
    with record_statements() as long_list_statements:
        invite_list([f"courier{index}@example.com" for index in range(200)])

    assert len(long_list_statements) == len(short_list_statements)


def test_list_past_the_limit_is_refused(invite_list):
    assert invite_list([EMAIL] * 201).status_code == 422


def test_invitation_mails_are_limited_per_organization(invite_list):
    statuses = [invite_list(["x"] * 200).status_code for _ in range(26)]

    assert statuses == [200] * 25 + [429]


def test_invitation_can_be_resent(invite, admin_client, inbox):
    admin_client.post(f"/organization/members/{invite().json['userId']}/resend-invitation")

    assert [message["To"] for message in inbox] == [EMAIL, EMAIL]


def test_resent_invitation_has_a_new_message_id(invite, admin_client, inbox):
    admin_client.post(f"/organization/members/{invite().json['userId']}/resend-invitation")

    assert inbox[0]["Message-ID"] != inbox[1]["Message-ID"]


def test_mail_that_repeats_after_a_lost_commit_keeps_its_message_id(organization, inbox):
    membership = create_membership(organization, invitation_due_at=get_current_time())
    db.session.commit()
    send_invitation_mail(membership)
    db.session.rollback()

    send_invitations()

    assert inbox[0]["Message-ID"] == inbox[1]["Message-ID"]


def test_name_with_line_breaks_and_markup_stays_text(organization, invite, inbox):
    organization.name = "Äö\r\nBcc: spy@example.com\u2028<a href='x'>{email}</a>"
    db.session.commit()

    invite()

    [message] = inbox
    expected_name = "Äö Bcc: spy@example.com <a href='x'>{email}</a>"
    assert message["Bcc"] is None
    assert message["Subject"] == f"Join {expected_name} on Doorpath"
    assert message.get_content_type() == "text/plain"
    assert message.get_content().startswith(f"{expected_name} has invited you")


def test_scheduled_run_sends_what_the_broker_lost(invite, inbox, monkeypatch):
    def raise_broker_error():
        raise OperationalError

    monkeypatch.setattr(send_invitations, "delay", raise_broker_error)
    assert invite().status_code == 201

    send_invitations()
    send_invitations()

    assert len(inbox) == 1


@pytest.mark.parametrize(("refusal", "expected_count"), [("451 Later", 1), ("550 Unknown", 0)])
def test_only_a_temporary_refusal_is_retried(invite, mail_server, inbox, refusal, expected_count):
    mail_server.refusal_by_recipient[EMAIL] = refusal
    invite()
    mail_server.refusal_by_recipient.clear()

    send_invitations()

    assert len(inbox) == expected_count


def test_deferred_invitation_does_not_block_later_ones(invite, mail_server, inbox):
    mail_server.refusal_by_recipient[EMAIL] = "451 Later"
    invite()

    invite("later@example.com")

    assert [message["To"] for message in inbox] == ["later@example.com"]


def test_second_run_leaves_its_invitation_to_the_running_one(invite, monkeypatch):
    steps = []

    def send_mail(recipient, _subject, _body, _message_key):
        steps.append(recipient)
        if recipient == EMAIL:
            invite("later@example.com")
            steps.append("second run ended")

    monkeypatch.setattr("doorpath.organizations.tasks.send_text_mail", send_mail)

    invite()

    assert steps == [EMAIL, "second run ended", "later@example.com"]
