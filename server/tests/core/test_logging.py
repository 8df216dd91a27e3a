"""Reads everything that a production server process writes, with uvicorn's default options."""

import asyncio
import json
import os
import re
import secrets
import socket
import subprocess
import sys
from contextlib import asynccontextmanager

import httpx
import pytest
import socketio
from sqlalchemy import text

from dev.mail_sink import MailSink

EMAIL = "confidential@example.com"
PRIVATE_TEXT = "meet me at the lighthouse"
TIMEOUT_SECONDS = 60

pytestmark = pytest.mark.commits


@pytest.fixture
def mail_sink(unused_tcp_port):
    sink = MailSink()
    controller = sink.start_server(unused_tcp_port)
    yield sink
    controller.stop()


@pytest.fixture
async def failing_message_insert(engine):
    """PostgreSQL's error for a violated check quotes the whole row."""
    add_check = "ALTER TABLE messages ADD CONSTRAINT always_fails CHECK (text NOT LIKE '%!')"
    async with engine.begin() as connection:
        await connection.execute(text(add_check))
    yield
    async with engine.begin() as connection:
        await connection.execute(text("ALTER TABLE messages DROP CONSTRAINT always_fails"))


@asynccontextmanager
async def run_production_server(settings, smtp_port, log_path):
    """Yield a client of the server. Its output is complete in `log_path` after the block."""
    names = ["database_url", "media_store_url", "smtp_host", "mail_from"]
    environment = {name.upper(): getattr(settings, name) for name in names} | {
        "JWT_SECRET": secrets.token_urlsafe(32),
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "REDIS_URL": "",
    }
    # The listener queues requests while the server starts.
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "standpoint.main:app", f"--fd={listener.fileno()}"),
            pass_fds=[listener.fileno()],
            env=os.environ | environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        try:
            async with httpx.AsyncClient(
                base_url=url, timeout=TIMEOUT_SECONDS, trust_env=False
            ) as client:
                yield client
        finally:
            process.terminate()
            await process.wait()


async def sign_in_with_code(client, mail_sink):
    await client.post("/auth/code", json={"email": EMAIL})
    code = re.search(r"\d{6}", mail_sink.received_mail[0].text)[0]
    response = await client.post("/auth/verify", json={"email": EMAIL, "code": code})
    return code, response.json()["token"]


async def send_by_http(client, token, peer):
    """Search, then send a valid, an invalid and a failing message. Return the thread's id."""
    client.headers["Authorization"] = f"Bearer {token}"
    await client.get("/spots", params={"q": PRIVATE_TEXT})
    thread_id = (await client.post("/threads", json={"userId": str(peer.id)})).json()["id"]
    for message_text in [PRIVATE_TEXT, PRIVATE_TEXT * 100, f"{PRIVATE_TEXT}!"]:
        await client.post(f"/threads/{thread_id}/messages", json={"text": message_text})
    return thread_id


async def send_by_socket(client, token, thread_id):
    """Send a malformed packet, a valid message and a failing one, with the token in the URL too."""
    socket_client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
    await socket_client.connect(
        f"{client.base_url}?token={token}",
        auth={"token": token},
        transports=["websocket"],
        wait_timeout=TIMEOUT_SECONDS,
    )
    await socket_client.eio.send(f'2["message:send",{PRIVATE_TEXT}')
    for message_text in [PRIVATE_TEXT, f"{PRIVATE_TEXT}!"]:
        await socket_client.call("message:send", {"threadId": thread_id, "text": message_text})
    await socket_client.disconnect()


@pytest.mark.usefixtures("failing_message_insert")
async def test_logs_hold_no_token_code_or_message_text(
    settings, user, mail_sink, unused_tcp_port, tmp_path
):
    log_path = tmp_path / "server.log"

    async with run_production_server(settings, unused_tcp_port, log_path) as client:
        code, token = await sign_in_with_code(client, mail_sink)
        thread_id = await send_by_http(client, token, user)
        await send_by_socket(client, token, thread_id)

    log = log_path.read_text()
    assert [value for value in (token, EMAIL, "lighthouse") if value in log] == []
    # Request ids and the fractions of timestamps hold six digits by chance.
    assert not re.search(rf"(?<![\w.]){code}(?!\w)", log)
    errors = [entry for entry in map(json.loads, log.splitlines()) if entry["level"] == "error"]
    assert [entry["event"] for entry in errors] == [
        "internal_error",
        "message async handler error",
        "internal_error",
    ]
    assert errors[0]["exception"][-1]["constraint_name"] == "always_fails"
