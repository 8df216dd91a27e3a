from uuid import uuid4

import pytest
import socketio

from standpoint.media.models import MediaPurpose
from standpoint.messages import socket_handlers
from standpoint.notifications.models import NotificationCode
from tests.factories.media import create_media
from tests.factories.messages import create_message
from tests.factories.notifications import notify_user
from tests.factories.users import create_user

pytestmark = pytest.mark.commits


@pytest.fixture
async def ana_socket(connect_socket, ana_headers):
    return await connect_socket(ana_headers)


@pytest.fixture
async def ben_socket(connect_socket, ben_headers):
    return await connect_socket(ben_headers)


@pytest.mark.parametrize("auth", [None, {"token": "invalid"}, {"token": 1}, "token"])
async def test_handshake_without_a_valid_token_is_refused(server_url, create_socket, auth):
    socket = create_socket()

    with pytest.raises(socketio.exceptions.ConnectionError):
        await socket.connect(server_url, auth=auth, transports=["websocket"])

    _, error = await socket.receive_event()
    assert error["data"]["code"] == "unauthenticated"


async def test_polling_transport_is_not_served(client):
    response = await client.get("/socket.io/", params={"EIO": 4, "transport": "polling"})

    assert response.status_code == 404


async def test_acknowledged_message_is_stored(client, ana_socket, thread_id, ben_headers):
    ack = await ana_socket.send_event("message:send", {"threadId": thread_id, "text": "📷" * 2000})

    response = await client.get(f"/threads/{thread_id}/messages", headers=ben_headers)
    assert response.json()["items"] == [ack["data"]]


async def test_recipient_gets_the_message_and_a_push(ana_socket, ben_socket, thread_id):
    ack = await ana_socket.send_event("message:send", {"threadId": thread_id, "text": "Hello"})

    push = {"kind": "follow_dm", "threadId": thread_id, "senderName": "Ana", "text": "Hello"}
    assert await ben_socket.receive_event() == ("message:new", ack["data"])
    assert await ben_socket.receive_event() == ("notification:new", push)


async def test_disabled_preference_stops_only_the_push(database, sign_in, connect_socket, ana):
    recipient = await create_user(database, notify_dm=False)
    socket = await connect_socket(await sign_in(recipient))

    await create_message(database, ana, recipient)
    await create_message(database, ana, recipient)

    assert [(await socket.receive_event())[0] for _ in range(2)] == ["message:new", "message:new"]


async def test_resend_is_acknowledged_without_a_second_event(ana_socket, thread_id):
    body = {"id": str(uuid4()), "threadId": thread_id, "text": "One"}

    acks = [await ana_socket.send_event("message:send", body) for _ in range(2)]
    await ana_socket.send_event("message:send", {"threadId": thread_id, "text": "Two"})

    assert acks[0] == acks[1]
    assert [(await ana_socket.receive_event())[1]["text"] for _ in range(2)] == ["One", "Two"]


async def test_other_users_receive_nothing(database, sign_in, connect_socket, ana, ben):
    other_user = await create_user(database)
    socket = await connect_socket(await sign_in(other_user))

    await create_message(database, ana, ben, "Private")
    await create_message(database, ana, other_user, "Expected")

    assert (await socket.receive_event())[1]["text"] == "Expected"


async def test_image_urls_do_not_name_the_senders_host(
    client, database, ana, ana_headers, ben_socket, thread_id
):
    image = await create_media(database, ana, purpose=MediaPurpose.MESSAGE)
    body = {"imageId": str(image.id)}

    response = await client.post(f"/threads/{thread_id}/messages", json=body, headers=ana_headers)

    _, message = await ben_socket.receive_event()
    assert message["imageUrl"].startswith(f"/media/{image.id}/")
    assert response.json()["imageUrl"].startswith(f"http://api.test/media/{image.id}/")


async def test_read_receipt_reaches_both_members(
    database, connect_socket, ana, ben, ana_headers, ben_headers
):
    thread_id = str(await create_message(database, ana, ben))
    ana_socket, ben_socket = await connect_socket(ana_headers), await connect_socket(ben_headers)

    await ben_socket.send_event("message:read", {"threadId": thread_id, "sequence": 1})

    receipt = {"threadId": thread_id, "readerId": str(ben.id), "sequence": 1}
    assert await ana_socket.receive_event() == ("message:read", receipt)
    assert await ben_socket.receive_event() == ("message:read", receipt)


async def test_new_notification_is_announced(database, ben, ben_socket):
    await notify_user(database, ben, NotificationCode.CONTENT_RESTORED)

    name, payload = await ben_socket.receive_event()
    assert (name, payload["kind"]) == ("notification:new", "system")


@pytest.mark.parametrize(
    ("name", "payload", "expected_code"),
    [
        ("message:send", None, "invalid_input"),
        ("message:send", ("too", "many"), "invalid_input"),
        ("message:send", {"threadId": str(uuid4()), "text": "\ud800"}, "invalid_input"),
        ("message:send", {"threadId": str(uuid4()), "text": "Hello"}, "not_found"),
        ("message:read", {"threadId": str(uuid4()), "sequence": 2**40}, "invalid_input"),
    ],
)
async def test_invalid_event_is_acknowledged_with_an_error(
    ana_socket, name, payload, expected_code
):
    ack = await ana_socket.send_event(name, payload)

    assert ack["error"]["code"] == expected_code


async def test_event_past_the_rate_limit_is_refused(ana_socket, monkeypatch):
    monkeypatch.setattr(socket_handlers, "EVENT_RATE_LIMIT", "1/minute")
    await ana_socket.send_event("message:read", {})

    ack = await ana_socket.send_event("message:read", {})

    assert ack["error"]["code"] == "rate_limited"


async def test_oversized_packet_closes_the_socket(ana_socket, thread_id):
    await ana_socket.emit("message:send", {"threadId": thread_id, "text": "a" * 40_000})

    assert (await ana_socket.receive_event())[0] == "disconnect"


async def test_sign_out_closes_only_that_sessions_socket(
    client, database, sign_in, connect_socket, ana, ben, ana_headers, ana_socket
):
    other_device_socket = await connect_socket(await sign_in(ana))

    await client.post("/auth/signout", headers=ana_headers)
    await create_message(database, ben, ana)

    assert await ana_socket.receive_event() == ("disconnect", "server disconnect")
    assert (await other_device_socket.receive_event())[0] == "message:new"
