from datetime import timedelta

import pytest
from sqlalchemy import select, update

from standpoint.core.clock import get_current_time
from standpoint.media import tasks
from standpoint.media.models import Media, MediaPurpose
from standpoint.media.service import get_owned_media
from standpoint.works.models import Work, WorkMedia
from tests.factories.media import create_media
from tests.factories.media_files import encode_image
from tests.factories.rows import insert_row
from tests.factories.users import create_user


@pytest.fixture
def run_cleanup(database, providers):
    """Return a function that ages all media, runs the task and returns the remaining ids."""

    async def run(age_days):
        async with database.open_session() as session:
            created_at = get_current_time() - timedelta(days=age_days)
            await session.execute(update(Media).values(created_at=created_at))
        await tasks.delete_unreferenced_media(database, providers)
        async with database.open_session() as session:
            return set(await session.scalars(select(Media.id)))

    return run


async def test_unreferenced_upload_is_deleted_after_7_days(upload, run_cleanup, list_stored_keys):
    await upload(encode_image())

    assert await run_cleanup(age_days=7.1) == set()
    assert list_stored_keys() == []


async def test_recent_upload_is_kept(database, user, run_cleanup):
    media = await create_media(database, user)

    assert await run_cleanup(age_days=6.9) == {media.id}


async def test_referenced_media_is_kept(database, user, run_cleanup):
    avatar, photo = await create_media(database, user), await create_media(database, user)
    await create_user(database, avatar_media_id=avatar.id)
    work = await insert_row(database, Work(author_id=user.id))
    await insert_row(database, WorkMedia(work_id=work.id, position=0, media_id=photo.id))

    assert await run_cleanup(age_days=30) == {avatar.id, photo.id}


async def test_cleanup_continues_past_one_batch(database, user, run_cleanup, monkeypatch):
    monkeypatch.setattr(tasks, "BATCH_SIZE", 2)
    for _ in range(5):
        await create_media(database, user)

    assert await run_cleanup(age_days=30) == set()


@pytest.mark.commits
async def test_media_that_is_being_attached_is_kept(database, user, run_cleanup):
    media = await create_media(database, user)

    async with database.open_session() as session:
        await get_owned_media(session, user.id, [media.id], MediaPurpose.PUBLIC, "mediaIds")
        remaining_ids = await run_cleanup(age_days=30)

    assert remaining_ids == {media.id}
