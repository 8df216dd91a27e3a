"""Reads collections as one viewer sees them."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from standpoint.collections.models import Collection, CollectionItem, ItemKind
from standpoint.collections.schemas import CollectionDetail, CollectionSummary, CollectionThumbnail
from standpoint.core.errors import NotFoundError
from standpoint.reactions.models import Save
from standpoint.spots.models import Spot
from standpoint.spots.queries import list_spot_summaries
from standpoint.users.visibility import match_visible
from standpoint.works.models import Work
from standpoint.works.queries import list_work_summaries

THUMBNAIL_COUNT = 3


def match_visible_collections(
    viewer_id: UUID | None, *, include_own_hidden: bool = False
) -> ColumnElement[bool]:
    return match_visible(
        Collection.status, Collection.owner_id, viewer_id, include_own_hidden=include_own_hidden
    )


def select_visible_item_ids(viewer_id: UUID | None) -> Select[UUID]:
    is_visible = match_visible(
        func.coalesce(Spot.status, Work.status),
        func.coalesce(Spot.author_id, Work.author_id),
        viewer_id,
    )
    return (
        select(CollectionItem.item_id)
        .outerjoin(Spot, Spot.id == CollectionItem.spot_id)
        .outerjoin(Work, Work.id == CollectionItem.work_id)
        .where(is_visible)
    )


async def list_visible_item_ids(
    session: AsyncSession, collection_id: UUID, viewer_id: UUID | None
) -> list[UUID]:
    item_ids = await session.scalars(
        select_visible_item_ids(viewer_id)
        .where(CollectionItem.collection_id == collection_id)
        .order_by(CollectionItem.position)
    )
    return list(item_ids)


async def get_collection_detail(
    session: AsyncSession, collection_id: UUID, viewer_id: UUID | None
) -> CollectionDetail:
    summaries = await list_collection_summaries(
        session, [collection_id], viewer_id, include_own_hidden=True
    )
    if not summaries:
        raise NotFoundError("collection", collection_id)
    item_ids = await list_visible_item_ids(session, collection_id, viewer_id)
    has_spots = summaries[0].item_kind == ItemKind.SPOT
    return CollectionDetail(
        **dict(summaries[0]),
        item_ids=item_ids,
        spots=await list_spot_summaries(session, item_ids, viewer_id) if has_spots else [],
        works=[] if has_spots else await list_work_summaries(session, item_ids, viewer_id),
    )


async def list_collection_summaries(
    session: AsyncSession,
    collection_ids: Sequence[UUID],
    viewer_id: UUID | None,
    *,
    include_own_hidden: bool = False,
) -> list[CollectionSummary]:
    """Return the visible collections among `collection_ids`, in that order."""
    is_item = CollectionItem.collection_id == Collection.id
    # Like every count, this one ignores blocks.
    item_count = select_visible_item_ids(None).where(is_item).with_only_columns(func.count())
    first_item_ids = (
        select_visible_item_ids(viewer_id)
        .where(is_item)
        .order_by(CollectionItem.position)
        .limit(THUMBNAIL_COUNT)
    )
    save_id = select(Save.id).where(Save.collection_id == Collection.id, Save.user_id == viewer_id)
    result = await session.execute(
        select(
            Collection,
            item_count.scalar_subquery(),
            func.array(first_item_ids.scalar_subquery()),
            # The planner can turn EXISTS into a hash of all the viewer's saves.
            save_id.scalar_subquery().is_not(None),
        )
        .options(joinedload(Collection.owner))
        .where(
            Collection.id.in_(collection_ids),
            match_visible_collections(viewer_id, include_own_hidden=include_own_hidden),
        )
        .execution_options(populate_existing=True)
    )
    rows = result.all()
    item_ids_by_kind: dict[ItemKind, list[UUID]] = defaultdict(list)
    for collection, _, item_ids, _ in rows:
        item_ids_by_kind[collection.item_kind].extend(item_ids)
    thumbnails = await load_thumbnails(session, item_ids_by_kind, viewer_id)

    summaries = {}
    for collection, count, item_ids, has_save in rows:
        summary = summaries[collection.id] = CollectionSummary.model_validate(collection)
        summary.item_count, summary.is_saved = count, has_save
        summary.thumbnails = [thumbnails[id_] for id_ in item_ids if id_ in thumbnails]
        covers = (thumbnail.cover for thumbnail in summary.thumbnails)
        summary.cover_url = next((cover.card_url for cover in covers if cover), None)
    return [summaries[id_] for id_ in collection_ids if id_ in summaries]


async def load_thumbnails(
    session: AsyncSession, item_ids_by_kind: dict[ItemKind, list[UUID]], viewer_id: UUID | None
) -> dict[UUID, CollectionThumbnail]:
    spots = await list_spot_summaries(session, item_ids_by_kind[ItemKind.SPOT], viewer_id)
    works = await list_work_summaries(session, item_ids_by_kind[ItemKind.WORK], viewer_id)
    thumbnails = [
        *(
            CollectionThumbnail(item_id=spot.id, cover=spot.cover, spot_type=spot.type)
            for spot in spots
        ),
        *(CollectionThumbnail(item_id=work.id, cover=work.cover, spot_type=None) for work in works),
    ]
    return {thumbnail.item_id: thumbnail for thumbnail in thumbnails}
