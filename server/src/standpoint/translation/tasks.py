"""Translates the names of new and renamed spots, so that search crosses languages."""

from datetime import timedelta

from sqlalchemy import select, update

from standpoint.core.database import Database
from standpoint.core.errors import UnavailableError
from standpoint.core.periodic_tasks import PeriodicTask
from standpoint.providers import Providers
from standpoint.spots.models import Spot
from standpoint.translation.languages import APP_LANGUAGES, find_supported_pair
from standpoint.translation.provider import FailureCode, LanguagePairs, TranslationProvider
from standpoint.translation.service import translate_missing_fields
from standpoint.translation.source import read_source_text

BATCH_SIZE = 25
INTERVAL = timedelta(seconds=20)


async def translate_pending_names(database: Database, providers: Providers) -> None:
    if providers.translation is None:
        return
    async with database.open_session() as session:
        # Newest first, so that neither a backlog nor a name that always fails delays a new spot.
        pending_spots = await session.scalars(
            select(Spot)
            .where(Spot.is_name_translation_pending)
            .order_by(Spot.updated_at.desc())
            .limit(BATCH_SIZE)
        )
        spots = pending_spots.all()
    if not spots:
        return
    pairs = await providers.translation.list_language_pairs()
    for spot in spots:
        try:
            await translate_name(database, providers.translation, pairs, spot)
        except UnavailableError as error:
            # The spot stays pending. An overloaded provider is left alone until the next run.
            if error.code in (FailureCode.TIMEOUT, FailureCode.BUSY):
                return


async def translate_name(
    database: Database, provider: TranslationProvider, pairs: LanguagePairs, spot: Spot
) -> None:
    source = read_source_text(spot, ("name",))
    for target in APP_LANGUAGES:
        if target == source.language or not find_supported_pair(pairs, source.language, target):
            continue
        try:
            await translate_missing_fields(database, provider, source, target)
        except UnavailableError as error:
            # The same name would yield the same malformed reply on every later run.
            if error.code != FailureCode.MALFORMED:
                raise
    async with database.open_session() as session:
        # An edit made in the meantime changes `updated_at`, and leaves the spot pending.
        await session.execute(
            update(Spot)
            .where(Spot.id == spot.id, Spot.updated_at == spot.updated_at)
            .values(is_name_translation_pending=False)
        )


PERIODIC_TASKS = [PeriodicTask(translate_pending_names, INTERVAL)]
