from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.collections.items import replace_items
from standpoint.collections.models import MAX_ITEM_COUNT, Collection, CollectionItem, CollectionTerm
from standpoint.collections.queries import list_visible_item_ids, match_visible_collections
from standpoint.collections.schemas import CollectionCreate, CollectionUpdate
from standpoint.core.errors import ConflictError, NotFoundError
from standpoint.core.idempotency import find_repeated_create
from standpoint.core.ownership import require_author
from standpoint.core.search_text import list_search_terms
from standpoint.core.targets import Target, TargetType


async def create_collection(session: AsyncSession, owner_id: UUID, body: CollectionCreate) -> None:
    if await find_repeated_create(session, Collection, body.id, Collection.owner_id, owner_id):
        return
    collection = Collection(owner_id=owner_id, **body.model_dump(exclude={"item_ids"}))
    await insert_collection(session, collection, body.item_ids)


async def insert_collection(
    session: AsyncSession, collection: Collection, item_ids: Sequence[UUID]
) -> None:
    session.add(collection)
    await session.flush()
    await index_title(session, collection)
    await replace_items(session, collection, item_ids)


async def update_collection(
    session: AsyncSession, collection_id: UUID, owner_id: UUID, body: CollectionUpdate
) -> None:
    collection = await lock_own_collection(session, collection_id, owner_id)
    if body.title is not None:
        collection.title = body.title
        await index_title(session, collection)
    if body.description is not None:
        collection.description = body.description
    if body.item_ids is not None:
        await replace_items(session, collection, body.item_ids)


async def delete_collection(session: AsyncSession, collection_id: UUID, owner_id: UUID) -> None:
    await lock_own_collection(session, collection_id, owner_id)
    await session.execute(delete(Collection).where(Collection.id == collection_id))


async def add_item(
    session: AsyncSession, collection_id: UUID, owner_id: UUID, item_id: UUID
) -> None:
    """Append the item, unless the collection already holds it."""
    collection = await lock_own_collection(session, collection_id, owner_id)
    item_ids = await list_visible_item_ids(session, collection_id, owner_id)
    if item_id in item_ids:
        return
    if len(item_ids) >= MAX_ITEM_COUNT:
        raise ConflictError(
            "collection_full", f"collection {collection_id} already holds {MAX_ITEM_COUNT} items"
        )
    await replace_items(session, collection, [*item_ids, item_id])


async def remove_item(
    session: AsyncSession, collection_id: UUID, owner_id: UUID, item_id: UUID
) -> None:
    await lock_own_collection(session, collection_id, owner_id)
    await session.execute(
        delete(CollectionItem).where(
            CollectionItem.collection_id == collection_id, CollectionItem.item_id == item_id
        )
    )


async def remove_spot_from_collections(session: AsyncSession, spot_id: UUID) -> None:
    await session.execute(delete(CollectionItem).where(CollectionItem.spot_id == spot_id))


async def lock_own_collection(
    session: AsyncSession, collection_id: UUID, owner_id: UUID
) -> Collection:
    is_visible = match_visible_collections(owner_id, include_own_hidden=True)
    collection = await session.scalar(
        select(Collection)
        .where(Collection.id == collection_id, is_visible)
        .with_for_update(key_share=True, of=Collection)
    )
    if collection is None:
        raise NotFoundError("collection", collection_id)
    require_author(Target(TargetType.COLLECTION, collection_id), collection.owner_id, owner_id)
    return collection


async def index_title(session: AsyncSession, collection: Collection) -> None:
    await session.execute(
        delete(CollectionTerm).where(CollectionTerm.collection_id == collection.id)
    )
    session.add_all(
        CollectionTerm(collection_id=collection.id, position=position, term=term)
        for position, term in enumerate(list_search_terms(collection.title))
    )
