import os

import pytest
from PIL import Image

from standpoint.core.body_limit import MAX_BODY_BYTES
from tests.factories.media_files import encode_image

JSON_HEADERS = {"Content-Type": "application/json"}
CHUNK = b" " * 65_536


def create_padded_body(byte_count):
    return b'{"email": "ana@example.com"}'.ljust(byte_count)


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_BODY_BYTES, 204), (MAX_BODY_BYTES + 1, 413)]
)
async def test_json_body_is_limited_to_one_megabyte(client, byte_count, expected_status):
    body = create_padded_body(byte_count)

    response = await client.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert response.status_code == expected_status


@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data; boundary=b"])
async def test_body_without_content_length_is_refused_at_the_limit(client, content_type):
    sent_chunks = []

    async def stream_body():
        for _ in range(100):
            sent_chunks.append(CHUNK)
            yield CHUNK

    response = await client.post(
        "/auth/code", content=stream_body(), headers={"Content-Type": content_type}
    )

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
    assert len(sent_chunks) == MAX_BODY_BYTES // len(CHUNK) + 1


async def test_upload_may_exceed_the_json_limit(client, headers):
    noise = Image.frombytes("RGB", (640, 640), os.urandom(640 * 640 * 3))
    content = encode_image(noise, "PNG")

    response = await client.post("/media", files={"file": content}, headers=headers)

    assert len(content) > MAX_BODY_BYTES
    assert response.status_code == 201
