from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request

from standpoint.auth.dependencies import ViewerId
from standpoint.core.dependencies import (
    AppDatabase,
    Session,
    get_client_address,
    get_rate_limiter,
    get_settings,
)
from standpoint.spots.queries import get_visible_spot
from standpoint.translation import queries, service
from standpoint.translation.languages import normalize_language
from standpoint.translation.provider import TranslationProvider
from standpoint.translation.schemas import SpotTranslation, TranslationRequest, TranslationTargets
from standpoint.translation.source import read_source_text

router = APIRouter(tags=["translation"])


async def get_translation_provider(request: Request) -> TranslationProvider | None:
    provider: TranslationProvider | None = request.app.state.providers.translation
    return provider


async def limit_client_translations(request: Request) -> None:
    settings = await get_settings(request)
    rate_limiter = await get_rate_limiter(request)
    limit = f"{settings.client_translations_per_minute}/minute"
    await rate_limiter.consume(limit, "translations", await get_client_address(request))


Provider = Annotated[TranslationProvider | None, Depends(get_translation_provider)]


@router.post("/spots/{spot_id}/translate", dependencies=[Depends(limit_client_translations)])
async def translate_spot(
    spot_id: UUID,
    body: TranslationRequest,
    session: Session,
    viewer_id: ViewerId,
    database: AppDatabase,
    provider: Provider,
) -> SpotTranslation:
    target = normalize_language(body.lang)
    lookup = await queries.look_up_translation(session, spot_id, target, viewer_id)
    # Returns the connection to the pool, since the provider can take seconds.
    await session.commit()
    return await service.complete_translation(database, provider, lookup, target)


@router.get("/spots/{spot_id}/translation-targets")
async def list_translation_targets(
    spot_id: UUID, session: Session, viewer_id: ViewerId, provider: Provider
) -> TranslationTargets:
    source = read_source_text(await get_visible_spot(session, spot_id, viewer_id))
    cached_languages = await queries.list_cached_languages(session, source)
    # Returns the connection to the pool, since the provider can take seconds.
    await session.commit()
    return await service.list_targets(provider, source.language, cached_languages)
