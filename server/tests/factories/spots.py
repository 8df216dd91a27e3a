from standpoint.spots.models import Spot, SpotType
from standpoint.spots.service import insert_spot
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
