import pytest

from standpoint.core.models import ContentStatus
from tests.factories.collections import create_collection
from tests.factories.users import create_block, create_user


async def list_titles(client, headers=None, **params):
    """Follow `nextCursor` to the last page."""
    page = (await client.get("/collections", params=params, headers=headers)).json()
    titles = [item["title"] for item in page["items"]]
    if page["nextCursor"]:
        titles += await list_titles(client, headers, **params | {"cursor": page["nextCursor"]})
    return titles


async def test_pages_newest_first(client, database, user):
    titles = [f"Trip {index}" for index in range(21)]
    for title in titles:
        await create_collection(database, user, title=title)

    assert await list_titles(client) == titles[::-1]


async def test_filters_by_owner(client, database, user):
    await create_collection(database, user, title="Mine")
    await create_collection(database, title="Theirs")

    assert await list_titles(client, ownerId=str(user.id)) == ["Mine"]


async def test_hidden_collection_is_only_in_its_owners_profile(client, database, user, headers):
    await create_collection(database, user, title="Hidden", status=ContentStatus.HIDDEN)

    assert await list_titles(client, headers) == []
    assert await list_titles(client, ownerId=str(user.id)) == []
    assert await list_titles(client, headers, ownerId=str(user.id)) == ["Hidden"]


@pytest.mark.parametrize("query", ["", "london"])
async def test_omits_blocked_owners(client, database, user, headers, query):
    owner = await create_user(database)
    await create_collection(database, owner, title="London")
    await create_block(database, user, owner)

    assert await list_titles(client, headers, q=query) == []


@pytest.mark.parametrize(
    ("title", "query", "is_match"),
    [
        ("Lumière d'hiver", "LUMIERE", True),
        ("London at dusk", "at du", True),
        ("京都の寺社", "寺", True),
        ("London at dusk", "ondon", False),
        ("London at dusk", "%", False),
    ],
)
async def test_search_matches_word_prefixes(client, database, title, query, is_match):
    await create_collection(database, title=title)

    assert await list_titles(client, q=query) == ([title] if is_match else [])


async def test_search_pages_title_starts_first_then_alphabetically(client, database, user):
    titles = [f"Night {index:02}" for index in range(15)]
    titles += [f"City night nights {index:02}" for index in range(10)]
    for title in titles:
        await create_collection(database, user, title=title)

    assert await list_titles(client, q="night") == titles


async def test_search_pages_through_inner_word_matches(client, database, user):
    titles = [f"City night {index:02}" for index in range(21)]
    for title in titles:
        await create_collection(database, user, title=title)

    assert await list_titles(client, q="night") == titles


async def test_search_lists_a_title_that_matches_twice_once(client, database):
    await create_collection(database, title="Night after night")

    assert await list_titles(client, q="night") == ["Night after night"]


async def test_search_follows_a_rename(client, database, user, headers):
    collection = await create_collection(database, user, title="London")

    await client.patch(f"/collections/{collection.id}", json={"title": "Paris"}, headers=headers)

    assert await list_titles(client, q="lon") == []
    assert await list_titles(client, q="par") == ["Paris"]


@pytest.mark.parametrize("query", ["", "london"])
async def test_malformed_cursor_is_refused(client, query):
    response = await client.get("/collections", params={"q": query, "cursor": "nonsense"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor")
