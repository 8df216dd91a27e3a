from uuid import uuid4

import pytest

from standpoint.core.models import ContentStatus
from standpoint.spots.models import SpotType
from tests.factories.spots import change_spot, create_spot, create_spots
from tests.factories.users import create_block, create_user
from tests.search.listing import get_ids, list_all_ids, list_names


async def list_related_ids(client, spot, section, headers=None):
    response = await client.get(f"/spots/{spot.id}/related", headers=headers)
    return [item["id"] for item in response.json()[section]]


async def test_nearest_reports_the_great_circle_distance(client, database):
    await create_spot(database, lat=48.8566, lng=2.3522)

    response = await client.get("/spots?sort=nearest&lat=51.5074&lng=-0.1278")

    assert response.json()["items"][0]["distanceM"] == pytest.approx(343_556, abs=50)


@pytest.mark.parametrize(
    ("origin", "near", "far"),
    [
        ((0, 179.9), (0, -179.9), (0, 179)),
        ((78, 15), (78, 17), (77, 15)),
        ((89, 0), (89, 180), (86, 0)),
    ],
    ids=["antimeridian", "high latitude", "pole"],
)
async def test_nearest_measures_along_the_globe(client, database, origin, near, far):
    await create_spot(database, name="Near", lat=near[0], lng=near[1])
    await create_spot(database, name="Far", lat=far[0], lng=far[1])

    assert await list_names(client, sort="nearest", lat=origin[0], lng=origin[1]) == ["Near", "Far"]


async def test_nearest_keeps_its_order_across_pages(client, database):
    spots = await create_spots(database, [{"lat": index / 7, "lng": 0} for index in range(45)])

    assert await list_all_ids(client, sort="nearest", lat=0, lng=0) == get_ids(spots)


@pytest.mark.parametrize(
    ("position", "neighbour_position"),
    [
        ((0.001, 0.001), (-0.001, -0.001)),
        ((-16.8, 179.99), (-16.8, -179.99)),
        ((78.22, 15.63), (78.22, 16.05)),
        ((89.97, 0), (89.97, 180)),
    ],
    ids=["cell edge", "antimeridian", "78 north", "pole"],
)
async def test_related_finds_a_neighbour(client, database, position, neighbour_position):
    spot = await create_spot(database, lat=position[0], lng=position[1])
    neighbour = await create_spot(database, lat=neighbour_position[0], lng=neighbour_position[1])

    assert await list_related_ids(client, spot, "nearbySpots") == get_ids([neighbour])


async def test_related_stops_at_ten_kilometres(client, database):
    spot, inside, _ = await create_spots(database, [{"lat": 50}, {"lat": 50.089}, {"lat": 50.091}])

    assert await list_related_ids(client, spot, "nearbySpots") == get_ids([inside])


@pytest.mark.parametrize("spacing", [0.0001, 0.001, 0.005])
async def test_related_lists_the_ten_nearest_in_order(client, database, spacing):
    spots = await create_spots(database, [{"lat": 50 + index * spacing} for index in range(13)])

    assert await list_related_ids(client, spots[0], "nearbySpots") == get_ids(spots[1:11])


async def test_related_lists_the_ten_newest_of_the_same_type(client, database):
    *others, spot = await create_spots(database, [{"type": SpotType.RAILWAY}] * 12)
    await create_spot(database, type=SpotType.NATURE)

    assert await list_related_ids(client, spot, "sameTypeSpots") == get_ids(others[:0:-1])


@pytest.mark.parametrize("section", ["nearbySpots", "sameTypeSpots"])
async def test_related_omits_hidden_and_blocked_spots(client, database, sign_in, section):
    viewer, blocked_user = await create_user(database), await create_user(database)
    await create_block(database, viewer, blocked_user)
    spot = await create_spot(database)
    await create_spot(database, blocked_user)
    await create_spot(database, viewer, status=ContentStatus.HIDDEN)

    assert await list_related_ids(client, spot, section, await sign_in(viewer)) == []


async def test_related_of_an_unknown_spot_is_not_found(client):
    assert (await client.get(f"/spots/{uuid4()}/related")).status_code == 404


async def test_nearby_obeys_the_radius(client, database):
    inside, _ = await create_spots(database, [{"lat": 0.0008, "lng": 0}, {"lat": 0.001, "lng": 0}])

    response = await client.get("/spots-nearby?lat=0&lng=0&radiusM=100")

    assert [item["id"] for item in response.json()["items"]] == get_ids([inside])


async def test_nearby_follows_a_moved_spot(client, database):
    spot = await create_spot(database)
    await change_spot(database, spot, lat=35.0, lng=135.0)

    response = await client.get("/spots-nearby?lat=35&lng=135")

    assert [item["timeZone"] for item in response.json()["items"]] == ["Asia/Tokyo"]
