"""Renders every failure as an ErrorResponse."""

from collections.abc import Mapping

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from tsuide.errors import ApiError, ErrorCode, ErrorResponse, FieldError
from tsuide.logs import REQUEST_ID_HEADER, get_request_id

logger = structlog.get_logger()

# A body can hold tens of thousands of unknown fields, and each is an error.
MAX_FIELD_ERRORS = 100
ERROR_CODES_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


def build_error_response(
    status_code: int,
    code: ErrorCode,
    message: str,
    field_errors: list[FieldError] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, field_errors=field_errors or None)
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(
            error.status_code, error.code, error.message, error.field_errors, error.headers
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = [
            FieldError(
                # The first element of `loc` is the request part: body, query or path.
                field=".".join(map(str, detail["loc"][1:])) or detail["loc"][0],
                code=detail["type"],
                message=detail["msg"],
            )
            for detail in error.errors()[:MAX_FIELD_ERRORS]
        ]
        message = "; ".join(f"{item.field}: {item.message}" for item in field_errors)
        return build_error_response(422, ErrorCode.VALIDATION_FAILED, message, field_errors)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_HTTP_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        return build_error_response(error.status_code, code, error.detail, headers=error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        cause = error.__cause__ or error
        logger.error("database_unavailable", error_type=type(cause).__name__)
        return build_error_response(503, ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        # This handler runs outside RequestLogMiddleware, which sets the header elsewhere.
        headers = {REQUEST_ID_HEADER: get_request_id()}
        return build_error_response(
            500, ErrorCode.INTERNAL_ERROR, "unexpected server error", headers=headers
        )
