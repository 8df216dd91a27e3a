"""Two servers that share a Redis server, which this module starts."""

import asyncio
import shutil
import subprocess
from tempfile import TemporaryDirectory

import pytest
import redis.asyncio

from tests.factories.messages import create_message

pytestmark = [
    pytest.mark.commits,
    pytest.mark.skipif(shutil.which("redis-server") is None, reason="redis-server is not on PATH"),
]


@pytest.fixture
def redis_url(unused_tcp_port):
    options = ["--bind", "127.0.0.1", "--port", str(unused_tcp_port), "--save", ""]
    with (
        TemporaryDirectory() as directory,
        subprocess.Popen(
            ["redis-server", *options], cwd=directory, stdout=subprocess.PIPE, text=True
        ) as process,
    ):
        assert any("Ready to accept connections" in line for line in process.stdout)
        yield f"redis://127.0.0.1:{unused_tcp_port}"
        process.terminate()


@pytest.fixture
def settings(settings, redis_url):
    return settings.model_copy(update={"redis_url": redis_url})


@pytest.fixture
async def remote_socket(redis_url, other_server_url, connect_socket, ben_headers):
    socket = await connect_socket(ben_headers, other_server_url)
    async with redis.asyncio.from_url(redis_url) as connection, asyncio.timeout(10):
        while not await connection.pubsub_channels():
            pass
    return socket


async def test_message_reaches_a_socket_on_another_server(database, ana, ben, remote_socket):
    await create_message(database, ana, ben, "Hello")

    name, message = await remote_socket.receive_event()
    assert (name, message["text"]) == ("message:new", "Hello")


async def test_sign_out_closes_a_socket_on_another_server(client, ben_headers, remote_socket):
    await client.post("/auth/signout", headers=ben_headers)

    assert await remote_socket.receive_event() == ("disconnect", "server disconnect")
