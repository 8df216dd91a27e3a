"""Writes one JSON object per line to standard output, with no token, code or user's text."""

import logging.config
import traceback
from collections.abc import Iterator

import structlog
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger

# These libraries attach a handler of their own, or leave one from before this module ran.
LIBRARY_LOGGERS = ["uvicorn", "uvicorn.error", "socketio.server", "engineio.server"]
# Attributes of a PostgreSQL error that hold no row data.
DIAGNOSTIC_ATTRIBUTES = ["sqlstate", "constraint_name"]


def iterate_exception_chain(error: BaseException | None) -> Iterator[BaseException]:
    seen_ids = set()
    while error is not None and id(error) not in seen_ids:
        seen_ids.add(id(error))
        yield error
        error = error.__cause__ or error.__context__


def describe_exceptions(exc_info: ExcInfo) -> list[dict[str, object]]:
    """Return each exception's type and stack, outermost first.

    Messages are left out: PostgreSQL quotes the failing row, and Pydantic the input.
    """
    return [
        {
            "type": f"{type(error).__module__}.{type(error).__qualname__}",
            **{
                name: value for name in DIAGNOSTIC_ATTRIBUTES if (value := getattr(error, name, ""))
            },
            "stack": [
                f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
                for frame, line_number in traceback.walk_tb(error.__traceback__)
            ],
        }
        for error in iterate_exception_chain(exc_info[1])
    ]


def keep_first_line(_logger: WrappedLogger, _method_name: str, entry: EventDict) -> EventDict:
    """asyncio and Celery put the repr of an exception on the later lines of a message."""
    entry["event"] = entry["event"].partition("\n")[0]
    return entry


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(describe_exceptions),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.processors.JSONRenderer()],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
    )
    library_formatter = {
        "()": structlog.stdlib.ProcessorFormatter,
        "foreign_pre_chain": [
            *shared_processors,
            structlog.stdlib.add_logger_name,
            keep_first_line,
        ],
        "processor": structlog.processors.JSONRenderer(),
    }
    handler = {"class": "logging.StreamHandler", "stream": "ext://sys.stdout", "formatter": "json"}
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": library_formatter},
            "handlers": {"stdout": handler},
            # Below this level, libraries log URLs with their query strings, and socket packets.
            "root": {"level": "WARNING", "handlers": ["stdout"]},
            "loggers": {
                **{name: {"level": "WARNING", "propagate": True} for name in LIBRARY_LOGGERS},
                "uvicorn.access": {"handlers": [], "propagate": False},
            },
        }
    )
