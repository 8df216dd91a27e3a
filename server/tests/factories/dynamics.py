from datetime import timedelta

from standpoint.core.clock import get_current_time
from standpoint.dynamics.models import Dynamic, DynamicCategory
from standpoint.dynamics.service import insert_dynamic
from tests.factories.users import create_user


async def create_dynamic(database, author=None, images=(), **overrides):
    author = author or await create_user(database)
    values = {"category": DynamicCategory.NEWS, "body": "The path is open again.", **overrides}
    dynamic = Dynamic(author_id=author.id, **values)
    async with database.open_session() as session:
        await insert_dynamic(session, dynamic, [image.id for image in images])
    return dynamic


async def create_event(database, author=None, **overrides):
    """Create an event that starts tomorrow in London."""
    values = {
        "category": DynamicCategory.EVENT,
        "event_start": get_current_time() + timedelta(days=1),
        "event_lat": 51.5,
        "event_lng": -0.12,
    }
    return await create_dynamic(database, author, **values | overrides)
