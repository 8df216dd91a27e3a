from uuid import UUID

from fastapi import APIRouter, Depends

from standpoint.auth.dependencies import CurrentUser, require_moderator
from standpoint.core.dependencies import Session
from standpoint.core.pagination import Page
from standpoint.core.targets import Target, TargetType
from standpoint.moderation import queries, service
from standpoint.moderation.models import ReportState
from standpoint.moderation.schemas import ReportCreate, ReportDetail, ReportGroup

router = APIRouter(tags=["moderation"])

MODERATOR_ONLY = [Depends(require_moderator)]
REPORT_GROUP_PATH = "/moderation/reports/{target_type}/{target_id}"


@router.post("/reports", status_code=201)
async def create_report(body: ReportCreate, session: Session, user: CurrentUser) -> ReportDetail:
    """Open reports from three distinct users hide the content until a moderator reviews it."""
    return ReportDetail.model_validate(await service.create_report(session, user.id, body))


@router.get("/moderation/reports", dependencies=MODERATOR_ONLY)
async def list_report_groups(session: Session, cursor: str | None = None) -> Page[ReportGroup]:
    return await queries.list_report_groups(session, cursor)


@router.post(f"{REPORT_GROUP_PATH}/hide", status_code=204, dependencies=MODERATOR_ONLY)
async def hide_reported_content(target_type: TargetType, target_id: UUID, session: Session) -> None:
    await service.resolve_reports(session, Target(target_type, target_id), ReportState.HIDDEN)


@router.post(f"{REPORT_GROUP_PATH}/dismiss", status_code=204, dependencies=MODERATOR_ONLY)
async def dismiss_reports(target_type: TargetType, target_id: UUID, session: Session) -> None:
    """Also restores content that the reports had hidden."""
    await service.resolve_reports(session, Target(target_type, target_id), ReportState.DISMISSED)
