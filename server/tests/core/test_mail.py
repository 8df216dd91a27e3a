import socket

import httpx
import pytest

from dev.mail_sink import MailSink
from standpoint.core.errors import UnavailableError
from standpoint.core.mail import SmtpMailer


@pytest.fixture
def smtp_socket():
    """A loopback port that this test owns and that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket


@pytest.fixture
def smtp_mailer(settings, smtp_socket):
    smtp_settings = {"smtp_port": smtp_socket.getsockname()[1], "smtp_security": "none"}
    return SmtpMailer(settings.model_copy(update=smtp_settings))


@pytest.fixture
def mail_sink(app, smtp_mailer, smtp_socket):
    _, port = smtp_socket.getsockname()
    smtp_socket.close()
    mail_sink = MailSink()
    app.include_router(mail_sink.create_router())
    controller = mail_sink.start_server(port)
    yield mail_sink
    controller.stop()


@pytest.mark.usefixtures("mail_sink")
async def test_japanese_mail_arrives_over_smtp(client, smtp_mailer):
    await smtp_mailer.send_mail("ana@example.com", "確認コード", "入力してください")

    [mail] = (await client.get("/dev/mail", params={"to": "ana@example.com"})).json()["items"]

    assert (mail["subject"], mail["text"].strip()) == ("確認コード", "入力してください")


async def test_refused_connection_raises_unavailable_error(smtp_mailer):
    with pytest.raises(UnavailableError):
        await smtp_mailer.send_mail("ana@example.com", "Code", "123456")


@pytest.mark.usefixtures("mail_sink")
async def test_mail_sink_refuses_a_remote_client(app):
    transport = httpx.ASGITransport(app, client=("192.0.2.1", 1234))

    async with httpx.AsyncClient(transport=transport, base_url="http://api.test") as client:
        response = await client.get("/dev/mail", params={"to": "ana@example.com"})

    assert response.status_code == 403
