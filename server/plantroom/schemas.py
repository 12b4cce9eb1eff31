"""The base class and field types shared by all request and response schemas."""

from datetime import UTC, date, datetime
from typing import Annotated, Any

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


# The default of an update field that may be absent but not null. Pydantic does not validate
# defaults, and `model_dump(exclude_unset=True)` leaves the field out.
OMITTED: Any = None
# PostgreSQL cannot store the NUL character.
STORABLE_TEXT_PATTERN = r"^[^\x00]*$"


def constrain_text(*, min_length: int = 0, max_length: int) -> StringConstraints:
    """Return the constraints of trimmed text."""
    return StringConstraints(
        strip_whitespace=True,
        min_length=min_length,
        max_length=max_length,
        pattern=STORABLE_TEXT_PATTERN,
    )


def validate_timestamp(value: datetime) -> datetime:
    if not 2000 <= value.year <= 2100:
        raise ValueError(f"year must be from 2000 to 2100, got {value.year}")
    return value.astimezone(UTC)


Name = Annotated[str, constrain_text(min_length=1, max_length=120)]
ShortText = Annotated[str, constrain_text(max_length=120)]
Note = Annotated[str, constrain_text(min_length=1, max_length=2000)]
LongText = Annotated[str, constrain_text(max_length=2000)]
Timestamp = Annotated[AwareDatetime, AfterValidator(validate_timestamp)]
LocalDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 12, 31))]
