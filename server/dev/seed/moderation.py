"""Fills the moderation queue. The first post gets enough reports to be hidden."""

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.dynamics import get_seed_dynamic_id
from dev.seed.spot_data import get_seed_spot_id
from dev.seed.users import load_users_by_email
from standpoint.core.targets import Target, TargetType
from standpoint.moderation.models import ReportReason
from standpoint.moderation.schemas import ReportCreate
from standpoint.moderation.service import create_report

REASONS_BY_TARGET = {
    Target(TargetType.DYNAMIC, get_seed_dynamic_id("buy-presets")): [
        ReportReason.SPAM,
        ReportReason.SPAM,
        ReportReason.OTHER,
    ],
    Target(TargetType.DYNAMIC, get_seed_dynamic_id("ice-caves")): [ReportReason.WRONG_INFO],
    Target(TargetType.SPOT, get_seed_spot_id("kolmanskop")): [ReportReason.WRONG_INFO],
}
REPORTER_EMAILS = ["haruto@example.com", "wei@example.com", "ana@example.com"]


async def seed_moderation(session: AsyncSession) -> None:
    users = await load_users_by_email(session)
    for target, reasons in REASONS_BY_TARGET.items():
        for email, reason in zip(REPORTER_EMAILS, reasons, strict=False):
            body = ReportCreate(target_type=target.type, target_id=target.id, reason=reason)
            await create_report(session, users[email].id, body)
