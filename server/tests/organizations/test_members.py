from datetime import timedelta
from functools import partial

import pytest

from doorpath.database import get_current_time
from doorpath.organizations.models import Membership, MembershipStatus, Role
from tests.factories import create_available_building, create_membership, create_unlock, create_user
from tests.helpers import count_rows, create_client, run_concurrently


def get_member_url(membership):
    return f"/organization/members/{membership.user_id}"


def list_emails(client, **query):
    members = client.get("/organization/members", query_string=query).json["members"]
    return [member["email"] for member in members]


def test_pages_cover_every_member_once(organization, admin, admin_client):
    memberships = [admin, *(create_membership(organization) for _ in range(4))]
    emails, cursor = [], ""

    while cursor is not None:
        query = {"limit": 2, "cursor": cursor}
        page = admin_client.get("/organization/members", query_string=query).json
        emails += [member["email"] for member in page["members"]]
        cursor = page["nextCursor"]

    assert emails == sorted(membership.user.email for membership in memberships)


def test_list_omits_removed_members_and_other_organizations(
    organization, other_organization, admin, admin_client
):
    create_membership(organization, status=MembershipStatus.REMOVED)
    create_membership(other_organization)

    assert list_emails(admin_client) == [admin.user.email]


def test_list_can_be_narrowed_to_open_invitations(organization, admin_client):
    invitation = create_membership(organization, status=MembershipStatus.INVITED)

    assert list_emails(admin_client, status="invited") == [invitation.user.email]


@pytest.mark.parametrize("text", ["MARIA@", "laine", "_", "%"])
def test_search_matches_part_of_an_email_or_name(organization, admin_client, text):
    user = create_user(email="maria@example.com", display_name="M_Laine 100%")
    create_membership(organization, user=user)

    assert list_emails(admin_client, q=text) == ["maria@example.com"]


def test_list_counts_this_months_unlocks(organization, courier, admin_client):
    building = create_available_building(organization)
    create_unlock(courier, building, created_at=get_current_time() - timedelta(days=32))
    create_unlock(courier, building)

    response = admin_client.get("/organization/members", query_string={"q": courier.user.email})

    assert response.json["members"][0]["unlocksThisMonth"] == 1


def test_role_change_applies_on_the_next_request(courier, courier_client, admin_client):
    assert courier_client.get("/organization/members").status_code == 403

    admin_client.patch(get_member_url(courier), json={"role": "admin"})

    assert courier_client.get("/organization/members").status_code == 200


def test_removed_member_gets_403_on_the_next_request(courier, courier_client, admin_client):
    admin_client.delete(get_member_url(courier))

    response = courier_client.get("/organization")

    assert (response.status_code, response.json["code"]) == (403, "membership_removed")
    assert courier_client.get("/me/memberships").json["memberships"] == []


def test_last_admin_cannot_be_demoted(admin, admin_client):
    response = admin_client.patch(get_member_url(admin), json={"role": "contributor"})

    assert (response.status_code, response.json["code"]) == (409, "last_admin")


def test_invited_admin_does_not_replace_the_last_one(organization, admin, admin_client):
    create_membership(organization, Role.ADMIN, status=MembershipStatus.INVITED)

    assert admin_client.delete(get_member_url(admin)).json["code"] == "last_admin"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
@pytest.mark.parametrize("targets_self", [False, True])
def test_concurrent_demotions_leave_one_admin(organization, method, targets_self):
    admins = [create_membership(organization, Role.ADMIN) for _ in range(2)]
    targets = admins if targets_self else admins[::-1]
    requests = [
        partial(
            create_client(admin).open,
            get_member_url(target),
            method=method,
            json={"role": "courier"},
        )
        for admin, target in zip(admins, targets, strict=True)
    ]

    run_concurrently(requests)

    is_active = Membership.status == MembershipStatus.ACTIVE
    assert count_rows(Membership, Membership.role == Role.ADMIN, is_active) == 1
