import pytest

from standpoint.core.models import ContentStatus
from standpoint.works.models import Work
from standpoint.works.service import erase_works_of_author, set_work_status
from tests.factories.users import create_user
from tests.factories.works import create_work


@pytest.fixture
def find_cover_caption(client, spot):
    async def find():
        cover = (await client.get(f"/spots/{spot.id}")).json()["cover"]
        works = (await client.get("/works")).json()["items"]
        return cover and next(work["caption"] for work in works if work["cover"] == cover)

    return find


async def test_cover_is_the_most_liked_work(database, spot, find_cover_caption):
    await create_work(database, spot=spot, caption="Popular", like_count=2)
    await create_work(database, spot=spot, caption="Newer", like_count=1)

    assert await find_cover_caption() == "Popular"


async def test_newest_work_wins_a_tie(database, spot, find_cover_caption):
    await create_work(database, spot=spot, caption="Older")
    await create_work(database, spot=spot, caption="Newer")

    assert await find_cover_caption() == "Newer"


async def test_hiding_the_cover_work_selects_the_next(database, spot, find_cover_caption):
    await create_work(database, spot=spot, caption="Second")
    work = await create_work(database, spot=spot, like_count=5)

    async with database.open_session() as session:
        await set_work_status(session, await session.get(Work, work.id), ContentStatus.HIDDEN)

    assert await find_cover_caption() == "Second"


async def test_deleting_the_only_work_clears_the_cover(
    client, database, sign_in, spot, find_cover_caption
):
    author = await create_user(database)
    work = await create_work(database, author, spot)

    await client.delete(f"/works/{work.id}", headers=await sign_in(author))

    assert await find_cover_caption() is None


async def test_erasing_an_author_selects_the_next(database, spot, find_cover_caption):
    await create_work(database, spot=spot, caption="Second")
    work = await create_work(database, spot=spot, like_count=5)

    async with database.open_session() as session:
        await erase_works_of_author(session, work.author_id)

    assert await find_cover_caption() == "Second"
