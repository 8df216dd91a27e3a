import pytest

from tests.factories.media_files import encode_image


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"client_writes_per_minute": 2, "client_uploads_per_hour": 1})


@pytest.fixture
async def exhausted_write_limit(client, headers):
    for _ in range(2):
        assert (await client.patch("/me", json={}, headers=headers)).is_success


@pytest.mark.usefixtures("exhausted_write_limit")
async def test_write_past_the_limit_gets_retry_after(client, headers):
    response = await client.patch("/me", json={}, headers=headers)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 60


@pytest.mark.usefixtures("exhausted_write_limit")
async def test_reads_continue_past_the_write_limit(client, headers):
    assert (await client.get("/me", headers=headers)).status_code == 200


async def test_upload_past_the_limit_gets_retry_after(client, headers):
    await client.post("/media", files={"file": encode_image()}, headers=headers)

    response = await client.post("/media", files={"file": encode_image()}, headers=headers)

    assert response.status_code == 429
    assert 60 < int(response.headers["Retry-After"]) <= 3600
