from uuid import UUID

from pydantic import SecretStr, TypeAdapter
from sqlalchemy import Select, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from standpoint.core.errors import NotFoundError
from standpoint.core.pagination import (
    PAGE_SIZE,
    Page,
    create_page,
    decode_cursor,
    select_newest_page,
)
from standpoint.media.models import Media
from standpoint.media.signing import build_private_media_detail
from standpoint.messages.models import Message, Thread, ThreadMember
from standpoint.messages.schemas import MessageDetail, Sequence, ThreadDetail
from standpoint.users.models import User
from standpoint.users.schemas import UserSummary
from standpoint.users.visibility import match_block

MESSAGE_SORT_KEY = TypeAdapter(tuple[Sequence])

PeerMember = aliased(ThreadMember, name="peer_member")
IS_PEER_MEMBER = and_(
    PeerMember.thread_id == ThreadMember.thread_id, PeerMember.user_id != ThreadMember.user_id
)


async def has_block_between(session: AsyncSession, user_id: UUID, peer_id: UUID) -> bool:
    is_blocked = or_(match_block(user_id, peer_id), match_block(peer_id, user_id))
    return bool(await session.scalar(select(is_blocked)))


def select_visible_memberships(user_id: UUID) -> Select[ThreadMember]:
    """Select the user's state in each thread whose other member they have not blocked."""
    return (
        select(ThreadMember)
        .outerjoin(PeerMember, IS_PEER_MEMBER)
        .where(ThreadMember.user_id == user_id, ~match_block(user_id, PeerMember.user_id))
    )


def select_threads(user_id: UUID) -> Select[ThreadMember, User, Message, int, bool]:
    """Select the arguments of `build_thread_detail`."""
    is_last_message = and_(Message.thread_id == Thread.id, Message.sequence == Thread.last_sequence)
    return (
        select_visible_memberships(user_id)
        .join(Thread, Thread.id == ThreadMember.thread_id)
        .outerjoin(User, User.id == PeerMember.user_id)
        .outerjoin(Message, is_last_message)
        .add_columns(
            User,
            Message,
            func.coalesce(PeerMember.last_read_sequence, 0),
            match_block(PeerMember.user_id, user_id),
        )
    )


def build_thread_detail(
    member: ThreadMember,
    peer: User | None,
    last_message: Message | None,
    peer_last_read_sequence: int,
    is_blocked_by_peer: bool,
) -> ThreadDetail:
    return ThreadDetail(
        id=member.thread_id,
        member_ids=[member.user_id, peer.id] if peer else [member.user_id],
        peer=UserSummary.model_validate(peer) if peer else None,
        can_send=peer is not None and not is_blocked_by_peer,
        last_message_at=member.last_message_at,
        last_text=last_message.text if last_message else None,
        last_sender_id=last_message.sender_id if last_message else None,
        last_read_sequence=member.last_read_sequence,
        peer_last_read_sequence=peer_last_read_sequence,
        unread_count=member.unread_count,
    )


async def get_thread_detail(session: AsyncSession, thread_id: UUID, user_id: UUID) -> ThreadDetail:
    """Raise `NotFoundError` unless `user_id` is a member who has not blocked the other one."""
    rows = await session.execute(select_threads(user_id).where(ThreadMember.thread_id == thread_id))
    row = rows.one_or_none()
    if row is None:
        raise NotFoundError("thread", thread_id)
    return build_thread_detail(*row)


async def list_threads(
    session: AsyncSession, user_id: UUID, cursor: str | None
) -> Page[ThreadDetail]:
    statement = select_threads(user_id).where(Thread.last_sequence > 0)
    rows = await session.execute(
        select_newest_page(statement, ThreadMember.last_message_at, ThreadMember.thread_id, cursor)
    )
    threads = [build_thread_detail(*row) for row in rows]
    return create_page(threads, lambda thread: (thread.last_message_at, thread.id))


async def count_unread_messages(session: AsyncSession, user_id: UUID) -> int:
    unread = select_visible_memberships(user_id).where(ThreadMember.unread_count > 0).subquery()
    return await session.scalar(select(func.sum(unread.c.unread_count))) or 0


async def load_message_details(
    session: AsyncSession, statement: Select[Message], secret: SecretStr
) -> list[MessageDetail]:
    has_read = or_(
        ThreadMember.last_read_sequence >= Message.sequence,
        ThreadMember.user_id == Message.sender_id,
    )
    reader_ids = (
        select(func.array_agg(ThreadMember.user_id))
        .where(ThreadMember.thread_id == Message.thread_id, has_read)
        .scalar_subquery()
    )
    details = []
    for message, media, read_by in await session.execute(statement.add_columns(Media, reader_ids)):
        image = build_private_media_detail(media, secret) if media else None
        details.append(
            MessageDetail(
                id=message.id,
                thread_id=message.thread_id,
                sequence=message.sequence,
                sender_id=message.sender_id,
                text=message.text,
                image_url=image.url if image else None,
                image=image,
                sent_at=message.sent_at,
                read_by=read_by or [],
            )
        )
    return details


def select_messages() -> Select[Message]:
    return select(Message).outerjoin(Media, Media.id == Message.image_media_id)


async def get_message_detail(
    session: AsyncSession, message_id: UUID, secret: SecretStr
) -> MessageDetail:
    statement = select_messages().where(Message.id == message_id)
    [detail] = await load_message_details(session, statement, secret)
    return detail


async def list_messages(
    session: AsyncSession, thread_id: UUID, cursor: str | None, secret: SecretStr
) -> Page[MessageDetail]:
    statement = select_messages().where(Message.thread_id == thread_id)
    if cursor is not None:
        [sequence] = decode_cursor(cursor, MESSAGE_SORT_KEY)
        statement = statement.where(Message.sequence < sequence)
    statement = statement.order_by(Message.sequence.desc()).limit(PAGE_SIZE + 1)
    messages = await load_message_details(session, statement, secret)
    return create_page(messages, lambda message: (message.sequence,))
