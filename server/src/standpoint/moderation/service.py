"""Records reports, and hides or restores the reported content."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.comments.counters import lock_targets
from standpoint.comments.models import Comment
from standpoint.comments.service import set_comment_status
from standpoint.content.queries import CONTENT_MODELS, Content, get_visible_target
from standpoint.core.errors import ConflictError, ForbiddenError, NotFoundError
from standpoint.core.idempotency import find_repeated_create
from standpoint.core.models import ContentStatus
from standpoint.core.targets import Target, TargetType
from standpoint.moderation.models import Report, ReportState
from standpoint.moderation.queries import match_pending_reports
from standpoint.moderation.schemas import ReportCreate
from standpoint.notifications.models import NotificationCode
from standpoint.notifications.service import create_notification
from standpoint.spots.models import Spot
from standpoint.spots.service import set_spot_status
from standpoint.works.models import Work
from standpoint.works.service import handle_spot_change, lock_linked_spot, set_work_status

AUTO_HIDE_REPORTER_COUNT = 3

NOTIFICATION_CODE_BY_STATUS = {
    ContentStatus.HIDDEN: NotificationCode.CONTENT_HIDDEN,
    ContentStatus.ACTIVE: NotificationCode.CONTENT_RESTORED,
}


async def create_report(session: AsyncSession, reporter_id: UUID, body: ReportCreate) -> Report:
    """Record a report, or return the reporter's open report of the same target."""
    repeated = await find_repeated_create(session, Report, body.id, Report.reporter_id, reporter_id)
    if repeated is not None:
        return repeated
    target = body.target
    content = await lock_content(session, target)
    open_reports = select(Report).where(Report.match_target(target), Report.match_open())
    if own_report := await session.scalar(open_reports.where(Report.reporter_id == reporter_id)):
        return own_report
    await get_visible_target(session, target, reporter_id)
    if content.author_id == reporter_id:
        raise ForbiddenError("own_content", f"the author cannot report {target.type} {target.id}")

    report = Report(reporter_id=reporter_id, **body.model_dump(), **target.column_values)
    session.add(report)
    reporter_count = await session.execute(
        open_reports.with_only_columns(func.count(Report.reporter_id))
    )
    if reporter_count.scalar_one() >= AUTO_HIDE_REPORTER_COUNT:
        await set_content_status(session, target, content, ContentStatus.HIDDEN)
    return report


async def resolve_reports(session: AsyncSession, target: Target, state: ReportState) -> None:
    """Move the open reports of `target` to `state`, and hide or restore the content to match."""
    content = await lock_content(session, target)
    report_ids = await session.scalars(
        update(Report)
        .where(Report.match_target(target), match_pending_reports())
        .values(state=state)
        .returning(Report.id)
    )
    if not report_ids.all():
        raise ConflictError("no_open_reports", f"{target.type} {target.id} has no open report")
    status = ContentStatus.HIDDEN if state == ReportState.HIDDEN else ContentStatus.ACTIVE
    await set_content_status(session, target, content, status)


async def lock_content(session: AsyncSession, target: Target) -> Content:
    """Serialise the reports and reviews of `target`, in the lock order of its own domain."""
    if target.type == TargetType.WORK:
        await lock_linked_spot(session, target.id)
    if target.type == TargetType.COMMENT and (comment := await session.get(Comment, target.id)):
        await lock_targets(session, comment.target_type, [comment.target_id])
    model = CONTENT_MODELS[target.type]
    content = await session.scalar(
        select(model)
        .where(model.id == target.id)
        .with_for_update(key_share=True, of=model)
        .execution_options(populate_existing=True)
    )
    if not isinstance(content, Content):
        raise NotFoundError(target.type, target.id)
    return content


async def set_content_status(
    session: AsyncSession, target: Target, content: Content, status: ContentStatus
) -> None:
    if content.status == status:
        return
    match content:
        case Spot():
            await set_spot_status(session, content, status)
            await handle_spot_change(session, content)
        case Work():
            await set_work_status(session, content, status)
        case Comment():
            await set_comment_status(session, content, status)
        case _:
            content.status = status
    await create_notification(
        session, user_id=content.author_id, code=NOTIFICATION_CODE_BY_STATUS[status], target=target
    )
