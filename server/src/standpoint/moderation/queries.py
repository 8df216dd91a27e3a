"""Reads the moderation queue."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from standpoint.comments.models import Comment
from standpoint.core.models import ContentStatus
from standpoint.core.pagination import Page, create_page, select_newest_page
from standpoint.core.targets import Target
from standpoint.moderation.models import Report
from standpoint.moderation.previews import load_previews
from standpoint.moderation.schemas import ReasonCount, ReportGroup
from standpoint.spots.models import Spot


def match_pending_reports() -> ColumnElement[bool]:
    """Match open reports, except those on a deleted spot's tombstone or on its comments."""
    comment_spot_id = (
        select(Comment.spot_id).where(Comment.id == Report.comment_id).correlate(Report)
    )
    spot_status = select(Spot.status).where(
        Spot.id == func.coalesce(Report.spot_id, comment_spot_id.scalar_subquery())
    )
    return and_(
        Report.match_open(), spot_status.scalar_subquery().is_distinct_from(ContentStatus.DELETED)
    )


async def list_report_groups(session: AsyncSession, cursor: str | None) -> Page[ReportGroup]:
    """Return one item per reported target, the most recently reported first."""
    newer = aliased(Report)
    newer_report = select(newer.id).where(
        newer.match_open(),
        newer.target_id == Report.target_id,
        newer.target_type == Report.target_type,
        tuple_(newer.created_at, newer.id) > tuple_(Report.created_at, Report.id),
    )
    statement = select(Report).where(match_pending_reports(), ~newer_report.exists())
    reports = await session.scalars(
        select_newest_page(statement, Report.created_at, Report.id, cursor)
    )
    newest_reports = {Target(report.target_type, report.target_id): report for report in reports}
    previews = await load_previews(session, list(newest_reports))
    reasons = await count_reasons(session, list(newest_reports))
    items = [
        ReportGroup(
            id=report.id,
            target_type=target.type,
            target_id=target.id,
            preview=previews[target],
            reasons=reasons[target],
            report_count=sum(reason.count for reason in reasons[target]),
            reported_at=report.created_at,
        )
        for target, report in newest_reports.items()
        # The content can be deleted between the statements.
        if target in previews
    ]
    return create_page(items, lambda item: (item.reported_at, item.id))


async def count_reasons(
    session: AsyncSession, targets: Sequence[Target]
) -> dict[Target, list[ReasonCount]]:
    rows = await session.execute(
        select(Report.target_type, Report.target_id, Report.reason, func.count())
        .where(Report.match_open(), Report.target_id.in_([target.id for target in targets]))
        .group_by(Report.target_type, Report.target_id, Report.reason)
        .order_by(func.count().desc(), Report.reason)
    )
    reasons = defaultdict(list)
    for target_type, target_id, reason, count in rows:
        reasons[Target(target_type, target_id)].append(ReasonCount(reason=reason, count=count))
    return reasons
