import re
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from contextvars import Context
from threading import Barrier

from flask import current_app, has_app_context
from flask.testing import FlaskClient
from sqlalchemy import event, func, select

from doorpath.auth.tokens import start_session
from doorpath.database import db


class IsolatedClient(FlaskClient):
    """Runs each request outside the test's application context, as a server would."""

    def open(self, *args, **kwargs):
        response = Context().run(super().open, *args, **{"buffered": True, **kwargs})
        if has_app_context():
            db.session.expire_all()
        return response


def create_user_client(user, organization=None):
    """Return a client that sends a new session token of `user` and the id of `organization`."""
    client = current_app.test_client(use_cookies=False)
    client.token = start_session(user.id)
    db.session.commit()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
    if organization is not None:
        client.environ_base["HTTP_X_ORGANIZATION_ID"] = str(organization.id)
    return client


def create_client(membership):
    return create_user_client(membership.user, membership.organization)


def run_concurrently(functions):
    """Start `functions` together, one thread each, and return their results in order.

    The functions must not touch ORM objects, which belong to the test's thread.
    """
    barrier = Barrier(len(functions))

    def run(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run, functions))


def count_rows(model, *conditions):
    return db.session.scalar(select(func.count()).select_from(model).where(*conditions))


@contextmanager
def record_statements():
    """Yield a list that receives the SQL of every statement executed inside the block."""
    statements = []

    def record(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record)


def wait_until(condition, timeout_seconds=30):
    """Poll `condition` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        assert time.monotonic() < deadline, f"Timed out after {timeout_seconds} s"
        time.sleep(0.05)
    return result


def read_sign_in_code(message):
    return re.search(r"\b\d{6}\b", message.get_content())[0]


def sign_in(client, inbox, email, **fields):
    """Request a code for `email`, and return the response to its verification."""
    client.post("/auth/email/request", json={"email": email})
    body = {"email": email, "code": read_sign_in_code(inbox[-1]), **fields}
    return client.post("/auth/email/verify", json=body)
