import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, StringConstraints

from standpoint.core.schemas import ApiModel, LanguageCode, RequestModel
from standpoint.users.schemas import Account

CODE_LENGTH = 6
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def normalize_typed_text(value: object) -> object:
    """Trim a string and fold the full-width characters that East Asian keyboards produce."""
    return unicodedata.normalize("NFKC", value).strip() if isinstance(value, str) else value


def validate_email_address(email: str) -> str:
    # Mail software decodes an RFC 2047 encoded word, and would deliver to another address.
    if "=?" in email:
        raise ValueError("must not contain '=?'")
    return email.lower()


EmailAddress = Annotated[
    EmailStr, BeforeValidator(normalize_typed_text), AfterValidator(validate_email_address)
]
Code = Annotated[
    str,
    StringConstraints(pattern=rf"^[0-9]{{{CODE_LENGTH}}}$"),
    BeforeValidator(normalize_typed_text),
]
Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]


class SignInCodeRequest(RequestModel):
    email: EmailAddress
    language: LanguageCode | None = None


class CodeSignIn(RequestModel):
    """`language` becomes the language of the account if this sign-in creates it."""

    email: EmailAddress
    code: Code
    language: LanguageCode | None = None


class PasswordSignIn(RequestModel):
    email: EmailAddress
    password: Password


class SignInResult(ApiModel):
    token: str
    user: Account
    is_new_user: bool


class EmailChangeRequest(RequestModel):
    new_email: EmailAddress


class EmailChange(EmailChangeRequest):
    current_email_code: Code
    new_email_code: Code


class PasswordChange(RequestModel):
    password: NewPassword
    code: Code
