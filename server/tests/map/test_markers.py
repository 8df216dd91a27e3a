from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import insert

from standpoint.core.clock import get_current_time
from standpoint.core.models import ContentStatus
from standpoint.dynamics.models import Dynamic, DynamicCategory
from standpoint.spots.geohash_grid import encode_integer_geohash
from standpoint.spots.index_models import SpotPosition
from standpoint.spots.models import Spot, SpotType
from tests.factories.spots import SPOT_DEFAULTS, create_spot, create_spots
from tests.factories.users import create_block, create_user

WORLD = {"west": -180, "south": -90, "east": 180, "north": 90}
LONDON_POSITIONS = [(51.5 + index / 10_000, -0.1) for index in range(600)]


async def get_markers(client, headers=None, **params):
    response = await client.get("/map/markers", params=WORLD | params, headers=headers)
    return response.raise_for_status().json()


async def list_positions(client, headers=None, **params):
    markers = await get_markers(client, headers, **params)
    return {(marker["lat"], marker["lng"]) for marker in markers["items"]}


async def create_spots_at(database, positions):
    """Insert only the rows that markers read, which is much faster than the service."""
    author = await create_user(database)
    values = SPOT_DEFAULTS | {"author_id": author.id, "status": "active", "time_zone": "UTC"}
    rows = [values | {"lat": lat, "lng": lng, "id": uuid4()} for lat, lng in positions]
    position_rows = [
        row | {"spot_id": row["id"], "geohash": encode_integer_geohash(row["lat"], row["lng"])}
        for row in rows
    ]
    async with database.open_session() as session:
        await session.execute(insert(Spot), [row | {"geohash": ""} for row in rows])
        await session.execute(insert(SpotPosition), position_rows)


async def create_events_at(database, positions, author=None, **overrides):
    values = {
        "author_id": (author or await create_user(database)).id,
        "category": DynamicCategory.EVENT,
        "body": "Photo walk",
        "event_start": get_current_time() + timedelta(days=1),
        "event_country_code": "GB",
        "event_region": "England",
    }
    rows = [values | {"event_lat": lat, "event_lng": lng} | overrides for lat, lng in positions]
    async with database.open_session() as session:
        await session.execute(insert(Dynamic), rows)


async def test_box_returns_only_the_spots_inside_it(client, database):
    inside, *_ = await create_spots(database, [{"lat": 1, "lng": 1}, {"lat": 1.0001, "lng": 1}])

    markers = await get_markers(client, west=0, south=0, east=1, north=1)

    marker = {"id": str(inside.id), "kind": "spot", "lat": 1, "lng": 1, "type": "urban"}
    assert markers == {"items": [marker], "isTruncated": False}


async def test_box_crosses_the_antimeridian(client, database):
    await create_spots_at(database, [(0, 179.9), (0, -179.9), (0, 180), (0, 0)])

    assert await list_positions(client, west=170, east=-170) == {(0, 179.9), (0, -179.9), (0, 180)}


@pytest.mark.parametrize(
    ("spot_count", "expected_result"), [(500, (500, False)), (501, (256, True))]
)
async def test_sampling_starts_above_500(client, database, spot_count, expected_result):
    await create_spots_at(database, LONDON_POSITIONS[:spot_count])

    markers = await get_markers(client)

    assert (len(markers["items"]), markers["isTruncated"]) == expected_result


@pytest.mark.parametrize("types", [[], ["urban", "nature"]])
async def test_lone_remote_spots_survive_truncation(client, database, types):
    remote_positions = {(-27.1, -109.3), (78.2, 15.6), (-44.7, 169.1)}
    await create_spots_at(database, [*LONDON_POSITIONS, *remote_positions])

    assert remote_positions <= await list_positions(client, type=types)


async def test_truncated_markers_cover_the_whole_box(client, database):
    await create_spots_at(
        database, [(lat + 0.5, lng + 0.5) for lat in range(30) for lng in range(30)]
    )

    positions = await list_positions(client, west=0, south=0, east=30, north=30)

    assert len(positions) <= 500
    assert len({(lat // 5, lng // 5) for lat, lng in positions}) == 36


async def test_panning_keeps_the_markers_of_the_shared_area(client, database):
    await create_spots_at(
        database, [(lat + 0.5, lng + 0.5) for lat in range(30) for lng in range(40)]
    )

    before = await list_positions(client, west=0, south=0, east=30, north=30)
    after = await list_positions(client, west=2, south=0, east=32, north=30)

    changed_longitudes = {lng for _, lng in before ^ after}
    assert changed_longitudes
    assert not [lng for lng in changed_longitudes if 5 < lng < 27]


@pytest.mark.parametrize(
    ("params", "expected_latitudes"),
    [
        ({}, {1, 2, 3}),
        ({"category": "spots"}, {1, 2}),
        ({"category": "events"}, {3}),
        ({"type": ["railway", "aerial"]}, {2, 3}),
        ({"countryCode": "CH"}, {2}),
        ({"countryCode": "GB", "region": "England"}, {1, 3}),
        ({"countryCode": "GB", "region": "Wales"}, set()),
    ],
)
async def test_filters_select_markers(client, database, params, expected_latitudes):
    await create_spot(database, lat=1)
    await create_spot(database, lat=2, type=SpotType.RAILWAY, country_code="CH")
    await create_events_at(database, [(3, 0)])

    assert {lat for lat, _ in await list_positions(client, **params)} == expected_latitudes


@pytest.mark.parametrize(
    "overrides",
    [
        {"event_start": get_current_time() - timedelta(days=1)},
        {"category": DynamicCategory.NEWS},
        {"status": ContentStatus.HIDDEN},
        {"event_lat": None, "event_lng": None},
    ],
    ids=["past", "news", "hidden", "no pin"],
)
async def test_only_upcoming_visible_events_have_markers(client, database, overrides):
    await create_events_at(database, [(3, 0)], **overrides)

    assert await list_positions(client) == set()


async def test_hidden_and_blocked_content_has_no_marker(client, database, sign_in):
    viewer, blocked_user = await create_user(database), await create_user(database)
    await create_block(database, viewer, blocked_user)
    await create_spot(database, blocked_user)
    await create_spot(database, status=ContentStatus.HIDDEN)
    await create_events_at(database, [(3, 0)], blocked_user)

    assert await list_positions(client, await sign_in(viewer)) == set()


async def test_spots_and_events_share_the_limit(client, database):
    await create_spots_at(database, LONDON_POSITIONS)
    await create_events_at(database, [*LONDON_POSITIONS, (-27.1, -109.3)])

    markers = (await get_markers(client))["items"]

    event_latitudes = [marker["lat"] for marker in markers if marker["kind"] == "event"]
    assert (len(markers), len(event_latitudes), min(event_latitudes)) == (356, 100, -27.1)


@pytest.mark.parametrize(
    ("params", "field_name"),
    [({"west": -181}, "west"), ({"north": "inf"}, "north"), ({"south": 2, "north": 1}, "south")],
)
async def test_invalid_box_names_the_field(client, params, field_name):
    response = await client.get("/map/markers", params=WORLD | params)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])


async def test_subnormal_coordinates_have_markers(client, database):
    await create_spot(database, lat=89.9, lng=1e-320)
    await create_events_at(database, [(5e-324, 5e-324)])

    assert len((await get_markers(client))["items"]) == 2
