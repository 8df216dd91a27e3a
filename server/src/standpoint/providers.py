from dataclasses import dataclass

from standpoint.core.mail import Mailer, SmtpMailer
from standpoint.core.settings import Settings
from standpoint.media.store import MediaStore, create_media_store
from standpoint.translation.factory import create_translation_provider
from standpoint.translation.provider import TranslationProvider
from standpoint.weather.factory import create_weather_provider
from standpoint.weather.provider import WeatherProvider


@dataclass(frozen=True)
class Providers:
    """External systems, passed in by an entry point. None means that one is not configured."""

    mailer: Mailer
    media_store: MediaStore
    translation: TranslationProvider | None
    weather: WeatherProvider | None


def create_providers(settings: Settings) -> Providers:
    return Providers(
        mailer=SmtpMailer(settings),
        media_store=create_media_store(settings),
        translation=create_translation_provider(settings),
        weather=create_weather_provider(settings),
    )
