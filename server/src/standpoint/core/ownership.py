from uuid import UUID

from standpoint.core.errors import ForbiddenError
from standpoint.core.targets import Target


def require_author(target: Target, author_id: UUID, user_id: UUID) -> None:
    if user_id != author_id:
        message = f"{target.type} {target.id} belongs to another user"
        raise ForbiddenError("author_required", message)
