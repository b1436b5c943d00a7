"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal, Self, cast
from urllib.parse import urlsplit

from flask import current_app
from limits import parse_many
from pydantic import AfterValidator, Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 8
REDIS_TIMEOUT_OPTIONS = {"socket_timeout": 0.5, "socket_connect_timeout": 0.5}


def validate_rate_limit(value: str) -> str:
    try:
        parse_many(value)
    except ValueError:
        raise ValueError("must have the form '5 per 15 minutes;20 per day'") from None
    return value


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        # The aliases make errors name the environment variables.
        alias_generator=str.upper,
        populate_by_name=True,
        case_sensitive=True,
        env_ignore_empty=True,
        hide_input_in_errors=True,
        frozen=True,
    )

    database_url: str = Field(pattern=r"^postgresql(\+psycopg)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    database_statement_timeout_seconds: int = Field(default=15, ge=1)

    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = Field(default="doorpath", min_length=1)

    secret_key: SecretStr
    media_directory: Path
    google_client_ids: Annotated[list[str], NoDecode] = []

    mail_server: str = Field(min_length=1)
    mail_port: int = Field(default=587, ge=1, le=65535)
    mail_use_tls: bool = True
    mail_default_sender: str = Field(pattern="@")
    mail_username: str | None = None
    mail_password: SecretStr | None = None

    code_request_limit_per_email: RateLimit = "5 per 15 minutes;20 per day"
    sign_in_limit_per_ip: RateLimit = "600 per 15 minutes"
    invitation_limit_per_organization: RateLimit = "5000 per day"

    trusted_proxy_count: int = Field(default=0, ge=0)
    socketio_async_mode: Literal["threading", "gevent"] = "threading"
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    @field_validator("database_url", "redis_url")
    @classmethod
    def refuse_invalid_port(cls, value: str) -> str:
        try:
            _ = urlsplit(value).port
        except ValueError:
            raise ValueError("must have a numeric port and a percent-encoded password") from None
        return value

    @field_validator("secret_key")
    @classmethod
    def refuse_weak_secret_key(cls, value: SecretStr) -> SecretStr:
        key = value.get_secret_value()
        if len(key) < MIN_SECRET_KEY_LENGTH or len(set(key)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must have at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate it with `openssl rand -hex 32`"
            )
        return value

    @field_validator("media_directory")
    @classmethod
    def resolve_media_directory(cls, value: Path) -> Path:
        return value.resolve()

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, value: object) -> object:
        if isinstance(value, str):
            return value.replace(",", " ").split()
        return value

    @model_validator(mode="after")
    def check_mail_credentials(self) -> Self:
        if self.mail_password is not None and not self.mail_use_tls:
            raise ValueError("MAIL_PASSWORD requires MAIL_USE_TLS=true")
        if (self.mail_username is None) != (self.mail_password is None):
            raise ValueError("MAIL_USERNAME and MAIL_PASSWORD must be set together")
        return self


def get_settings() -> Settings:
    """Return the settings of the current application."""
    return cast(Settings, current_app.extensions["settings"])
