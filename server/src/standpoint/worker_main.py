"""Production entry point of Celery: `celery --app standpoint.worker_main worker --beat`."""

from standpoint.core.logging import configure_logging
from standpoint.core.settings import load_production_settings
from standpoint.providers import create_providers
from standpoint.worker import create_worker

configure_logging()
settings = load_production_settings()
worker = create_worker(settings, create_providers(settings))
