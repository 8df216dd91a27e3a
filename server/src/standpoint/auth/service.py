import secrets

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.auth.codes import CodeService
from standpoint.auth.failures import begin_attempt, fail_attempt, lock_addresses
from standpoint.auth.models import AuthFailure, AuthSession, CodePurpose, OneTimeCode
from standpoint.auth.passwords import hash_password, verify_password
from standpoint.auth.schemas import (
    CodeSignIn,
    EmailChange,
    PasswordChange,
    PasswordSignIn,
)
from standpoint.auth.tokens import Authentication, revoke_auth_sessions
from standpoint.core.errors import InvalidFieldError
from standpoint.users.models import User
from standpoint.users.service import find_user_by_email


def generate_display_name() -> str:
    # Not derived from the email address, which other users must never see.
    return f"Photographer {secrets.randbelow(10_000):04}"


async def authenticate_code(
    session: AsyncSession, codes: CodeService, sign_in: CodeSignIn
) -> tuple[User, bool]:
    """Return the address's user, and whether this call created it."""
    await codes.consume_code(sign_in.email, CodePurpose.SIGN_IN, sign_in.code)
    if user := await find_user_by_email(session, sign_in.email):
        return user, False
    user = User(email=sign_in.email, display_name=generate_display_name())
    if sign_in.language is not None:
        user.language = sign_in.language
    session.add(user)
    await session.flush()
    return user, True


async def authenticate_password(session: AsyncSession, sign_in: PasswordSignIn) -> User:
    await begin_attempt(session, sign_in.email)
    user = await find_user_by_email(session, sign_in.email)
    is_correct = await verify_password(sign_in.password, user.password_hash if user else None)
    if user is None or not is_correct:
        error = InvalidFieldError("password", "wrong_password", "email and password do not match")
        await fail_attempt(session, sign_in.email, error)
    return user


async def sign_out(session: AsyncSession, authentication: Authentication) -> None:
    await revoke_auth_sessions(session, AuthSession.id == authentication.auth_session_id)


async def send_email_change_codes(codes: CodeService, user: User, new_email: str) -> None:
    if new_email == user.email:
        raise InvalidFieldError("newEmail", "same_email", "newEmail must differ from email")
    await codes.send_code(user.email, CodePurpose.CURRENT_EMAIL, user.language)
    await codes.send_code(new_email, CodePurpose.NEW_EMAIL, user.language)


async def change_email(
    session: AsyncSession, codes: CodeService, authentication: Authentication, change: EmailChange
) -> None:
    user = authentication.user
    await lock_addresses(session, user.email, change.new_email)
    await codes.verify_code(
        user.email, CodePurpose.CURRENT_EMAIL, change.current_email_code, "currentEmailCode"
    )
    new_email_code = await codes.verify_code(
        change.new_email, CodePurpose.NEW_EMAIL, change.new_email_code, "newEmailCode"
    )
    # Only the owner of the new mailbox gets this far, so the error reveals nothing to others.
    if await find_user_by_email(session, change.new_email):
        raise InvalidFieldError("newEmail", "email_taken", "newEmail belongs to another account")
    await session.delete(new_email_code)
    await erase_address_records(session, user.email)
    user.email = change.new_email
    await revoke_other_auth_sessions(session, authentication)


async def change_password(
    session: AsyncSession,
    codes: CodeService,
    authentication: Authentication,
    change: PasswordChange,
) -> None:
    user = authentication.user
    await codes.consume_code(user.email, CodePurpose.PASSWORD, change.code)
    user.password_hash = await hash_password(change.password)
    await revoke_other_auth_sessions(session, authentication)


async def revoke_other_auth_sessions(session: AsyncSession, authentication: Authentication) -> None:
    await revoke_auth_sessions(
        session,
        AuthSession.user_id == authentication.user.id,
        AuthSession.id != authentication.auth_session_id,
    )


async def erase_address_records(session: AsyncSession, email: str) -> None:
    """Delete the codes and failures of an address that no longer belongs to an account."""
    await session.execute(delete(OneTimeCode).where(OneTimeCode.email == email))
    await session.execute(delete(AuthFailure).where(AuthFailure.email == email))
