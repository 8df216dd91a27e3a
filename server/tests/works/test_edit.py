import asyncio

import pytest

from tests.factories.media import create_media
from tests.factories.spots import create_spot
from tests.factories.users import create_user
from tests.factories.works import create_work


@pytest.fixture
async def work(database, user):
    spot = await create_spot(database)
    return await create_work(database, user, spot, caption="Morning fog", camera="X-T5", iso=100)


@pytest.fixture
async def patch_work(client, headers, work):
    async def patch(**body):
        return await client.patch(f"/works/{work.id}", json=body, headers=headers)

    return patch


async def search_captions(client, query):
    response = await client.get("/works", params={"q": query})
    return [item["caption"] for item in response.json()["items"]]


async def test_omitted_fields_keep_their_values(patch_work):
    detail = (await patch_work(iso=None)).json()

    assert (detail["iso"], detail["caption"], detail["camera"], detail["spot"]["name"]) == (
        None,
        "Morning fog",
        "X-T5",
        "Tower Bridge",
    )


async def test_search_follows_the_edited_caption(client, patch_work):
    await patch_work(caption="Evening rain")

    assert await search_captions(client, "rain") == ["Evening rain"]
    assert await search_captions(client, "fog") == []


async def test_relinking_moves_the_cover(client, database, work, patch_work):
    new_spot = await create_spot(database, name="Lime Street")

    detail = (await patch_work(spotId=str(new_spot.id))).json()

    assert (await client.get(f"/spots/{new_spot.id}")).json()["cover"] == detail["cover"]
    assert (await client.get(f"/spots/{work.spot_id}")).json()["cover"] is None


async def test_unlinked_work_no_longer_matches_the_spot_name(client, patch_work):
    await patch_work(spotId=None)

    assert await search_captions(client, "tower") == []


async def test_deleted_work_is_not_found(client, headers, work):
    response = await client.delete(f"/works/{work.id}", headers=headers)

    assert (response.status_code, (await client.get(f"/works/{work.id}")).status_code) == (204, 404)


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_another_user_cannot_change_a_work(client, database, sign_in, work, method):
    headers = await sign_in(await create_user(database))

    response = await client.request(method, f"/works/{work.id}", json={}, headers=headers)

    assert response.status_code == 403


@pytest.mark.commits
async def test_likes_and_edits_do_not_deadlock_with_a_spot_edit(client, headers, work, patch_work):
    responses = await asyncio.gather(
        client.patch(
            f"/spots/{work.spot_id}", json={"baseRevision": 0, "type": "railway"}, headers=headers
        ),
        client.put(f"/likes/work/{work.id}", headers=headers),
        patch_work(caption="Evening rain"),
    )

    assert [response.status_code for response in responses] == [200] * 3


async def test_replaced_media_becomes_the_work_and_the_spot_cover(
    client, database, user, work, patch_work
):
    media_ids = [str((await create_media(database, user)).id) for _ in range(2)]

    detail = (await patch_work(mediaIds=media_ids)).json()

    assert [media["id"] for media in detail["media"]] == media_ids
    assert (await client.get(f"/spots/{work.spot_id}")).json()["cover"]["id"] == media_ids[0]


async def test_media_of_another_user_cannot_replace_the_media(database, patch_work):
    media = await create_media(database, await create_user(database))

    response = await patch_work(mediaIds=[str(media.id)])

    assert response.json()["fields"] == {"mediaIds": "unknown_media"}
