import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import delete, func, select

from standpoint.messages.models import Message
from standpoint.messages.tasks import delete_memberless_threads
from standpoint.users.models import User
from tests.factories.messages import create_message
from tests.factories.users import create_block, create_user


async def delete_user(database, user):
    async with database.open_session() as session:
        await session.execute(delete(User).filter_by(id=user.id))


@pytest.mark.commits
async def test_two_users_opening_at_once_get_one_thread(client, ana, ben, ana_headers, ben_headers):
    responses = await asyncio.gather(
        *[client.post("/threads", json={"userId": str(ben.id)}, headers=ana_headers) for _ in "12"],
        *[client.post("/threads", json={"userId": str(ana.id)}, headers=ben_headers) for _ in "12"],
    )

    assert len({response.json()["id"] for response in responses}) == 1


async def test_thread_with_oneself_is_refused(client, ana, ana_headers):
    response = await client.post("/threads", json={"userId": str(ana.id)}, headers=ana_headers)

    assert (response.status_code, response.json()["code"]) == (422, "own_user")


async def test_thread_with_unknown_user_is_refused(client, ana_headers):
    response = await client.post("/threads", json={"userId": str(uuid4())}, headers=ana_headers)

    assert (response.status_code, response.json()["code"]) == (403, "recipient_unavailable")


async def test_thread_without_messages_is_not_listed(client, thread_id, ben_headers):
    response = await client.get("/threads", headers=ben_headers)

    assert response.json()["items"] == []


async def test_list_shows_peer_last_text_and_unread_count(client, database, ana, ben, ben_headers):
    await create_message(database, ana, ben, "First")
    await create_message(database, ana, ben, "Second")

    [thread] = (await client.get("/threads", headers=ben_headers)).json()["items"]

    assert thread["peer"]["displayName"] == "Ana"
    assert (thread["lastText"], thread["unreadCount"]) == ("Second", 2)


async def test_list_pages_by_latest_message(client, database, ana, ana_headers):
    peers = [await create_user(database) for _ in range(21)]
    for peer in [*peers, peers[0]]:
        await create_message(database, peer, ana)

    first_page = (await client.get("/threads", headers=ana_headers)).json()
    params = {"cursor": first_page["nextCursor"]}
    second_page = (await client.get("/threads", params=params, headers=ana_headers)).json()

    peer_ids = [thread["peer"]["id"] for thread in first_page["items"] + second_page["items"]]
    assert peer_ids == [str(peer.id) for peer in [peers[0], *reversed(peers[1:])]]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "", None),
        ("GET", "/messages", None),
        ("POST", "/messages", {"text": "Hello"}),
        ("POST", "/read", {"sequence": 1}),
    ],
)
async def test_non_member_gets_404(client, database, sign_in, thread_id, method, path, body):
    headers = await sign_in(await create_user(database))

    response = await client.request(
        method, f"/threads/{thread_id}{path}", json=body, headers=headers
    )

    assert response.status_code == 404


async def test_block_hides_thread_and_its_unread_count(client, database, ana, ben, ben_headers):
    thread_id = await create_message(database, ana, ben)
    await create_block(database, ben, ana)

    threads = await client.get("/threads", headers=ben_headers)
    messages = await client.get(f"/threads/{thread_id}/messages", headers=ben_headers)
    counts = await client.get("/unread-counts", headers=ben_headers)

    assert threads.json()["items"] == []
    assert messages.status_code == 404
    assert counts.json()["messages"] == 0


async def test_blocked_user_keeps_a_read_only_thread(client, database, ana, ben, ana_headers):
    thread_id = await create_message(database, ana, ben)
    await create_block(database, ben, ana)

    response = await client.get(f"/threads/{thread_id}", headers=ana_headers)

    assert response.json()["canSend"] is False


@pytest.mark.parametrize("is_sender_blocker", [True, False])
async def test_block_stops_messages_in_both_directions(
    client, database, ana, ben, ana_headers, thread_id, is_sender_blocker
):
    await create_block(database, *((ana, ben) if is_sender_blocker else (ben, ana)))

    response = await client.post(
        f"/threads/{thread_id}/messages", json={"text": "Hello"}, headers=ana_headers
    )

    assert (response.status_code, response.json()["code"]) == (403, "recipient_unavailable")


async def test_deleted_account_leaves_anonymous_messages(client, database, ana, ben, ben_headers):
    thread_id = await create_message(database, ana, ben, "Goodbye")
    await delete_user(database, ana)

    [thread] = (await client.get("/threads", headers=ben_headers)).json()["items"]
    messages = await client.get(f"/threads/{thread_id}/messages", headers=ben_headers)

    assert (thread["peer"], thread["canSend"]) == (None, False)
    assert [(item["senderId"], item["text"]) for item in messages.json()["items"]] == [
        (None, "Goodbye")
    ]


@pytest.mark.parametrize(("deleted_count", "expected_message_count"), [(1, 1), (2, 0)])
async def test_thread_is_deleted_only_without_members(
    database, providers, ana, ben, deleted_count, expected_message_count
):
    await create_message(database, ana, ben)
    for user in [ana, ben][:deleted_count]:
        await delete_user(database, user)

    await delete_memberless_threads(database, providers)

    async with database.open_session() as session:
        assert await session.scalar(select(func.count(Message.id))) == expected_message_count
