"""Gives every error response the body `{code, detail}`."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from fanlight.errors import DomainError, InvalidInputError, describe_validation_errors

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
        return build_error_response(status_code=error.status_code, code=code, detail=error.detail)

    # 503 tells a device to keep its queue and retry; it treats a repeated 500 as a bad change.
    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        return build_error_response(
            status_code=HTTPStatus.SERVICE_UNAVAILABLE,
            code="service_unavailable",
            detail=f"the database failed with {type(error).__name__}",
        )
