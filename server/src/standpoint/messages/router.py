from uuid import UUID

from fastapi import APIRouter

from standpoint.auth.dependencies import CurrentUser
from standpoint.core.dependencies import AppRateLimiter, AppSettings, Session
from standpoint.core.pagination import Page
from standpoint.messages import queries, service
from standpoint.messages.schemas import (
    MessageCreate,
    MessageDetail,
    ThreadCreate,
    ThreadDetail,
    ThreadRead,
    UnreadCounts,
)
from standpoint.notifications.models import NotificationCategory
from standpoint.notifications.queries import count_unread_notifications

router = APIRouter(tags=["messages"])


@router.get("/unread-counts")
async def get_unread_counts(session: Session, user: CurrentUser) -> UnreadCounts:
    return UnreadCounts(
        messages=await queries.count_unread_messages(session, user.id),
        system=await count_unread_notifications(session, user.id, NotificationCategory.SYSTEM),
        interactions=await count_unread_notifications(
            session, user.id, NotificationCategory.INTERACTIONS
        ),
    )


@router.get("/threads")
async def list_threads(
    session: Session, user: CurrentUser, cursor: str | None = None
) -> Page[ThreadDetail]:
    """List the threads that have a message, most recently active first."""
    return await queries.list_threads(session, user.id, cursor)


@router.post("/threads")
async def open_thread(session: Session, user: CurrentUser, body: ThreadCreate) -> ThreadDetail:
    """Return the caller's thread with `userId`, creating it if they have none."""
    thread_id = await service.open_thread(session, user.id, body.user_id)
    return await queries.get_thread_detail(session, thread_id, user.id)


@router.get("/threads/{thread_id}")
async def get_thread(session: Session, user: CurrentUser, thread_id: UUID) -> ThreadDetail:
    return await queries.get_thread_detail(session, thread_id, user.id)


@router.get("/threads/{thread_id}/messages")
async def list_messages(
    session: Session,
    settings: AppSettings,
    user: CurrentUser,
    thread_id: UUID,
    cursor: str | None = None,
) -> Page[MessageDetail]:
    """List a thread's messages by descending `sequence`."""
    thread = await queries.get_thread_detail(session, thread_id, user.id)
    return await queries.list_messages(session, thread.id, cursor, settings.jwt_secret)


@router.post("/threads/{thread_id}/messages", status_code=201)
async def send_message(
    session: Session,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
    user: CurrentUser,
    thread_id: UUID,
    body: MessageCreate,
) -> MessageDetail:
    await service.limit_message_rate(rate_limiter, user.id)
    await service.send_message(session, thread_id, user, body)
    return await queries.get_message_detail(session, body.id, settings.jwt_secret)


@router.post("/threads/{thread_id}/read", status_code=204)
async def mark_thread_read(
    session: Session, user: CurrentUser, thread_id: UUID, body: ThreadRead
) -> None:
    await service.mark_thread_read(session, thread_id, user.id, body.sequence)
