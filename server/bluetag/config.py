"""Settings from the environment, and the Flask configuration that they produce."""

from datetime import timedelta
from pathlib import Path
from typing import Annotated, Any

from limits import parse_many
from pydantic import AfterValidator, Field, HttpUrl, NonNegativeInt, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

MAX_REQUEST_BYTES = 64 * 1024 * 1024
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 2}


def validate_rate_limit(value: str) -> str:
    # Flask-Limiter skips a limit that it cannot parse, which would leave the route unlimited.
    parse_many(value)
    return value


def validate_service_url(value: str) -> str:
    try:
        make_url(value)
    except ArgumentError:
        # The original message can quote the password.
        raise ValueError("expected scheme://user:password@host:port/database") from None
    return value


ServiceUrl = Annotated[str, AfterValidator(validate_service_url)]
RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
Secret = Annotated[str, Field(min_length=32, repr=False)]


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: ServiceUrl = Field(pattern=r"^postgres(ql)?(\+psycopg2)?://", repr=False)
    redis_url: ServiceUrl = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "bluetag"
    jwt_secret_key: Secret
    integration_api_key: Secret
    media_directory: Path
    public_url: HttpUrl
    trusted_proxy_count: NonNegativeInt = 0
    code_limit_per_email_and_ip: RateLimit = "5 per hour"
    code_limit_per_email: RateLimit = "20 per hour"
    code_limit_per_ip: RateLimit = "200 per hour"
    mail_server: str = "localhost"
    mail_port: int = 25
    mail_use_tls: bool = False
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: str | None = Field(default=None, repr=False)
    mail_default_sender: str


def load_settings() -> Settings:
    """Read the environment, or exit with one line per missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [
            f"Invalid setting {str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from None


def build_flask_config(settings: Settings) -> dict[str, Any]:
    database_url = make_url(settings.database_url).set(drivername="postgresql+psycopg2")
    return {name.upper(): value for name, value in settings} | {
        "MEDIA_DIRECTORY": settings.media_directory.resolve(),
        "PUBLIC_URL": str(settings.public_url).rstrip("/"),
        "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES,
        "SQLALCHEMY_DATABASE_URI": database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "hide_parameters": True,
            "executemany_mode": "values_plus_batch",
            "connect_args": {
                "connect_timeout": 10,
                "keepalives_idle": 10,
                "keepalives_interval": 5,
                "tcp_user_timeout": 30_000,
            },
        },
        "JWT_ACCESS_TOKEN_EXPIRES": ACCESS_TOKEN_LIFETIME,
        "JWT_REFRESH_TOKEN_EXPIRES": REFRESH_TOKEN_LIFETIME,
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {
            "key_prefix": f"{settings.redis_key_prefix}:limits",
            **REDIS_TIMEOUTS,
        },
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "COMPRESS_ALGORITHM": "gzip",
        "COMPRESS_MIMETYPES": ["application/json"],
    }
