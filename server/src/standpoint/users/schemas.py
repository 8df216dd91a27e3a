from datetime import datetime
from uuid import UUID

from standpoint.core.schemas import ApiModel
from standpoint.users.models import UserRole


class UserSummary(ApiModel):
    id: UUID
    display_name: str
    avatar_url: str | None


class Account(UserSummary):
    """The signed-in user's own record. No other schema exposes `email`."""

    email: str
    bio: str
    role: UserRole
    has_active_membership: bool
    member_until: datetime | None
    language: str
    created_at: datetime
