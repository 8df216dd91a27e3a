import pytest

from standpoint.core.models import ContentStatus
from standpoint.search import name_search
from standpoint.spots.models import SpotType
from tests.factories.media import create_media
from tests.factories.spots import change_spot, change_spot_status, create_spot, create_spots
from tests.factories.users import create_user

SWISS_RAILWAY = {"type": SpotType.RAILWAY, "country_code": "CH", "region": "Grisons"}


@pytest.fixture
async def spots(database):
    return await create_spots(
        database,
        [
            SWISS_RAILWAY | {"name": "Landwasser Viaduct", "lat": 46.7, "lng": 9.7},
            SWISS_RAILWAY | {"name": "Brusio Viaduct", "lat": 46.3, "lng": 10.1},
            SWISS_RAILWAY | {"name": "Gornergrat", "region": "", "lat": 46.0, "lng": 7.8},
            SWISS_RAILWAY | {"name": "Hidden Viaduct", "status": ContentStatus.HIDDEN},
            {"name": "Tower Bridge"},
        ],
    )


async def get_regions(client, **params):
    return (await client.get("/geo/regions", params=params)).json()


@pytest.mark.parametrize(
    ("params", "expected_count"),
    [
        ({}, 4),
        ({"type": "railway"}, 3),
        ({"type": ["urban", "aerial"]}, 1),
        ({"countryCode": "CH"}, 3),
        ({"countryCode": "CH", "region": "Grisons"}, 2),
        ({"region": "Grisons"}, 2),
        ({"countryCode": "JP"}, 0),
        ({"q": "viaduct"}, 2),
        ({"q": "br", "countryCode": "GB"}, 1),
        ({"q": "?"}, 0),
    ],
)
async def test_count_matches_the_filter(client, spots, params, expected_count):
    response = await client.get("/spot-count", params=params)

    assert response.json() == {"count": expected_count, "isCapped": False}


async def test_count_by_author(client, database, spots):
    await create_spot(database)

    response = await client.get("/spot-count", params={"authorId": str(spots[0].author_id)})

    assert response.json()["count"] == 4


async def test_search_count_stops_at_the_maximum(client, spots, monkeypatch):
    monkeypatch.setattr(name_search, "MAX_RESULT_COUNT", 1)

    response = await client.get("/spot-count?q=viaduct")

    assert response.json() == {"count": 1, "isCapped": True}


async def test_every_type_is_listed_with_its_count(client, spots):
    items = (await client.get("/spot-types")).json()["items"]

    expected_counts = dict.fromkeys(SpotType, 0) | {"railway": 3, "urban": 1}
    assert [(item["type"], item["count"]) for item in items] == list(expected_counts.items())


async def test_type_cover_comes_from_its_most_saved_visible_spot_with_a_photo(client, database):
    owner = await create_user(database)
    covers = [await create_media(database, owner) for _ in range(3)]
    await create_spots(
        database,
        [
            SWISS_RAILWAY | {"save_count": 9},
            SWISS_RAILWAY | {"save_count": 8, "cover_media_id": covers[0].id, "status": "hidden"},
            SWISS_RAILWAY | {"save_count": 7, "cover_media_id": covers[1].id},
            SWISS_RAILWAY | {"save_count": 6, "cover_media_id": covers[2].id},
        ],
    )

    railway, urban, *_ = (await client.get("/spot-types")).json()["items"]

    assert (railway["cover"]["id"], urban["cover"]) == (str(covers[1].id), None)


async def test_countries_are_listed_by_descending_count(client, spots):
    result = await get_regions(client)

    counts = [(country["countryCode"], country["count"]) for country in result["countries"]]
    assert (counts, result["regions"]) == ([("CH", 3), ("GB", 1)], [])


async def test_countries_are_limited_to_the_chosen_types(client, spots):
    result = await get_regions(client, type="urban")

    assert [country["countryCode"] for country in result["countries"]] == ["GB"]


async def test_regions_of_a_country_have_counts_and_bounds(client, spots):
    result = await get_regions(client, countryCode="CH")

    bounds = {"west": 9.7, "south": 46.3, "east": 10.1, "north": 46.7}
    assert result["regions"] == [{"region": "Grisons", "count": 2, "bounds": bounds}]


@pytest.mark.parametrize(("west", "east"), [(177, -179), (-5, 2), (-120, -70)])
async def test_bounds_take_the_shorter_way_around_the_globe(client, database, west, east):
    await create_spots(database, [{"lng": west}, {"lng": east, "type": SpotType.NATURE}])

    bounds = (await get_regions(client))["countries"][0]["bounds"]

    assert (bounds["west"], bounds["east"]) == (west, east)


async def test_bounds_shrink_when_a_pin_is_corrected(client, database):
    spot = await create_spot(database, lat=0, lng=0)

    await change_spot(database, spot, lat=51.5, lng=-1.0)

    bounds = (await get_regions(client))["countries"][0]["bounds"]
    assert bounds == {"west": -1, "south": 51.5, "east": -1, "north": 51.5}


async def test_country_without_spots_is_no_longer_offered(client, database):
    await change_spot_status(database, await create_spot(database), ContentStatus.DELETED)

    assert await get_regions(client, countryCode="GB") == {"countries": [], "regions": []}


async def test_bounds_shrink_when_the_outermost_spot_is_hidden(client, database, spots):
    await change_spot_status(database, spots[2], ContentStatus.HIDDEN)

    bounds = (await get_regions(client))["countries"][0]["bounds"]
    assert bounds == {"west": 9.7, "south": 46.3, "east": 10.1, "north": 46.7}
