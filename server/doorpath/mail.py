"""Flask-Mail with certificate verification and a timeout, which it lacks by default."""

import smtplib
import ssl
from contextlib import closing, suppress
from email.utils import parseaddr
from uuid import NAMESPACE_URL, uuid4, uuid5

import structlog
from flask import current_app
from flask_mail import Connection, Mail, Message

from doorpath.config import get_settings
from doorpath.outbox import DeferredError

SMTP_TIMEOUT_SECONDS = 10
MIN_PERMANENT_FAILURE_STATUS = 500

logger = structlog.get_logger()


class VerifiedConnection(Connection):
    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        try:
            if self.mail.use_tls:
                host.starttls(context=ssl.create_default_context())
            if self.mail.username and self.mail.password:
                host.login(self.mail.username, self.mail.password)
        except OSError:
            host.close()
            raise
        return host

    def __exit__(self, *_exception: object) -> None:
        # A failure of QUIT does not undo the delivery, so it must not cause a retry.
        if self.host is not None:
            with closing(self.host), suppress(OSError):
                self.host.quit()


class VerifiedMail(Mail):
    def connect(self) -> Connection:
        return VerifiedConnection(current_app.extensions["mail"])


mail = VerifiedMail()


def build_message_id(message_key: str | None) -> str:
    unique_part = uuid4() if message_key is None else uuid5(NAMESPACE_URL, message_key)
    _, sender_address = parseaddr(get_settings().mail_default_sender)
    return f"<{unique_part}@{sender_address.rpartition('@')[2]}>"


def send_text_mail(recipient: str, subject: str, body: str, message_key: str | None = None) -> None:
    """Send a plain-text message.

    Messages with the same `message_key` get the same Message-ID, by which a mailbox can drop
    the repeat from a worker that died before it recorded the delivery.

    A permanent refusal of the recipient or the message is logged, since a retry cannot help.
    A temporary one raises `DeferredError`, and a failure of the server raises `OSError`.
    """
    message = Message(subject=subject, recipients=[recipient], body=body)
    message.msgId = build_message_id(message_key)
    try:
        mail.send(message)
    except smtplib.SMTPRecipientsRefused as error:
        [(status, _)] = error.recipients.values()
        handle_refusal(status)
    except smtplib.SMTPDataError as error:
        handle_refusal(error.smtp_code)


def handle_refusal(status: int) -> None:
    if status < MIN_PERMANENT_FAILURE_STATUS:
        raise DeferredError(f"The SMTP server answered {status}")
    logger.warning("mail_refused", smtp_status=status)
