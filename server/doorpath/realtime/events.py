"""Live updates. Call these before the commit; they take effect after it.

An event carries only an id, and can be lost: it tells the app what to fetch again.
"""

from collections.abc import Iterable
from typing import Literal
from uuid import UUID

from flask import current_app
from sqlalchemy import select

from doorpath.database import db, run_after_commit
from doorpath.organizations.models import Membership, MembershipStatus, Role
from doorpath.realtime.rooms import get_member_room, get_organization_room

EventName = Literal["building", "contribution", "stop_list", "organization", "membership"]


def emit_to_organization(organization_id: UUID, event: EventName, resource_id: UUID) -> None:
    _emit_to_rooms([get_organization_room(organization_id)], event, resource_id)


def emit_to_members(
    organization_id: UUID, user_ids: Iterable[UUID], event: EventName, resource_id: UUID
) -> None:
    rooms = [get_member_room(organization_id, user_id) for user_id in user_ids]
    _emit_to_rooms(rooms, event, resource_id)


def emit_to_admins(
    organization_id: UUID, event: EventName, resource_id: UUID, *, also_to: UUID | None = None
) -> None:
    """Emit to the active admins, and to the member whose user id is `also_to`."""
    user_ids = set(
        db.session.scalars(
            select(Membership.user_id).where(
                Membership.organization_id == organization_id,
                Membership.role == Role.ADMIN,
                Membership.status == MembershipStatus.ACTIVE,
            )
        )
    )
    if also_to is not None:
        user_ids.add(also_to)
    emit_to_members(organization_id, user_ids, event, resource_id)


def disconnect_room(room: str) -> None:
    """Disconnect every socket in `room`, in every process."""
    publisher = current_app.extensions["event_publisher"]
    run_after_commit(lambda: publisher.close_room(room))


def _emit_to_rooms(rooms: list[str], event: EventName, resource_id: UUID) -> None:
    # Socket.IO broadcasts to everyone when the list of rooms is empty.
    if not rooms:
        return
    publisher = current_app.extensions["event_publisher"]
    run_after_commit(lambda: publisher.emit(event, {"id": str(resource_id)}, to=rooms))
