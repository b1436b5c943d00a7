"""The Socket.IO server. It only sends events; clients send nothing after connecting."""

from uuid import UUID

import structlog
from flask import Flask, current_app, request
from flask_socketio import SocketIO, join_room
from pydantic import ValidationError
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError
from sqlalchemy.exc import SQLAlchemyError

from doorpath.auth.identity import load_identity
from doorpath.config import Settings
from doorpath.errors import MembershipRemovedError, ServiceUnavailableError, UnauthorizedError
from doorpath.realtime import rooms
from doorpath.realtime.publisher import EventPublisher
from doorpath.realtime.revocation import SocketGrant, find_revoked_sockets
from doorpath.schemas import RequestModel

MAX_MESSAGE_BYTES = 4096
REVOCATION_CHECK_INTERVAL_SECONDS = 30

logger = structlog.get_logger()


class SocketCredentials(RequestModel):
    token: str
    organization_id: UUID


class SocketManager(RedisManager):  # type: ignore[misc]
    """Relays events from Redis to this process's sockets, and disconnects revoked ones."""

    def __init__(self, app: Flask, url: str, channel: str) -> None:
        super().__init__(url, channel=channel, redis_options={"socket_keepalive": True})
        self.app = app
        self.grant_by_socket_id: dict[str, SocketGrant] = {}

    def initialize(self) -> None:
        """Start the background tasks. Socket.IO calls this on the first connection."""
        super().initialize()
        self.server.start_background_task(self.check_revocations_forever)

    def basic_close_room(self, room: str, namespace: str) -> None:
        """Disconnect the room's sockets, so that they leave their other rooms too."""
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, ignore_queue=True)

    def basic_disconnect(self, sid: str, namespace: str, **kwargs: object) -> None:
        self.grant_by_socket_id.pop(sid, None)
        super().basic_disconnect(sid, namespace, **kwargs)

    def disconnect_revoked_sockets(self) -> None:
        with self.app.app_context():
            socket_ids = find_revoked_sockets(self.grant_by_socket_id.copy())
        for socket_id in socket_ids:
            self.server.disconnect(socket_id, ignore_queue=True)

    def check_revocations_forever(self) -> None:
        while True:
            self.server.sleep(REVOCATION_CHECK_INTERVAL_SECONDS)
            try:
                if self.grant_by_socket_id:
                    self.disconnect_revoked_sockets()
            except SQLAlchemyError:
                logger.exception("revocation_check_failed")


def authenticate_socket(auth: object = None) -> None:
    try:
        credentials = SocketCredentials.model_validate(auth)
        identity = load_identity(credentials.token, credentials.organization_id)
    except ValidationError:
        raise ConnectionRefusedError(UnauthorizedError.code) from None
    except SQLAlchemyError:
        logger.exception("socket_authentication_failed")
        raise ConnectionRefusedError(ServiceUnavailableError.code) from None
    if identity is None:
        raise ConnectionRefusedError(UnauthorizedError.code)
    if identity.member is None:
        raise ConnectionRefusedError(MembershipRemovedError.code)

    organization_id = credentials.organization_id
    manager: SocketManager = current_app.extensions["socket_manager"]
    socket_id: str = request.sid  # type: ignore[attr-defined]
    manager.grant_by_socket_id[socket_id] = SocketGrant(identity.session_id, organization_id)
    join_room(rooms.get_session_room(identity.session_id))
    join_room(rooms.get_member_room(organization_id, identity.user_id))
    join_room(rooms.get_organization_room(organization_id))


def init_realtime(app: Flask, settings: Settings) -> None:
    channel = f"{settings.redis_key_prefix}:events"
    app.extensions["event_publisher"] = EventPublisher(settings.redis_url, channel)
    app.extensions["socket_manager"] = SocketManager(app, settings.redis_url, channel)
    socketio = SocketIO(
        app,
        async_mode=settings.socketio_async_mode,
        client_manager=app.extensions["socket_manager"],
        # A token authenticates the socket, never a cookie, so the origin proves nothing.
        cors_allowed_origins="*",
        cors_credentials=False,
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    socketio.on_event("connect", authenticate_socket)
