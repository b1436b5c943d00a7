"""An SMTP server that keeps its latest messages in memory."""

import email
import email.policy
from collections import deque
from datetime import datetime
from uuid import UUID, uuid4

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from doorpath.database import get_current_time
from doorpath.schemas import ResponseModel

from .settings import HOST

MAX_MESSAGE_COUNT = 1000
START_TIMEOUT_SECONDS = 30


class MailMessage(ResponseModel):
    id: UUID
    to: str
    subject: str
    text: str
    received_at: datetime


class Inbox:
    def __init__(self) -> None:
        self._messages: deque[MailMessage] = deque(maxlen=MAX_MESSAGE_COUNT)

    def start_smtp_server(self, port: int) -> Controller:
        """Listen on a background thread, until the process ends or `stop` is called."""
        controller = Controller(self, hostname=HOST, port=port, ready_timeout=START_TIMEOUT_SECONDS)
        controller.start()
        return controller

    def list_messages(self, recipient: str | None = None) -> list[MailMessage]:
        """List the messages, newest first."""
        return [
            message
            for message in self._messages.copy()
            if recipient is None or message.to == recipient.lower()
        ]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        body = message.get_body(preferencelist=("plain",))
        self._messages.appendleft(
            MailMessage(
                id=uuid4(),
                to=", ".join(envelope.rcpt_tos).lower(),
                subject=str(message["Subject"]),
                text=body.get_content() if body else "",
                received_at=get_current_time(),
            )
        )
        return "250 OK"
