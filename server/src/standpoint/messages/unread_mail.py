"""Mails a user about messages that stayed unread.

The pending state is `ThreadMember.mail_due_at`. A worker leases it by moving it into the future,
and clears it after delivery. No lock is held during SMTP, and the lease of a killed worker expires.
"""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.clock import get_current_time
from standpoint.core.database import Database
from standpoint.core.errors import UnavailableError
from standpoint.core.mail import Mailer
from standpoint.messages.mail_texts import format_unread_mail
from standpoint.messages.models import ThreadMember
from standpoint.messages.queries import PeerMember, select_visible_memberships
from standpoint.users.models import User

LEASE_DURATION = timedelta(minutes=15)
# Ends the retries for an address that keeps refusing mail.
MAX_MESSAGE_AGE = timedelta(days=7)

logger = structlog.get_logger()


async def lease_next_due_user(session: AsyncSession, lease_end: datetime) -> User | None:
    """Lease every due thread of the user who has waited longest, and return that user."""
    is_due = ThreadMember.mail_due_at <= get_current_time()
    user_id = await session.scalar(
        select(ThreadMember.user_id).where(is_due).order_by(ThreadMember.mail_due_at).limit(1)
    )
    if user_id is None:
        return None
    await session.execute(
        update(ThreadMember)
        .where(ThreadMember.user_id == user_id, is_due)
        .values(mail_due_at=lease_end)
    )
    return await session.get(User, user_id)


async def list_leased_senders(
    session: AsyncSession, user_id: UUID, lease_end: datetime
) -> list[tuple[str, int]]:
    rows = await session.execute(
        select_visible_memberships(user_id)
        .join(User, User.id == PeerMember.user_id)
        .add_columns(User.display_name)
        .where(
            ThreadMember.mail_due_at == lease_end,
            ThreadMember.last_message_at > get_current_time() - MAX_MESSAGE_AGE,
        )
        .order_by(ThreadMember.last_message_at.desc())
    )
    return [(sender_name, member.unread_count) for member, sender_name in rows]


async def send_due_mail(database: Database, mailer: Mailer) -> None:
    while True:
        lease_end = get_current_time() + LEASE_DURATION
        async with database.open_session() as session:
            user = await lease_next_due_user(session, lease_end)
            if user is None:
                return
            senders = await list_leased_senders(session, user.id, lease_end)
        if senders and user.notify_dm:
            try:
                await mailer.send_mail(user.email, *format_unread_mail(senders, user.language))
            except UnavailableError as error:
                logger.warning("unread_mail_failed", user_id=str(user.id), reason=error.message)
                continue
        async with database.open_session() as session:
            await session.execute(
                update(ThreadMember)
                .where(ThreadMember.user_id == user.id, ThreadMember.mail_due_at == lease_end)
                .values(mail_due_at=None)
            )
