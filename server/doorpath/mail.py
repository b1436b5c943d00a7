"""Flask-Mail with certificate verification and a timeout, which it lacks by default."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Mail, Message

SMTP_TIMEOUT_SECONDS = 10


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


class VerifiedMail(Mail):
    def connect(self) -> Connection:
        return VerifiedConnection(current_app.extensions["mail"])


mail = VerifiedMail()


def send_text_mail(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message. Failures raise `OSError`, the base of smtplib's errors."""
    single_line_subject = " ".join(subject.split())
    mail.send(Message(subject=single_line_subject, recipients=[recipient], body=body))
