from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.errors import InvalidFieldError, NotFoundError
from standpoint.core.idempotency import find_repeated_create
from standpoint.core.ownership import require_author
from standpoint.core.targets import Target, TargetType
from standpoint.dynamics.models import Dynamic, DynamicCategory, DynamicImage
from standpoint.dynamics.queries import match_visible_dynamics
from standpoint.dynamics.schemas import DynamicCreate
from standpoint.geo.service import find_region
from standpoint.geo.time_zones import find_time_zone
from standpoint.media.service import validate_owned_images


async def create_dynamic(session: AsyncSession, author_id: UUID, body: DynamicCreate) -> None:
    if await find_repeated_create(session, Dynamic, body.id, Dynamic.author_id, author_id):
        return
    validate_event_fields(body)
    await validate_owned_images(session, author_id, body.media_ids, "mediaIds")
    dynamic = Dynamic(author_id=author_id, **body.model_dump(exclude={"media_ids"}))
    await insert_dynamic(session, dynamic, body.media_ids)


async def insert_dynamic(
    session: AsyncSession, dynamic: Dynamic, media_ids: Sequence[UUID]
) -> None:
    """Insert `dynamic`, and derive an event's time zone and region from its position."""
    start, lat, lng = dynamic.event_start, dynamic.event_lat, dynamic.event_lng
    if start is not None and lat is not None and lng is not None:
        dynamic.event_time_zone = find_time_zone(lat, lng)
        dynamic.event_start = convert_to_utc(start, ZoneInfo(dynamic.event_time_zone))
        if region := await find_region(session, lat, lng):
            dynamic.event_country_code, dynamic.event_region = region
    session.add(dynamic)
    await session.flush()
    session.add_all(
        DynamicImage(dynamic_id=dynamic.id, position=position, media_id=media_id)
        for position, media_id in enumerate(media_ids)
    )


async def delete_dynamic(session: AsyncSession, dynamic_id: UUID, user_id: UUID) -> None:
    author_id = await session.scalar(
        select(Dynamic.author_id).where(Dynamic.id == dynamic_id, match_visible_dynamics(user_id))
    )
    if author_id is None:
        raise NotFoundError("dynamic", dynamic_id)
    require_author(Target(TargetType.DYNAMIC, dynamic_id), author_id, user_id)
    await session.execute(delete(Dynamic).where(Dynamic.id == dynamic_id))


def convert_to_utc(start: datetime, time_zone: ZoneInfo) -> datetime:
    """Read a naive `start` in `time_zone`. A time that occurs twice means its first occurrence."""
    if start.tzinfo is not None:
        return start.astimezone(UTC)
    instant = start.replace(tzinfo=time_zone).astimezone(UTC)
    if instant.astimezone(time_zone).replace(tzinfo=None) != start:
        message = f"eventStart {start.isoformat()} is skipped by an offset change in {time_zone}"
        raise InvalidFieldError("eventStart", "nonexistent_time", message)
    return instant


def validate_event_fields(body: DynamicCreate) -> None:
    is_event = body.category == DynamicCategory.EVENT
    values = {
        "eventStart": body.event_start,
        "eventLat": body.event_lat,
        "eventLng": body.event_lng,
    }
    for field_name, value in values.items():
        if is_event and value is None:
            raise InvalidFieldError(field_name, "missing", f"category event requires {field_name}")
        if not is_event and value is not None:
            message = f"{field_name} requires category event, got {body.category}"
            raise InvalidFieldError(field_name, "event_required", message)
