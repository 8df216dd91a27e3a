from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.clock import get_current_time
from standpoint.core.errors import ConflictError, ForbiddenError, InvalidFieldError, NotFoundError
from standpoint.core.events import record_event
from standpoint.core.idempotency import find_repeated_create
from standpoint.core.rate_limits import RateLimiter
from standpoint.media.models import MediaPurpose
from standpoint.media.service import get_owned_media
from standpoint.messages.events import MessageSent, ThreadWasRead
from standpoint.messages.models import Message, Thread, ThreadMember
from standpoint.messages.queries import has_block_between
from standpoint.messages.schemas import MessageCreate
from standpoint.users.models import User

SEND_RATE_LIMIT = "60/minute"
UNREAD_MAIL_DELAY = timedelta(minutes=10)


async def limit_message_rate(rate_limiter: RateLimiter, sender_id: UUID) -> None:
    await rate_limiter.consume(SEND_RATE_LIMIT, "messages", str(sender_id))


async def get_recipient(session: AsyncSession, sender_id: UUID, peer_id: UUID | None) -> User:
    """Deletion and a block in either direction raise the same error, so a block stays private."""
    recipient = await session.get(User, peer_id) if peer_id else None
    if recipient is None or await has_block_between(session, sender_id, recipient.id):
        raise ForbiddenError(
            "recipient_unavailable", "recipient cannot receive this user's messages"
        )
    return recipient


async def open_thread(session: AsyncSession, user_id: UUID, peer_id: UUID) -> UUID:
    """Return the id of the two users' thread, creating it if they have none."""
    if peer_id == user_id:
        raise InvalidFieldError("userId", "own_user", "userId must be another user's id")
    await get_recipient(session, user_id, peer_id)
    first_user_id, second_user_id = sorted([user_id, peer_id])
    user_ids = {"first_user_id": first_user_id, "second_user_id": second_user_id}
    thread_id = await session.scalar(
        insert(Thread).values(user_ids).on_conflict_do_nothing().returning(Thread.id)
    )
    if thread_id is None:
        return (await session.scalars(select(Thread.id).filter_by(**user_ids))).one()
    session.add_all(ThreadMember(thread_id=thread_id, user_id=id_) for id_ in (user_id, peer_id))
    await session.flush()
    return thread_id


async def lock_thread(session: AsyncSession, thread_id: UUID, member_id: UUID) -> Thread:
    is_member = or_(Thread.first_user_id == member_id, Thread.second_user_id == member_id)
    thread = await session.scalar(
        select(Thread).where(Thread.id == thread_id, is_member).with_for_update(key_share=True)
    )
    if thread is None:
        raise NotFoundError("thread", thread_id)
    return thread


async def send_message(
    session: AsyncSession, thread_id: UUID, sender: User, body: MessageCreate
) -> None:
    """Store the message under `body.id`. Repeating the call changes nothing."""
    thread = await lock_thread(session, thread_id, sender.id)
    if stored := await find_repeated_create(
        session, Message, body.id, Message.sender_id, sender.id
    ):
        if stored.thread_id != thread_id:
            raise ConflictError("id_conflict", f"id {body.id} names a message of another thread")
        return
    recipient = await get_recipient(session, sender.id, thread.get_peer_id(sender.id))
    if body.image_id is not None:
        await get_owned_media(session, sender.id, [body.image_id], MediaPurpose.MESSAGE, "imageId")

    thread.last_sequence += 1
    message = Message(
        id=body.id,
        thread_id=thread_id,
        sequence=thread.last_sequence,
        sender_id=sender.id,
        text=body.text,
        image_media_id=body.image_id,
        sent_at=get_current_time(),
    )
    session.add(message)
    for member in await session.scalars(select(ThreadMember).filter_by(thread_id=thread_id)):
        member.last_message_at = message.sent_at
        if member.user_id == recipient.id:
            if member.unread_count == 0:
                member.mail_due_at = message.sent_at + UNREAD_MAIL_DELAY
            member.unread_count += 1
    await session.flush()
    record_event(session, MessageSent(message.id, sender, recipient))


async def mark_thread_read(
    session: AsyncSession, thread_id: UUID, reader_id: UUID, sequence: int
) -> None:
    """Mark the messages up to `sequence` as read. The read position never moves back."""
    thread = await lock_thread(session, thread_id, reader_id)
    member = await session.get_one(ThreadMember, (thread_id, reader_id))
    sequence = min(sequence, thread.last_sequence)
    if sequence <= member.last_read_sequence:
        return
    unread_counts = await session.scalars(
        select(func.count()).where(
            Message.thread_id == thread_id,
            Message.sequence > sequence,
            Message.sender_id.is_distinct_from(reader_id),
        )
    )
    member.last_read_sequence = sequence
    member.unread_count = unread_counts.one()
    if member.unread_count == 0:
        member.mail_due_at = None
    record_event(
        session, ThreadWasRead(thread_id, reader_id, thread.get_peer_id(reader_id), sequence)
    )
