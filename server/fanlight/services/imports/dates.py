import re
from contextlib import suppress
from datetime import UTC, date, datetime, time

from openpyxl.utils.datetime import from_excel

from fanlight.models.field_types import UK_TIME_ZONE, normalize_timestamp
from fanlight.models.import_report import WarningCode
from fanlight.services.imports.errors import UnusableValueError

MONTH_COUNT = 12
NUMERIC_DATE = re.compile(r"([0-9]{1,2})[/.-]([0-9]{1,2})[/.-][0-9]{2}")
SERIAL_DATE = re.compile(r"[34][0-9]{4}")
DATE_SEPARATOR = re.compile(r"(?:(?<=[0-9])(?:st|nd|rd|th))?[\s/.,-]+")
DATE_FORMATS = (
    "%d %m %Y",
    "%d %m %y",
    "%d %b %Y",
    "%d %b %y",
    "%d %B %Y",
    "%b %d %Y",
    "%B %d %Y",
    "%Y %m %d",
)
# A date without a time is midnight UTC, which is the same date in the UK all year.
TIME_FORMAT_ZONES = {"": UTC, " %H:%M": UK_TIME_ZONE, " %H:%M:%S": UK_TIME_ZONE}


def is_month_first(text: str) -> bool:
    match = NUMERIC_DATE.match(text)
    return match is not None and int(match[1]) <= MONTH_COUNT < int(match[2])


def parse_timestamp(text: str, *, has_month_first_dates: bool) -> datetime:
    """Read an ISO or day-first date. One date such as 06/25/2026 makes the order uncertain."""
    if has_month_first_dates and NUMERIC_DATE.match(text):
        raise UnusableValueError(WarningCode.AMBIGUOUS_DATE)
    for parse in (parse_iso_date, parse_iso_timestamp, parse_written_date, parse_serial_date):
        with suppress(ValueError):
            return normalize_timestamp(parse(text))
    raise UnusableValueError(WarningCode.INVALID_DATE)


def parse_iso_date(text: str) -> datetime:
    return datetime.combine(date.fromisoformat(text), time.min, UTC)


def parse_iso_timestamp(text: str) -> datetime:
    timestamp = datetime.fromisoformat(text)
    return timestamp.replace(tzinfo=timestamp.tzinfo or UK_TIME_ZONE)


def parse_serial_date(text: str) -> datetime:
    """Read the day number that a spreadsheet saves for a date whose cell lost its format."""
    if not SERIAL_DATE.fullmatch(text):
        raise ValueError("text is not a serial date")
    return datetime.combine(from_excel(int(text)), time.min, UTC)


def parse_written_date(text: str) -> datetime:
    words = DATE_SEPARATOR.sub(" ", text)
    for time_format, time_zone in TIME_FORMAT_ZONES.items():
        if time_format.count(":") != words.count(":"):
            continue
        for date_format in DATE_FORMATS:
            with suppress(ValueError):
                return datetime.strptime(words, date_format + time_format).replace(tzinfo=time_zone)
    raise ValueError("text matches no date format")
