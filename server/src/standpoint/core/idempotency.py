"""Makes a create with a client-generated id safe to repeat."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from standpoint.core.errors import ConflictError
from standpoint.core.locks import acquire_advisory_lock
from standpoint.core.models import Base

Row = TypeVar("Row", bound=Base)


async def find_repeated_create(
    session: AsyncSession,
    model: type[Row],
    row_id: UUID,
    author_column: InstrumentedAttribute[UUID] | InstrumentedAttribute[UUID | None],
    author_id: UUID,
) -> Row | None:
    """Return the row that `author_id` already created with `row_id`, or None if it is new.

    Holds a lock on `row_id` until the transaction ends, so a concurrent retry waits for it.
    """
    await acquire_advisory_lock(session, str(row_id))
    row = await session.get(model, row_id)
    if row is not None and getattr(row, author_column.key) != author_id:
        raise ConflictError("id_conflict", f"id {row_id} belongs to another user's resource")
    return row
