"""JSON logs on standard error, with one line and one id for each request."""

import logging
import re
import sys
import time
import traceback
from uuid import uuid4

import psycopg
import structlog
from flask import Flask, Response, g, request
from sqlalchemy.exc import StatementError
from structlog.typing import ExcInfo, Processor

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[\w-]{1,64}", re.ASCII)

logger = structlog.get_logger()


def describe_exception(error: BaseException) -> str:
    # PostgreSQL's DETAIL and CONTEXT lines quote row values, which include door codes.
    if isinstance(error, StatementError):
        return error.statement or ""
    if isinstance(error, psycopg.Error) and error.diag.message_primary:
        return error.diag.message_primary
    return str(error)


def format_exception(exc_info: ExcInfo) -> str:
    """Format the traceback of an exception and of its causes, outermost first."""
    lines = []
    error: BaseException | None = exc_info[1]
    while error is not None:
        lines += traceback.format_tb(error.__traceback__)
        lines.append(f"{type(error).__name__}: {describe_exception(error)}\n")
        error = error.__cause__
    return "".join(lines)


def configure_logging(level: str) -> None:
    """Render the records of structlog and of the standard library alike."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*shared_processors, renderer],
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        wrapper_class=structlog.make_filtering_bound_logger(level),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(foreign_pre_chain=shared_processors, processor=renderer)
    )
    logging.basicConfig(level=level, handlers=[handler])


def start_request_log() -> None:
    request_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else uuid4().hex
    g.request_start_time = time.perf_counter()
    structlog.contextvars.clear_contextvars()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def finish_request_log(response: Response) -> Response:
    # The query string is left out: it holds searched addresses and the courier's position.
    logger.info(
        "request",
        method=request.method,
        path=request.path,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.request_start_time) * 1000, 1),
    )
    response.headers[REQUEST_ID_HEADER] = g.request_id
    return response


def register_request_logging(app: Flask) -> None:
    app.before_request(start_request_log)
    app.after_request(finish_request_log)
