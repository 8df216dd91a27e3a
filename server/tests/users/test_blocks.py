from uuid import uuid4

from tests.factories.users import create_block, create_user


async def list_blocked_ids(client, headers):
    return [item["id"] for item in (await client.get("/blocks", headers=headers)).json()["items"]]


async def test_blocking_twice_lists_the_user_once(client, database, headers):
    other_user = await create_user(database)

    for _ in range(2):
        assert (await client.put(f"/blocks/{other_user.id}", headers=headers)).status_code == 204

    assert await list_blocked_ids(client, headers) == [str(other_user.id)]


async def test_unblock_removes_only_the_block_of_the_caller(
    client, database, sign_in, user, headers
):
    other_user = await create_user(database)
    await create_block(database, user, other_user)
    await create_block(database, other_user, user)

    await client.delete(f"/blocks/{other_user.id}", headers=headers)

    assert await list_blocked_ids(client, headers) == []
    assert await list_blocked_ids(client, await sign_in(other_user)) == [str(user.id)]


async def test_self_block_is_refused(client, user, headers):
    assert (await client.put(f"/blocks/{user.id}", headers=headers)).json()["code"] == "self_block"


async def test_blocking_an_unknown_user_gets_404(client, headers):
    assert (await client.put(f"/blocks/{uuid4()}", headers=headers)).status_code == 404


async def test_list_pages_newest_first(client, database, user, headers):
    blocks = [await create_block(database, user, await create_user(database)) for _ in range(21)]

    first_page = (await client.get("/blocks", headers=headers)).json()
    params = {"cursor": first_page["nextCursor"]}
    second_page = (await client.get("/blocks", params=params, headers=headers)).json()

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == [str(block.blocked_id) for block in reversed(blocks)]
