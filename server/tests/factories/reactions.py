from standpoint.core.targets import Target, TargetType
from standpoint.reactions.service import set_like, set_save


def get_target(content):
    return Target(TargetType(type(content).__name__.lower()), content.id)


async def create_like(database, user, work):
    async with database.open_session() as session:
        await set_like(session, user.id, get_target(work), is_active=True)


async def create_save(database, user, content):
    """`content` is a spot, work or collection."""
    async with database.open_session() as session:
        await set_save(session, user.id, get_target(content), is_active=True)
