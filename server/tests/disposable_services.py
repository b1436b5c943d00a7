"""PostgreSQL and Redis servers on loopback that a test may kill."""

import os
import shutil
import signal
import subprocess
from contextlib import contextmanager, suppress
from pathlib import Path

import psutil
import psycopg
from redis import Redis, RedisError

from tests.helpers import wait_until
from tests.services import find_free_port
from tests.stack import Process

# PostgreSQL refuses to run as root.
POSTGRES_USER = "nobody" if os.geteuid() == 0 else None


def get_postgres_program(name):
    directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    return str(Path(directory, name))


class PostgresServer(Process):
    def __init__(self, directory):
        port = find_free_port()
        data_directory = directory / "postgres"
        data_directory.mkdir()
        if POSTGRES_USER:
            shutil.chown(data_directory, POSTGRES_USER)
        options = {"user": POSTGRES_USER, "cwd": data_directory}
        initdb = [get_postgres_program("initdb"), "-A", "trust", "-E", "UTF8", "-U", "postgres"]
        subprocess.run([*initdb, "-D", data_directory], check=True, capture_output=True, **options)
        command = [get_postgres_program("postgres"), "-D", data_directory, "-p", str(port)]
        super().__init__(
            [*command, "-h", "127.0.0.1", "-k", ""],
            directory / "postgres.log",
            f"postgresql://postgres@127.0.0.1:{port}/postgres",
            **options,
        )

    def start(self):
        super().start()
        wait_until(self._is_accepting_connections)
        return self

    @contextmanager
    def freeze(self):
        """Suspend every process. Their TCP connections stay open."""
        postmaster = psutil.Process(self.pid)
        postmaster.suspend()
        children = postmaster.children()
        for child in children:
            child.suspend()
        try:
            yield
        finally:
            for process in (*children, postmaster):
                process.resume()

    def kill(self):
        """Stop without a checkpoint, so that the next start recovers as after a crash."""
        self._process.send_signal(signal.SIGQUIT)
        self._process.wait()

    def _is_accepting_connections(self):
        with suppress(psycopg.OperationalError), psycopg.connect(self.url):
            return True
        return False


class RedisServer(Process):
    def __init__(self, directory):
        port = find_free_port()
        super().__init__(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""],
            directory / "redis.log",
            f"redis://127.0.0.1:{port}/0",
            cwd=directory,
        )

    def start(self):
        super().start()
        wait_until(self._is_accepting_connections)
        return self

    def _is_accepting_connections(self):
        with suppress(RedisError), Redis.from_url(self.url) as redis:
            return redis.ping()
        return False
