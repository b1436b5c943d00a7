import smtplib
import socket
from email.message import EmailMessage

import pytest

from dev.server.google_sign_in import GOOGLE_ID_TOKEN, verify_fixed_token
from dev.server.inbox import Inbox
from doorpath.auth.google import InvalidGoogleTokenError


@pytest.fixture
def port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


@pytest.fixture
def inbox(port):
    inbox = Inbox()
    controller = inbox.start_smtp_server(port)
    yield inbox
    controller.stop()


def send_mail(port, recipient, subject):
    message = EmailMessage()
    message["From"], message["To"], message["Subject"] = "a@example.com", recipient, subject
    message.set_content("Text")
    with smtplib.SMTP("127.0.0.1", port) as client:
        client.send_message(message)


def test_inbox_lists_the_mail_of_one_recipient_newest_first(inbox, port):
    send_mail(port, "maya@example.com", "First")
    send_mail(port, "jonas@example.com", "Other")
    send_mail(port, "maya@example.com", "Grüße")

    subjects = [message.subject for message in inbox.list_messages("Maya@example.com")]

    assert subjects == ["Grüße", "First"]


def test_fixed_google_token_identifies_the_demo_courier():
    assert verify_fixed_token(GOOGLE_ID_TOKEN).email == "courier@example.com"


def test_other_google_token_is_refused():
    with pytest.raises(InvalidGoogleTokenError):
        verify_fixed_token("another-token")
