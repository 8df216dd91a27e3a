from standpoint.spots.models import Spot, SpotType
from standpoint.spots.service import (
    insert_spot,
    set_spot_status,
    set_translated_names,
    update_spot,
)
from tests.factories.users import create_user

SPOT_DEFAULTS = {
    "name": "Tower Bridge",
    "type": SpotType.URBAN,
    "lat": 51.5055,
    "lng": -0.0754,
    "country_code": "GB",
    "region": "England",
    "source_lang": "en",
}


async def create_spot(database, author=None, **overrides):
    author = author or await create_user(database)
    spot = Spot(author_id=author.id, **SPOT_DEFAULTS | overrides)
    async with database.open_session() as session:
        await insert_spot(session, spot)
    return spot


async def create_spots(database, overrides_by_spot):
    """Insert one spot per dictionary of overrides, all by one new author."""
    author = await create_user(database)
    spots = [Spot(author_id=author.id, **SPOT_DEFAULTS | values) for values in overrides_by_spot]
    async with database.open_session() as session:
        for spot in spots:
            await insert_spot(session, spot)
    return spots


async def change_spot(database, spot, **changes):
    async with database.open_session() as session:
        await update_spot(session, await session.get(Spot, spot.id), changes)


async def change_spot_status(database, spot, status):
    async with database.open_session() as session:
        await set_spot_status(session, await session.get(Spot, spot.id), status)


async def add_translated_names(database, spot, **names_by_language):
    async with database.open_session() as session:
        await set_translated_names(session, await session.get(Spot, spot.id), names_by_language)
