"""Production entry point of the API: `uvicorn standpoint.main:app`."""

from standpoint.app import create_app
from standpoint.core.database import Database, create_engine
from standpoint.core.logging import configure_logging
from standpoint.core.settings import load_production_settings
from standpoint.providers import create_providers

configure_logging()
settings = load_production_settings()
app = create_app(
    settings, Database(create_engine(settings.database_url)), create_providers(settings)
)
