"""Fills the translation cache. No function holds a session while the provider works."""

from collections.abc import Mapping

import structlog
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.coalescing import RequestCoalescer
from standpoint.core.database import Database
from standpoint.core.errors import InvalidFieldError, UnavailableError
from standpoint.spots.models import Spot
from standpoint.spots.service import set_translated_names
from standpoint.translation.languages import (
    find_supported_pair,
    is_same_language,
    list_supported_targets,
)
from standpoint.translation.models import CachedField, CachedTranslation
from standpoint.translation.provider import FailureCode, TranslationProvider
from standpoint.translation.queries import CacheLookup, load_cached_texts
from standpoint.translation.schemas import SpotTranslation, TranslationTargets
from standpoint.translation.source import TEXT_FIELDS, SourceText, read_source_text
from standpoint.translation.texts import translate_texts

logger = structlog.get_logger()
running_translations = RequestCoalescer[dict[str, str]]()


async def complete_translation(
    database: Database, provider: TranslationProvider | None, lookup: CacheLookup, target: str
) -> SpotTranslation:
    """Return the spot in `target`, calling `provider` for the fields that `lookup` lacks."""
    source = lookup.source
    if is_same_language(source.language, target):
        texts = source.texts
    elif source.is_covered_by(lookup.cached_texts):
        texts = lookup.cached_texts
    elif provider is None:
        raise UnavailableError(FailureCode.NOT_CONFIGURED, "TRANSLATION_PROVIDER is not set")
    else:
        # The key holds the text, so a request made after an edit never joins an earlier run.
        key = (source.spot_id, source.language, target, *source.texts.items())
        texts = await running_translations.run_once(
            key, lambda: translate_missing_fields(database, provider, source, target)
        )
    return SpotTranslation(
        lang=target,
        source_lang=source.language,
        revision=lookup.revision,
        **{name: texts.get(name, "") for name in TEXT_FIELDS},
    )


async def translate_missing_fields(
    database: Database, provider: TranslationProvider, source: SourceText, target: str
) -> dict[str, str]:
    """Translate and cache the fields of `source` that the cache lacks, and return all of them."""
    # Another run may have finished since the caller read the cache.
    async with database.open_session() as session:
        cached_texts = await load_cached_texts(session, source, target)
    missing_texts = {name: text for name, text in source.texts.items() if name not in cached_texts}
    texts = cached_texts | await request_translation(
        provider, missing_texts, source.language, target
    )
    async with database.open_session() as session:
        await store_translation(session, source, target, texts)
    return texts


async def request_translation(
    provider: TranslationProvider, texts: Mapping[str, str], source: str, target: str
) -> dict[str, str]:
    if not texts:
        return {}
    try:
        pair = find_supported_pair(await provider.list_language_pairs(), source, target)
        if pair is None:
            message = f"the translation provider has no pair from {source} to {target}"
            raise InvalidFieldError("lang", "unsupported_language", message)
        return await translate_texts(provider, texts, *pair)
    except UnavailableError as error:
        logger.warning("translation_failed", code=error.code, reason=error.message, target=target)
        raise


async def store_translation(
    session: AsyncSession, source: SourceText, language: str, texts: Mapping[str, str]
) -> None:
    """Cache the `texts` whose source is still the spot's, and make a translated name searchable."""
    spot = await session.get(Spot, source.spot_id, with_for_update={"key_share": True})
    if spot is None:
        return
    fields = {
        name: CachedField(source_digest=source.compute_digest(name), text=text)
        for name, text in texts.items()
    }
    # The spot may have been edited while the provider worked.
    valid_texts = read_source_text(spot).select_valid_texts(fields)
    statement = insert(CachedTranslation).values(
        spot_id=spot.id, language=language, fields={name: fields[name] for name in valid_texts}
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[CachedTranslation.spot_id, CachedTranslation.language],
            set_={"fields": CachedTranslation.fields.concat(statement.excluded.fields)},
        )
    )
    if valid_texts.get("name", spot.name) != spot.name:
        await set_translated_names(session, spot, {language: valid_texts["name"]})


async def list_targets(
    provider: TranslationProvider | None, source_language: str, cached_languages: set[str]
) -> TranslationTargets:
    provider_targets = await find_provider_targets(provider, source_language)
    languages = cached_languages | (provider_targets or set())
    return TranslationTargets(
        languages=sorted(code for code in languages if not is_same_language(source_language, code)),
        is_provider_available=provider_targets is not None,
    )


async def find_provider_targets(
    provider: TranslationProvider | None, source_language: str
) -> set[str] | None:
    if provider is None:
        return None
    try:
        return list_supported_targets(await provider.list_language_pairs(), source_language)
    except UnavailableError as error:
        logger.warning("translation_languages_failed", code=error.code, reason=error.message)
        return None
