"""Converts every failure to the `{code, message, fields?}` response body."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from starlette.exceptions import HTTPException

from standpoint.core import errors

STATUS_BY_ERROR_CLASS: dict[type[errors.AppError], int] = {
    errors.UnauthenticatedError: 401,
    errors.ForbiddenError: 403,
    errors.NotFoundError: 404,
    errors.ConflictError: 409,
    errors.PayloadTooLargeError: 413,
    errors.InvalidFieldError: 422,
    errors.RateLimitedError: 429,
    errors.UnavailableError: 503,
}
ERROR_STATUSES = [400, *STATUS_BY_ERROR_CLASS.values()]

logger = structlog.get_logger()


class ErrorBody(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


def create_error_response(
    status: int, body: ErrorBody, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status, headers)


def add_error_handlers(api: FastAPI) -> None:
    @api.exception_handler(errors.AppError)
    async def handle_app_error(_: Request, error: errors.AppError) -> JSONResponse:
        headers = {}
        if isinstance(error, errors.RateLimitedError):
            headers["Retry-After"] = str(error.retry_after_seconds)
        if isinstance(error, errors.UnauthenticatedError):
            headers["WWW-Authenticate"] = "Bearer"
        body = ErrorBody(code=error.code, message=error.message, fields=error.fields)
        return create_error_response(STATUS_BY_ERROR_CLASS[type(error)], body, headers)

    @api.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields, messages = {}, []
        for detail in error.errors():
            source, *path = detail["loc"]
            field_name = next((part for part in path if isinstance(part, str)), source)
            fields[field_name] = detail["type"]
            messages.append(f"{field_name}: {detail['msg']}")
        body = ErrorBody(code="invalid_input", message="; ".join(messages), fields=fields)
        return create_error_response(422, body)

    @api.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return create_error_response(error.status_code, body, error.headers)

    @api.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("unexpected_error", exc_info=error)
        body = ErrorBody(code="internal_error", message="unexpected server error")
        return create_error_response(500, body)
