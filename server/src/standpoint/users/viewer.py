"""The viewer as a bound parameter, for statements that are built once and run for everyone."""

from uuid import UUID

from sqlalchemy import BindParameter, Uuid, bindparam

# Its value is None for a visitor, which matches no block, like or save.
VIEWER_ID: BindParameter[UUID] = bindparam("viewer_id", type_=Uuid())

Viewer = UUID | BindParameter[UUID] | None
