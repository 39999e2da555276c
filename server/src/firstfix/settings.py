"""Settings from environment variables. Each command loads only the class that it needs."""

from typing import Literal

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict

from firstfix.addresses import ServerAddress


class DatabaseSettings(BaseSettings):
    # A URL can contain a password.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class ServerSettings(DatabaseSettings):
    log_level: Literal["info", "warning", "error"] = "info"


class ApiSettings(ServerSettings):
    media_storage_url: str = Field(pattern=r"^(file:///|s3://)")
    cors_origins: list[str] = []
    gateway_public_address: ServerAddress | None = None
