import pytest

from tests.factories.messages import create_thread
from tests.factories.spots import create_spot
from tests.factories.users import create_user

SPOT_FIELDS = {"type": "urban", "lat": 51.5, "lng": -0.12, "countryCode": "GB"}


@pytest.fixture
async def send_text(client, database, user, headers):
    """Return a function that sends a text as one required field of an otherwise valid request."""
    spot = await create_spot(database)
    thread_id = await create_thread(database, user, await create_user(database))
    requests = {
        "display name": ("PATCH", "/me", "displayName", {}),
        "spot name": ("POST", "/spots", "name", SPOT_FIELDS),
        "collection title": ("POST", "/collections", "title", {"itemKind": "spot"}),
        "comment": ("POST", "/comments", "body", {"targetType": "spot", "targetId": str(spot.id)}),
        "dynamic": ("POST", "/dynamics", "body", {"category": "news"}),
        "message": ("POST", f"/threads/{thread_id}/messages", "text", {}),
    }

    async def send_request(subject, text):
        method, url, field_name, body = requests[subject]
        return await client.request(method, url, json=body | {field_name: text}, headers=headers)

    return send_request


@pytest.mark.parametrize(
    "subject", ["display name", "spot name", "collection title", "comment", "dynamic", "message"]
)
async def test_text_without_a_visible_character_is_refused(send_text, subject):
    zero_width_space, hangul_filler, blank_braille = "\u200b", "\u3164", "\u2800"

    response = await send_text(subject, zero_width_space + hangul_filler + blank_braille)

    assert list(response.json()["fields"].values()) == ["blank_text"]


async def test_emoji_alone_is_visible_text(send_text):
    assert (await send_text("comment", "❤️")).status_code == 201


async def test_pasted_title_becomes_one_line(send_text):
    response = await send_text("collection title", "Night\n  trains")

    assert response.json()["title"] == "Night trains"
