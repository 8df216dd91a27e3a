"""Writes spots and keeps their derived columns and index tables in step."""

from collections.abc import Mapping
from uuid import UUID

import pygeohash
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.clock import get_current_time
from standpoint.core.models import ContentStatus
from standpoint.geo.time_zones import find_time_zone
from standpoint.spots.counts import update_counts
from standpoint.spots.geohash_grid import GEOHASH_PRECISION
from standpoint.spots.index_models import SpotPosition
from standpoint.spots.indexing import delete_positions, index_spot, replace_terms
from standpoint.spots.models import Spot

INDEXED_FIELDS = {"name", "source_lang", "type", "lat", "lng", "country_code", "region"}


def set_position_columns(spot: Spot) -> None:
    spot.geohash = pygeohash.encode(spot.lat, spot.lng, GEOHASH_PRECISION)
    spot.time_zone = find_time_zone(spot.lat, spot.lng)


async def lock_spot(session: AsyncSession, spot: Spot) -> None:
    """Lock the row and reload `spot`, so that index rows never derive from a stale copy."""
    await session.flush()
    await session.refresh(spot, with_for_update={"key_share": True})


async def insert_spot(session: AsyncSession, spot: Spot) -> None:
    set_position_columns(spot)
    session.add(spot)
    await index_spot(session, spot)


async def update_spot(session: AsyncSession, spot: Spot, changes: Mapping[str, object]) -> None:
    """Assign `changes`, keyed by attribute name. The caller owns `revision` and the history."""
    await lock_spot(session, spot)
    changed_fields = {name for name, value in changes.items() if getattr(spot, name) != value}
    for name in changed_fields:
        setattr(spot, name, changes[name])
    spot.updated_at = get_current_time()
    if changed_fields & {"lat", "lng"}:
        set_position_columns(spot)
    if changed_fields & {"name", "source_lang"}:
        spot.translated_names = {}
        spot.is_name_translation_pending = True
    if changed_fields & INDEXED_FIELDS:
        await index_spot(session, spot)


async def set_spot_status(session: AsyncSession, spot: Spot, status: ContentStatus) -> None:
    """Hide, restore or delete `spot`. A deleted spot remains as a tombstone and stays deleted."""
    await lock_spot(session, spot)
    if spot.status in (status, ContentStatus.DELETED):
        return
    spot.status = status
    if status == ContentStatus.DELETED:
        spot.cover_media_id = None
        spot.is_name_translation_pending = False
    await index_spot(session, spot)


async def set_spot_cover(session: AsyncSession, spot_id: UUID, media_id: UUID | None) -> None:
    await session.execute(
        update(Spot)
        .where(Spot.id == spot_id, Spot.cover_media_id.is_distinct_from(media_id))
        .values(cover_media_id=media_id)
    )


async def set_translated_names(
    session: AsyncSession, spot: Spot, names_by_language: Mapping[str, str]
) -> None:
    """Add translations of `spot.name` to search, unless the spot was renamed since it was read."""
    translated_source = (spot.name, spot.source_lang)
    await lock_spot(session, spot)
    translated_names = {**spot.translated_names, **names_by_language}
    is_current = (spot.name, spot.source_lang) == translated_source
    if is_current and translated_names != spot.translated_names:
        spot.translated_names = translated_names
        await replace_terms(session, spot)


async def erase_spots_of_author(session: AsyncSession, author_id: UUID) -> None:
    """Delete the rows, tombstones included. The database cascades to all that refers to them."""
    await session.execute(select(Spot.id).where(Spot.author_id == author_id).with_for_update())
    removed = await delete_positions(session, SpotPosition.author_id == author_id)
    await update_counts(session, added=[], removed=removed)
    await session.execute(delete(Spot).where(Spot.author_id == author_id))
