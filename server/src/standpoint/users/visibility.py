"""The visibility rule that every kind of content shares."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    and_,
    exists,
    literal_column,
    or_,
    select,
    true,
)

from standpoint.core.models import ContentStatus
from standpoint.users.models import Block
from standpoint.users.viewer import Viewer


def match_active(status: SQLColumnExpression[ContentStatus]) -> ColumnElement[bool]:
    # An inline literal lets a prepared statement use partial indexes on status = 'active'.
    return status == literal_column(f"'{ContentStatus.ACTIVE}'")


def match_block(
    blocker_id: UUID | SQLColumnExpression[UUID] | None,
    blocked_id: UUID | SQLColumnExpression[UUID] | None,
) -> ColumnElement[bool]:
    """Match an existing block. None, for a visitor or the system, is in no block."""
    return exists().where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)


def match_unblocked(
    author_id: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None], viewer_id: Viewer
) -> ColumnElement[bool]:
    if viewer_id is None:
        return true()
    return author_id.not_in(select(Block.blocked_id).where(Block.blocker_id == viewer_id))


def match_visible(
    status: SQLColumnExpression[ContentStatus],
    author_id: SQLColumnExpression[UUID],
    viewer_id: Viewer,
    *,
    include_own_hidden: bool = False,
) -> ColumnElement[bool]:
    """Match active content whose author the viewer has not blocked.

    `include_own_hidden` is for a detail page or a profile, where authors see what was hidden.
    """
    is_public = and_(match_active(status), match_unblocked(author_id, viewer_id))
    if include_own_hidden and viewer_id is not None:
        return or_(is_public, and_(status == ContentStatus.HIDDEN, author_id == viewer_id))
    return is_public
