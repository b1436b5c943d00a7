"""Hostile values in each field of each route get a 4xx error in the usual shape."""

from dataclasses import replace
from io import BytesIO

import pytest

from tests.sample_requests import ROUTES
from tests.scene import Scene

INVALID_TEXTS = ["a\x00b", "\ud800", "x" * 5000]
INVALID_NUMBERS = [float("nan"), float("inf"), 10**30, -(10**30)]
INVALID_QUERY_VALUES = ["a\x00b", "x" * 5000]
DEEPLY_NESTED_JSON = "[" * 100_000 + "]" * 100_000
INVALID_BODIES = [DEEPLY_NESTED_JSON, "<html>", "[]", '"text"', b"\xff\xfe{", "1" * 5000]


def build_invalid_variants(value):
    """Yield copies of the JSON `value`, each with one leaf replaced by an invalid one."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: variant} for variant in build_invalid_variants(item))
    elif isinstance(value, list):
        yield from ([variant, *value[1:]] for variant in build_invalid_variants(value[0]))
    else:
        yield from INVALID_TEXTS if isinstance(value, str) else INVALID_NUMBERS


@pytest.fixture
def scene(admin):
    return Scene(admin)


@pytest.fixture
def samples(scene):
    return {name: route.prepare(scene) for name, route in ROUTES.items()}


@pytest.fixture
def json_samples(samples):
    return {name: sample for name, sample in samples.items() if sample.json is not None}


def post_raw_body(client, sample, body):
    return client.open(
        sample.path, method=sample.method, data=body, content_type="application/json"
    )


def test_invalid_json_field_is_refused(scene, json_samples):
    unexpected = [
        (name, ascii(body)[:300], response.status_code)
        for name, sample in json_samples.items()
        for body in build_invalid_variants(sample.json)
        if (response := replace(sample, json=body).send(scene.client)).status_code != 422
    ]

    assert unexpected == []


def test_invalid_query_value_is_refused(scene, samples):
    unexpected = [
        (name, key, response.status_code)
        for name, sample in samples.items()
        for key in sample.query
        for value in INVALID_QUERY_VALUES
        if (
            response := replace(sample, query=sample.query | {key: value}).send(scene.client)
        ).status_code
        != 422
    ]

    assert unexpected == []


def test_malformed_body_is_refused(scene, json_samples):
    codes = {
        post_raw_body(scene.client, sample, body).json["code"]
        for sample in json_samples.values()
        for body in INVALID_BODIES
    }

    assert codes == {"validation_failed"}


def test_oversized_body_is_refused(scene, json_samples):
    body = " " * 2 * 1024 * 1024

    codes = {
        post_raw_body(scene.client, sample, body).json["code"] for sample in json_samples.values()
    }

    assert codes == {"payload_too_large"}


@pytest.mark.parametrize("photo_id", [DEEPLY_NESTED_JSON, "a\x00b", "1" * 5000], ids=len)
def test_invalid_form_field_is_refused(scene, photo_id):
    form = {"id": photo_id, "file": (BytesIO(b"image"), "door.jpg")}

    assert scene.client.post("/photos", data=form).status_code == 422


@pytest.mark.parametrize(
    ("method", "path", "expected_code"),
    [("GET", "/buildings/1", "not_found"), ("PUT", "/me", "method_not_allowed")],
)
def test_unknown_route_has_the_usual_error_shape(anonymous_client, method, path, expected_code):
    body = anonymous_client.open(path, method=method).json

    assert (body.keys(), body["code"]) == ({"error", "code"}, expected_code)
