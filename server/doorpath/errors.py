"""API errors, and the handlers that render every failure as `{error, code}`."""

from http import HTTPStatus

import structlog
from flask import Flask, Response, jsonify
from kombu.exceptions import OperationalError as BrokerError
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError as DatabaseError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

RETRY_AFTER_SECONDS = 5

logger = structlog.get_logger()


class ApiError(Exception):
    """A refusal. Subclasses set the class attributes; `message` is shown to the user."""

    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"
    message = "Something went wrong. Try again."

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        super().__init__(self.message)


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"
    message = "Sign in to continue"


class MembershipRemovedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "membership_removed"
    message = "You no longer have access to this organization"


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"
    message = "Your role doesn't allow this"


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"
    message = "This no longer exists"


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "conflict"
    message = "This was changed in the meantime"


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"
    message = "This is too large to send"


class ValidationFailedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "validation_failed"
    message = "The request is not valid"


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"
    message = "Too many attempts. Try again later."


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message = "Doorpath is temporarily unavailable. Try again in a moment."


ERROR_CLASS_BY_STATUS: dict[int, type[ApiError]] = {
    error_class.status: error_class
    for error_class in (NotFoundError, PayloadTooLargeError, RateLimitedError)
}


def render_api_error(error: ApiError) -> Response:
    response = jsonify(error=error.message, code=error.code)
    response.status_code = error.status
    if error.status == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    if error.status == HTTPStatus.SERVICE_UNAVAILABLE:
        response.headers["Retry-After"] = str(RETRY_AFTER_SECONDS)
    return response


def describe_validation_error(error: ValidationError) -> str:
    """Describe the first problem. The message of a validator's `ValueError` is used as it is."""
    details = error.errors(include_input=False)[0]
    if details["type"] == "value_error" and "error" in details["ctx"]:
        return str(details["ctx"]["error"])
    if not details["loc"]:
        return "The request body must be a JSON object"
    return f"{'.'.join(map(str, details['loc']))}: {details['msg']}"


def render_validation_error(error: ValidationError) -> Response:
    return render_api_error(ValidationFailedError(describe_validation_error(error)))


def render_http_exception(error: HTTPException) -> Response:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    if status in ERROR_CLASS_BY_STATUS:
        return render_api_error(ERROR_CLASS_BY_STATUS[status]())
    response = jsonify(error=error.name, code=error.name.lower().replace(" ", "_"))
    response.status_code = status
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def render_recursion_error(_error: RecursionError) -> Response:
    return render_api_error(ValidationFailedError("The request body is nested too deeply"))


def render_service_failure(error: Exception) -> Response:
    logger.error("service_unavailable", exc_info=error)
    return render_api_error(ServiceUnavailableError())


def render_unexpected_error(error: Exception) -> Response:
    logger.error("unexpected_error", exc_info=error)
    return render_api_error(ApiError())


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(HTTPException, render_http_exception)
    app.register_error_handler(RecursionError, render_recursion_error)
    for error_class in (DatabaseError, PoolTimeoutError, BrokerError):
        app.register_error_handler(error_class, render_service_failure)
    app.register_error_handler(Exception, render_unexpected_error)
