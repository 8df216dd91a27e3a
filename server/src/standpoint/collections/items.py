"""Writes a collection's items. The caller holds the lock on the collection's row."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.collections.models import MAX_ITEM_COUNT, Collection, CollectionItem
from standpoint.content.queries import CONTENT_MODELS
from standpoint.core.errors import InvalidFieldError
from standpoint.core.targets import TargetType
from standpoint.users.visibility import match_visible


async def replace_items(
    session: AsyncSession, collection: Collection, item_ids: Sequence[UUID]
) -> None:
    """Store `item_ids` in order, or raise `InvalidFieldError` for an id that cannot be added.

    Stored items that the owner cannot see, and so could not list, move to the end while the limit
    allows. They reappear when a moderator restores them or the owner unblocks their author.
    """
    is_item = CollectionItem.collection_id == collection.id
    stored_ids = list(
        await session.scalars(
            select(CollectionItem.item_id).where(is_item).order_by(CollectionItem.position)
        )
    )
    is_visible_by_id = await lock_content(session, collection, [*stored_ids, *item_ids])
    validate_new_items(
        [id_ for id_ in item_ids if id_ not in stored_ids and not is_visible_by_id.get(id_)]
    )
    invisible_ids = [id_ for id_ in stored_ids if not is_visible_by_id.get(id_)]
    ordered_ids = [
        id_ for id_ in dict.fromkeys([*item_ids, *invisible_ids]) if id_ in is_visible_by_id
    ]
    rows = [
        {"collection_id": collection.id, "position": position, f"{collection.item_kind}_id": id_}
        for position, id_ in enumerate(ordered_ids[:MAX_ITEM_COUNT])
    ]
    await session.execute(delete(CollectionItem).where(is_item))
    if rows:
        await session.execute(insert(CollectionItem), rows)


async def lock_content(
    session: AsyncSession, collection: Collection, item_ids: Sequence[UUID]
) -> dict[UUID, bool]:
    """Keep the items from being deleted, and return whether the owner sees each existing one."""
    model = CONTENT_MODELS[TargetType(collection.item_kind)]
    result = await session.execute(
        select(model.id, match_visible(model.status, model.author_id, collection.owner_id))
        .where(model.id.in_(item_ids))
        .with_for_update(read=True, key_share=True, of=model)
    )
    return dict(result.all())


def validate_new_items(unknown_ids: list[UUID]) -> None:
    if not unknown_ids:
        return
    error = InvalidFieldError(
        "itemIds",
        "unknown_item",
        f"item {unknown_ids[0]} does not exist, is not visible or is not of the collection's kind",
    )
    # The ids let a client remove these items from a stale draft.
    error.fields = dict.fromkeys(["itemIds", *map(str, unknown_ids)], error.code)
    raise error
