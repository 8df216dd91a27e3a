from sqlalchemy import select

from standpoint.messages.models import Message
from tests.factories.auth import create_wrong_code, read_code, request_sign_in_code
from tests.factories.spots import create_spot
from tests.factories.works import create_work


async def send_message(sender, recipient, text):
    thread = await sender.request("POST", "/threads", json={"userId": str(recipient.user.id)})
    await sender.request("POST", f"/threads/{thread['id']}/messages", json={"text": text})
    return thread["id"]


async def test_wrong_code_deletes_nothing(client, mailer, deleted_actor):
    await deleted_actor.request("POST", "/me/deletion/code")
    body = {"code": create_wrong_code(read_code(mailer, deleted_actor.user.email))}

    response = await client.request("DELETE", "/me", json=body, headers=deleted_actor.headers)

    assert response.json()["fields"] == {"code": "wrong_code"}
    assert (await client.get("/me", headers=deleted_actor.headers)).status_code == 200


async def test_tokens_are_revoked(client, sign_in, deleted_actor, delete_account):
    other_device_headers = await sign_in(deleted_actor.user)

    await delete_account(deleted_actor)

    assert (await client.get("/me", headers=other_device_headers)).status_code == 401


async def test_address_can_create_a_new_account(client, mailer, deleted_actor, delete_account):
    email = deleted_actor.user.email
    await delete_account(deleted_actor)
    code = await request_sign_in_code(client, mailer, email)

    response = await client.post("/auth/verify", json={"email": email, "code": code})

    assert response.json()["isNewUser"] is True


async def test_counters_lose_only_the_deleted_user(
    database, create_actor, deleted_actor, other_actor, delete_account
):
    work = await create_work(database, other_actor.user)
    for actor in [deleted_actor, await create_actor()]:
        await actor.request("PUT", f"/likes/work/{work.id}")
        await actor.request("PUT", f"/saves/work/{work.id}")
        comment = {"targetType": "work", "targetId": str(work.id), "body": "Lovely"}
        await actor.request("POST", "/comments", json=comment)

    await delete_account(deleted_actor)

    detail = await other_actor.request("GET", f"/works/{work.id}")
    assert (detail["likeCount"], detail["saveCount"], detail["commentCount"]) == (1, 1, 1)


async def test_work_of_another_user_remains_unlinked(
    database, deleted_actor, other_actor, delete_account
):
    spot = await create_spot(database, deleted_actor.user)
    work = await create_work(database, other_actor.user, spot)

    await delete_account(deleted_actor)

    assert (await other_actor.request("GET", f"/works/{work.id}"))["spot"] is None


async def test_cover_falls_back_to_a_remaining_work(
    database, deleted_actor, other_actor, delete_account
):
    spot = await create_spot(database, other_actor.user)
    await create_work(database, other_actor.user, spot)
    expected_cover = (await other_actor.request("GET", f"/spots/{spot.id}"))["cover"]
    await create_work(database, deleted_actor.user, spot)

    await delete_account(deleted_actor)

    assert (await other_actor.request("GET", f"/spots/{spot.id}"))["cover"] == expected_cover


async def test_messages_remain_without_a_sender(deleted_actor, other_actor, delete_account):
    thread_id = await send_message(deleted_actor, other_actor, "See you at dawn")

    await delete_account(deleted_actor)

    [message] = (await other_actor.request("GET", f"/threads/{thread_id}/messages"))["items"]
    assert (message["text"], message["senderId"]) == ("See you at dawn", None)


async def test_thread_is_erased_with_its_last_member(
    database, deleted_actor, other_actor, delete_account
):
    await send_message(deleted_actor, other_actor, "See you at dawn")

    await delete_account(deleted_actor)
    await delete_account(other_actor)

    async with database.open_session() as session:
        assert await session.scalar(select(Message)) is None


async def test_revision_of_another_spot_remains_without_an_editor(
    database, deleted_actor, other_actor, delete_account
):
    spot = await create_spot(database, other_actor.user)
    edit = {"baseRevision": 0, "transport": "Tram 28"}
    await deleted_actor.request("PATCH", f"/spots/{spot.id}", json=edit)

    await delete_account(deleted_actor)

    [revision] = (await other_actor.request("GET", f"/spots/{spot.id}/revisions"))["items"]
    assert (revision["after"], revision["editor"]) == ({"transport": "Tram 28"}, None)
