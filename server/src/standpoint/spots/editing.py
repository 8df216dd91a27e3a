"""Creates spots, and applies edits and reverts as revisions."""

from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.errors import ConflictError, ForbiddenError, InvalidFieldError, NotFoundError
from standpoint.core.idempotency import find_repeated_create
from standpoint.core.models import ContentStatus
from standpoint.core.ownership import require_author
from standpoint.core.targets import Target, TargetType
from standpoint.notifications.models import NotificationCode
from standpoint.notifications.service import create_notification
from standpoint.spots.editing_schemas import SpotCreate, SpotUpdate
from standpoint.spots.models import Spot
from standpoint.spots.revision_models import FieldValues, SpotRevision
from standpoint.spots.service import insert_spot, lock_spot, set_spot_status, update_spot
from standpoint.users.models import User
from standpoint.users.visibility import match_block

POSITION_FIELDS = {"lat", "lng"}


async def create_spot(session: AsyncSession, author: User, body: SpotCreate) -> None:
    if await find_repeated_create(session, Spot, body.id, Spot.author_id, author.id) is None:
        values = body.model_dump() | {"source_lang": body.source_lang or author.language}
        await insert_spot(session, Spot(author_id=author.id, **values))


async def edit_spot(session: AsyncSession, spot: Spot, editor_id: UUID, body: SpotUpdate) -> None:
    """Apply the fields of `body` that differ from `spot`, so a repeated request changes nothing."""
    if await session.scalar(select(match_block(spot.author_id, editor_id))):
        raise ForbiddenError("edit_not_allowed", f"user {editor_id} cannot edit spot {spot.id}")
    await lock_existing_spot(session, spot)
    if body.base_revision > spot.revision:
        message = f"baseRevision must be at most {spot.revision}, got {body.base_revision}"
        raise InvalidFieldError("baseRevision", "unknown_revision", message)
    changes = select_changes(spot, body.model_dump(exclude={"base_revision"}))
    if not changes:
        return
    conflicts = changes.keys() & await list_fields_changed_since(session, spot, body.base_revision)
    if conflicts:
        fields = {to_camel(name): "edit_conflict" for name in sorted(conflicts)}
        message = f"{', '.join(fields)} changed since revision {body.base_revision}"
        raise ConflictError("edit_conflict", message, fields)

    await append_revision(session, spot, editor_id, changes)
    await create_notification(
        session,
        user_id=spot.author_id,
        code=NotificationCode.SPOT_EDITED,
        actor_id=editor_id,
        target=Target(TargetType.SPOT, spot.id),
        params={"changedFields": [to_camel(name) for name in changes]},
    )


async def revert_revision(
    session: AsyncSession, spot: Spot, number: int, moderator_id: UUID
) -> None:
    """Restore the fields of revision `number` that no later revision has changed."""
    await lock_existing_spot(session, spot)
    revisions = select(SpotRevision).where(SpotRevision.spot_id == spot.id)
    revision = await session.scalar(revisions.where(SpotRevision.number == number))
    if revision is None:
        raise NotFoundError("revision", number)
    if await session.scalar(revisions.where(SpotRevision.reverted_number == number)):
        return
    superseded_fields = await list_fields_changed_since(session, spot, number)
    changes = {
        name: value for name, value in revision.before.items() if name not in superseded_fields
    }
    if not changes:
        message = f"every field of revision {number} has changed since"
        raise ConflictError("revision_superseded", message)

    await append_revision(session, spot, moderator_id, changes, reverted_number=number)
    for user_id in {spot.author_id, revision.editor_id or spot.author_id}:
        await create_notification(
            session,
            user_id=user_id,
            code=NotificationCode.REVISION_REVERTED,
            actor_id=moderator_id,
            target=Target(TargetType.SPOT, spot.id),
        )


async def delete_spot(session: AsyncSession, spot: Spot, user_id: UUID) -> None:
    """Leave a tombstone, which keeps the spot's revisions."""
    require_author(Target(TargetType.SPOT, spot.id), spot.author_id, user_id)
    await set_spot_status(session, spot, ContentStatus.DELETED)


async def lock_existing_spot(session: AsyncSession, spot: Spot) -> None:
    await lock_spot(session, spot)
    if spot.status == ContentStatus.DELETED:
        raise NotFoundError("spot", spot.id)


def expand_position_fields(field_names: set[str]) -> set[str]:
    """Latitude and longitude are one pin: they change and conflict together."""
    return field_names | POSITION_FIELDS if field_names & POSITION_FIELDS else field_names


def select_changes(spot: Spot, values: FieldValues) -> FieldValues:
    changed_fields = {name for name, value in values.items() if getattr(spot, name) != value}
    return {
        name: values.get(name, getattr(spot, name))
        for name in sorted(expand_position_fields(changed_fields))
    }


async def list_fields_changed_since(session: AsyncSession, spot: Spot, number: int) -> set[str]:
    field_names = await session.scalars(
        select(func.jsonb_object_keys(SpotRevision.after))
        .where(SpotRevision.spot_id == spot.id, SpotRevision.number > number)
        .distinct()
    )
    return set(field_names)


async def append_revision(
    session: AsyncSession,
    spot: Spot,
    editor_id: UUID,
    changes: FieldValues,
    reverted_number: int | None = None,
) -> None:
    revision = SpotRevision(
        spot_id=spot.id,
        number=spot.revision + 1,
        editor_id=editor_id,
        before={name: getattr(spot, name) for name in changes},
        after=changes,
        reverted_number=reverted_number,
    )
    session.add(revision)
    await update_spot(session, spot, {**changes, "revision": revision.number})
