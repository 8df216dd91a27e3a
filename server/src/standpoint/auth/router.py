from fastapi import APIRouter

from standpoint.auth import service
from standpoint.auth.dependencies import SIGN_IN_LIMIT, Codes, CurrentAuthentication, CurrentUser
from standpoint.auth.models import CodePurpose
from standpoint.auth.schemas import (
    CodeSignIn,
    EmailChange,
    EmailChangeRequest,
    PasswordChange,
    PasswordSignIn,
    SignInCodeRequest,
    SignInResult,
)
from standpoint.auth.tokens import issue_token
from standpoint.core.dependencies import AppSettings, Session
from standpoint.core.languages import DEFAULT_LANGUAGE
from standpoint.users.schemas import Account

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=204, dependencies=[SIGN_IN_LIMIT])
async def send_sign_in_code(body: SignInCodeRequest, codes: Codes) -> None:
    await codes.send_code(body.email, CodePurpose.SIGN_IN, body.language or DEFAULT_LANGUAGE)


@router.post("/auth/verify", dependencies=[SIGN_IN_LIMIT])
async def sign_in_with_code(
    body: CodeSignIn, codes: Codes, session: Session, settings: AppSettings
) -> SignInResult:
    user, is_new_user = await service.authenticate_code(session, codes, body)
    token = await issue_token(session, user.id, settings.jwt_secret)
    return SignInResult(token=token, user=Account.model_validate(user), is_new_user=is_new_user)


@router.post("/auth/password", dependencies=[SIGN_IN_LIMIT])
async def sign_in_with_password(
    body: PasswordSignIn, session: Session, settings: AppSettings
) -> SignInResult:
    user = await service.authenticate_password(session, body)
    token = await issue_token(session, user.id, settings.jwt_secret)
    return SignInResult(token=token, user=Account.model_validate(user), is_new_user=False)


@router.post("/auth/signout", status_code=204)
async def sign_out(authentication: CurrentAuthentication, session: Session) -> None:
    await service.sign_out(session, authentication)


@router.post("/me/email/code", status_code=204, dependencies=[SIGN_IN_LIMIT])
async def send_email_change_codes(
    body: EmailChangeRequest, user: CurrentUser, codes: Codes
) -> None:
    await service.send_email_change_codes(codes, user, body.new_email)


@router.put("/me/email")
async def change_email(
    body: EmailChange, authentication: CurrentAuthentication, codes: Codes, session: Session
) -> Account:
    await service.change_email(session, codes, authentication, body)
    return Account.model_validate(authentication.user)


@router.post("/me/password/code", status_code=204, dependencies=[SIGN_IN_LIMIT])
async def send_password_change_code(user: CurrentUser, codes: Codes) -> None:
    await codes.send_code(user.email, CodePurpose.PASSWORD, user.language)


@router.put("/me/password")
async def change_password(
    body: PasswordChange, authentication: CurrentAuthentication, codes: Codes, session: Session
) -> Account:
    await service.change_password(session, codes, authentication, body)
    return Account.model_validate(authentication.user)
