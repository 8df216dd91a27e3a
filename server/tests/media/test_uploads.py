import asyncio
import threading

import pytest
from sqlalchemy import delete

from standpoint.media import processing
from standpoint.media.limits import MEGABYTE
from standpoint.users.models import User
from tests.factories.media_files import encode_image, upload_file

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}
FILE_PART_START = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
BODY_END = b"\r\n--b--\r\n"
JPEG_HEADER = b"\xff\xd8\xff\xe0"
MP4_HEADER = b"\0\0\0\x18ftypmp42"


class EndlessBody:
    def __init__(self, file_header):
        self.file_header = file_header
        self.sent_megabytes = 0

    async def __aiter__(self):
        yield FILE_PART_START + self.file_header
        while True:
            self.sent_megabytes += 1
            yield bytes(MEGABYTE)


@pytest.fixture
def post_body(client, headers):
    def post(content, extra_headers=None):
        all_headers = headers | MULTIPART_HEADERS | (extra_headers or {})
        return client.post("/media", headers=all_headers, content=content)

    return post


async def test_signed_out_upload_is_refused_before_its_body_is_read(client):
    body = EndlessBody(JPEG_HEADER)

    response = await client.post("/media", headers=MULTIPART_HEADERS, content=body)

    assert (response.status_code, body.sent_megabytes) == (401, 0)


@pytest.mark.parametrize(
    ("file_header", "expected_code", "expected_megabytes"),
    [
        (JPEG_HEADER, "image_too_large", 30),
        (MP4_HEADER, "video_too_large", 200),
        (b"%PDF-1.7", "unsupported_media", 1),
    ],
)
async def test_body_is_cut_off_while_it_streams(
    post_body, file_header, expected_code, expected_megabytes
):
    body = EndlessBody(file_header)

    response = await post_body(body)

    assert (response.json()["code"], body.sent_megabytes) == (expected_code, expected_megabytes)


@pytest.mark.parametrize(("file_header", "megabytes"), [(JPEG_HEADER, 31), (MP4_HEADER, 201)])
async def test_declared_oversized_body_is_refused_at_its_start(post_body, file_header, megabytes):
    body = EndlessBody(file_header)

    response = await post_body(body, {"Content-Length": str(megabytes * MEGABYTE)})

    assert response.status_code == 413
    assert body.sent_megabytes <= 1


async def test_body_split_into_single_bytes_is_parsed(post_body):
    async def generate_bytes():
        for value in FILE_PART_START + encode_image(image_format="PNG") + BODY_END:
            yield bytes([value])

    assert (await post_body(generate_bytes())).status_code == 201


@pytest.mark.parametrize("content", [b"", b"short", b"<svg></svg>" * 9, encode_image(None, "GIF")])
async def test_non_media_file_is_refused(upload, content):
    response = await upload(content)

    assert (response.status_code, response.json()["fields"]) == (422, {"file": "unsupported_media"})


@pytest.mark.parametrize(
    "content",
    [b"garbage", FILE_PART_START + encode_image(), FILE_PART_START + b"\r\n" + FILE_PART_START],
    ids=["no_boundary", "no_closing_boundary", "repeated_part"],
)
async def test_malformed_body_is_refused(post_body, content):
    assert (await post_body(content)).status_code == 400


@pytest.mark.parametrize("body", [{"json": {}}, {"files": {"photo": encode_image()}}])
async def test_missing_file_part_is_named(client, headers, body):
    response = await client.post("/media", headers=headers, **body)

    assert response.json()["fields"] == {"file": "missing"}


async def test_unknown_purpose_is_named(upload):
    assert (await upload(encode_image(), purpose="other")).json()["fields"] == {"purpose": "enum"}


async def test_oversized_field_is_refused(upload):
    assert (await upload(encode_image(), purpose="x" * MEGABYTE)).status_code == 413


async def test_uploads_are_rate_limited(upload, settings):
    settings.client_uploads_per_hour = 1
    await upload(encode_image())

    assert (await upload(encode_image())).status_code == 429


async def test_account_deleted_during_upload_gets_401(database, user, post_body, list_stored_keys):
    async def generate_body():
        yield FILE_PART_START + encode_image()
        async with database.open_session() as session:
            await session.execute(delete(User).where(User.id == user.id))
        yield BODY_END

    response = await post_body(generate_body())

    assert (response.status_code, list_stored_keys()) == (401, [])


@pytest.mark.commits
async def test_processing_holds_neither_event_loop_nor_connection(
    client, headers, engine, monkeypatch
):
    has_started, can_continue = threading.Event(), threading.Event()
    convert_file = processing.convert_file

    def convert_file_after_signal(*arguments):
        has_started.set()
        assert can_continue.wait(timeout=10)
        return convert_file(*arguments)

    monkeypatch.setattr(processing, "convert_file", convert_file_after_signal)
    pending_upload = asyncio.create_task(upload_file(client, headers, encode_image()))
    await asyncio.to_thread(has_started.wait, 10)

    connection_count = engine.pool.checkedout()
    health_response = await client.get("/health")
    can_continue.set()

    assert (connection_count, health_response.is_success) == (0, True)
    assert (await pending_upload).status_code == 201
