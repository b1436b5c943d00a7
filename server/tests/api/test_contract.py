"""Generated requests, as each role, get no 5xx and no response outside the OpenAPI file.

`--hypothesis-profile=thorough` generates twenty times as many.
"""

from contextvars import Context

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)
from werkzeug import Response

from tests.sample_requests import ROUTES
from tests.scene import Scene

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
EXAMPLE_COUNT = settings.default.max_examples // 20


@pytest.fixture(scope="module")
def schema(migrated_app):
    def call_app(environ, start_response):
        # Buffering closes a photo's file, which Schemathesis would leave open.
        response = Context().run(Response.from_app, migrated_app, environ, buffered=True)
        return response(environ, start_response)

    schema = schemathesis.openapi.from_dict(migrated_app.api_doc)
    schema.app = call_app
    schema.config.generation.update(with_security_parameters=False)
    return schema


def get_headers(scene):
    return {
        "Authorization": f"Bearer {scene.client.token}",
        "X-Organization-Id": str(scene.organization.id),
    }


@pytest.mark.parametrize("operation_id", ROUTES)
def test_route_follows_the_schema(app, schema, operation_id, courier, contributor, admin):
    operation = schema.find_operation_by_id(operation_id)
    callers = []
    for member in (courier, contributor, admin):
        scene = Scene(member)
        sample = ROUTES[operation_id].prepare(scene)
        _, path_parameters = app.url_map.bind("").match(sample.path, sample.method)
        callers.append(
            (get_headers(scene), {key: str(id_) for key, id_ in path_parameters.items()})
        )

    @given(strategies.one_of(operation.as_strategy(mode) for mode in GenerationMode))
    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    def check_case(case):
        for headers, path_parameters in callers:
            # Generated ids would never get past the 404.
            case.path_parameters = path_parameters
            response = case.call(headers=headers)
            case.validate_response(response, checks=CHECKS)

    check_case()


@pytest.mark.parametrize("operation_id", ROUTES)
def test_successful_response_follows_the_schema(schema, operation_id, admin):
    scene = Scene(admin)

    response = ROUTES[operation_id].prepare(scene).send(scene.client)

    operation = schema.find_operation_by_id(operation_id)
    assert str(response.status_code) in operation.definition.raw["responses"]
    assert operation.is_valid_response(response)
