"""Gives every error response the body `{code, detail}`."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from fanlight.database import OUTAGE_ERRORS
from fanlight.errors import (
    DomainError,
    InvalidInputError,
    ServiceUnavailableError,
    describe_validation_errors,
)

logger = logging.getLogger(__name__)

HTTP_ERROR_CODES: dict[int, str] = {
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "request_too_large",
}


def build_error_response(*, status_code: int, code: str, detail: str) -> JSONResponse:
    return JSONResponse({"code": code, "detail": detail}, status_code=status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
        if error.status_code is HTTPStatus.SERVICE_UNAVAILABLE:
            logger.warning(error.detail)
        return build_error_response(
            status_code=error.status_code, code=error.code, detail=error.detail
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        detail = describe_validation_errors(error.errors())
        return await handle_domain_error(request, InvalidInputError(detail))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI gives 400 for an upload that it cannot spool, which a device would not retry.
        if isinstance(error.__cause__, OSError):
            detail = f"cannot spool the request body: {error.__cause__.strerror}"
            return await handle_domain_error(request, ServiceUnavailableError(detail))
        code = HTTP_ERROR_CODES.get(error.status_code, "bad_request")
        response = build_error_response(
            status_code=error.status_code, code=code, detail=error.detail
        )
        response.headers.update(error.headers or {})
        return response

    # 503 tells a device to keep its queue and retry; it treats a repeated 500 as a bad change.
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        detail = f"the database failed with {type(error.__cause__ or error).__name__}"
        return await handle_domain_error(request, ServiceUnavailableError(detail))

    for error_class in OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_database_outage)
