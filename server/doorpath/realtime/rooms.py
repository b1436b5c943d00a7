"""The names of the Socket.IO rooms that a connection joins."""

from uuid import UUID


def get_organization_room(organization_id: UUID) -> str:
    return f"organization:{organization_id}"


def get_member_room(organization_id: UUID, user_id: UUID) -> str:
    return f"member:{organization_id}:{user_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"
