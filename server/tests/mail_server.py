"""An SMTP server on loopback that keeps what it receives."""

import email
import email.policy

from aiosmtpd.controller import Controller

from tests.services import find_free_port


class MailServer:
    def __init__(self, **smtp_options):
        self.port = find_free_port()
        self.messages = []
        self.refusal_by_recipient = {}
        self._smtp_options = smtp_options
        self._controller = None

    def start(self):
        self._controller = Controller(
            self, hostname="127.0.0.1", port=self.port, ready_timeout=30, **self._smtp_options
        )
        self._controller.start()

    def stop(self):
        self._controller.stop()

    def find_messages(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address in self.refusal_by_recipient:
            return self.refusal_by_recipient[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"
