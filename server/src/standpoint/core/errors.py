"""Errors that services raise. `error_handlers` maps each class to an HTTP status."""


class AppError(Exception):
    """`code` is stable and the app translates it; `fields` maps a field name to a code."""

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields


class UnauthenticatedError(AppError):
    def __init__(self, message: str) -> None:
        super().__init__("unauthenticated", message)


class ForbiddenError(AppError):
    pass


class NotFoundError(AppError):
    def __init__(self, entity_name: str, entity_id: object) -> None:
        super().__init__("not_found", f"{entity_name} {entity_id} does not exist or is not visible")


class ConflictError(AppError):
    pass


class PayloadTooLargeError(AppError):
    pass


class InvalidFieldError(AppError):
    def __init__(self, field_name: str, code: str, message: str) -> None:
        super().__init__(code, message, {field_name: code})


class RateLimitedError(AppError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", f"rate limit exceeded; retry in {retry_after_seconds} s")
        self.retry_after_seconds = retry_after_seconds


class UnavailableError(AppError):
    pass


class InternalError(AppError):
    pass
