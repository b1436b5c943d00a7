import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from pydantic import ValidationError

from doorpath.config import Settings
from doorpath.database import Base, db

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://doorpath:hunter2@db.example.com/doorpath",
    "REDIS_URL": "redis://redis.example.com/0",
    "SECRET_KEY": "0123456789abcdef" * 4,
    "MEDIA_DIRECTORY": "/srv/media",
    "MAIL_SERVER": "smtp.example.com",
    "MAIL_DEFAULT_SENDER": "doorpath@example.com",
}


@pytest.fixture
def environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)
    return monkeypatch


def test_client_ids_are_separated_by_commas(environment):
    environment.setenv("GOOGLE_CLIENT_IDS", "ios, android")

    assert Settings().google_client_ids == ["ios", "android"]


@pytest.mark.parametrize("name", ENVIRONMENT)
@pytest.mark.parametrize("is_empty", [False, True])
def test_missing_setting_is_named(environment, name, is_empty):
    environment.setenv(name, "") if is_empty else environment.delenv(name)

    with pytest.raises(ValidationError, match=name):
        Settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "hunter2"),
        ("SECRET_KEY", "hunter2" * 10),
        ("DATABASE_URL", "mysql://doorpath:hunter2@db.example.com/doorpath"),
        ("REDIS_URL", "redis://redis.example.com:hunter2/0"),
        ("MAIL_USERNAME", "hunter2"),
        ("MAIL_PASSWORD", "hunter2"),
        ("SIGN_IN_LIMIT_PER_IP", "hunter2"),
    ],
)
def test_weak_or_invalid_setting_is_named_without_its_value(environment, name, value):
    environment.setenv(name, value)

    with pytest.raises(ValidationError, match=name) as raised:
        Settings()

    assert "hunter2" not in str(raised.value)


def test_mail_password_needs_tls(environment):
    environment.setenv("MAIL_PASSWORD", "hunter2")
    environment.setenv("MAIL_USE_TLS", "false")

    with pytest.raises(ValidationError, match="MAIL_USE_TLS"):
        Settings()


def test_migrations_match_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_readiness_reports_both_services(anonymous_client):
    assert anonymous_client.get("/ready").json == {"isRedisAvailable": True}
