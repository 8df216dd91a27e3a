import asyncio
from uuid import uuid4

import pytest

from standpoint.core.models import ContentStatus
from standpoint.media.models import MediaKind, MediaPurpose
from tests.factories.media import create_media
from tests.factories.spots import create_spot
from tests.factories.users import create_user


@pytest.fixture
async def create_media_ids(database, user):
    async def create(count, **overrides):
        return [str((await create_media(database, user, **overrides)).id) for _ in range(count)]

    return create


@pytest.fixture
async def post_work(client, headers, create_media_ids):
    default_body = {"mediaIds": await create_media_ids(1)}

    async def post(**body):
        return await client.post("/works", json=default_body | body, headers=headers)

    return post


async def test_detail_returns_every_published_field(client, post_work):
    fields = {
        "caption": "Twenty minutes after sunset 🌆",
        "camera": "Leica M",
        "lens": "Summilux-M 35",
        "focalMm": 35.0,
        "aperture": "f/4",
        "shutter": "16 s",
        "iso": 200,
        "capturedAt": "2026-03-29T02:30:00",
        "processing": "Cooled the shadows.\nLifted the reflections.",
    }
    work_id = (await post_work(**fields)).json()["id"]

    work = (await client.get(f"/works/{work_id}")).json()

    assert {name: work[name] for name in fields} == fields


async def test_twelve_images_and_one_video_keep_their_order(post_work, create_media_ids):
    media_ids = await create_media_ids(12) + await create_media_ids(1, kind=MediaKind.VIDEO)
    media_ids.reverse()

    work = (await post_work(mediaIds=media_ids)).json()

    assert [media["id"] for media in work["media"]] == media_ids
    assert (work["cover"]["id"], work["mediaCount"], work["hasVideo"]) == (media_ids[0], 13, True)


@pytest.mark.parametrize(
    ("count", "overrides", "expected_code"),
    [
        (0, {}, "too_short"),
        (13, {}, "too_many_images"),
        (2, {"kind": MediaKind.VIDEO}, "too_many_videos"),
        (1, {"purpose": MediaPurpose.MESSAGE}, "unknown_media"),
    ],
)
async def test_invalid_media_is_refused(
    post_work, create_media_ids, count, overrides, expected_code
):
    response = await post_work(mediaIds=await create_media_ids(count, **overrides))

    assert (response.status_code, response.json()["fields"]) == (422, {"mediaIds": expected_code})


async def test_repeated_media_id_is_refused(post_work, create_media_ids):
    response = await post_work(mediaIds=await create_media_ids(1) * 2)

    assert response.json()["fields"] == {"mediaIds": "duplicate_media"}


async def test_upload_of_another_user_is_refused(database, post_work):
    media = await create_media(database, await create_user(database))

    response = await post_work(mediaIds=[str(media.id)])

    assert response.json()["fields"] == {"mediaIds": "unknown_media"}


async def test_hidden_spot_is_refused(database, post_work):
    spot = await create_spot(database, status=ContentStatus.HIDDEN)

    response = await post_work(spotId=str(spot.id))

    assert response.json()["fields"] == {"spotId": "unknown_spot"}


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("caption", "a" * 2001),
        ("caption", "a\x00"),
        ("camera", "a" * 101),
        ("focalMm", 0),
        ("iso", 2**31),
        ("capturedAt", "2026-06-21T20:45:00Z"),
        ("capturedAt", "0001-01-01T00:00:00"),
    ],
)
async def test_invalid_value_names_its_field(post_work, field_name, value):
    response = await post_work(**{field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])


async def test_caption_of_2000_unspaced_characters_is_accepted(post_work):
    caption = "".join(chr(0x4E00 + index) for index in range(2000))

    assert (await post_work(caption=caption)).json()["caption"] == caption


async def test_blank_camera_is_stored_as_null(post_work):
    assert (await post_work(camera="  ")).json()["camera"] is None


async def test_visitor_cannot_publish(client):
    assert (await client.post("/works", json={"mediaIds": [str(uuid4())]})).status_code == 401


async def test_id_of_another_author_conflicts(client, database, sign_in, post_work):
    work = (await post_work()).json()
    body = {"id": work["id"], "mediaIds": [work["cover"]["id"]]}

    response = await client.post(
        "/works", json=body, headers=await sign_in(await create_user(database))
    )

    assert response.status_code == 409


@pytest.mark.commits
async def test_concurrent_repeats_create_one_work(client, post_work):
    work_id = str(uuid4())

    responses = await asyncio.gather(*(post_work(id=work_id) for _ in range(4)))

    assert [response.status_code for response in responses] == [201] * 4
    assert [work["id"] for work in (await client.get("/works")).json()["items"]] == [work_id]


@pytest.mark.commits
async def test_concurrent_works_at_one_spot_all_succeed(database, post_work):
    spot = await create_spot(database)

    responses = await asyncio.gather(*(post_work(spotId=str(spot.id)) for _ in range(6)))

    assert [response.status_code for response in responses] == [201] * 6
