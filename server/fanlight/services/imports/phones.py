"""Splits a cell into phone numbers, and repairs those that a spreadsheet read as numbers."""

import re

from fanlight.limits import MAX_PHONE_DIGITS, MIN_PHONE_DIGITS
from fanlight.models.field_types import validate_phone
from fanlight.models.import_report import WarningCode
from fanlight.services.imports.errors import UnusableValueError
from fanlight.services.imports.values import split_list, split_words

NON_DIGIT = re.compile(r"[^0-9]")
UK_PREFIX = re.compile(r"^(?:(?:00)?44(?=[0-9]{9}))?0*")
UK_NUMBER = re.compile(r"(?:\+44|0)(?:\s?[0-9]){10}")
UK_NUMBER_LIST = re.compile(rf"{UK_NUMBER.pattern}(?:\s+{UK_NUMBER.pattern})+")
LABELLED_NUMBER = re.compile(
    r"(?:[^0-9+]*[\s:.])?(?P<number>\(?[+0](?:[\s().-]*[0-9]){9,15}+)(?:[\s,/(-]+[a-z].*|x[0-9]+)?",
    re.IGNORECASE,
)

SCIENTIFIC_NUMBER = re.compile(r"([0-9])(?:[.,]([0-9]+))?E\+?([0-9]{1,2})", re.IGNORECASE)
FORMATTED_NUMBER = re.compile(r"([0-9]{7,}|[1-9][0-9]{0,2}(?:,[0-9]{3}){2,})(?:\.00?)?")
UK_NUMBER_WITHOUT_ZERO = re.compile(r"[12378][0-9]{9}")
UK_NUMBER_WITHOUT_PLUS = re.compile(r"44[12378][0-9]{9}")


def extract_digits(text: str) -> str:
    return NON_DIGIT.sub("", text)


def normalize_phone(phone: str) -> str:
    """Return a key that is equal for the national and international forms of a number."""
    return UK_PREFIX.sub("", extract_digits(phone))


def split_phones(text: str) -> list[str]:
    return [phone for item in split_list(text) for phone in split_adjacent_phones(item)]


def split_adjacent_phones(text: str) -> list[str]:
    """Split at spaces, commas and slashes, unless they are the punctuation of one number."""
    digit_count = len(extract_digits(text))
    if digit_count < 2 * MIN_PHONE_DIGITS:
        return [text]
    if UK_NUMBER_LIST.fullmatch(text):
        return UK_NUMBER.findall(text)
    parts = split_words(text)
    are_whole_numbers = all(len(extract_digits(part)) >= MIN_PHONE_DIGITS for part in parts)
    return parts if are_whole_numbers or digit_count > MAX_PHONE_DIGITS else [text]


def remove_phone_label(text: str) -> str:
    """Return the number in "Mob: 07700 900123" or "07700 900123 (evenings)", or else `text`."""
    match = LABELLED_NUMBER.fullmatch(text)
    return match["number"] if match else text


def parse_phone(text: str) -> str:
    try:
        return validate_phone(repair_phone(remove_phone_label(text).removeprefix("'")))
    except ValueError:
        raise UnusableValueError(WarningCode.INVALID_PHONE) from None


def repair_phone(text: str) -> str:
    if match := SCIENTIFIC_NUMBER.fullmatch(text):
        text = match[1] + (match[2] or "")
        if len(text) != int(match[3]) + 1:
            raise UnusableValueError(WarningCode.ROUNDED_PHONE)
    elif match := FORMATTED_NUMBER.fullmatch(text):
        text = extract_digits(match[1])

    if UK_NUMBER_WITHOUT_ZERO.fullmatch(text):
        return f"0{text}"
    if UK_NUMBER_WITHOUT_PLUS.fullmatch(text):
        return f"+{text}"
    return text
