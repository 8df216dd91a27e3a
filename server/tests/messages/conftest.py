import asyncio
from contextlib import AsyncExitStack

import pytest
import socketio

from standpoint.app import create_app
from standpoint.core.database import Database
from tests.factories.messages import create_thread
from tests.factories.users import create_user
from tests.servers import serve_app

TIMEOUT_SECONDS = 10


@pytest.fixture
async def ana(database):
    return await create_user(database, display_name="Ana")


@pytest.fixture
async def ben(database):
    return await create_user(database, display_name="Ben")


@pytest.fixture
async def ana_headers(sign_in, ana):
    return await sign_in(ana)


@pytest.fixture
async def ben_headers(sign_in, ben):
    return await sign_in(ben)


@pytest.fixture
async def thread_id(database, ana, ben):
    return str(await create_thread(database, ana, ben))


class RecordingClient(socketio.AsyncClient):
    """Queues every received event, and a disconnection, as `(name, payload)`."""

    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self._events = asyncio.Queue()
        self.on("*", lambda name, payload: self._events.put_nowait((name, payload)))
        self.on("disconnect", lambda reason: self._events.put_nowait(("disconnect", reason)))
        self.on("connect_error", lambda error: self._events.put_nowait(("connect_error", error)))

    async def receive_event(self):
        return await asyncio.wait_for(self._events.get(), TIMEOUT_SECONDS)

    async def send_event(self, name, payload):
        return await self.call(name, payload, timeout=TIMEOUT_SECONDS)


@pytest.fixture
async def exit_stack():
    existing_tasks = asyncio.all_tasks()
    async with AsyncExitStack() as stack:
        yield stack
    # Socket.IO's ping and pub/sub tasks outlive uvicorn, and the event loop is shared.
    for task in asyncio.all_tasks() - existing_tasks - {asyncio.current_task()}:
        task.cancel()


@pytest.fixture
async def server_url(exit_stack, app):
    return await exit_stack.enter_async_context(serve_app(app))


@pytest.fixture
async def other_server_url(exit_stack, settings, engine, providers):
    """A second server that shares only PostgreSQL and `settings.redis_url` with the first."""
    app = create_app(settings, Database(engine), providers)
    return await exit_stack.enter_async_context(serve_app(app))


@pytest.fixture
def create_socket(exit_stack):
    def create_client():
        client = RecordingClient()
        exit_stack.push_async_callback(client.disconnect)
        return client

    return create_client


@pytest.fixture
def connect_socket(create_socket, server_url):
    async def connect_client(headers, url=server_url):
        client = create_socket()
        token = headers["Authorization"].removeprefix("Bearer ")
        await client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )
        return client

    return connect_client
