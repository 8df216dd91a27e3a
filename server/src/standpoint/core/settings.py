from typing import Literal

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Process configuration. Each field is read from the environment variable of its name."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    jwt_secret: SecretStr
    media_store_url: str
    redis_url: str | None = None
    cors_origins: list[str] = []

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str

    translation_provider: Literal["libretranslate", "apertium"] | None = None
    libretranslate_url: str | None = None
    libretranslate_api_key: SecretStr | None = None

    weather_url: str | None = None

    client_writes_per_minute: int = 300
    client_uploads_per_hour: int = 300
    client_sign_in_requests_per_hour: int = 60
    client_translations_per_minute: int = 60
