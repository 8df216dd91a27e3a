"""Reads what one user has saved."""

from uuid import UUID

from sqlalchemy import func, select, union, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.collections.models import Collection, CollectionItem
from standpoint.collections.queries import list_collection_summaries, match_visible_collections
from standpoint.content.queries import CONTENT_MODELS
from standpoint.core.pagination import Page, create_page, select_newest_page
from standpoint.core.targets import TargetType
from standpoint.reactions.models import Save
from standpoint.reactions.schemas import (
    OfflineSpotList,
    SavedItem,
    SaveListQuery,
    SaveTargetType,
    SpotVersion,
)
from standpoint.spots.models import Spot
from standpoint.spots.queries import list_spot_summaries, match_visible_spots
from standpoint.users.visibility import match_visible
from standpoint.works.queries import list_work_summaries

MAX_OFFLINE_SPOT_COUNT = 1000


async def list_saves(session: AsyncSession, user_id: UUID, query: SaveListQuery) -> Page[SavedItem]:
    """Return the visible saved items of one type, most recently saved first."""
    model = CONTENT_MODELS[TargetType(query.target_type)]
    statement = (
        select(Save.created_at, Save.id, model.id)
        .join(model, model.id == getattr(Save, f"{query.target_type}_id"))
        .where(Save.user_id == user_id, match_visible(model.status, model.author_id, user_id))
    )
    result = await session.execute(
        select_newest_page(statement, Save.created_at, Save.id, query.cursor)
    )
    page = create_page(result.all(), lambda row: row[:2])
    save_times = {target_id: saved_at for saved_at, _, target_id in page.items}
    target_ids = list(save_times)

    match query.target_type:
        case SaveTargetType.SPOT:
            spots = await list_spot_summaries(session, target_ids, user_id)
            items = [SavedItem(saved_at=save_times[spot.id], spot=spot) for spot in spots]
        case SaveTargetType.WORK:
            works = await list_work_summaries(session, target_ids, user_id)
            items = [SavedItem(saved_at=save_times[work.id], work=work) for work in works]
        case SaveTargetType.COLLECTION:
            items = [
                SavedItem(saved_at=save_times[collection.id], collection=collection)
                for collection in await list_collection_summaries(session, target_ids, user_id)
            ]
    return Page(items=items, next_cursor=page.next_cursor)


async def list_offline_spots(session: AsyncSession, user_id: UUID) -> OfflineSpotList:
    """Return the spots that the user saved or collected, the most recent first."""
    collections = union(
        select(Collection.id, Collection.created_at).where(Collection.owner_id == user_id),
        select(Collection.id, Save.created_at)
        .join(Save, Save.collection_id == Collection.id)
        .where(Save.user_id == user_id, match_visible_collections(user_id)),
    ).subquery()
    references = union_all(
        select(Save.spot_id, Save.created_at).where(Save.user_id == user_id),
        select(CollectionItem.spot_id, collections.c.created_at).join(
            collections, collections.c.id == CollectionItem.collection_id
        ),
    ).subquery()
    result = await session.execute(
        select(Spot.id, Spot.revision)
        .join(references, references.c.spot_id == Spot.id)
        .where(match_visible_spots(user_id))
        .group_by(Spot.id)
        .order_by(func.max(references.c.created_at).desc(), Spot.id)
        .limit(MAX_OFFLINE_SPOT_COUNT + 1)
    )
    versions = [SpotVersion.model_validate(row) for row in result]
    return OfflineSpotList(
        items=versions[:MAX_OFFLINE_SPOT_COUNT], is_truncated=len(versions) > MAX_OFFLINE_SPOT_COUNT
    )
