"""Settings, read from the environment."""

from typing import Annotated

from fastapi import Depends, Request
from pydantic import AnyUrl, Field, HttpUrl, PositiveInt, RedisDsn, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    """The subset of the settings that migrations need."""

    # Not a PostgresDsn, which rejects Unix socket URLs because they have no host.
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class MailSettings(EnvironmentSettings):
    """The subset of the settings that the mail worker needs."""

    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ]
    redis_url: RedisDsn
    mail_from: str | None = None


class Settings(DatabaseSettings, MailSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    vision_model_url: HttpUrl | None = None
    vision_model_name: str | None = None
    analysis_rate_limit_per_minute: PositiveInt = 60
    preload_speech_models: bool = True


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
