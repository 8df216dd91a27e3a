import pytest

from standpoint.comments import service
from standpoint.core.models import ContentStatus
from tests.factories.comments import create_comment
from tests.factories.works import create_work


@pytest.fixture
async def parent(database, user, spot):
    """The user's comment with one reply, beside another user's comment: three in total."""
    parent = await create_comment(database, spot, user)
    await create_comment(database, spot, parent=parent)
    await create_comment(database, spot)
    return parent


@pytest.fixture
def get_counts(get_comments):
    async def fetch_counts():
        page = await get_comments()
        return page["commentCount"], sum(1 + item["replyCount"] for item in page["items"])

    return fetch_counts


async def set_status(database, comment, status):
    async with database.open_session() as session:
        await service.set_comment_status(session, comment, status)


async def test_deleting_a_comment_deletes_its_replies(client, headers, parent, get_counts):
    response = await client.delete(f"/comments/{parent.id}", headers=headers)

    assert (response.status_code, await get_counts()) == (204, (1, 1))


async def test_only_the_author_can_delete(client, database, headers, spot):
    comment = await create_comment(database, spot)

    assert (await client.delete(f"/comments/{comment.id}", headers=headers)).status_code == 403


async def test_hiding_a_comment_hides_its_replies(database, parent, get_counts):
    await set_status(database, parent, ContentStatus.HIDDEN)

    assert await get_counts() == (1, 1)


async def test_restoring_a_comment_restores_the_count(database, parent, get_counts):
    await set_status(database, parent, ContentStatus.HIDDEN)

    await set_status(database, parent, ContentStatus.ACTIVE)

    assert await get_counts() == (3, 3)


async def test_deleting_a_hidden_comment_keeps_the_count(
    client, database, headers, parent, get_counts
):
    await set_status(database, parent, ContentStatus.HIDDEN)

    await client.delete(f"/comments/{parent.id}", headers=headers)

    assert await get_counts() == (1, 1)


@pytest.mark.usefixtures("parent")
async def test_hiding_a_spots_comments_leaves_none(database, spot, get_counts):
    async with database.open_session() as session:
        await service.hide_spot_comments(session, spot.id)

    assert await get_counts() == (0, 0)


@pytest.mark.usefixtures("parent")
async def test_erasing_an_author_corrects_every_target(client, database, user, get_counts):
    work = await create_work(database)
    await create_comment(database, work, user, parent=await create_comment(database, work))

    async with database.open_session() as session:
        await service.erase_comments_of_author(session, user.id)

    assert await get_counts() == (1, 1)
    assert (await client.get(f"/works/{work.id}")).json()["commentCount"] == 1
