import ssl
from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import Mock

import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from doorpath.database import get_current_time
from doorpath.mail import send_text_mail
from tests.mail_server import MailServer


@pytest.fixture
def certificate_path(tmp_path):
    """A file with a key and a self-signed certificate for localhost."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=localhost")
    now = get_current_time()
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now, now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.DNSName("localhost")]), critical=False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_bytes = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path = tmp_path / "localhost.pem"
    path.write_bytes(key_bytes + certificate.public_bytes(pem))
    return path


@pytest.fixture
def tls_mail_server(app, certificate_path, monkeypatch):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    server = MailServer(tls_context=context, require_starttls=True)
    server.start()
    for name, value in {"server": "localhost", "port": server.port, "use_tls": True}.items():
        monkeypatch.setattr(app.extensions["mail"], name, value)
    yield server
    server.stop()


def test_mail_is_sent_to_a_trusted_server(tls_mail_server, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_text_mail("maria@example.com", "Subject", "Body")

    assert len(tls_mail_server.messages) == 1


def test_mail_is_not_sent_to_an_untrusted_server(tls_mail_server):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_text_mail("maria@example.com", "Subject", "Body")

    assert tls_mail_server.messages == []


def test_disconnection_after_delivery_is_no_failure(app, inbox, monkeypatch):
    monkeypatch.setattr("smtplib.SMTP.quit", Mock(side_effect=SMTPServerDisconnected))

    send_text_mail("maria@example.com", "Subject", "Body")

    assert len(inbox) == 1
