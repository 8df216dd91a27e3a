from dev.seed.revisions import seed_revisions
from dev.seed.spot_data import load_seed_spots
from dev.seed.spots import seed_spots
from dev.seed.translations import seed_translations
from dev.seed.users import seed_users
from standpoint.spots.models import Spot
from standpoint.translation.languages import APP_LANGUAGES
from standpoint.translation.queries import list_cached_languages
from standpoint.translation.source import read_source_text

FULLY_TRANSLATED_SPOT_COUNT = 10


async def test_seed_translates_every_spot_into_english_and_the_newest_into_all_languages(database):
    expected_languages = {
        spot.id: {*(APP_LANGUAGES if index < FULLY_TRANSLATED_SPOT_COUNT else ["en"])}
        - {spot.source_lang}
        for index, spot in enumerate(load_seed_spots())
    }
    async with database.open_session() as session:
        await seed_users(session)
        await seed_spots(session)
        await seed_revisions(session)

        await seed_translations(session)

        spots = [await session.get(Spot, spot_id) for spot_id in expected_languages]
        cached_languages = {
            spot.id: await list_cached_languages(session, read_source_text(spot)) for spot in spots
        }
    assert cached_languages == expected_languages
