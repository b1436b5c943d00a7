"""Flask-Mail with certificate verification and a timeout, which it lacks by default."""

import smtplib
import ssl
from contextlib import closing, suppress

import structlog
from flask import current_app
from flask_mail import Connection, Mail, Message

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


def send_text_mail(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message.

    A permanent refusal of the recipient or the message is logged, since a retry cannot help.
    A temporary one raises `DeferredError`, and a failure of the server raises `OSError`.
    """
    try:
        mail.send(Message(subject=subject, recipients=[recipient], body=body))
    except smtplib.SMTPRecipientsRefused as error:
        [(status, _)] = error.recipients.values()
        handle_refusal(status)
    except smtplib.SMTPDataError as error:
        handle_refusal(error.smtp_code)


def handle_refusal(status: int) -> None:
    if status < MIN_PERMANENT_FAILURE_STATUS:
        raise DeferredError(f"The SMTP server answered {status}")
    logger.warning("mail_refused", smtp_status=status)
