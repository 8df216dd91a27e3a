from tests.factories.collections import create_collection
from tests.factories.comments import create_comment
from tests.factories.dynamics import create_event
from tests.factories.media import create_media
from tests.factories.messages import create_message
from tests.factories.reports import report_content
from tests.factories.spots import create_spot
from tests.factories.users import create_user
from tests.factories.works import create_work


async def create_owned_content(database, owner):
    """Give `owner` one resource of each kind, and return their ids by parameter name."""
    peer = await create_user(database)
    spot = await create_spot(database, owner)
    work = await create_work(database, owner, spot)
    await report_content(database, work, peer)
    ids = {
        "user_id": peer.id,
        "spot_id": spot.id,
        "work_id": work.id,
        "collection_id": (await create_collection(database, owner, [spot])).id,
        "dynamic_id": (await create_event(database, owner)).id,
        "comment_id": (await create_comment(database, spot, owner)).id,
        "media_id": (await create_media(database, owner)).id,
        "thread_id": await create_message(database, peer, owner),
    }
    return {name: str(value) for name, value in ids.items()}
