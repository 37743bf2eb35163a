"""JSON logs that hold no personal data: no URLs, headers, bodies or exception messages."""

import json
import logging
import time
import traceback
import warnings
from datetime import UTC, datetime
from http import HTTPStatus

from starlette.responses import JSONResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)

INTERNAL_ERROR_BODY = {"code": "internal_error", "detail": "the request raised an exception"}


def describe_exception(error: BaseException) -> dict[str, object]:
    """Return the type and stack of `error`, without its message, which can quote a record."""
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.filename}:{frame.lineno} in {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
    }
    if error.__cause__:
        description["cause"] = describe_exception(error.__cause__)
    return description


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = describe_exception(record.exc_info[1])
        return json.dumps(entry)


def is_not_socket_access_record(record: logging.LogRecord) -> bool:
    """uvicorn logs each socket's client address and query string, even without its access log."""
    return '"WebSocket %s"' not in str(record.msg)


def configure_logging() -> None:
    """Write every log record, including uvicorn's, to standard error as one line of JSON."""
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("fanlight").setLevel(logging.INFO)
    # A library's warning can quote its input: openpyxl's include cell values.
    warnings.simplefilter("ignore")

    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(is_not_socket_access_record)


def log_request(
    scope: Scope, *, status_code: int | None, duration_seconds: float, error: Exception | None
) -> None:
    fields = {
        "method": scope.get("method", "WEBSOCKET"),
        # The path itself is the client's text. The router sets `route` if a template matched.
        "route": getattr(scope.get("route"), "path", None),
        "status": status_code,
        "duration_ms": round(duration_seconds * 1000, 1),
    }
    level = logging.ERROR if error else logging.INFO
    logger.log(level, "request", exc_info=error, extra={"fields": fields})


class RequestLoggingMiddleware:
    """Logs one line per request or socket, and answers an unhandled exception with 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code: int | None = None
        unhandled_error: Exception | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            elif message["type"] == "websocket.accept":
                status_code = HTTPStatus.SWITCHING_PROTOCOLS
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception as error:
            unhandled_error = error
            if scope["type"] == "http" and status_code is None:
                response = JSONResponse(INTERNAL_ERROR_BODY, HTTPStatus.INTERNAL_SERVER_ERROR)
                await response(scope, receive, send_and_record_status)
        finally:
            log_request(
                scope,
                status_code=status_code,
                duration_seconds=time.perf_counter() - start_time,
                error=unhandled_error,
            )
