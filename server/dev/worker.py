"""Development entry point of the Celery worker and beat."""

from dev.configuration import create_dev_providers, create_dev_settings
from standpoint.worker import create_worker

settings = create_dev_settings()
worker = create_worker(settings, create_dev_providers(settings))
