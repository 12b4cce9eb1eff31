"""Settings, read from the environment."""

from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import AnyUrl, Field, HttpUrl, SecretStr, UrlConstraints, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The settings of commands that only use the database."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    smtp_url: SmtpUrl = Field(repr=False)
    mail_from: str
    upload_directory: Path
    push_relay_url: HttpUrl | None = Field(default=None, repr=False)


class SettingsError(Exception):
    """A setting is missing or invalid. The message is one line and contains no value."""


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
