from uuid import uuid4

from standpoint.collections.models import Collection, ItemKind
from standpoint.core.models import ContentStatus
from standpoint.works.models import Work
from tests.factories.rows import insert_row
from tests.factories.spots import create_spot
from tests.factories.users import create_block, create_user


async def test_counts_include_only_the_active_content_of_the_user(client, database):
    user = await create_user(database)
    await create_spot(database)
    await create_spot(database, user)
    await create_spot(database, user, status=ContentStatus.HIDDEN)
    for status in [ContentStatus.ACTIVE, ContentStatus.ACTIVE, ContentStatus.HIDDEN]:
        await insert_row(database, Work(author_id=user.id, status=status))
    for _ in range(3):
        collection = Collection(owner_id=user.id, title="Dawn", item_kind=ItemKind.SPOT)
        await insert_row(database, collection)

    profile = (await client.get(f"/users/{user.id}")).json()

    assert (profile["spotCount"], profile["workCount"], profile["collectionCount"]) == (1, 2, 3)


async def test_profile_does_not_contain_the_email_address(client, database):
    user = await create_user(database)

    response = await client.get(f"/users/{user.id}")

    assert response.json()["displayName"] == user.display_name
    assert user.email not in response.text


async def test_only_the_blocker_sees_a_block(client, database, sign_in):
    blocker, blocked = await create_user(database), await create_user(database)
    await create_block(database, blocker, blocked)

    blocker_view = await client.get(f"/users/{blocked.id}", headers=await sign_in(blocker))
    blocked_view = await client.get(f"/users/{blocker.id}", headers=await sign_in(blocked))
    visitor_view = await client.get(f"/users/{blocked.id}")

    assert blocker_view.json()["isBlocked"] is True
    assert blocked_view.json()["isBlocked"] is False
    assert visitor_view.json()["isBlocked"] is False


async def test_unknown_user_gets_404(client):
    assert (await client.get(f"/users/{uuid4()}")).status_code == 404
