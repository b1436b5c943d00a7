"""The application class: it serializes Pydantic models and documents each route's access rule."""

from http import HTTPStatus
from typing import Any

from flask import Response
from flask_openapi import Info, OpenAPI
from pydantic import BaseModel
from pydantic.alias_generators import to_camel

from doorpath.auth.identity import ORGANIZATION_HEADER
from doorpath.errors import render_validation_error
from doorpath.routing import Access, get_route_options
from doorpath.schemas import ErrorResponse

MEMBER_SECURITY: list[dict[str, list[str]]] = [{"sessionToken": [], "organizationId": []}]
SECURITY_BY_ACCESS: dict[Access | None, list[dict[str, list[str]]]] = {
    Access.PUBLIC: [],
    Access.SIGNED_IN: [{"sessionToken": []}],
}


class Api(OpenAPI):
    def __init__(self) -> None:
        super().__init__(
            "doorpath",
            info=Info(title="Doorpath API", version="1.0.0"),
            security_schemes={
                "sessionToken": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"},
                "organizationId": {"type": "apiKey", "in": "header", "name": ORGANIZATION_HEADER},
            },
            validation_error_model=ErrorResponse,
            validation_error_callback=render_validation_error,
            doc_ui=False,
            static_folder=None,
        )
        self.openapi_version = "3.1.0"

    def make_response(self, rv: Any) -> Response:
        """Let a view return a model, a `(model, status)` pair, or None for 204."""
        if rv is None:
            response = Response(status=HTTPStatus.NO_CONTENT)
            del response.headers["Content-Type"]
            return response
        body, *rest = rv if isinstance(rv, tuple) else (rv,)
        if isinstance(body, BaseModel):
            response = Response(body.model_dump_json(by_alias=True), mimetype="application/json")
            rv = (response, *rest) if rest else response
        return super().make_response(rv)

    def generate_spec_json(self) -> None:
        super().generate_spec_json()  # type: ignore[no-untyped-call]
        access_by_operation_id = {
            to_camel(view.__name__): get_route_options(view).access
            for view in self.view_functions.values()
        }
        for path_item in self.spec_json["paths"].values():
            for operation in path_item.values():
                access = access_by_operation_id[operation["operationId"]]
                operation["security"] = SECURITY_BY_ACCESS.get(access, MEMBER_SECURITY)
                operation["x-access"] = access
