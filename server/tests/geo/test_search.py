import pytest

from standpoint.geo.queries import MAX_SETTLEMENT_COUNT
from tests.factories.geo import create_settlement


async def search_settlements(client, query):
    return (await client.get("/geo/search", params={"q": query})).json()["items"]


async def search_names(client, query):
    return [item["name"] for item in await search_settlements(client, query)]


async def test_returns_settlement_with_matched_range(client, database):
    settlement = await create_settlement(database, name="São Paulo")

    assert await search_settlements(client, "pau") == [
        {
            "id": settlement.id,
            "name": "São Paulo",
            "region": "England",
            "countryCode": "GB",
            "lat": settlement.lat,
            "lng": settlement.lng,
            "match": {"text": "São Paulo", "start": 4, "end": 7},
        }
    ]


@pytest.mark.parametrize(
    ("name", "alternate_names", "query", "expected_text"),
    [
        ("Lisbon", ["Lisboa"], "Lisboa", "Lisboa"),
        ("Lisbon", ["Lisboa"], "lisb", "Lisbon"),
        ("Munich", ["Munchen", "München"], "münch", "München"),
        ("Rome", ["Róma", "Roma"], "roma", "Roma"),
        ("Kyoto", ["京都", "京都市"], "京都", "京都"),
        ("New York City", ["NYC"], "nyc", "NYC"),
    ],
)
async def test_matches_local_name_once(
    client, database, name, alternate_names, query, expected_text
):
    await create_settlement(database, name=name, alternate_names=alternate_names)

    items = await search_settlements(client, query)

    assert [(item["name"], item["match"]["text"]) for item in items] == [(name, expected_text)]


async def test_larger_settlements_come_first(client, database):
    for name, population in [("Saa", 1_000), ("Sab", 60_000), ("Sac", 90_000), ("Sad", 900_000)]:
        await create_settlement(database, name=name, population=population)

    assert await search_names(client, "s") == ["Sad", "Sac", "Sab", "Saa"]


async def test_nickname_ranks_below_name_of_slightly_smaller_settlement(client, database):
    await create_settlement(database, name="Dayton", population=135_000, alternate_names=["Venice"])
    await create_settlement(database, name="Venice", population=51_000)

    assert await search_names(client, "venice") == ["Venice", "Dayton"]


async def test_short_latin_query_skips_transliterations(client, database):
    await create_settlement(database, name="Seoul", alternate_names=["Sye-ul"])
    await create_settlement(database, name="Sydney")

    assert await search_names(client, "sy") == ["Sydney"]


async def test_result_count_is_limited(client, database):
    for index in range(MAX_SETTLEMENT_COUNT + 1):
        await create_settlement(database, population=10**index)

    assert len(await search_names(client, "l")) == MAX_SETTLEMENT_COUNT


@pytest.mark.parametrize("query", ["", "%", "l_ndon", "ondon", "?!"])
async def test_query_without_prefix_match_returns_nothing(client, database, query):
    await create_settlement(database)

    assert await search_names(client, query) == []


@pytest.mark.parametrize("query", ["a" * 101, "a\x00"])
async def test_invalid_query_names_field(client, query):
    response = await client.get("/geo/search", params={"q": query})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["q"]
