from datetime import timedelta
from uuid import uuid4

import httpx
import pytest

from standpoint.core.clock import get_current_time
from standpoint.media import signing
from tests.factories.media_files import encode_image


@pytest.fixture
async def public_url(upload):
    return (await upload(encode_image())).json()["url"]


@pytest.fixture
async def private_url(upload):
    return httpx.URL((await upload(encode_image(), purpose="message")).json()["url"])


async def test_public_file_is_cached_as_immutable(client, public_url):
    response = await client.get(public_url)

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"
    assert response.headers["Content-Type"] == "image/webp"


async def test_unknown_media_is_not_found(client):
    assert (await client.get(f"/media/{uuid4()}/full.webp")).status_code == 404


@pytest.mark.parametrize(
    ("range_header", "expected_slice"),
    [
        ("bytes=0-1", slice(0, 2)),
        ("bytes=10-", slice(10, None)),
        ("bytes=-5", slice(-5, None)),
        ("bytes=10-999999", slice(10, None)),
    ],
)
async def test_range_returns_those_bytes(client, public_url, range_header, expected_slice):
    content = (await client.get(public_url)).content
    start, end, _ = expected_slice.indices(len(content))

    response = await client.get(public_url, headers={"Range": range_header})

    assert (response.status_code, response.content) == (206, content[expected_slice])
    assert response.headers["Content-Range"] == f"bytes {start}-{end - 1}/{len(content)}"


@pytest.mark.parametrize("range_header", ["bytes=999999-", "bytes=-0"])
async def test_range_outside_the_file_is_refused(client, public_url, range_header):
    assert (await client.get(public_url, headers={"Range": range_header})).status_code == 416


@pytest.mark.parametrize("range_header", ["bytes=5-1", "bytes=-", "bytes=0-1,4-5", "lines=1-2"])
async def test_unsupported_range_returns_the_whole_file(client, public_url, range_header):
    assert (await client.get(public_url, headers={"Range": range_header})).status_code == 200


async def test_message_image_is_cached_privately(client, private_url):
    response = await client.get(private_url)

    assert response.status_code == 200
    assert response.headers["Cache-Control"].startswith("private, max-age=")


async def test_message_image_needs_a_signature(client, private_url):
    assert (await client.get(private_url.path)).status_code == 404


@pytest.mark.parametrize("params", [{"expires": 2**39}, {"signature": "é"}])
async def test_altered_signed_url_is_refused(client, private_url, params):
    assert (await client.get(private_url.copy_merge_params(params))).status_code == 403


async def test_signature_of_another_image_is_refused(client, upload, private_url):
    other_url = httpx.URL((await upload(encode_image(), purpose="message")).json()["url"])

    assert (await client.get(other_url.copy_with(query=private_url.query))).status_code == 403


@pytest.mark.parametrize(("minutes", "expected_status"), [(29, 200), (60, 403)])
async def test_signed_url_expires(client, private_url, monkeypatch, minutes, expected_status):
    request_time = get_current_time() + timedelta(minutes=minutes)
    monkeypatch.setattr(signing, "get_current_time", lambda: request_time)

    assert (await client.get(private_url)).status_code == expected_status
