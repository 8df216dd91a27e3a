from standpoint.collections.models import Collection, ItemKind
from standpoint.collections.service import insert_collection
from standpoint.works.models import Work
from tests.factories.users import create_user


async def create_collection(database, owner=None, items=(), **overrides):
    """`items` are spots or works."""
    owner = owner or await create_user(database)
    item_kind = ItemKind.WORK if items and isinstance(items[0], Work) else ItemKind.SPOT
    values = {"title": "London at dusk", "item_kind": item_kind, **overrides}
    collection = Collection(owner_id=owner.id, **values)
    async with database.open_session() as session:
        await insert_collection(session, collection, [item.id for item in items])
    return collection
