from datetime import timedelta

from sqlalchemy import delete

from standpoint.auth.failures import FAILURE_WINDOW
from standpoint.auth.models import AuthFailure, AuthSession, OneTimeCode
from standpoint.auth.tokens import revoke_auth_sessions
from standpoint.core.clock import get_current_time
from standpoint.core.database import Database
from standpoint.core.periodic_tasks import PeriodicTask
from standpoint.providers import Providers


async def delete_expired_auth_records(database: Database, _: Providers) -> None:
    now = get_current_time()
    async with database.open_session() as session:
        await session.execute(delete(OneTimeCode).where(OneTimeCode.expires_at <= now))
        await session.execute(
            delete(AuthFailure).where(AuthFailure.created_at <= now - FAILURE_WINDOW)
        )
        await revoke_auth_sessions(session, AuthSession.expires_at <= now)


PERIODIC_TASKS = [PeriodicTask(delete_expired_auth_records, timedelta(minutes=10))]
