import pytest
from sqlalchemy import select

from standpoint.core.models import ContentStatus
from standpoint.notifications.models import Notification
from standpoint.reactions.service import erase_reactions_of_user
from tests.factories.collections import create_collection
from tests.factories.reactions import create_save
from tests.factories.spots import create_spot
from tests.factories.updates import update_row
from tests.factories.users import create_block
from tests.factories.works import create_work

FACTORIES = {"spot": create_spot, "work": create_work, "collection": create_collection}

pytestmark = pytest.mark.parametrize("target_type", FACTORIES)


@pytest.fixture
async def content(database, author, target_type):
    return await FACTORIES[target_type](database, author)


async def list_saved_ids(client, headers, target_type):
    response = await client.get("/me/saves", params={"targetType": target_type}, headers=headers)
    return [item[target_type]["id"] for item in response.json()["items"]]


async def get_save_state(client, headers, target_type, content):
    body = (await client.get(f"/{target_type}s/{content.id}", headers=headers)).json()
    return body["isSaved"], body["saveCount"]


async def test_save_adds_to_the_saved_list_and_the_count(client, headers, target_type, content):
    response = await client.put(f"/saves/{target_type}/{content.id}", headers=headers)

    assert response.json() == {"isActive": True, "count": 1}
    assert await list_saved_ids(client, headers, target_type) == [str(content.id)]


async def test_save_twice_keeps_count_at_one(client, headers, target_type, content):
    for _ in range(2):
        await client.put(f"/saves/{target_type}/{content.id}", headers=headers)

    assert await get_save_state(client, headers, target_type, content) == (True, 1)


async def test_unsave_reverses_a_save(client, database, user, headers, target_type, content):
    await create_save(database, user, content)

    await client.delete(f"/saves/{target_type}/{content.id}", headers=headers)

    assert await get_save_state(client, headers, target_type, content) == (False, 0)
    assert await list_saved_ids(client, headers, target_type) == []


async def test_save_notifies_the_author(client, database, author, headers, target_type, content):
    await client.put(f"/saves/{target_type}/{content.id}", headers=headers)

    async with database.open_session() as session:
        result = await session.execute(select(Notification.user_id, Notification.code))
    assert result.all() == [(author.id, "content_saved")]


async def test_saved_list_is_private(client, database, author, headers, target_type, content):
    await create_save(database, author, content)

    assert await list_saved_ids(client, headers, target_type) == []


async def test_saved_list_omits_hidden_content(
    client, database, user, headers, target_type, content
):
    await create_save(database, user, content)

    await update_row(database, content, status=ContentStatus.HIDDEN)

    assert await list_saved_ids(client, headers, target_type) == []


async def test_saved_list_omits_blocked_authors(
    client, database, user, author, headers, target_type, content
):
    await create_save(database, user, content)

    await create_block(database, user, author)

    assert await list_saved_ids(client, headers, target_type) == []


async def test_saved_list_pages_from_the_latest_save(
    client, database, user, author, headers, target_type
):
    contents = [await FACTORIES[target_type](database, author) for _ in range(21)]
    for content in reversed(contents):
        await create_save(database, user, content)
    params = {"targetType": target_type}

    first = (await client.get("/me/saves", params=params, headers=headers)).json()
    params["cursor"] = first["nextCursor"]
    second = (await client.get("/me/saves", params=params, headers=headers)).json()

    ids = [item[target_type]["id"] for item in first["items"] + second["items"]]
    assert ids == [str(content.id) for content in contents]


async def test_erasing_a_users_saves_corrects_the_count(
    client, database, user, author, headers, target_type, content
):
    await create_save(database, user, content)
    await create_save(database, author, content)

    async with database.open_session() as session:
        await erase_reactions_of_user(session, user.id)

    assert await get_save_state(client, headers, target_type, content) == (False, 1)
