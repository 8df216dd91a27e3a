"""Reads what one user has saved."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select, union_all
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
# Higher than the limit on spots, because collections overlap.
MAX_OFFLINE_ITEM_COUNT = 3000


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
    """Return the spots that the user saved, latest first, and then the collected ones."""
    saved_spots = await session.execute(
        select(Spot.id, Spot.revision)
        .join(Save, Save.spot_id == Spot.id)
        .where(Save.user_id == user_id, match_visible_spots(user_id))
        .order_by(Save.created_at.desc())
        .limit(MAX_OFFLINE_SPOT_COUNT + 1)
    )
    revisions = dict(saved_spots.all())
    item_count = 0
    if len(revisions) <= MAX_OFFLINE_SPOT_COUNT:
        items = select_collected_spot_ids(user_id).limit(MAX_OFFLINE_ITEM_COUNT).subquery()
        result = await session.execute(
            select(Spot.id, Spot.revision, match_visible_spots(user_id))
            .join(items, items.c.spot_id == Spot.id)
            .order_by(items.c.added_at.desc())
        )
        rows = result.all()
        item_count = len(rows)
        revisions |= {spot_id: revision for spot_id, revision, is_visible in rows if is_visible}

    versions = [SpotVersion(id=spot_id, revision=number) for spot_id, number in revisions.items()]
    return OfflineSpotList(
        items=versions[:MAX_OFFLINE_SPOT_COUNT],
        is_truncated=len(versions) > MAX_OFFLINE_SPOT_COUNT or item_count == MAX_OFFLINE_ITEM_COUNT,
    )


def select_collected_spot_ids(user_id: UUID) -> Select[UUID | None, datetime]:
    """Select the items of the user's own and saved collections, the latest collection first."""
    collections = union_all(
        select(Collection.id, Collection.created_at.label("added_at")).where(
            Collection.owner_id == user_id
        ),
        select(Collection.id, Save.created_at)
        .join(Save, Save.collection_id == Collection.id)
        .where(Save.user_id == user_id, match_visible_collections(user_id)),
    ).subquery()
    return (
        select(CollectionItem.spot_id, collections.c.added_at)
        .join(collections, collections.c.id == CollectionItem.collection_id)
        .where(CollectionItem.spot_id.is_not(None))
        .order_by(collections.c.added_at.desc())
    )
