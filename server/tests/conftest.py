"""Fixtures. Each pytest process has its own database, built by the migrations, and Redis keys."""

from typing import NamedTuple

import flask_migrate
import pytest
from hypothesis import settings as hypothesis_settings

from doorpath.app import create_app
from doorpath.database import Base, db
from doorpath.organizations.models import Role
from tests.factories import create_membership, create_organization
from tests.helpers import IsolatedClient, create_client
from tests.mail_server import MailServer
from tests.services import build_settings, create_temporary_database, delete_redis_keys

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.register_profile(
    "thorough", parent=hypothesis_settings.get_profile("seeded"), max_examples=2000
)
hypothesis_settings.load_profile("seeded")


class EmittedEvent(NamedTuple):
    name: str
    id: str
    rooms: set[str]


@pytest.fixture(scope="session")
def mail_server():
    server = MailServer()
    server.start()
    yield server
    server.stop()


@pytest.fixture(scope="session")
def settings(tmp_path_factory, mail_server):
    with create_temporary_database() as database_url:
        yield build_settings(
            database_url=database_url,
            media_directory=tmp_path_factory.mktemp("media"),
            mail_port=mail_server.port,
        )


@pytest.fixture(scope="session")
def migrated_app(settings):
    app = create_app(settings)
    app.test_client_class = IsolatedClient
    app.extensions["celery"].conf.update(task_always_eager=True)
    with app.app_context():
        flask_migrate.upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def app(migrated_app, settings):
    """The application, inside an application context, with empty tables and rate limits."""
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    delete_redis_keys(settings.redis_key_prefix)


@pytest.fixture
def inbox(mail_server):
    """The messages that arrive over SMTP during the test."""
    mail_server.messages.clear()
    mail_server.refusal_by_recipient.clear()
    return mail_server.messages


@pytest.fixture
def emitted_events(app, monkeypatch):
    """The live updates that are published during the test."""
    events = []

    def record(name, data, to):
        events.append(EmittedEvent(name, data["id"], set(to)))

    monkeypatch.setattr(app.extensions["event_publisher"], "emit", record)
    return events


@pytest.fixture
def anonymous_client(app):
    return app.test_client(use_cookies=False)


@pytest.fixture
def organization(app):
    return create_organization()


@pytest.fixture
def other_organization(app):
    return create_organization(name="Northern Parcels")


@pytest.fixture
def courier(organization):
    return create_membership(organization, Role.COURIER)


@pytest.fixture
def contributor(organization):
    return create_membership(organization, Role.CONTRIBUTOR)


@pytest.fixture
def admin(organization):
    return create_membership(organization, Role.ADMIN)


@pytest.fixture
def courier_client(courier):
    return create_client(courier)


@pytest.fixture
def contributor_client(contributor):
    return create_client(contributor)


@pytest.fixture
def admin_client(admin):
    return create_client(admin)
