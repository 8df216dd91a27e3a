from datetime import UTC, datetime

import pytest

from standpoint.core.models import ContentStatus
from standpoint.spots.models import Spot, SpotType
from standpoint.works.service import handle_spot_change, unlink_spot_works
from tests.factories.media import create_media
from tests.factories.spots import create_spot
from tests.factories.users import create_block, create_user
from tests.factories.works import create_work


async def list_captions(client, headers=None, **params):
    """Return the captions of all pages."""
    captions = []
    while True:
        page = (await client.get("/works", params=params, headers=headers)).json()
        captions += [work["caption"] for work in page["items"]]
        if page["nextCursor"] is None:
            return captions
        params["cursor"] = page["nextCursor"]


async def create_works(database, captions, **overrides):
    author = await create_user(database)
    media = [await create_media(database, author)]
    for caption in captions:
        await create_work(database, author, media=media, caption=caption, **overrides)


async def change_spot(database, spot, **changes):
    async with database.open_session() as session:
        stored_spot = await session.get(Spot, spot.id)
        for name, value in changes.items():
            setattr(stored_spot, name, value)
        await handle_spot_change(session, stored_spot)


async def test_lists_newest_first(client, database):
    await create_works(database, ["Older", "Newer"])

    assert await list_captions(client) == ["Newer", "Older"]


async def test_paging_returns_each_work_once_when_timestamps_tie(client, database):
    captions = [f"{index:02}" for index in range(25)]
    await create_works(database, captions, created_at=datetime(2026, 1, 1, tzinfo=UTC))

    assert sorted(await list_captions(client)) == captions


@pytest.mark.parametrize(
    ("query", "expected_captions"),
    [
        ("", ["At nature", "At railway"]),
        ("at", ["At nature", "At railway"]),
        ("rail", ["At railway"]),
    ],
)
async def test_type_filters_through_the_linked_spot(client, database, query, expected_captions):
    for spot_type in [SpotType.RAILWAY, SpotType.URBAN, SpotType.NATURE]:
        spot = await create_spot(database, type=spot_type)
        await create_work(database, spot=spot, caption=f"At {spot_type}")
    await create_work(database, caption="At no spot")

    captions = await list_captions(client, q=query, type=["railway", "nature", "railway"])

    assert captions == expected_captions


async def test_spot_filter_lists_the_works_shot_there(client, database):
    spot = await create_spot(database)
    await create_work(database, spot=spot, caption="Linked")
    await create_work(database, caption="Unlinked")

    assert await list_captions(client, spotId=str(spot.id)) == ["Linked"]


async def test_hidden_work_is_listed_on_the_own_profile_only(client, database, sign_in):
    author = await create_user(database)
    await create_work(database, author, caption="Hidden", status=ContentStatus.HIDDEN)
    await create_work(database, caption="Other")
    headers = await sign_in(author)

    assert await list_captions(client, headers, authorId=str(author.id)) == ["Hidden"]
    assert await list_captions(client, headers) == ["Other"]
    assert await list_captions(client, authorId=str(author.id)) == []


@pytest.mark.parametrize("query", ["", "fog"])
async def test_works_of_a_blocked_user_are_omitted(client, database, sign_in, query):
    viewer, author = await create_user(database), await create_user(database)
    await create_work(database, author, caption="Fog")
    await create_block(database, viewer, author)

    assert await list_captions(client, await sign_in(viewer), q=query) == []


@pytest.mark.parametrize(
    ("query", "is_match"),
    [
        ("  FOG  ov", True),
        ("sao", True),
        ("鳥居", True),
        ("bridge", True),
        ("og", False),
        ("f_g", False),
        ("%", False),
    ],
)
async def test_query_matches_a_word_start_of_caption_or_spot(client, database, query, is_match):
    await create_work(database, spot=await create_spot(database), caption="Fog over São 千本鳥居")

    assert bool(await list_captions(client, q=query)) == is_match


async def test_search_pages_rank_text_starts_first_and_never_repeat(client, database):
    start_matches = [f"Sun {index:02} before sunset" for index in range(22)]
    inner_matches = [f"Low sun {index:02} at sunrise" for index in range(22)]
    await create_works(database, inner_matches + start_matches)

    assert await list_captions(client, q="sun") == start_matches + inner_matches


async def test_caption_equal_to_the_spot_name_matches_once(client, database):
    await create_work(database, spot=await create_spot(database), caption="Tower Bridge")

    assert await list_captions(client, q="tower") == ["Tower Bridge"]


async def test_search_follows_a_changed_spot(client, database):
    spot = await create_spot(database)
    await create_work(database, spot=spot, caption="Fog")

    await change_spot(database, spot, name="Lime Street", type=SpotType.RAILWAY)

    assert await list_captions(client, q="tower") == []
    assert await list_captions(client, q="lime", type="railway") == ["Fog"]
    assert await list_captions(client, q="fog", type="railway") == ["Fog"]


async def test_hidden_spot_no_longer_matches(client, database):
    spot = await create_spot(database)
    await create_work(database, spot=spot)

    await change_spot(database, spot, status=ContentStatus.HIDDEN)

    assert await list_captions(client, q="tower") == await list_captions(client, type="urban") == []


async def test_unlinking_a_spot_keeps_its_works(client, database):
    spot = await create_spot(database)
    work = await create_work(database, spot=spot)

    async with database.open_session() as session:
        await unlink_spot_works(session, spot.id)

    assert (await client.get(f"/works/{work.id}")).json()["spotId"] is None
    assert await list_captions(client, q="tower") == []


@pytest.mark.parametrize("query", ["", "fog"])
async def test_malformed_cursor_names_the_field(client, query):
    response = await client.get("/works", params={"q": query, "cursor": "nonsense"})

    assert response.json()["fields"] == {"cursor": "invalid_cursor"}
