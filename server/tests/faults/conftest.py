"""Each fault test gets its own PostgreSQL, Redis, SMTP server and media directory."""

from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import flask_migrate
import pytest

from doorpath.app import create_app
from doorpath.auth.tokens import start_session
from doorpath.database import db
from tests.disposable_services import PostgresServer, RedisServer
from tests.helpers import IsolatedClient
from tests.mail_server import MailServer
from tests.services import build_settings
from tests.stack import HttpClient, Stack


@pytest.fixture
def directory():
    # pytest's own temporary directories are closed to PostgreSQL's user.
    with TemporaryDirectory() as name:
        Path(name).chmod(0o755)
        yield Path(name)


@pytest.fixture
def clean_up(directory):
    with ExitStack() as exit_stack:
        yield exit_stack.callback


@pytest.fixture
def postgres(directory, clean_up):
    server = PostgresServer(directory).start()
    clean_up(server.kill)
    return server


@pytest.fixture
def redis(directory, clean_up):
    server = RedisServer(directory).start()
    clean_up(server.kill)
    return server


@pytest.fixture
def mail_server(clean_up):
    server = MailServer()
    server.start()
    clean_up(server.stop)
    return server


@pytest.fixture
def settings(directory, postgres, redis, mail_server):
    (directory / "media").mkdir()
    return build_settings(
        database_url=postgres.url,
        redis_url=redis.url,
        mail_port=mail_server.port,
        media_directory=directory / "media",
    )


@pytest.fixture
def app(settings):
    """The application that the test uses to prepare and inspect rows."""
    app = create_app(settings)
    app.test_client_class = IsolatedClient
    with app.app_context():
        flask_migrate.upgrade()
        yield app
        db.session().invalidate()
        db.engine.dispose()


@pytest.fixture
def stack(app, settings, directory):
    with Stack(settings, directory) as stack:
        yield stack


@pytest.fixture
def api(stack):
    return stack.start_api().wait_until_healthy()


@pytest.fixture
def connect(api):
    """Return a function that gives a member an HTTP client of the API process."""

    def connect(membership):
        token = start_session(membership.user_id)
        db.session.commit()
        return HttpClient(api.url, token, membership.organization_id)

    return connect
