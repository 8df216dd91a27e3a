import asyncio
from uuid import uuid4

import pytest

from standpoint.media.models import MediaKind, MediaPurpose
from tests.factories.geo import create_settlement
from tests.factories.media import create_media
from tests.factories.users import create_user

NEWS = {"category": "news", "body": "The path is open again."}
LONDON = {"eventLat": 51.5, "eventLng": -0.12}
TOKYO = {"eventLat": 35.68, "eventLng": 139.76}
EVENT = {"category": "event", "body": "Sunrise walk", "eventStart": "2100-06-21T04:30", **LONDON}


async def test_images_keep_their_order(client, database, user, headers):
    media_ids = [str((await create_media(database, user)).id) for _ in range(9)]

    response = await client.post("/dynamics", json=NEWS | {"mediaIds": media_ids}, headers=headers)

    assert response.status_code == 201
    assert [image["id"] for image in response.json()["images"]] == media_ids


async def test_visitor_cannot_create(client):
    assert (await client.post("/dynamics", json=NEWS)).status_code == 401


@pytest.mark.parametrize(
    ("position", "start", "expected_start", "expected_zone"),
    [
        (TOKYO, "2027-06-21T04:30", "2027-06-20T19:30:00Z", "Asia/Tokyo"),
        (LONDON, "2027-06-21T04:30", "2027-06-21T03:30:00Z", "Europe/London"),
        (LONDON, "2027-10-31T01:30", "2027-10-31T00:30:00Z", "Europe/London"),
        (TOKYO, "2027-06-21T04:30:00+02:00", "2027-06-21T02:30:00Z", "Asia/Tokyo"),
    ],
    ids=["other zone", "summer time", "repeated hour", "explicit offset"],
)
async def test_event_start_is_read_in_the_zone_of_its_position(
    client, headers, position, start, expected_start, expected_zone
):
    body = EVENT | position | {"eventStart": start}

    event = (await client.post("/dynamics", json=body, headers=headers)).json()

    assert (event["eventStart"], event["eventTimeZone"]) == (expected_start, expected_zone)


@pytest.mark.parametrize(
    ("position", "expected_region"),
    [(LONDON, ("GB", "England")), ({"eventLat": 0, "eventLng": -30}, (None, None))],
    ids=["land", "open sea"],
)
async def test_event_region_follows_its_position(
    client, database, headers, position, expected_region
):
    await create_settlement(database)

    event = (await client.post("/dynamics", json=EVENT | position, headers=headers)).json()

    assert (event["eventCountryCode"], event["eventRegion"]) == expected_region


async def test_event_appears_on_the_map_under_its_country(client, headers):
    event = (await client.post("/dynamics", json=EVENT, headers=headers)).json()

    params = {"west": -1, "south": 51, "east": 1, "north": 52, "countryCode": "GB"}
    markers = (await client.get("/map/markers", params=params)).json()["items"]

    assert [(marker["kind"], marker["id"]) for marker in markers] == [("event", event["id"])]


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        (NEWS | {"body": " \n"}, "body"),
        (NEWS | {"body": "あ" * 2001}, "body"),
        (NEWS | {"category": "poll"}, "category"),
        (NEWS | {"mediaIds": [str(uuid4()) for _ in range(10)]}, "mediaIds"),
        (NEWS | {"eventStart": "2100-06-21T04:30"}, "eventStart"),
        (EVENT | {"eventStart": None}, "eventStart"),
        (EVENT | {"eventStart": "0001-01-01T00:00"}, "eventStart"),
        (EVENT | {"eventStart": "2027-03-28T01:30"}, "eventStart"),
        (EVENT | {"eventLng": None}, "eventLng"),
        (EVENT | {"eventLat": 91}, "eventLat"),
    ],
)
async def test_invalid_field_is_named(client, headers, body, expected_field):
    response = await client.post("/dynamics", json=body, headers=headers)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [expected_field]


@pytest.mark.parametrize(
    ("overrides", "repeat_count", "expected_code"),
    [
        ({"kind": MediaKind.VIDEO}, 1, "image_required"),
        ({"purpose": MediaPurpose.MESSAGE}, 1, "unknown_media"),
        ({}, 2, "duplicate_media"),
    ],
)
async def test_unsuitable_media_is_refused(
    client, database, user, headers, overrides, repeat_count, expected_code
):
    media_ids = [str((await create_media(database, user, **overrides)).id)] * repeat_count

    response = await client.post("/dynamics", json=NEWS | {"mediaIds": media_ids}, headers=headers)

    assert response.json()["code"] == expected_code


async def test_upload_of_another_user_is_refused(client, database, headers):
    media = await create_media(database, await create_user(database))

    body = NEWS | {"mediaIds": [str(media.id)]}
    response = await client.post("/dynamics", json=body, headers=headers)

    assert response.json()["code"] == "unknown_media"


@pytest.mark.commits
async def test_concurrent_repeats_create_one_dynamic(client, headers):
    body = NEWS | {"id": str(uuid4())}

    responses = await asyncio.gather(
        *(client.post("/dynamics", json=body, headers=headers) for _ in range(3))
    )

    assert [response.status_code for response in responses] == [201] * 3
    assert [item["id"] for item in (await client.get("/dynamics")).json()["items"]] == [body["id"]]
