from datetime import datetime
from typing import Annotated
from uuid import UUID

import regex
from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from standpoint.core.schemas import (
    VISIBLE_TEXT,
    ApiModel,
    LanguageCode,
    RequestModel,
    constrain_text,
)
from standpoint.users.models import UserRole

MIN_DISPLAY_NAME_LENGTH = 2
MAX_DISPLAY_NAME_LENGTH = 30
MAX_BIO_LENGTH = 200

CONTROL_CHARACTER = regex.compile(r"[\p{Cc}\p{Zl}\p{Zp}]")


def refuse_control_characters(name: str) -> str:
    if CONTROL_CHARACTER.search(name):
        raise PydanticCustomError("invalid_display_name", "must not contain a control character")
    return name


DisplayName = Annotated[
    str,
    constrain_text(MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH),
    VISIBLE_TEXT,
    AfterValidator(refuse_control_characters),
]
Bio = Annotated[str, constrain_text(MAX_BIO_LENGTH)]


class UserSummary(ApiModel):
    id: UUID
    display_name: str
    avatar_url: str | None


class UserProfile(UserSummary):
    bio: str
    role: UserRole
    has_active_membership: bool
    created_at: datetime
    spot_count: int
    work_count: int
    collection_count: int
    is_blocked: bool


class BlockedUser(UserSummary):
    blocked_at: datetime


class NotifyPrefs(ApiModel):
    dm: bool
    comments: bool
    likes: bool
    system: bool


class Account(UserSummary):
    """The signed-in user's own record. No other schema exposes `email`."""

    email: str
    bio: str
    role: UserRole
    has_active_membership: bool
    is_member: bool
    member_until: datetime | None
    has_password: bool
    language: str
    notify_prefs: NotifyPrefs
    created_at: datetime


class NotifyPrefsUpdate(RequestModel):
    dm: bool | None = None
    comments: bool | None = None
    likes: bool | None = None
    system: bool | None = None


class AccountUpdate(RequestModel):
    """An omitted or null field keeps its value, except that a null `avatarMediaId` clears it."""

    display_name: DisplayName | None = None
    bio: Bio | None = None
    avatar_media_id: UUID | None = None
    language: LanguageCode | None = None
    notify_prefs: NotifyPrefsUpdate | None = None
