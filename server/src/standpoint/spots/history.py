"""Reads a spot's edit history."""

from uuid import UUID

from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from standpoint.core.pagination import PAGE_SIZE, Page, create_page, decode_cursor
from standpoint.spots.editing_schemas import RevisionNumber, SpotRevisionDetail
from standpoint.spots.revision_models import SpotRevision
from standpoint.users.schemas import UserSummary

SORT_KEY = TypeAdapter(tuple[RevisionNumber])


def convert_revision(revision: SpotRevision) -> SpotRevisionDetail:
    return SpotRevisionDetail(
        id=revision.id,
        spot_id=revision.spot_id,
        number=revision.number,
        editor_id=revision.editor_id,
        editor=UserSummary.model_validate(revision.editor) if revision.editor else None,
        changed_fields=sorted(map(to_camel, revision.after)),
        before={to_camel(name): value for name, value in revision.before.items()},
        after={to_camel(name): value for name, value in revision.after.items()},
        reverted_number=revision.reverted_number,
        created_at=revision.created_at,
    )


async def list_revisions(
    session: AsyncSession, spot_id: UUID, cursor: str | None
) -> Page[SpotRevisionDetail]:
    statement = (
        select(SpotRevision)
        .options(joinedload(SpotRevision.editor))
        .where(SpotRevision.spot_id == spot_id)
        .order_by(SpotRevision.number.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor is not None:
        (last_number,) = decode_cursor(cursor, SORT_KEY)
        statement = statement.where(SpotRevision.number < last_number)
    revisions = [convert_revision(revision) for revision in await session.scalars(statement)]
    return create_page(revisions, lambda revision: (revision.number,))
