import asyncio
from datetime import timedelta

import pytest

from standpoint.core.clock import get_current_time
from standpoint.core.errors import UnavailableError
from standpoint.messages import unread_mail
from standpoint.messages.tasks import send_unread_mail
from tests.factories.messages import create_message
from tests.factories.users import create_block, create_user


@pytest.fixture
def run_task(database, providers, monkeypatch):
    async def run_after(**delay):
        offset = timedelta(**delay)
        monkeypatch.setattr(unread_mail, "get_current_time", lambda: get_current_time() + offset)
        await send_unread_mail(database, providers)

    return run_after


async def test_one_mail_names_each_sender_and_no_text(database, mailer, run_task, ana, ben):
    await create_message(database, ana, ben, "Secret")
    await create_message(database, ana, ben, "Secret")
    await create_message(database, await create_user(database, display_name="Cleo"), ben)

    await run_task(minutes=11)

    [mail] = mailer.sent_mail
    assert mail.recipient == ben.email
    assert "- Cleo (1)\n- Ana (2)" in mail.text
    assert "Secret" not in mail.text


async def test_no_mail_before_the_delay(database, mailer, run_task, ana, ben):
    await create_message(database, ana, ben)

    await run_task(minutes=9)

    assert mailer.sent_mail == []


async def test_no_second_mail_while_the_thread_stays_unread(database, mailer, run_task, ana, ben):
    await create_message(database, ana, ben)
    await run_task(minutes=11)
    await create_message(database, ana, ben)

    await run_task(hours=2)

    assert len(mailer.sent_mail) == 1


async def test_no_mail_for_a_read_thread(client, database, mailer, run_task, ana, ben, ben_headers):
    thread_id = await create_message(database, ana, ben)
    await client.post(f"/threads/{thread_id}/read", json={"sequence": 1}, headers=ben_headers)

    await run_task(minutes=11)

    assert mailer.sent_mail == []


async def test_no_mail_with_the_preference_off(database, mailer, run_task, ana):
    await create_message(database, ana, await create_user(database, notify_dm=False))

    await run_task(minutes=11)

    assert mailer.sent_mail == []


async def test_no_mail_about_a_blocked_sender(database, mailer, run_task, ana, ben):
    await create_message(database, ana, ben)
    await create_block(database, ben, ana)

    await run_task(minutes=11)

    assert mailer.sent_mail == []


@pytest.mark.parametrize(
    ("language", "expected_word"),
    [("es", "mensajes"), ("ja", "未読"), ("zh-Hans", "未读"), ("fr", "unread")],
)
async def test_mail_is_in_the_recipients_language(
    database, mailer, run_task, ana, language, expected_word
):
    await create_message(database, ana, await create_user(database, language=language))

    await run_task(minutes=11)

    assert expected_word in mailer.sent_mail[0].subject


@pytest.mark.parametrize(("delay", "expected_count"), [({"hours": 1}, 1), ({"days": 8}, 0)])
async def test_failed_delivery_is_retried_for_a_week(
    database, mailer, run_task, ana, ben, delay, expected_count
):
    await create_message(database, ana, ben)
    mailer.error = UnavailableError("mail_unavailable", "SMTP delivery failed")
    await run_task(minutes=11)
    mailer.error = None

    await run_task(**delay)

    assert len(mailer.sent_mail) == expected_count


async def test_mail_survives_a_task_aborted_during_delivery(database, mailer, run_task, ana, ben):
    await create_message(database, ana, ben)
    mailer.error = asyncio.CancelledError()
    with pytest.raises(asyncio.CancelledError):
        await run_task(minutes=11)
    mailer.error = None

    await run_task(minutes=30)

    assert len(mailer.sent_mail) == 1


@pytest.mark.commits
async def test_concurrent_workers_send_one_mail(database, mailer, run_task, ana, ben):
    await create_message(database, ana, ben)

    await asyncio.gather(*(run_task(minutes=11) for _ in range(3)))

    assert len(mailer.sent_mail) == 1
