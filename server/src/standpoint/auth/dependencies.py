from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from standpoint.auth.codes import CodeService
from standpoint.auth.tokens import Authentication, authenticate_token
from standpoint.core.dependencies import (
    AppMailer,
    AppRateLimiter,
    AppSettings,
    ClientAddress,
    Session,
    get_settings,
)
from standpoint.core.errors import ForbiddenError, UnauthenticatedError
from standpoint.users.models import User, UserRole

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def find_authentication(
    request: Request, credentials: Credentials, session: Session
) -> Authentication | None:
    if credentials is None:
        return None
    settings = await get_settings(request)
    return await authenticate_token(session, credentials.credentials, settings.jwt_secret)


OptionalAuthentication = Annotated[Authentication | None, Depends(find_authentication)]


async def get_viewer_id(authentication: OptionalAuthentication) -> UUID | None:
    return authentication.user.id if authentication else None


async def require_authentication(authentication: OptionalAuthentication) -> Authentication:
    if authentication is None:
        raise UnauthenticatedError("Authorization header with a bearer token is required")
    return authentication


CurrentAuthentication = Annotated[Authentication, Depends(require_authentication)]


async def get_current_user(authentication: CurrentAuthentication) -> User:
    return authentication.user


ViewerId = Annotated[UUID | None, Depends(get_viewer_id)]
CurrentUser = Annotated[User, Depends(get_current_user)]


async def require_moderator(user: CurrentUser) -> User:
    if user.role != UserRole.MODERATOR:
        raise ForbiddenError("moderator_required", f"role must be moderator, got {user.role}")
    return user


CurrentModerator = Annotated[User, Depends(require_moderator)]


async def create_code_service(
    session: Session, mailer: AppMailer, rate_limiter: AppRateLimiter, settings: AppSettings
) -> CodeService:
    return CodeService(session, mailer, rate_limiter, settings.jwt_secret)


Codes = Annotated[CodeService, Depends(create_code_service)]


async def limit_client_sign_in_requests(
    address: ClientAddress, rate_limiter: AppRateLimiter, settings: AppSettings
) -> None:
    limit = f"{settings.client_sign_in_requests_per_hour}/hour"
    await rate_limiter.consume(limit, "sign_in", address)


# For every route that sends a code, or checks a code or a password without a token.
SIGN_IN_LIMIT = Depends(limit_client_sign_in_requests)
