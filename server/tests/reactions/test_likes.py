import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from standpoint.core.models import ContentStatus
from standpoint.notifications.models import Notification
from standpoint.reactions.service import erase_reactions_of_user
from tests.factories.media import create_media
from tests.factories.reactions import create_like
from tests.factories.spots import create_spot
from tests.factories.users import create_block, create_user
from tests.factories.works import create_work


@pytest.fixture
async def work(database):
    return await create_work(database)


async def get_like_state(client, work, headers=None):
    body = (await client.get(f"/works/{work.id}", headers=headers)).json()
    return body["isLiked"], body["likeCount"]


async def test_like_then_unlike_counts_one_then_zero(client, headers, work):
    liked = await client.put(f"/likes/work/{work.id}", headers=headers)
    unliked = await client.delete(f"/likes/work/{work.id}", headers=headers)

    assert liked.json() == {"isActive": True, "count": 1}
    assert unliked.json() == {"isActive": False, "count": 0}


async def test_like_twice_keeps_count_at_one(client, headers, work):
    for _ in range(2):
        await client.put(f"/likes/work/{work.id}", headers=headers)

    assert await get_like_state(client, work, headers) == (True, 1)


async def test_unlike_without_a_like_keeps_other_users_likes(client, database, headers, work):
    await create_like(database, await create_user(database), work)

    await client.delete(f"/likes/work/{work.id}", headers=headers)

    assert await get_like_state(client, work, headers) == (False, 1)


async def test_visitor_cannot_like(client, work):
    assert (await client.put(f"/likes/work/{work.id}")).status_code == 401


async def test_only_works_can_be_liked(client, database, headers):
    spot = await create_spot(database)

    assert (await client.put(f"/likes/spot/{spot.id}", headers=headers)).status_code == 422


async def test_unknown_work_is_not_found(client, headers):
    assert (await client.put(f"/likes/work/{uuid4()}", headers=headers)).status_code == 404


async def test_hidden_work_is_not_found(client, database, headers):
    work = await create_work(database, status=ContentStatus.HIDDEN)

    assert (await client.put(f"/likes/work/{work.id}", headers=headers)).status_code == 404


async def test_blocked_authors_work_is_not_found(client, database, user, headers):
    author = await create_user(database)
    work = await create_work(database, author)
    await create_block(database, user, author)

    assert (await client.put(f"/likes/work/{work.id}", headers=headers)).status_code == 404


async def test_toggling_a_like_notifies_the_author_once(client, database, headers, work):
    for method in ["PUT", "DELETE", "PUT"]:
        await client.request(method, f"/likes/work/{work.id}", headers=headers)

    async with database.open_session() as session:
        result = await session.execute(select(Notification.user_id, Notification.code))
    assert result.all() == [(work.author_id, "work_liked")]


@pytest.mark.commits
async def test_twenty_concurrent_likes_count_twenty(client, database, sign_in):
    work = await create_work(database, spot=await create_spot(database))
    all_headers = [await sign_in(await create_user(database)) for _ in range(20)]

    await asyncio.gather(*(client.put(f"/likes/work/{work.id}", headers=h) for h in all_headers))

    assert await get_like_state(client, work) == (False, 20)


@pytest.mark.commits
async def test_concurrent_toggles_keep_the_count_equal_to_the_state(client, headers, work):
    await asyncio.gather(
        *(
            client.request(method, f"/likes/work/{work.id}", headers=headers)
            for method in ["PUT", "PUT", "DELETE"] * 4
        )
    )

    assert await get_like_state(client, work, headers) in [(True, 1), (False, 0)]


class TestSpotCover:
    @pytest.fixture
    async def media(self, database, user):
        return [await create_media(database, user) for _ in range(2)]

    @pytest.fixture
    async def older_work(self, database, user, spot, media):
        older_work = await create_work(database, user, spot, media[:1])
        await create_work(database, user, spot, media[1:])
        return older_work

    async def test_follows_the_most_liked_work(self, client, headers, spot, media, older_work):
        await client.put(f"/likes/work/{older_work.id}", headers=headers)

        assert (await client.get(f"/spots/{spot.id}")).json()["cover"]["id"] == str(media[0].id)

    async def test_changes_back_when_the_like_is_erased(
        self, client, database, user, spot, media, older_work
    ):
        await create_like(database, user, older_work)

        async with database.open_session() as session:
            await erase_reactions_of_user(session, user.id)

        assert await get_like_state(client, older_work) == (False, 0)
        assert (await client.get(f"/spots/{spot.id}")).json()["cover"]["id"] == str(media[1].id)
