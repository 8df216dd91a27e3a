from fastapi import APIRouter

from standpoint.auth.dependencies import CurrentUser
from standpoint.core.dependencies import Session
from standpoint.core.pagination import Page
from standpoint.notifications import queries, service
from standpoint.notifications.models import NotificationCategory
from standpoint.notifications.schemas import NotificationDetail, NotificationsRead

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    session: Session, user: CurrentUser, category: NotificationCategory, cursor: str | None = None
) -> Page[NotificationDetail]:
    return await queries.list_notifications(session, user.id, category, cursor)


@router.post("/read", status_code=204)
async def mark_notifications_read(
    session: Session, user: CurrentUser, body: NotificationsRead
) -> None:
    await service.mark_notifications_read(session, user.id, body.category, body.until)
