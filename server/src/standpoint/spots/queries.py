"""Reads spots as one viewer sees them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from standpoint.core.errors import NotFoundError
from standpoint.reactions.models import Save
from standpoint.spots.models import Spot
from standpoint.spots.schemas import SpotDetail, SpotSummary
from standpoint.users.visibility import match_visible


def match_visible_spots(
    viewer_id: UUID | None, *, include_own_hidden: bool = False
) -> ColumnElement[bool]:
    return match_visible(
        Spot.status, Spot.author_id, viewer_id, include_own_hidden=include_own_hidden
    )


def match_saved_spots(viewer_id: UUID | None) -> ColumnElement[bool]:
    return select(Save.id).where(Save.spot_id == Spot.id, Save.user_id == viewer_id).exists()


async def get_visible_spot(session: AsyncSession, spot_id: UUID, viewer_id: UUID | None) -> Spot:
    is_visible = match_visible_spots(viewer_id, include_own_hidden=True)
    spot = await session.scalar(select(Spot).where(Spot.id == spot_id, is_visible))
    if spot is None:
        raise NotFoundError("spot", spot_id)
    return spot


async def get_spot_detail(
    session: AsyncSession, spot_id: UUID, viewer_id: UUID | None
) -> SpotDetail:
    result = await session.execute(
        select(Spot, match_saved_spots(viewer_id))
        .options(joinedload(Spot.author), joinedload(Spot.cover))
        .where(Spot.id == spot_id, match_visible_spots(viewer_id, include_own_hidden=True))
        .execution_options(populate_existing=True)
    )
    row = result.first()
    if row is None:
        raise NotFoundError("spot", spot_id)
    spot, is_saved = row
    return SpotDetail.model_validate(spot).model_copy(update={"is_saved": is_saved})


async def list_spot_summaries(
    session: AsyncSession, spot_ids: Sequence[UUID], viewer_id: UUID | None
) -> list[SpotSummary]:
    """Return the visible spots among `spot_ids`, in that order, with one statement."""
    result = await session.execute(
        select(Spot, match_saved_spots(viewer_id))
        .options(joinedload(Spot.cover))
        .where(Spot.id.in_(spot_ids), match_visible_spots(viewer_id))
    )
    summaries = {
        spot.id: SpotSummary.model_validate(spot).model_copy(update={"is_saved": is_saved})
        for spot, is_saved in result
    }
    return [summaries[spot_id] for spot_id in spot_ids if spot_id in summaries]
