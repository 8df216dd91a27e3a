"""Builds the Celery application that runs every domain's periodic tasks."""

import asyncio
import time
from datetime import timedelta

import structlog
from celery import Celery, signals
from sqlalchemy import make_url, text

import standpoint.metadata  # noqa: F401 - registers every table before a mapper is configured.
from standpoint.auth import tasks as auth_tasks
from standpoint.core.database import Database, create_engine
from standpoint.core.periodic_tasks import PeriodicTask
from standpoint.core.settings import Settings
from standpoint.media import tasks as media_tasks
from standpoint.messages import tasks as message_tasks
from standpoint.providers import Providers
from standpoint.translation import tasks as translation_tasks
from standpoint.weather import tasks as weather_tasks

PERIODIC_TASKS = [
    *auth_tasks.PERIODIC_TASKS,
    *media_tasks.PERIODIC_TASKS,
    *message_tasks.PERIODIC_TASKS,
    *translation_tasks.PERIODIC_TASKS,
    *weather_tasks.PERIODIC_TASKS,
]

logger = structlog.get_logger()


@signals.setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """With a receiver for this signal, Celery leaves the loggers and standard output alone."""


async def delete_consumed_broker_messages(database: Database, _: Providers) -> None:
    async with database.open_session() as session:
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


def create_worker(settings: Settings, providers: Providers) -> Celery:
    database_url = make_url(settings.database_url).set(drivername="postgresql+psycopg")
    postgresql_broker_url = f"sqla+{database_url.render_as_string(hide_password=False)}"
    worker = Celery("standpoint", broker=settings.redis_url or postgresql_broker_url)
    worker.conf.update(
        task_ignore_result=True,
        beat_scheduler="standpoint.core.beat_scheduler:ReconnectingScheduler",
        # By default the worker exits after 100 failed attempts to reconnect.
        broker_connection_max_retries=None,
        worker_cancel_long_running_tasks_on_connection_loss=True,
    )

    async def run_task(task: PeriodicTask[Providers]) -> None:
        # An asyncpg pool belongs to one event loop, and each run has its own loop.
        engine = create_engine(settings.database_url)
        task_name, start_time = task.run.__name__, time.perf_counter()
        try:
            await task.run(Database(engine), providers)
        except Exception:
            # Not raised: Celery would log its message. The next run repeats the work.
            logger.exception("task_failed", task=task_name)
        else:
            duration_ms = round((time.perf_counter() - start_time) * 1000, 1)
            logger.info("task_finished", task=task_name, duration_ms=duration_ms)
        finally:
            await engine.dispose()

    def schedule_task(task: PeriodicTask[Providers]) -> None:
        @worker.task(name=task.run.__name__)
        def celery_task() -> None:
            asyncio.run(run_task(task))

        seconds = task.interval.total_seconds()
        worker.add_periodic_task(seconds, celery_task.s(), expires=seconds)

    for task in PERIODIC_TASKS:
        schedule_task(task)
    if settings.redis_url is None:
        worker.conf.broker_transport_options = {"pool_pre_ping": True}
        schedule_task(PeriodicTask(delete_consumed_broker_messages, timedelta(hours=1)))
    return worker
