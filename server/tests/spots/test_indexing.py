import asyncio

import pytest
from sqlalchemy import update

from standpoint.core.models import ContentStatus
from standpoint.spots.models import Spot, SpotType
from standpoint.spots.service import erase_spots_of_author, set_translated_names
from tests.factories.spots import change_spot, change_spot_status, create_spot, create_spots


async def get_count(client, **params):
    return (await client.get("/spot-count", params=params)).json()["count"]


async def test_count_moves_with_a_changed_type_and_country(client, database):
    spot = await create_spot(database)

    await change_spot(database, spot, type=SpotType.RAILWAY, country_code="CH")

    assert await get_count(client, type="railway", countryCode="CH") == 1
    assert await get_count(client, countryCode="GB") == 0
    assert await get_count(client) == 1


@pytest.mark.parametrize(
    ("statuses", "expected_count"),
    [
        (["hidden", "hidden"], 0),
        (["hidden", "active"], 1),
        (["hidden", "deleted"], 0),
        (["deleted", "active"], 0),
    ],
)
async def test_count_follows_status_changes(client, database, statuses, expected_count):
    spot = await create_spot(database)

    for status in statuses:
        await change_spot_status(database, spot, ContentStatus(status))

    assert await get_count(client) == expected_count


async def test_erasing_an_author_corrects_counts_and_search(client, database):
    spots = await create_spots(database, [{}, {"status": "hidden"}, {"status": "deleted"}])
    await create_spot(database)

    async with database.open_session() as session:
        await erase_spots_of_author(session, spots[0].author_id)

    assert (await get_count(client), await get_count(client, q="tower")) == (1, 1)


async def test_translation_of_a_replaced_name_is_discarded(client, database):
    spot = await create_spot(database, name="Faro")

    async with database.open_session() as session:
        stale_spot = await session.get(Spot, spot.id)
        rename = update(Spot).values(name="Playa").execution_options(synchronize_session=False)
        await session.execute(rename)
        await set_translated_names(session, stale_spot, {"en": "Lighthouse"})

    assert await get_count(client, q="lighthouse") == 0


@pytest.mark.commits
async def test_concurrent_changes_keep_counts_exact(client, database):
    spots = await create_spots(database, [{"type": SpotType.URBAN}, {"type": SpotType.NATURE}] * 3)

    await asyncio.gather(
        *(change_spot(database, spot, type=SpotType.NATURE) for spot in spots[0::2]),
        *(change_spot(database, spot, type=SpotType.URBAN) for spot in spots[1::2]),
        *(change_spot_status(database, spots[0], ContentStatus.HIDDEN) for _ in range(3)),
    )

    assert (await get_count(client, type="urban"), await get_count(client, type="nature")) == (3, 2)
