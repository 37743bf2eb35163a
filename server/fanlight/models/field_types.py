"""Validated field types that the models share."""

import re
from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated
from zoneinfo import ZoneInfo

import sqlalchemy
from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field

from fanlight import limits

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
PHONE_SYMBOLS = re.compile(r"[\W_]")
PHONE_DIGITS = re.compile(rf"[0-9]{{{limits.MIN_PHONE_DIGITS},{limits.MAX_PHONE_DIGITS}}}")
EMAIL_PATTERN = re.compile(r"[^@]+@[^@]+\.[^@]+")
UK_TIME_ZONE = ZoneInfo("Europe/London")
MIN_TIMESTAMP = datetime.min.replace(year=limits.MIN_YEAR, tzinfo=UTC)
MAX_TIMESTAMP = datetime.max.replace(year=limits.MAX_YEAR, tzinfo=UTC)


def clean_text(value: object) -> object:
    return UNSTORABLE_CHARACTERS.sub("", value).strip() if isinstance(value, str) else value


def convert_to_uppercase(value: object) -> object:
    return value.upper() if isinstance(value, str) else value


def validate_phone(phone: str) -> str:
    if not PHONE_DIGITS.fullmatch(PHONE_SYMBOLS.sub("", phone)):
        raise ValueError(
            f"phone must be {limits.MIN_PHONE_DIGITS} to {limits.MAX_PHONE_DIGITS} digits"
        )
    return phone


def validate_email(email: str) -> str:
    if not EMAIL_PATTERN.fullmatch(email):
        raise ValueError("email must contain one '@' and a dot in the domain")
    return email


def normalize_timestamp(timestamp: datetime) -> datetime:
    """Convert to UTC and whole milliseconds, the precision of JavaScript's `Date`."""
    if not MIN_TIMESTAMP <= timestamp <= MAX_TIMESTAMP:
        raise ValueError(f"year must be between {limits.MIN_YEAR} and {limits.MAX_YEAR}")
    return timestamp.astimezone(UTC).replace(microsecond=timestamp.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    return normalize_timestamp(datetime.now(UTC))


def create_enum_type(enum_class: type[StrEnum]) -> sqlalchemy.Enum:
    """Return a text column type that stores enum values, since sync reads columns as JSON."""
    return sqlalchemy.Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


Cleaned = BeforeValidator(clean_text)
# This precedes the length check, because uppercase can be longer: "ß" becomes "SS".
Uppercase = BeforeValidator(convert_to_uppercase)
ShortText = Annotated[str, Field(max_length=limits.MAX_SHORT_TEXT_LENGTH), Cleaned]
RequiredText = Annotated[str, Field(min_length=1, max_length=limits.MAX_SHORT_TEXT_LENGTH), Cleaned]
LongText = Annotated[str, Field(max_length=limits.MAX_LONG_TEXT_LENGTH), Cleaned]
Postcode = Annotated[ShortText, Uppercase]
RequiredPostcode = Annotated[RequiredText, Uppercase]
Phone = Annotated[ShortText, AfterValidator(validate_phone)]
Email = Annotated[ShortText, AfterValidator(validate_email)]
Pence = Annotated[int, Field(strict=True, ge=0, le=limits.MAX_PRICE_PENCE)]
BedroomCount = Annotated[int, Field(strict=True, ge=0, le=limits.MAX_BEDROOMS)]
Timestamp = Annotated[AwareDatetime, AfterValidator(normalize_timestamp)]
