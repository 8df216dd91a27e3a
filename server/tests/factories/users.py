from uuid import uuid4

from standpoint.users.models import Block, User
from tests.factories.rows import insert_row


async def create_user(database, **overrides):
    values = {"email": f"{uuid4().hex}@example.com", "display_name": "Ana", **overrides}
    return await insert_row(database, User(**values))


async def create_block(database, blocker, blocked):
    return await insert_row(database, Block(blocker_id=blocker.id, blocked_id=blocked.id))
