from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.errors import NotFoundError
from standpoint.spots.models import Spot
from standpoint.spots.queries import match_visible_spots
from standpoint.translation.models import CachedTranslation
from standpoint.translation.source import TEXT_FIELDS, SourceText, create_source_text
from standpoint.users.viewer import VIEWER_ID


class CacheLookup(NamedTuple):
    source: SourceText
    revision: int
    cached_texts: dict[str, str]


@cache
def select_source_and_cache() -> Select[*tuple[Any, ...]]:
    is_cache_row = and_(
        CachedTranslation.spot_id == Spot.id, CachedTranslation.language == bindparam("language")
    )
    text_columns = [getattr(Spot, name) for name in TEXT_FIELDS]
    return (
        select(Spot.source_lang, Spot.revision, CachedTranslation.fields, *text_columns)
        .outerjoin_from(Spot, CachedTranslation, is_cache_row)
        .where(Spot.id == bindparam("spot_id"))
        .where(match_visible_spots(VIEWER_ID, include_own_hidden=True))
    )


async def look_up_translation(
    session: AsyncSession, spot_id: UUID, language: str, viewer_id: UUID | None
) -> CacheLookup:
    """Read a visible spot's text and its valid translations into `language`, in one statement."""
    parameters = {"spot_id": spot_id, "language": language, "viewer_id": viewer_id}
    row = (await session.execute(select_source_and_cache(), parameters)).first()
    if row is None:
        raise NotFoundError("spot", spot_id)
    source_lang, revision, cached_fields, *texts = row
    source = create_source_text(spot_id, source_lang, dict(zip(TEXT_FIELDS, texts, strict=True)))
    return CacheLookup(source, revision, source.select_valid_texts(cached_fields or {}))


async def load_cached_texts(
    session: AsyncSession, source: SourceText, language: str
) -> dict[str, str]:
    cached = await session.get(CachedTranslation, (source.spot_id, language))
    return source.select_valid_texts(cached.fields) if cached else {}


async def list_cached_languages(session: AsyncSession, source: SourceText) -> set[str]:
    """Return the languages in which every field of `source` has a valid translation."""
    rows = await session.scalars(
        select(CachedTranslation).where(CachedTranslation.spot_id == source.spot_id)
    )
    return {
        row.language for row in rows if source.is_covered_by(source.select_valid_texts(row.fields))
    }
