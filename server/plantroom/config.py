"""Settings, read from the environment."""

from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import (
    AnyUrl,
    Field,
    HttpUrl,
    SecretStr,
    UrlConstraints,
    ValidationError,
    field_validator,
)
from pydantic_core import PydanticCustomError
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]
MqttUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["mqtt", "mqtts"], host_required=True)]

MIN_JWT_SECRET_LENGTH = 32


class DatabaseSettings(BaseSettings):
    """The settings of commands that only use the database."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class ServiceSettings(DatabaseSettings):
    """The settings that the server and the MQTT bridge share."""

    metrics_host: str = "127.0.0.1"
    metrics_port: int | None = Field(default=None, ge=1, le=65535)


class BridgeSettings(ServiceSettings):
    mqtt_url: MqttUrl = Field(repr=False)


class Settings(ServiceSettings):
    jwt_secret: SecretStr
    smtp_url: SmtpUrl = Field(repr=False)
    mail_from: str
    upload_directory: Path
    push_relay_url: HttpUrl | None = Field(default=None, repr=False)

    @field_validator("jwt_secret")
    @classmethod
    def validate_secret_length(cls, secret: SecretStr) -> SecretStr:
        if len(secret) < MIN_JWT_SECRET_LENGTH:
            raise PydanticCustomError(
                "too_short",
                "it must have at least {min_length} characters; try `openssl rand -hex 32`",
                {"min_length": MIN_JWT_SECRET_LENGTH},
            )
        return secret


class SettingsError(Exception):
    """A setting is missing or unusable. The message is one line and contains no value."""


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{str(detail['loc'][0]).upper()} "
            + ("is not set" if detail["type"] == "missing" else f"is invalid ({detail['msg']})")
            for detail in error.errors()
        ]
        raise SettingsError("; ".join(problems)) from None
