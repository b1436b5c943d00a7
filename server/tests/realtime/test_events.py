from uuid import uuid4

from sqlalchemy import select

from doorpath.auth.tokens import decode_session_id
from doorpath.database import db
from doorpath.organizations.models import MembershipStatus
from doorpath.realtime.events import emit_to_admins, emit_to_members, emit_to_organization
from doorpath.realtime.revocation import SocketGrant, find_revoked_sockets
from doorpath.realtime.rooms import get_member_room


def test_event_waits_for_the_outermost_commit(emitted_events):
    emit_to_organization(uuid4(), "building", uuid4())
    db.session.begin_nested().commit()
    assert emitted_events == []

    db.session.commit()

    assert [event.name for event in emitted_events] == ["building"]


def test_rollback_discards_the_event(emitted_events):
    db.session.execute(select(1))
    emit_to_organization(uuid4(), "building", uuid4())

    db.session.rollback()
    db.session.commit()

    assert emitted_events == []


def test_event_for_nobody_is_not_broadcast(emitted_events):
    emit_to_members(uuid4(), [], "stop_list", uuid4())
    db.session.commit()

    assert emitted_events == []


def test_admin_event_skips_other_members(organization, admin, contributor, courier, emitted_events):
    emit_to_admins(organization.id, "contribution", uuid4(), also_to=contributor.user_id)
    db.session.commit()

    assert emitted_events[0].rooms == {
        get_member_room(organization.id, member.user_id) for member in (admin, contributor)
    }


def test_periodic_check_finds_ended_sessions_and_memberships(
    organization, courier, courier_client, contributor_client, admin_client
):
    clients = {"removed": courier_client, "signed out": contributor_client, "valid": admin_client}
    grants = {
        socket_id: SocketGrant(decode_session_id(client.token), organization.id)
        for socket_id, client in clients.items()
    }
    courier.status = MembershipStatus.REMOVED
    db.session.commit()
    contributor_client.post("/auth/signout")

    assert find_revoked_sockets(grants) == ["removed", "signed out"]
