import asyncio
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from standpoint.core.errors import InvalidFieldError
from standpoint.media.models import MediaPurpose
from standpoint.media.service import delete_media_of_owner, get_owned_media, store_media_file
from tests.factories.media import create_media
from tests.factories.media_files import encode_image, upload_file
from tests.factories.users import create_user


@pytest.fixture
def store_image(providers, tmp_path):
    path = tmp_path / "image.jpg"
    path.write_bytes(encode_image())
    return lambda session, owner_id: store_media_file(
        session, providers.media_store, owner_id, path, MediaPurpose.PUBLIC
    )


async def get_public_media(database, user, media_ids):
    async with database.open_session() as session:
        return await get_owned_media(session, user.id, media_ids, MediaPurpose.PUBLIC, "mediaIds")


async def test_files_can_be_stored_concurrently_in_one_session(database, user, store_image):
    async with database.open_session() as session:
        rows = await asyncio.gather(*(store_image(session, user.id) for _ in range(6)))

    assert len(await get_public_media(database, user, [media.id for media in rows])) == 6


async def test_failed_insert_leaves_no_file(database, store_image, list_stored_keys):
    with pytest.raises(IntegrityError):
        async with database.open_session() as session:
            await store_image(session, uuid4())

    assert list_stored_keys() == []


async def test_owned_media_keeps_the_requested_order(database, user):
    expected_ids = [(await create_media(database, user)).id for _ in range(3)][::-1]

    rows = await get_public_media(database, user, expected_ids)

    assert [media.id for media in rows] == expected_ids


async def test_media_of_another_user_cannot_be_attached(database, user):
    media = await create_media(database, await create_user(database))

    with pytest.raises(InvalidFieldError) as error:
        await get_public_media(database, user, [media.id])

    assert error.value.fields == {"mediaIds": "unknown_media"}


async def test_message_image_cannot_be_attached_to_public_content(database, user):
    media = await create_media(database, user, purpose=MediaPurpose.MESSAGE)

    with pytest.raises(InvalidFieldError, match="not a public upload"):
        await get_public_media(database, user, [media.id])


async def test_deleting_media_of_owner_keeps_only_other_users_files(
    client, database, providers, user, upload, sign_in, list_stored_keys
):
    other_headers = await sign_in(await create_user(database))
    await upload_file(client, other_headers, encode_image())
    expected_keys = list_stored_keys()
    await upload(encode_image())
    await upload(encode_image(), purpose="message")

    async with database.open_session() as session:
        await delete_media_of_owner(session, providers.media_store, user.id)

    assert sorted(list_stored_keys()) == sorted(expected_keys)
