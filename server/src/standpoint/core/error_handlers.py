"""Converts every failure to the `{code, message, fields?}` response body."""

from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from standpoint.core import errors
from standpoint.core.unhandled_errors import report_unhandled_error

STATUS_BY_ERROR_CLASS: dict[type[errors.AppError], int] = {
    errors.UnauthenticatedError: 401,
    errors.ForbiddenError: 403,
    errors.NotFoundError: 404,
    errors.ConflictError: 409,
    errors.PayloadTooLargeError: 413,
    errors.InvalidFieldError: 422,
    errors.RateLimitedError: 429,
    errors.InternalError: 500,
    errors.UnavailableError: 503,
}
# The statuses that the OpenAPI file documents. A 500 is always a defect.
ERROR_STATUSES = [400, *(status for status in STATUS_BY_ERROR_CLASS.values() if status != 500)]
# The name of this status differs between Python versions.
CODE_BY_STATUS = {413: "payload_too_large"}
UNAVAILABLE_RETRY_AFTER_SECONDS = 2


class ErrorBody(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


def create_error_response(
    status: int, body: ErrorBody, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status, headers)


def create_app_error_response(error: errors.AppError) -> JSONResponse:
    headers = {}
    if isinstance(error, errors.RateLimitedError):
        headers["Retry-After"] = str(error.retry_after_seconds)
    if isinstance(error, errors.UnavailableError):
        headers["Retry-After"] = str(UNAVAILABLE_RETRY_AFTER_SECONDS)
    if isinstance(error, errors.UnauthenticatedError):
        headers["WWW-Authenticate"] = "Bearer"
    body = ErrorBody(code=error.code, message=error.message, fields=error.fields)
    return create_error_response(STATUS_BY_ERROR_CLASS[type(error)], body, headers)


def add_error_handlers(api: FastAPI) -> None:
    @api.exception_handler(errors.AppError)
    async def handle_app_error(_: Request, error: errors.AppError) -> JSONResponse:
        return create_app_error_response(error)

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
        status = HTTPStatus(error.status_code)
        body = ErrorBody(code=CODE_BY_STATUS.get(status, status.name.lower()), message=error.detail)
        return create_error_response(status.value, body, error.headers)


class UnhandledErrorMiddleware:
    """Answers for any other exception.

    Starlette runs a handler for `Exception` outside all middleware, where its response would get
    no CORS headers, request id or log line.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        can_respond = scope["type"] == "http"

        async def send_and_track(message: Message) -> None:
            nonlocal can_respond
            can_respond = False
            await send(message)

        try:
            await self._app(scope, receive, send_and_track)
        except Exception as error:
            if not can_respond:
                raise
            response = create_app_error_response(report_unhandled_error(error))
            await response(scope, receive, send)
