"""Base classes and field types of the API's request and response schemas."""

from functools import cache
from typing import Annotated, Any
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class RequestModel(BaseModel):
    """A JSON body or a part of one. Strings are trimmed; NUL and NaN are refused."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        allow_inf_nan=False,
        str_strip_whitespace=True,
        hide_input_in_errors=True,
    )

    @field_validator("*")
    @classmethod
    def refuse_nul_character(cls, value: object) -> object:
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\x00" in item for item in items):
            raise ValueError("Text can't contain a NUL character")
        return value


class QueryModel(RequestModel):
    """A query string or a multipart form."""

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]
        # flask-openapi asks for the schema on every request.
        return super().model_json_schema(*args, **kwargs)


class IdPath(BaseModel):
    """The parameter of a rule with `<uuid:id>`. Subclass it to add parameters."""

    id: UUID


class ResponseModel(BaseModel):
    """A response body or a part of one. Its class name is its OpenAPI component name."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(ResponseModel):
    error: str = Field(description="A message that is fit to show to the user.")
    code: str = Field(description="A stable identifier of the kind of error.")
