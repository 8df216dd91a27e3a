import asyncio
import io
from uuid import uuid4

import pytest
from PIL import Image

from standpoint.media.models import MediaPurpose
from standpoint.messages import service
from tests.factories.media import create_media
from tests.factories.messages import create_message, create_thread
from tests.factories.users import create_user


@pytest.fixture
def messages_path(thread_id):
    return f"/threads/{thread_id}/messages"


@pytest.mark.parametrize("text", ["Hello", "京都で 📷\n5時に", "'; --", "📷" * 2000])
async def test_peer_reads_the_text_as_sent(client, messages_path, ana_headers, ben_headers, text):
    await client.post(messages_path, json={"text": text}, headers=ana_headers)

    response = await client.get(messages_path, headers=ben_headers)

    assert [message["text"] for message in response.json()["items"]] == [text]


@pytest.mark.parametrize("body", [{}, {"text": "  "}, {"text": "a" * 2001}, {"text": "a\x00"}])
async def test_invalid_message_is_refused(client, messages_path, ana_headers, body):
    response = await client.post(messages_path, json=body, headers=ana_headers)

    assert response.status_code == 422


@pytest.mark.commits
async def test_concurrent_resends_store_one_message(
    client, messages_path, ana_headers, ben_headers
):
    body = {"id": str(uuid4()), "text": "Hello"}

    responses = await asyncio.gather(
        *(client.post(messages_path, json=body, headers=ana_headers) for _ in range(4))
    )

    assert [response.json()["sequence"] for response in responses] == [1, 1, 1, 1]
    assert (await client.get("/unread-counts", headers=ben_headers)).json()["messages"] == 1


@pytest.mark.commits
async def test_concurrent_sends_get_consecutive_sequences(
    client, messages_path, ana_headers, ben_headers
):
    responses = await asyncio.gather(
        *(
            client.post(messages_path, json={"text": "Hello"}, headers=headers)
            for headers in [ana_headers, ben_headers] * 4
        )
    )

    assert sorted(response.json()["sequence"] for response in responses) == list(range(1, 9))


async def test_id_of_another_senders_message_conflicts(
    client, messages_path, ana_headers, ben_headers
):
    body = {"id": str(uuid4()), "text": "Hello"}
    await client.post(messages_path, json=body, headers=ana_headers)

    response = await client.post(messages_path, json=body, headers=ben_headers)

    assert response.status_code == 409


async def test_id_used_in_another_thread_conflicts(
    client, database, ana, messages_path, ana_headers
):
    other_thread_id = await create_thread(database, ana, await create_user(database))
    body = {"id": str(uuid4()), "text": "Hello"}
    await client.post(f"/threads/{other_thread_id}/messages", json=body, headers=ana_headers)

    response = await client.post(messages_path, json=body, headers=ana_headers)

    assert response.status_code == 409


async def test_older_page_is_not_shifted_by_a_new_message(
    client, database, ana, ben, messages_path, ben_headers
):
    for _ in range(22):
        await create_message(database, ana, ben)
    first_page = (await client.get(messages_path, headers=ben_headers)).json()
    await create_message(database, ana, ben)

    params = {"cursor": first_page["nextCursor"]}
    second_page = (await client.get(messages_path, params=params, headers=ben_headers)).json()

    sequences = [message["sequence"] for message in first_page["items"] + second_page["items"]]
    assert sequences == list(range(22, 0, -1))


async def test_send_past_the_rate_limit_is_refused(client, messages_path, ana_headers, monkeypatch):
    monkeypatch.setattr(service, "SEND_RATE_LIMIT", "1/minute")
    await client.post(messages_path, json={"text": "One"}, headers=ana_headers)

    response = await client.post(messages_path, json={"text": "Two"}, headers=ana_headers)

    assert response.status_code == 429


@pytest.mark.parametrize(
    ("read_sequences", "expected_position", "expected_unread_count"),
    [([1], 1, 2), ([3, 1], 3, 1), ([99], 4, 0)],
)
async def test_read_position_only_advances_within_the_thread(
    client,
    database,
    ana,
    ben,
    ben_headers,
    read_sequences,
    expected_position,
    expected_unread_count,
):
    for sender, recipient in [(ana, ben), (ben, ana), (ana, ben), (ana, ben)]:
        thread_id = await create_message(database, sender, recipient)

    for sequence in read_sequences:
        body = {"sequence": sequence}
        await client.post(f"/threads/{thread_id}/read", json=body, headers=ben_headers)

    thread = (await client.get(f"/threads/{thread_id}", headers=ben_headers)).json()
    assert thread["lastReadSequence"] == expected_position
    assert thread["unreadCount"] == expected_unread_count


async def test_read_by_lists_the_sender_and_who_has_read(
    client, database, ana, ben, thread_id, messages_path, ana_headers, ben_headers
):
    await create_message(database, ana, ben)
    await create_message(database, ana, ben)
    await client.post(f"/threads/{thread_id}/read", json={"sequence": 1}, headers=ben_headers)

    unread, read = (await client.get(messages_path, headers=ana_headers)).json()["items"]

    assert unread["readBy"] == [str(ana.id)]
    assert set(read["readBy"]) == {str(ana.id), str(ben.id)}


async def test_image_loads_only_by_its_signed_url(client, messages_path, ana_headers, ben_headers):
    file = io.BytesIO()
    Image.new("RGB", (40, 30)).save(file, "JPEG")
    upload = await client.post(
        "/media", files={"file": file.getvalue()}, data={"purpose": "message"}, headers=ana_headers
    )
    await client.post(messages_path, json={"imageId": upload.json()["id"]}, headers=ana_headers)

    [message] = (await client.get(messages_path, headers=ben_headers)).json()["items"]

    assert (await client.get(message["imageUrl"])).status_code == 200
    assert (await client.get(message["imageUrl"].partition("?")[0])).status_code == 404


@pytest.mark.parametrize(
    ("is_own", "purpose"), [(False, MediaPurpose.MESSAGE), (True, MediaPurpose.PUBLIC)]
)
async def test_image_must_be_the_senders_private_upload(
    client, database, ana, ben, messages_path, ana_headers, is_own, purpose
):
    image = await create_media(database, ana if is_own else ben, purpose=purpose)

    body = {"imageId": str(image.id)}
    response = await client.post(messages_path, json=body, headers=ana_headers)

    assert (response.status_code, response.json()["code"]) == (422, "unknown_media")
