import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from standpoint.auth.models import AuthFailure
from standpoint.core.clock import get_current_time
from tests.factories.auth import create_wrong_code, request_sign_in_code
from tests.factories.rows import insert_row

EMAIL = "ana@example.com"


async def create_failures(database, count, age=timedelta()):
    for _ in range(count):
        await insert_row(database, AuthFailure(email=EMAIL, created_at=get_current_time() - age))


async def test_eleventh_code_for_an_address_in_an_hour_is_refused(client, mailer):
    for _ in range(10):
        await request_sign_in_code(client, mailer, EMAIL)

    response = await client.post("/auth/code", json={"email": EMAIL})

    assert response.status_code == 429
    assert len(mailer.sent_mail) == 10


async def test_client_limit_spans_addresses(client, settings):
    settings.client_sign_in_requests_per_hour = 2

    responses = [
        await client.post("/auth/code", json={"email": f"user{index}@example.com"})
        for index in range(3)
    ]

    assert [response.status_code for response in responses] == [204, 204, 429]


async def test_code_and_password_failures_share_one_limit(client, database, mailer):
    await create_failures(database, 8)
    code = await request_sign_in_code(client, mailer, EMAIL)
    await client.post("/auth/verify", json={"email": EMAIL, "code": create_wrong_code(code)})
    await client.post("/auth/password", json={"email": EMAIL, "password": "wrong password"})

    response = await client.post("/auth/verify", json={"email": EMAIL, "code": code})

    assert response.status_code == 429
    assert 3500 < int(response.headers["Retry-After"]) <= 3600


async def test_failures_older_than_an_hour_do_not_count(client, database, mailer):
    await create_failures(database, 10, age=timedelta(minutes=61))
    code = await request_sign_in_code(client, mailer, EMAIL)

    response = await client.post("/auth/verify", json={"email": EMAIL, "code": code})

    assert response.status_code == 200


@pytest.mark.commits
async def test_concurrent_wrong_codes_get_five_comparisons(client, mailer):
    code = await request_sign_in_code(client, mailer, EMAIL)
    body = {"email": EMAIL, "code": create_wrong_code(code)}

    responses = await asyncio.gather(*(client.post("/auth/verify", json=body) for _ in range(15)))

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"wrong_code": 5, "expired_code": 10}


@pytest.mark.commits
async def test_concurrent_wrong_passwords_stop_at_the_address_limit(client, database):
    await create_failures(database, 8)
    body = {"email": EMAIL, "password": "wrong password"}

    responses = await asyncio.gather(*(client.post("/auth/password", json=body) for _ in range(6)))

    assert Counter(response.status_code for response in responses) == {422: 2, 429: 4}


@pytest.mark.commits
async def test_concurrent_correct_codes_sign_in_once(client, mailer):
    body = {"email": EMAIL, "code": await request_sign_in_code(client, mailer, EMAIL)}

    responses = await asyncio.gather(*(client.post("/auth/verify", json=body) for _ in range(5)))

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 4}
