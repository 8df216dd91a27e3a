from datetime import timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import select

from standpoint.auth.models import AuthFailure, AuthSession, CodePurpose, OneTimeCode
from standpoint.auth.tasks import delete_expired_auth_records
from standpoint.auth.tokens import AuthSessionsRevoked
from standpoint.core.clock import get_current_time
from tests.factories.rows import insert_row
from tests.factories.users import create_user


async def test_sign_out_revokes_only_its_own_token(client, database, sign_in):
    user = await create_user(database)
    headers, other_device_headers = await sign_in(user), await sign_in(user)

    await client.post("/auth/signout", headers=headers)

    assert (await client.get("/me", headers=headers)).status_code == 401
    assert (await client.get("/me", headers=other_device_headers)).status_code == 200


async def test_sign_out_publishes_the_revoked_session(client, database, sign_in):
    headers = await sign_in(await create_user(database))
    async with database.open_session() as session:
        expected_id = await session.scalar(select(AuthSession.id))
    events = []

    async def collect_event(event):
        events.append(event)

    database.events.subscribe(AuthSessionsRevoked, collect_event)

    await client.post("/auth/signout", headers=headers)

    assert events == [AuthSessionsRevoked([expected_id])]


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
async def test_missing_or_malformed_token_gets_401(client, headers):
    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_expired_token_gets_401(client, database, sign_in, monkeypatch):
    monkeypatch.setattr("standpoint.auth.tokens.TOKEN_LIFETIME", timedelta(seconds=-1))
    headers = await sign_in(await create_user(database))

    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_changing_the_secret_invalidates_tokens(client, database, sign_in, settings):
    headers = await sign_in(await create_user(database))
    settings.jwt_secret = SecretStr("another-secret-that-is-longer-than-32-bytes")

    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_task_deletes_only_expired_records(database, providers):
    user = await create_user(database)
    past_time = get_current_time() - timedelta(minutes=61)
    future_time = get_current_time() + timedelta(minutes=1)
    for email, time in [("past@example.com", past_time), ("future@example.com", future_time)]:
        code = OneTimeCode(email=email, purpose=CodePurpose.SIGN_IN, digest=b"", expires_at=time)
        await insert_row(database, code)
        await insert_row(database, AuthFailure(email=email, created_at=time))
        await insert_row(database, AuthSession(user_id=user.id, expires_at=time))

    await delete_expired_auth_records(database, providers)

    async with database.open_session() as session:
        for column in [OneTimeCode.expires_at, AuthFailure.created_at, AuthSession.expires_at]:
            assert list(await session.scalars(select(column))) == [future_time]
