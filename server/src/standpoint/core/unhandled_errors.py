"""Classifies the exceptions that no service converted to an `AppError`."""

import obstore.exceptions
import structlog
from redis import RedisError
from sqlalchemy import exc
from sqlalchemy.orm.exc import ObjectDeletedError, StaleDataError

from standpoint.core.errors import AppError, ConflictError, InternalError, UnavailableError

# SQLSTATE classes: connection failure, deadlock, exhausted resources, and shutdown or startup.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")
# Foreign key and unique violations. Services check both first, so only a race causes one.
RACE_SQLSTATES = ("23503", "23505")
# asyncpg reports a failed connection attempt as a plain OSError.
OUTAGE_ERRORS = (OSError, exc.TimeoutError, RedisError, obstore.exceptions.GenericError)
MISSING_ROW_ERRORS = (exc.NoResultFound, ObjectDeletedError, StaleDataError)

logger = structlog.get_logger()


def classify_error(error: Exception) -> AppError:
    sqlstate = getattr(getattr(error, "orig", error), "sqlstate", None) or ""
    if (
        isinstance(error, OUTAGE_ERRORS)
        or (isinstance(error, exc.DBAPIError) and error.connection_invalidated)
        or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)
    ):
        message = "a backing service is unavailable or busy; repeat the request"
        return UnavailableError("service_unavailable", message)
    if isinstance(error, MISSING_ROW_ERRORS) or sqlstate in RACE_SQLSTATES:
        message = "a concurrent request changed or deleted a resource that this request uses"
        return ConflictError("concurrent_change", message)
    return InternalError("internal_error", "unexpected server error")


def report_unhandled_error(error: Exception) -> AppError:
    """Log `error`, and return the error that the client receives for it."""
    app_error = classify_error(error)
    log = logger.error if isinstance(app_error, InternalError) else logger.warning
    log(app_error.code, exc_info=error)
    return app_error
