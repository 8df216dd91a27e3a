"""Reads spots as one viewer sees them."""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, and_, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from standpoint.core.errors import NotFoundError
from standpoint.media.models import Media
from standpoint.reactions.models import Save
from standpoint.spots.models import Spot
from standpoint.spots.schemas import SpotDetail, SpotSummary
from standpoint.users.models import User
from standpoint.users.viewer import VIEWER_ID, Viewer
from standpoint.users.visibility import match_unblocked, match_visible

Cover = aliased(Media, name="cover")


def match_visible_spots(
    viewer_id: Viewer, *, include_own_hidden: bool = False
) -> ColumnElement[bool]:
    return match_visible(
        Spot.status, Spot.author_id, viewer_id, include_own_hidden=include_own_hidden
    )


def match_visible_cover() -> ColumnElement[bool]:
    """The join condition of `Cover` for the viewer in the `viewer_id` parameter."""
    return and_(Cover.id == Spot.cover_media_id, match_unblocked(Cover.owner_id, VIEWER_ID))


def select_spot_fields(schema: type[SpotSummary]) -> Select[*tuple[Any, ...]]:
    """Select the fields of `schema` as plain columns, which load faster than `Spot` objects."""
    columns = [getattr(Spot, name) for name in schema.model_fields if name in Spot.__table__.c]
    save_id = select(Save.id).where(Save.spot_id == Spot.id, Save.user_id == VIEWER_ID)
    is_saved = save_id.scalar_subquery().is_not(None).label("is_saved")
    return select(*columns, is_saved, Cover).outerjoin_from(Spot, Cover, match_visible_cover())


@cache
def select_spot_detail() -> Select[*tuple[Any, ...]]:
    author = aliased(User, name="author")
    return (
        select_spot_fields(SpotDetail)
        .add_columns(author)
        .join(author, author.id == Spot.author_id)
        .where(Spot.id == bindparam("spot_id"))
        .where(match_visible_spots(VIEWER_ID, include_own_hidden=True))
    )


@cache
def select_spot_summaries(*, include_own_hidden: bool) -> Select[*tuple[Any, ...]]:
    return select_spot_fields(SpotSummary).where(
        Spot.id == any_(bindparam("spot_ids", type_=ARRAY(Uuid))),
        match_visible_spots(VIEWER_ID, include_own_hidden=include_own_hidden),
    )


async def get_visible_spot(session: AsyncSession, spot_id: UUID, viewer_id: UUID | None) -> Spot:
    is_visible = match_visible_spots(viewer_id, include_own_hidden=True)
    spot = await session.scalar(select(Spot).where(Spot.id == spot_id, is_visible))
    if spot is None:
        raise NotFoundError("spot", spot_id)
    return spot


async def get_spot_detail(
    session: AsyncSession, spot_id: UUID, viewer_id: UUID | None
) -> SpotDetail:
    parameters = {"spot_id": spot_id, "viewer_id": viewer_id}
    row = (await session.execute(select_spot_detail(), parameters)).first()
    if row is None:
        raise NotFoundError("spot", spot_id)
    return SpotDetail.model_validate(row._asdict())


async def load_summary_fields(
    session: AsyncSession,
    spot_ids: Sequence[UUID],
    viewer_id: UUID | None,
    *,
    include_own_hidden: bool = False,
) -> dict[UUID, dict[str, object]]:
    """Return the `SpotSummary` fields of the visible spots among `spot_ids`, by id."""
    result = await session.execute(
        select_spot_summaries(include_own_hidden=include_own_hidden),
        {"spot_ids": spot_ids, "viewer_id": viewer_id},
    )
    field_names = list(result.keys())
    return {row.id: dict(zip(field_names, row, strict=True)) for row in result}


async def list_spot_summaries(
    session: AsyncSession, spot_ids: Sequence[UUID], viewer_id: UUID | None
) -> list[SpotSummary]:
    """Return the visible spots among `spot_ids`, in that order, with one statement."""
    fields_by_id = await load_summary_fields(session, spot_ids, viewer_id)
    return [
        SpotSummary.model_validate(fields_by_id[id_]) for id_ in spot_ids if id_ in fields_by_id
    ]
