"""The base model and field types of every request and response."""

from collections import Counter
from collections.abc import Iterable
from datetime import UTC, datetime
from typing import Annotated

from email_validator import validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    ValidationError,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

IDENTIFIER_PATTERN = r"^[A-Za-z0-9_-]{1,64}$"
IDENTIFIER_RULE = "must be 1 to 64 letters, digits, - or _"
MAX_LABEL_LENGTH = 500
MAX_REPORTED_ERROR_COUNT = 5
MAX_REASON_LENGTH = 1000
MIN_YEAR, MAX_YEAR = 1900, 9000


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class ErrorResponse(ApiModel):
    code: str
    reason: str


def reject_null_character(value: str) -> str:
    if "\0" in value:
        raise ValueError("text contains U+0000, which PostgreSQL cannot store")
    return value


def normalize_email(value: str) -> str:
    """Return the trimmed, lower-case address, or raise ValueError. Makes no DNS query."""
    address = validate_email(value.strip(), check_deliverability=False, allow_smtputf8=False)
    return address.normalized.lower()


def convert_to_utc(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year is {value.year}; the range is {MIN_YEAR} to {MAX_YEAR}")
    return value.astimezone(UTC)


def format_timestamp(value: datetime) -> str:
    """Format a UTC time as JavaScript's toISOString does."""
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def require_unique_values(field_name: str, values: Iterable[str]) -> None:
    for value, count in Counter(values).items():
        if count > 1:
            raise ValueError(f"{field_name} {value} occurs {count} times; it must be unique")


def format_validation_error(error: ValidationError) -> str:
    """Name the first invalid fields and their faults, in text that is safe to store."""
    reason = "; ".join(
        f"{'.'.join(map(str, detail['loc'])) or 'body'}: {detail['msg']}"
        for detail in error.errors()[:MAX_REPORTED_ERROR_COUNT]
    )
    return "".join(filter(str.isprintable, reason[:MAX_REASON_LENGTH]))


# A string with a length constraint also rejects lone surrogates, which psycopg2 cannot encode.
StorableText = AfterValidator(reject_null_character)

Identifier = Annotated[str, StringConstraints(pattern=IDENTIFIER_PATTERN)]
Label = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_LABEL_LENGTH),
    StorableText,
]
OptionalLabel = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_LABEL_LENGTH), StorableText
]
Email = Annotated[
    str,
    StringConstraints(max_length=320),
    AfterValidator(normalize_email),
    WithJsonSchema({"type": "string", "format": "email"}),
]
Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(convert_to_utc),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
