from datetime import timedelta

from pwdlib import PasswordHash
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.clock import get_current_time
from standpoint.users.models import User, UserRole

SEED_PASSWORD = "golden-hour-dev"
USER_EMAIL = "user@example.com"
MEMBER_EMAIL = "member@example.com"
MODERATOR_EMAIL = "moderator@example.com"
SEED_LOGINS = [USER_EMAIL, MEMBER_EMAIL, MODERATOR_EMAIL]

# Email, display name, language and bio.
SEED_PROFILES = [
    (USER_EMAIL, "Jonas T.", "en", "Weekend landscapes, mostly before breakfast."),
    (MEMBER_EMAIL, "Mika K.", "en", "Trains, cities and the hour after sunset."),
    (MODERATOR_EMAIL, "Priya N.", "en", "Wildlife first. I also keep this place tidy."),
    ("ana@example.com", "Ana S.", "es", "Costas, faros y calles estrechas."),
    ("haruto@example.com", "はると", "ja", "鉄道と寺社を撮っています。"),
    ("camille@example.com", "Camille R.", "fr", "Architecture et lumière d'hiver."),
    ("wei@example.com", "陈薇", "zh", "城市夜景与山水。"),
    ("tom@example.com", "Tom B.", "en", "Dark skies and long drives."),
]


async def seed_users(session: AsyncSession) -> None:
    password_hash = PasswordHash.recommended().hash(SEED_PASSWORD)
    for email, display_name, language, bio in SEED_PROFILES:
        user = User(email=email, display_name=display_name, language=language, bio=bio)
        if email in SEED_LOGINS:
            user.password_hash = password_hash
        if email == MEMBER_EMAIL:
            user.is_member = True
            user.member_until = get_current_time() + timedelta(days=3650)
        if email == MODERATOR_EMAIL:
            user.role = UserRole.MODERATOR
        session.add(user)
    await session.flush()


async def load_users_by_email(session: AsyncSession) -> dict[str, User]:
    return {user.email: user for user in await session.scalars(select(User))}


async def load_users_by_local_part(session: AsyncSession) -> dict[str, User]:
    """The data files name a user by the part of their address before the "@"."""
    users = await load_users_by_email(session)
    return {email.partition("@")[0]: user for email, user in users.items()}
