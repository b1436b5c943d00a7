import pytest

from tests.scene import accept_google_token


@pytest.fixture(autouse=True)
def replace_google_verifier(app, monkeypatch):
    def verify(token):
        return accept_google_token(token.encode().hex()[:32])

    monkeypatch.setitem(app.extensions, "verify_google_token", verify)
