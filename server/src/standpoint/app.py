from fastapi import Depends, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

import standpoint.metadata  # noqa: F401 - registers every table before a mapper is configured.
from standpoint.core.body_limit import BodyLimitMiddleware
from standpoint.core.database import Database
from standpoint.core.dependencies import limit_client_writes
from standpoint.core.error_handlers import (
    ERROR_STATUSES,
    ErrorBody,
    UnhandledErrorMiddleware,
    add_error_handlers,
)
from standpoint.core.rate_limits import RateLimiter
from standpoint.core.request_context import RequestContextMiddleware
from standpoint.core.settings import Settings
from standpoint.providers import Providers
from standpoint.realtime import mount_socket_server
from standpoint.routes import ROUTERS

GZIP_LEVEL = 4


def create_api() -> FastAPI:
    """Return the routes and error handlers alone, which is all that the OpenAPI file needs."""
    api = FastAPI(
        title="Standpoint",
        version="1.0.0",
        generate_unique_id_function=lambda route: route.name,
        responses={status: {"model": ErrorBody} for status in ERROR_STATUSES},
        dependencies=[Depends(limit_client_writes)],
        # The interactive pages load their scripts from a third-party host.
        docs=None,
    )
    for router in ROUTERS:
        api.include_router(router)
    add_error_handlers(api)
    return api


def create_app(settings: Settings, database: Database, providers: Providers) -> FastAPI:
    api = create_api()
    api.state.settings = settings
    api.state.database = database
    api.state.providers = providers
    api.state.rate_limiter = RateLimiter(settings.redis_url)
    # Each middleware wraps those added before it.
    api.add_middleware(BodyLimitMiddleware, exempt_paths={api.url_path_for("upload_media")})
    api.add_middleware(UnhandledErrorMiddleware)
    api.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    api.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    api.add_middleware(RequestContextMiddleware)
    mount_socket_server(api)
    return api
