import errno
import os
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from threading import Event
from uuid import uuid4

import pytest
from PIL import Image
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from doorpath.database import db
from doorpath.photos.models import Photo
from doorpath.photos.schemas import MAX_PHOTO_BYTES
from tests.factories import create_photo
from tests.helpers import count_rows, run_concurrently
from tests.photos.images import (
    create_jpeg,
    create_png_header,
    open_image,
    post_photo,
    serialize_image,
    upload_photo,
)

TIMEOUT_SECONDS = 30


class StalledStream(BytesIO):
    """A request body that arrives only once `is_resumed` is set."""

    def __init__(self, content):
        super().__init__(content)
        self.is_stalled = Event()
        self.is_resumed = Event()

    def readinto(self, buffer):
        self.is_stalled.set()
        self.is_resumed.wait(TIMEOUT_SECONDS)
        return super().readinto(buffer)


@pytest.fixture
def list_files(settings, organization):
    directory = settings.media_directory / str(organization.id)
    return lambda: [path for path in directory.rglob("*") if path.is_file()]


def test_upload_returns_the_client_id_and_the_stored_dimensions(contributor_client):
    photo_id = str(uuid4())

    response = post_photo(contributor_client, create_jpeg((3200, 1600)), id=photo_id)

    assert response.status_code == 201
    assert response.json == {"id": photo_id, "width": 1600, "height": 800}


def test_repeated_upload_stores_one_photo(contributor_client, list_files):
    photo_id = str(uuid4())

    results = run_concurrently([lambda: upload_photo(contributor_client, id=photo_id)] * 3)

    assert results == [photo_id] * 3
    assert count_rows(Photo) == 1
    assert len(list_files()) == 2


def test_upload_cannot_take_the_id_of_another_photo(contributor_client, other_organization):
    photo = create_photo(other_organization)

    assert post_photo(contributor_client, id=str(photo.id)).status_code == 409


def test_courier_cannot_upload(courier_client):
    assert post_photo(courier_client).json["code"] == "forbidden"


def test_contributor_cannot_upload_a_logo(contributor_client):
    assert post_photo(contributor_client, purpose="logo").json["code"] == "forbidden"


def test_logo_is_a_transparent_png(admin_client):
    content = serialize_image(Image.new("RGBA", (8, 8), (1, 2, 3, 0)), "PNG")
    photo_id = upload_photo(admin_client, content=content, purpose="logo")

    response = admin_client.get(f"/photos/{photo_id}")

    assert response.mimetype == "image/png"
    assert open_image(response.data).getpixel((0, 0))[3] == 0


@pytest.mark.parametrize(
    ("content", "status", "message"),
    [
        (b"plain text", 422, "This file is not a JPEG or PNG image"),
        (create_png_header(6000, 6000), 422, "A photo can have at most 25 megapixels"),
        (create_jpeg().ljust(MAX_PHOTO_BYTES + 1), 413, "A photo can be at most 3 MB"),
        (bytes(2 * MAX_PHOTO_BYTES), 413, "This is too large to send"),
    ],
    ids=["text", "dimensions", "file size", "body size"],
)
def test_invalid_file_is_refused(contributor_client, list_files, content, status, message):
    boundary, body = encode_multipart({"file": FileStorage(BytesIO(content), "photo.jpg")})

    response = contributor_client.post(
        "/photos", data=body, content_type=f"multipart/form-data; boundary={boundary}"
    )

    assert (response.status_code, response.json["error"]) == (status, message)
    assert list_files() == []


def test_text_field_is_not_a_file(contributor_client):
    response = contributor_client.post("/photos", data={"file": "text"})

    assert response.json["error"] == "Attach a JPEG or PNG image"


def test_full_disk_gives_503_and_stores_nothing(contributor_client, list_files, monkeypatch):
    descriptors = []

    def fail_on_second_file(descriptor):
        descriptors.append(descriptor)
        if len(descriptors) == 2:
            raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(os, "fsync", fail_on_second_file)

    response = post_photo(contributor_client)

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")
    assert count_rows(Photo) == 0
    assert list_files() == []


def test_stalled_upload_delays_nothing_else(contributor_client):
    photo_id = str(uuid4())
    file = FileStorage(BytesIO(create_jpeg()), "photo.jpg")
    boundary, body = encode_multipart({"id": photo_id, "file": file})
    stream = StalledStream(body)
    db.session.close()

    with ThreadPoolExecutor(1) as executor:
        stalled_upload = executor.submit(
            contributor_client.post,
            "/photos",
            input_stream=stream,
            content_type=f"multipart/form-data; boundary={boundary}",
        )
        assert stream.is_stalled.wait(TIMEOUT_SECONDS)
        connection_count = db.engine.pool.checkedout()
        statuses = [
            contributor_client.get("/contributions").status_code,
            post_photo(contributor_client, id=photo_id).status_code,
        ]
        was_still_stalled = not stalled_upload.done()
        stream.is_resumed.set()

    assert was_still_stalled
    assert connection_count == 0
    assert statuses == [200, 201]
    assert stalled_upload.result().status_code == 201


def test_thumbnail_is_small_and_privately_cacheable(contributor_client):
    photo_id = upload_photo(contributor_client, content=create_jpeg((1600, 1200)))

    response = contributor_client.get(f"/photos/{photo_id}?size=thumbnail")

    assert open_image(response.data).size == (480, 360)
    assert response.headers["Cache-Control"] == "private, max-age=2592000, immutable"
    assert "Authorization" in response.vary


def test_unchanged_photo_is_not_sent_again(contributor_client):
    url = f"/photos/{upload_photo(contributor_client)}"
    etag = contributor_client.get(url).headers["ETag"]

    assert contributor_client.get(url, headers={"If-None-Match": etag}).status_code == 304
