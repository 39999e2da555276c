"""Settings from environment variables. Each command loads only the class that it needs."""

from pydantic import field_validator
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    database_url: str

    @field_validator("database_url")
    @classmethod
    def check_scheme(cls, database_url: str) -> str:
        if not database_url.startswith(("postgresql://", "postgres://")):
            raise ValueError("expected a URL that starts with postgresql://")
        return database_url


class ApiSettings(DatabaseSettings):
    media_storage_url: str
    cors_origins: list[str] = []
