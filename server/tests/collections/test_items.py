import asyncio

import pytest

from standpoint.collections.models import MAX_ITEM_COUNT
from standpoint.collections.service import remove_spot_from_collections
from standpoint.core.models import ContentStatus
from standpoint.works.models import Work
from tests.factories.collections import create_collection
from tests.factories.spots import create_spot
from tests.factories.updates import update_row
from tests.factories.users import create_block, create_user
from tests.factories.works import create_work


@pytest.fixture
async def spots(database):
    return [await create_spot(database) for _ in range(4)]


@pytest.fixture
async def collection(database, user, spots):
    return await create_collection(database, user, spots)


def list_ids(items):
    return [str(item.id) for item in items]


async def get_detail(client, collection, headers=None):
    return (await client.get(f"/collections/{collection.id}", headers=headers)).json()


async def set_item_order(client, collection, headers, items):
    body = {"itemIds": list_ids(items)}
    await client.patch(f"/collections/{collection.id}", json=body, headers=headers)


async def create_bare_works(database, author, count):
    """Insert works without media, which is quicker than the factory for a full collection."""
    works = [Work(author_id=author.id) for _ in range(count)]
    async with database.open_session() as session:
        session.add_all(works)
    return works


async def test_add_appends_once(client, database, headers, spots, collection):
    spot = await create_spot(database)

    for _ in range(2):
        await client.put(f"/collections/{collection.id}/items/{spot.id}", headers=headers)

    assert (await get_detail(client, collection))["itemIds"] == list_ids([*spots, spot])


async def test_hidden_spot_cannot_be_added(client, database, headers, collection):
    spot = await create_spot(database, status=ContentStatus.HIDDEN)

    response = await client.put(f"/collections/{collection.id}/items/{spot.id}", headers=headers)

    assert (response.status_code, response.json()["code"]) == (422, "unknown_item")


async def test_remove_keeps_the_other_items_in_order(client, headers, spots, collection):
    await client.delete(f"/collections/{collection.id}/items/{spots[1].id}", headers=headers)

    assert (await get_detail(client, collection))["itemIds"] == list_ids([spots[0], *spots[2:]])


async def test_thumbnails_follow_a_reorder(client, headers, spots, collection):
    await set_item_order(client, collection, headers, spots[::-1])

    thumbnails = (await get_detail(client, collection))["thumbnails"]
    assert [thumbnail["itemId"] for thumbnail in thumbnails] == list_ids(spots[::-1][:3])


@pytest.mark.parametrize("status", [ContentStatus.HIDDEN, ContentStatus.DELETED])
async def test_removed_spot_leaves_items_count_and_thumbnails(
    client, database, spots, collection, status
):
    await update_row(database, spots[0], status=status)

    body = await get_detail(client, collection)

    assert (body["itemIds"], body["itemCount"]) == (list_ids(spots[1:]), 3)
    assert [thumbnail["itemId"] for thumbnail in body["thumbnails"]] == list_ids(spots[1:])


async def test_cover_skips_a_blocked_authors_work(client, database, user, headers):
    blocked_user = await create_user(database)
    works = [await create_work(database, blocked_user), await create_work(database)]
    collection = await create_collection(database, items=works)
    await create_block(database, user, blocked_user)

    body = await get_detail(client, collection, headers)

    assert body["itemIds"] == list_ids(works[1:])
    assert body["coverUrl"] == body["works"][0]["cover"]["cardUrl"]


async def test_restored_spot_returns_after_a_reorder(client, database, headers, spots, collection):
    await update_row(database, spots[0], status=ContentStatus.HIDDEN)
    await set_item_order(client, collection, headers, spots[1:])

    await update_row(database, spots[0], status=ContentStatus.ACTIVE)

    assert (await get_detail(client, collection))["itemIds"] == list_ids([*spots[1:], spots[0]])


async def test_spot_is_removed_from_every_collection(client, database, spots, collection):
    other_collection = await create_collection(database, items=spots[:1])

    async with database.open_session() as session:
        await remove_spot_from_collections(session, spots[0].id)

    assert (await get_detail(client, collection))["itemCount"] == 3
    assert (await get_detail(client, other_collection))["itemCount"] == 0


@pytest.mark.commits
async def test_concurrent_adds_stop_at_the_limit(client, database, user, headers):
    works = await create_bare_works(database, user, MAX_ITEM_COUNT + 4)
    collection = await create_collection(database, user, works[:-6])
    url = f"/collections/{collection.id}/items"

    responses = await asyncio.gather(
        *(client.put(f"{url}/{work.id}", headers=headers) for work in works[-6:])
    )

    assert sorted(response.status_code for response in responses) == [204] * 2 + [409] * 4


async def test_hidden_item_does_not_fill_a_collection(client, database, user, headers):
    works = await create_bare_works(database, user, MAX_ITEM_COUNT + 1)
    collection = await create_collection(database, user, works[:-1])
    await update_row(database, works[0], status=ContentStatus.HIDDEN)

    response = await client.put(
        f"/collections/{collection.id}/items/{works[-1].id}", headers=headers
    )

    assert response.status_code == 204


async def test_choices_are_own_collections_of_the_kind(
    client, database, user, headers, spots, collection
):
    empty_collection = await create_collection(database, user)
    await create_collection(database, user, [await create_work(database)])
    await create_collection(database, items=spots)
    params = {"itemKind": "spot", "itemId": str(spots[0].id)}

    page = (await client.get("/me/collections", params=params, headers=headers)).json()

    assert [(choice["id"], choice["containsItem"]) for choice in page["items"]] == [
        (str(empty_collection.id), False),
        (str(collection.id), True),
    ]
