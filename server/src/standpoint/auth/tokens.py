"""Issues and verifies the bearer tokens that name an auth session."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.auth.models import AuthSession
from standpoint.core.clock import get_current_time
from standpoint.core.errors import UnauthenticatedError
from standpoint.core.events import record_event
from standpoint.users.models import User

TOKEN_LIFETIME = timedelta(days=90)
JWT_ALGORITHM = "HS256"


@dataclass(frozen=True)
class Authentication:
    user: User
    auth_session_id: UUID


@dataclass(frozen=True)
class AuthSessionsRevoked:
    """Event recorded whenever auth sessions are deleted, so that their sockets close."""

    auth_session_ids: list[UUID]


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), JWT_ALGORITHM)


async def issue_token(session: AsyncSession, user_id: UUID, secret: SecretStr) -> str:
    auth_session = AuthSession(user_id=user_id, expires_at=get_current_time() + TOKEN_LIFETIME)
    session.add(auth_session)
    await session.flush()
    claims = {"sid": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, load_signing_key(secret), JWT_ALGORITHM)


async def authenticate_token(
    session: AsyncSession, token: str, secret: SecretStr
) -> Authentication:
    try:
        claims = jwt.decode(
            token, load_signing_key(secret), [JWT_ALGORITHM], {"require": ["sid", "exp"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("bearer token is invalid or expired") from error
    auth_session_id = UUID(claims["sid"])
    user = await session.scalar(
        select(User).join(AuthSession).where(AuthSession.id == auth_session_id)
    )
    if user is None:
        raise UnauthenticatedError("bearer token names a revoked auth session")
    return Authentication(user, auth_session_id)


async def revoke_auth_sessions(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Delete the auth sessions that match all `conditions`."""
    revoked_ids = await session.scalars(
        delete(AuthSession).where(*conditions).returning(AuthSession.id)
    )
    record_event(session, AuthSessionsRevoked(list(revoked_ids)))
