"""Faults during writes: nothing acknowledged is lost, and nothing is applied twice."""

import os
import signal
import subprocess
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import uuid4

import pytest
import requests
from sqlalchemy import select

from doorpath.buildings.models import Unlock
from doorpath.contributions.models import Contribution
from doorpath.database import db
from doorpath.photos.models import Photo
from doorpath.stop_lists.models import Stop
from tests.factories import create_available_building
from tests.helpers import count_rows, wait_until
from tests.scene import encode_image

pytestmark = pytest.mark.faults

BUILDING_COUNT = 60
DISCONNECTED = "disconnected"


class RetryingWriter:
    """Sends writes from four threads and retries each until it is acknowledged, as the app does."""

    def __init__(self, client):
        self.client = client
        self.acknowledged_count = 0
        self.failures = Counter()

    def try_write(self, path, body):
        try:
            response = self.client.send("POST", path, body)
        except requests.RequestException:
            self.failures[DISCONNECTED] += 1
            return False
        if response.ok:
            self.acknowledged_count += 1
        else:
            self.failures[response.json()["code"]] += 1
        return response.ok

    def write(self, request):
        wait_until(lambda: self.try_write(*request), timeout_seconds=90)

    def write_during(self, writes, inject_fault):
        with ThreadPoolExecutor(4) as executor:
            results = executor.map(self.write, writes)
            wait_until(lambda: self.acknowledged_count >= len(writes) // 4)
            inject_fault()
            list(results)


@pytest.fixture
def writer(courier, connect):
    return RetryingWriter(connect(courier))


@pytest.fixture
def writes(organization, writer):
    """An unlock, a stop and a request for each of many buildings."""
    list_id = writer.client.send("POST", "/lists", {"name": "Round"}).json()["id"]
    writes = []
    for number in range(1, BUILDING_COUNT + 1):
        building_id = str(create_available_building(organization, house_number=str(number)).id)
        stop = {"id": str(uuid4()), "text": f"Mannerheimintie {number}"}
        writes += [
            (f"/buildings/{building_id}/unlock", None),
            (f"/lists/{list_id}/stops", {"stops": [stop]}),
            ("/contributions", {"id": str(uuid4()), "type": "request", "buildingId": building_id}),
        ]
    return writes


def count_written_rows():
    return [count_rows(model) for model in (Unlock, Stop, Contribution)]


def test_api_worker_is_killed(api, writer, writes):
    def kill_api_worker():
        worker_pid = subprocess.check_output(["pgrep", "-P", str(api.pid)])
        os.kill(int(worker_pid), signal.SIGKILL)

    writer.write_during(writes, kill_api_worker)

    assert writer.failures.keys() == {DISCONNECTED}
    assert count_written_rows() == [BUILDING_COUNT] * 3


def test_postgres_crashes_and_restarts(postgres, writer, writes):
    def restart_postgres():
        postgres.kill()
        wait_until(lambda: writer.failures.total() >= 8)
        assert writer.client.send("GET", "/ready").status_code == 503
        assert writer.client.send("GET", "/health").ok
        postgres.start()

    writer.write_during(writes, restart_postgres)

    assert writer.failures.keys() == {"service_unavailable"}
    assert count_written_rows() == [BUILDING_COUNT] * 3


def test_postgres_freezes_and_resumes(postgres, writer, writes):
    def freeze_postgres():
        with postgres.freeze():
            wait_until(lambda: writer.failures.total() >= 2, timeout_seconds=60)

    writer.write_during(writes, freeze_postgres)

    assert writer.failures.keys() == {"service_unavailable"}
    assert count_written_rows() == [BUILDING_COUNT] * 3


@pytest.mark.parametrize(
    "signal_number", [signal.SIGKILL, signal.SIGSTOP], ids=["killed", "frozen"]
)
def test_redis_fails(redis, writer, writes, signal_number):
    writer.write_during(writes, lambda: redis.send_signal(signal_number))

    assert writer.failures.keys() == set()
    assert count_written_rows() == [BUILDING_COUNT] * 3


@pytest.fixture
def small_media_directory(settings):
    directory = settings.media_directory
    subprocess.run(["mount", "-t", "tmpfs", "-o", "size=256k", "tmpfs", directory], check=True)
    yield directory
    subprocess.run(["umount", "--lazy", directory], check=True)


@pytest.mark.skipif(os.geteuid() != 0, reason="Mounting a small file system needs root")
def test_media_directory_fills_up(small_media_directory, contributor, connect):
    client = connect(contributor)
    image = encode_image((1600, 1200))
    ballast = Path(small_media_directory, "ballast")
    ballast.write_bytes(bytes(128 * 1024))

    def upload():
        return client.send("POST", "/photos", files={"file": image})

    responses = [upload() for _ in range(10)]
    ballast.unlink()

    assert {response.status_code for response in responses} == {201, 503}
    assert upload().status_code == 201
    photo_ids = db.session.scalars(select(Photo.id)).all()
    assert len(photo_ids) == 1 + sum(response.ok for response in responses)
    assert all(client.send("GET", f"/photos/{photo_id}").ok for photo_id in photo_ids)
    assert len(list(small_media_directory.rglob("*.*"))) == 2 * len(photo_ids)
