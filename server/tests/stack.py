"""The production processes, started on loopback with the commands of docs/deployment.md."""

import os
import signal
import subprocess
import sys
from contextlib import suppress
from pathlib import Path
from queue import Queue
from threading import Event

import requests
import socketio
from pydantic import SecretStr

from tests.helpers import wait_until
from tests.services import find_free_port

SERVER_DIRECTORY = Path(__file__).parent.parent
START_TIMEOUT_SECONDS = 120


def build_environment(settings):
    def format_value(value):
        if isinstance(value, SecretStr):
            return value.get_secret_value()
        return ",".join(value) if isinstance(value, list) else str(value)

    variables = {name.upper(): format_value(value) for name, value in settings if value is not None}
    return os.environ | variables


def is_healthy(url):
    with suppress(requests.ConnectionError):
        return requests.get(f"{url}/health", timeout=START_TIMEOUT_SECONDS).ok
    return False


class Process:
    """A restartable process group that appends its output to `log_path`."""

    def __init__(self, command, log_path, url=None, **options):
        self.command = command
        self.log_path = log_path
        self.url = url
        self._options = options
        self._process = None

    @property
    def pid(self):
        return self._process.pid

    def start(self):
        with self.log_path.open("a") as log:
            self._process = subprocess.Popen(
                self.command, stdout=log, stderr=log, process_group=0, **self._options
            )
        return self

    def send_signal(self, signal_number):
        os.killpg(self.pid, signal_number)

    def kill(self):
        with suppress(ProcessLookupError):
            self.send_signal(signal.SIGKILL)
        self._process.wait()

    def wait_until_healthy(self):
        wait_until(lambda: is_healthy(self.url) or self._process.poll(), START_TIMEOUT_SECONDS)
        assert self._process.poll() is None, self.log_path.read_text()
        return self


class Stack:
    """Starts server processes with one set of settings, and kills them on exit."""

    def __init__(self, settings, log_directory):
        self.environment = build_environment(settings)
        self.log_directory = log_directory
        self.processes = []

    def __enter__(self):
        return self

    def __exit__(self, *_exception):
        for process in self.processes:
            process.kill()

    def start_api(self, worker_count=1):
        return self._start_gunicorn(f"--workers {worker_count} --preload")

    def start_sockets(self):
        options = "--worker-class gevent --workers 1 --worker-connections 4000"
        return self._start_gunicorn(options, SOCKETIO_ASYNC_MODE="gevent")

    def start_worker(self):
        return self._start("celery --app doorpath.worker worker --concurrency 1")

    def start_beat(self):
        schedule_path = self.log_directory / "beat-schedule"
        return self._start(f"celery --app doorpath.worker beat --schedule {schedule_path}")

    def read_logs(self):
        return "".join(process.log_path.read_text() for process in self.processes)

    def _start_gunicorn(self, options, **variables):
        address = f"127.0.0.1:{find_free_port()}"
        command = f"gunicorn --bind {address} {options} --no-control-socket doorpath.wsgi:app"
        return self._start(command, url=f"http://{address}", **variables)

    def _start(self, command, url=None, **variables):
        process = Process(
            [sys.executable, "-m", *command.split()],
            self.log_directory / f"process-{len(self.processes)}.log",
            url,
            env=self.environment | variables,
            cwd=SERVER_DIRECTORY,
        )
        self.processes.append(process.start())
        return process


class HttpClient:
    """Sends the credentials of one member to one API process."""

    def __init__(self, url, token=None, organization_id=None):
        self.url = url
        self.socket_auth = {"token": token, "organizationId": str(organization_id)}
        self.headers = {}
        if token is not None:
            self.headers["Authorization"] = f"Bearer {token}"
            self.headers["X-Organization-Id"] = str(organization_id)

    def send(self, method, path, json=None, **options):
        return requests.request(
            method, self.url + path, json=json, headers=self.headers, timeout=30, **options
        )


class SocketClient:
    """A Socket.IO client that queues the events it receives."""

    def __init__(self):
        self.events = Queue()
        self.disconnected = Event()
        self.refusal = None
        self._client = socketio.Client(reconnection=False, handle_sigint=False)
        self._client.on("*", lambda name, data: self.events.put((name, data)))
        self._client.on("disconnect", lambda _reason: self.disconnected.set())
        self._client.on("connect_error", self._record_refusal)

    def connect(self, url, auth):
        with suppress(socketio.exceptions.ConnectionError):
            self._client.connect(url, auth=auth, transports=["websocket"], wait_timeout=30)
        return self

    def close(self):
        self._client.disconnect()

    def _record_refusal(self, error):
        self.refusal = error["message"]
