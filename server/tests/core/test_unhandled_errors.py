import asyncio
import socket

import pytest
from sqlalchemy import delete, func, select, text

from standpoint.core.database import Database, create_engine
from standpoint.core.dependencies import Session
from standpoint.core.rate_limits import RateLimiter
from standpoint.users.models import User

ORIGIN = "https://preview.example"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"cors_origins": [ORIGIN]})


@pytest.fixture
def closed_port():
    """A loopback port that is reserved and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


def get_status_and_code(response):
    return response.status_code, response.json()["code"]


async def wait_until_a_lock_is_awaited(session):
    is_waiting = text(
        "SELECT pg_backend_pid() = ANY(pg_blocking_pids(pid)) FROM pg_locks WHERE NOT granted"
    )
    async with asyncio.timeout(60):
        while not any(await session.scalars(is_waiting)):
            pass


async def test_database_outage_gets_503_with_cors_headers(app, client, closed_port):
    app.state.database = Database(create_engine(f"postgresql://127.0.0.1:{closed_port}/missing"))

    response = await client.get("/spots", headers={"Origin": ORIGIN})

    assert get_status_and_code(response) == (503, "service_unavailable")
    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN
    assert int(response.headers["Retry-After"]) > 0


async def test_redis_outage_gets_503_for_a_write(app, client, headers, closed_port):
    app.state.rate_limiter = RateLimiter(f"redis://127.0.0.1:{closed_port}")

    response = await client.patch("/me", json={}, headers=headers)

    assert get_status_and_code(response) == (503, "service_unavailable")


@pytest.mark.commits
async def test_connection_lost_during_a_request_gets_503(app, client):
    @app.get("/terminate")
    async def terminate_connection(session: Session):
        await session.execute(select(func.pg_terminate_backend(func.pg_backend_pid())))

    response = await client.get("/terminate")

    assert get_status_and_code(response) == (503, "service_unavailable")


@pytest.mark.commits
async def test_deadlock_gets_503_for_one_of_two_requests(app, client):
    barrier = asyncio.Barrier(2)

    @app.get("/lock")
    async def lock_two_keys(first: int, second: int, session: Session):
        await session.execute(select(func.pg_advisory_xact_lock(first)))
        await barrier.wait()
        await session.execute(select(func.pg_advisory_xact_lock(second)))

    responses = await asyncio.gather(
        client.get("/lock?first=1&second=2"), client.get("/lock?first=2&second=1")
    )

    assert sorted(response.status_code for response in responses) == [200, 503]


@pytest.mark.commits
@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/me", {"bio": "Night skies"}),
        ("POST", "/collections", {"title": "Piers", "itemKind": "spot"}),
    ],
)
async def test_write_that_races_with_a_deletion_gets_409(
    client, database, user, headers, method, path, body
):
    async with database.open_session() as session:
        await session.execute(delete(User).where(User.id == user.id))
        request = asyncio.create_task(client.request(method, path, json=body, headers=headers))
        await wait_until_a_lock_is_awaited(session)

    assert get_status_and_code(await request) == (409, "concurrent_change")


async def test_defect_gets_500_with_cors_headers_and_no_detail(app, client):
    @app.get("/defect")
    async def raise_defect():
        raise ValueError("private detail")

    response = await client.get("/defect", headers={"Origin": ORIGIN})

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "unexpected server error"}
    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN
