import sys
from typing import Literal

from pydantic import SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

# The length of 32 random bytes in Base64. The development secret is shorter, so it is refused.
MIN_JWT_SECRET_LENGTH = 43
MIN_JWT_SECRET_DISTINCT_CHARACTERS = 12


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


class ProductionSettings(Settings):
    @field_validator("jwt_secret")
    @classmethod
    def validate_secret_strength(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if (
            len(value) < MIN_JWT_SECRET_LENGTH
            or len(set(value)) < MIN_JWT_SECRET_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"must have at least {MIN_JWT_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -base64 32`"
            )
        return secret


def load_production_settings() -> Settings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = [
            f"{'.'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        sys.exit("\n".join(["Invalid configuration:", *lines]))
