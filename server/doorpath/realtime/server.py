"""The Socket.IO server. It only sends events; clients send nothing after connecting."""

from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO, join_room
from pydantic import ValidationError
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError

from doorpath.auth.identity import load_identity
from doorpath.config import REDIS_TIMEOUT_OPTIONS, Settings
from doorpath.errors import MembershipRemovedError, UnauthorizedError
from doorpath.realtime import rooms
from doorpath.schemas import RequestModel

MAX_MESSAGE_BYTES = 4096


class SocketCredentials(RequestModel):
    token: str
    organization_id: UUID


class DisconnectingRedisManager(RedisManager):  # type: ignore[misc]
    """Disconnects a room's sockets when it is closed, so that they leave their other rooms too."""

    def basic_close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)


def authenticate_socket(auth: object = None) -> None:
    try:
        credentials = SocketCredentials.model_validate(auth)
    except ValidationError:
        raise ConnectionRefusedError(UnauthorizedError.code) from None
    identity = load_identity(credentials.token, credentials.organization_id)
    if identity is None:
        raise ConnectionRefusedError(UnauthorizedError.code)
    if identity.member is None:
        raise ConnectionRefusedError(MembershipRemovedError.code)
    join_room(rooms.get_session_room(identity.session_id))
    join_room(rooms.get_user_room(identity.user_id))
    join_room(rooms.get_member_room(credentials.organization_id, identity.user_id))
    join_room(rooms.get_organization_room(credentials.organization_id))


def init_realtime(app: Flask, settings: Settings) -> None:
    channel = f"{settings.redis_key_prefix}:events"
    app.extensions["event_publisher"] = RedisManager(
        settings.redis_url, channel=channel, write_only=True, redis_options=REDIS_TIMEOUT_OPTIONS
    )
    socketio = SocketIO(
        app,
        async_mode=settings.socketio_async_mode,
        client_manager=DisconnectingRedisManager(settings.redis_url, channel=channel),
        # A token authenticates the socket, never a cookie, so the origin proves nothing.
        cors_allowed_origins="*",
        cors_credentials=False,
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    socketio.on_event("connect", authenticate_socket)
