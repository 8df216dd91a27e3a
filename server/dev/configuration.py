"""Settings and providers of the development entry points."""

import os
from dataclasses import replace
from pathlib import Path

from pydantic import SecretStr
from sqlalchemy import make_url

from dev.databases import DEFAULT_DATABASE_URL
from dev.translation import find_installed_translation_provider
from dev.weather import FakeWeatherProvider
from standpoint.core.settings import Settings
from standpoint.providers import Providers, create_providers

DATA_DIRECTORY = Path(__file__).parents[1] / ".data"
API_PORT = int(os.environ.get("API_PORT", "8000"))
SMTP_PORT = API_PORT + 1000


def create_dev_settings() -> Settings:
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    media_directory = DATA_DIRECTORY / "media" / str(make_url(database_url).database)
    media_directory.mkdir(parents=True, exist_ok=True)
    return Settings(
        database_url=database_url,
        jwt_secret=SecretStr("development-only-secret-do-not-deploy"),
        media_store_url=os.environ.get("MEDIA_STORE_URL") or media_directory.as_uri(),
        cors_origins=["*"],
        smtp_host="127.0.0.1",
        smtp_port=SMTP_PORT,
        smtp_security="none",
        mail_from="Standpoint <mail@standpoint.example>",
    )


def create_dev_providers(settings: Settings) -> Providers:
    providers = create_providers(settings)
    return replace(
        providers,
        translation=providers.translation or find_installed_translation_provider(),
        weather=providers.weather or FakeWeatherProvider(),
    )
