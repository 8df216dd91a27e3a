from standpoint.core.models import ContentStatus
from standpoint.reactions import queries
from tests.factories.collections import create_collection
from tests.factories.reactions import create_save
from tests.factories.spots import create_spot
from tests.factories.updates import update_row


async def list_offline_ids(client, headers):
    response = await client.get("/me/offline-spots", headers=headers)
    return [item["id"] for item in response.json()["items"]]


async def test_lists_saved_and_collected_spots_once(client, database, user, headers):
    saved, collected, followed, unrelated = [await create_spot(database) for _ in range(4)]
    await create_save(database, user, saved)
    await create_collection(database, user, [collected, saved])
    await create_save(database, user, await create_collection(database, items=[followed, saved]))
    await create_collection(database, items=[unrelated])

    expected_ids = sorted(str(spot.id) for spot in [saved, collected, followed])
    assert sorted(await list_offline_ids(client, headers)) == expected_ids


async def test_reports_each_spots_revision(client, database, user, headers):
    spot = await create_spot(database, revision=3)
    await create_save(database, user, spot)

    response = await client.get("/me/offline-spots", headers=headers)

    assert response.json() == {"items": [{"id": str(spot.id), "revision": 3}], "isTruncated": False}


async def test_omits_hidden_spots(client, database, user, headers):
    spot = await create_spot(database)
    await create_save(database, user, spot)

    await update_row(database, spot, status=ContentStatus.HIDDEN)

    assert await list_offline_ids(client, headers) == []


async def test_omits_the_spots_of_a_hidden_saved_collection(client, database, user, headers):
    collection = await create_collection(database, items=[await create_spot(database)])
    await create_save(database, user, collection)

    await update_row(database, collection, status=ContentStatus.HIDDEN)

    assert await list_offline_ids(client, headers) == []


async def test_keeps_the_latest_saves_past_the_limit(client, database, user, headers, monkeypatch):
    monkeypatch.setattr(queries, "MAX_OFFLINE_SPOT_COUNT", 1)
    spots = [await create_spot(database) for _ in range(2)]
    for spot in spots:
        await create_save(database, user, spot)

    body = (await client.get("/me/offline-spots", headers=headers)).json()

    assert ([item["id"] for item in body["items"]], body["isTruncated"]) == (
        [str(spots[1].id)],
        True,
    )


async def test_reports_truncation_of_collected_spots(client, database, user, headers, monkeypatch):
    monkeypatch.setattr(queries, "MAX_OFFLINE_ITEM_COUNT", 1)
    spots = [await create_spot(database) for _ in range(2)]
    for spot in spots:
        await create_collection(database, user, [spot])

    body = (await client.get("/me/offline-spots", headers=headers)).json()

    assert [item["id"] for item in body["items"]] == [str(spots[1].id)]
    assert body["isTruncated"]
