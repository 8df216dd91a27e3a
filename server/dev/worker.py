"""Development entry point of the Celery worker and beat."""

import time

import httpx

from dev.configuration import API_PORT, DATA_DIRECTORY, create_dev_providers, create_dev_settings
from standpoint.core.logging import configure_logging
from standpoint.worker import create_worker

POLL_INTERVAL_SECONDS = 1


def wait_until_api_responds() -> None:
    """The API's entry point creates and migrates the database that the broker lives in."""
    while True:
        try:
            httpx.get(f"http://127.0.0.1:{API_PORT}/health", trust_env=False)
        except httpx.TransportError:
            time.sleep(POLL_INTERVAL_SECONDS)
        else:
            return


wait_until_api_responds()
configure_logging()
settings = create_dev_settings()
schedule_path = DATA_DIRECTORY / f"beat-schedule-{API_PORT}"
# A prefork pool waits forever for a task whose process got the same stop signal as the worker.
pool_options = ["--pool=threads", "--concurrency=2"]
create_worker(settings, create_dev_providers(settings)).start(
    ["--quiet", "worker", "--beat", *pool_options, f"--schedule={schedule_path}"]
)
