"""Parsers of simple cell values. Each returns a certain result or raises `UnusableValueError`."""

import re
import unicodedata
from collections.abc import Callable

from fanlight.limits import MAX_BEDROOMS
from fanlight.models.import_report import WarningCode
from fanlight.services.imports.errors import UnusableValueError

NON_ALPHANUMERIC = re.compile(r"[\W_]+")
# Google Contacts separates values with ":::".
LIST_SEPARATOR = re.compile(r"[;|\r\n]|:::")
WORD_SEPARATOR = re.compile(rf"{LIST_SEPARATOR.pattern}|[,/&]|\s(?:and|or)\s", re.IGNORECASE)

EMAIL_END = re.compile(r"(@[^\s@,/.]+\.[^\s@,/]+)[\s,/&]+(?:(?:and|or)\s)?")
EMAIL = re.compile(r"(?:[^<@]*<|\w+:\s*)?(?P<address>[^\s@<>,]+@[^\s@<>,]+\.[^\s@<>,.]+)[>.]?")

DISTRICT = r"[A-Z]{1,2}[0-9][A-Z0-9]?"
DISTRICT_LIST = re.compile(rf"{DISTRICT}(?:\s+{DISTRICT})*", re.IGNORECASE)
TRAILING_POSTCODE = re.compile(rf"[\s,]({DISTRICT}\s?[0-9][A-Z]{{2}})$", re.IGNORECASE)

BEDROOM_COUNT = re.compile(r"([0-9]{1,2}|[a-z]+?)(?:\.0+)?[\s-]*(?:bed(?:room)?s?|br|flat)?")
BEDROOM_WORDS = ("studio", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")


def normalize_text(text: str) -> str:
    """Return the letters and digits of `text`, without case or accents."""
    return NON_ALPHANUMERIC.sub("", unicodedata.normalize("NFKD", text).casefold())


def split_list(text: str, separator: re.Pattern[str] = LIST_SEPARATOR) -> list[str]:
    return [item for part in separator.split(text) if (item := part.strip())]


def split_words(text: str) -> list[str]:
    return split_list(text, WORD_SEPARATOR)


def split_terms(text: str, *, is_term: Callable[[str], object]) -> list[str]:
    """Split like `split_words`, but keep an item whole, such as "n/a", if it contains no term."""
    terms = []
    for item in split_list(text):
        words = split_words(item)
        terms += words if any(map(is_term, words)) else [item]
    return terms


def split_emails(text: str) -> list[str]:
    """Split only after a whole address, so that "ann reed@example.com" stays one invalid value."""
    return split_list(EMAIL_END.sub(r"\1;", text))


def parse_email(text: str) -> str:
    match = EMAIL.fullmatch(text)
    if match is None:
        raise UnusableValueError(WarningCode.INVALID_EMAIL)
    return match["address"]


def split_districts(text: str) -> list[str]:
    if DISTRICT_LIST.fullmatch(text):
        return text.split()
    return split_terms(text, is_term=DISTRICT_LIST.fullmatch)


def parse_district(text: str) -> str:
    if not re.fullmatch(DISTRICT, text.upper()):
        raise UnusableValueError(WarningCode.INVALID_DISTRICT)
    return text.upper()


def parse_postcode(text: str) -> str:
    return " ".join(text.upper().split())


def split_trailing_postcode(address: str) -> tuple[str, str | None]:
    match = TRAILING_POSTCODE.search(address)
    if match is None:
        return address, None
    return address[: match.start()].rstrip(", \r\n"), parse_postcode(match[1])


def parse_bedroom_count(text: str) -> int:
    match = BEDROOM_COUNT.fullmatch(text.casefold())
    if match and match[1] in BEDROOM_WORDS:
        return BEDROOM_WORDS.index(match[1])
    if match and match[1].isdigit() and int(match[1]) <= MAX_BEDROOMS:
        return int(match[1])
    raise UnusableValueError(WarningCode.INVALID_BEDROOMS)
