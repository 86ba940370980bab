"""Settings, read from the environment."""

from typing import Annotated

from fastapi import Depends, Request
from pydantic import AnyUrl, Field, HttpUrl, PositiveInt, PostgresDsn, RedisDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    smtp_url: AnyUrl
    redis_url: RedisDsn
    vision_model_url: HttpUrl | None = None
    vision_model_name: str | None = None
    analysis_rate_limit_per_minute: PositiveInt = 60


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
