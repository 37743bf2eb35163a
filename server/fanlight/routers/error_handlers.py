"""Gives every error response the body `{code, detail}`."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from fanlight.database import OUTAGE_ERRORS
from fanlight.errors import DomainError, InvalidInputError, describe_validation_errors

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
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, "bad_request")
        response = build_error_response(
            status_code=error.status_code, code=code, detail=error.detail
        )
        response.headers.update(error.headers or {})
        return response

    # 503 tells a device to keep its queue and retry; it treats a repeated 500 as a bad change.
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        detail = f"the database failed with {type(error.__cause__ or error).__name__}"
        logger.warning(detail)
        return build_error_response(
            status_code=HTTPStatus.SERVICE_UNAVAILABLE, code="service_unavailable", detail=detail
        )

    for error_class in OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_database_outage)
