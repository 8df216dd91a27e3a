from standpoint.works.models import Work
from standpoint.works.service import insert_work
from tests.factories.media import create_media
from tests.factories.users import create_user


async def create_work(database, author=None, spot=None, media=None, **overrides):
    author = author or await create_user(database)
    media = media or [await create_media(database, author)]
    work = Work(author_id=author.id, spot_id=spot.id if spot else None, **overrides)
    async with database.open_session() as session:
        await insert_work(session, work, [item.id for item in media])
    return work
