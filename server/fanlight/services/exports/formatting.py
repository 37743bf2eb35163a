"""Formats stored values for people to read."""

from datetime import datetime
from enum import StrEnum

from fanlight.models.field_types import UK_TIME_ZONE
from fanlight.services.rows import Row

ERASED_PERSON_NAME = "Erased contact"


def format_identifier(identifier: str) -> str:
    return identifier.replace("_", " ").capitalize()


def format_value(value: object) -> str:
    match value:
        case None:
            return ""
        case StrEnum():
            return format_identifier(value)
        case str():
            return value
        case list():
            return "; ".join(map(format_value, value))
        case bool():
            return "Yes" if value else "No"
        case datetime():
            return f"{value.astimezone(UK_TIME_ZONE):%Y-%m-%d %H:%M}"
        case _:
            return str(value)


def format_exact_timestamp(timestamp: datetime) -> str:
    return timestamp.astimezone(UK_TIME_ZONE).isoformat(timespec="milliseconds")


def format_pounds(pence: int, *, thousands_separator: str = "") -> str:
    return f"{pence // 100:{thousands_separator}}.{pence % 100:02}".removesuffix(".00")


def format_member_name(member: Row) -> str:
    return format_value(member["display_name"])


def format_person_name(person: Row) -> str:
    if person["erased_at"]:
        return ERASED_PERSON_NAME
    return f"{person['first_name']} {person['last_name']}".strip()


def format_property_address(record: Row) -> str:
    return ", ".join(filter(None, [record["address_line"], record["town"], record["postcode"]]))


def format_photo_path(photo: Row) -> str:
    """Return the photo's path inside the archive."""
    return f"photos/{photo['property_id']}/{photo['id']}.jpg"
