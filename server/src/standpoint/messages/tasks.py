from datetime import timedelta

from sqlalchemy import delete

from standpoint.core.database import Database
from standpoint.core.periodic_tasks import PeriodicTask
from standpoint.messages.models import Thread
from standpoint.messages.unread_mail import send_due_mail
from standpoint.providers import Providers


async def send_unread_mail(database: Database, providers: Providers) -> None:
    await send_due_mail(database, providers.mailer)


async def delete_memberless_threads(database: Database, _: Providers) -> None:
    """Delete the threads whose members have both deleted their accounts."""
    async with database.open_session() as session:
        await session.execute(delete(Thread).filter_by(first_user_id=None, second_user_id=None))


PERIODIC_TASKS = [
    PeriodicTask(send_unread_mail, timedelta(minutes=1)),
    PeriodicTask(delete_memberless_threads, timedelta(hours=6)),
]
