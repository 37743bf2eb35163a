"""Reads prices as agents write them: "£450,000", "OIEO 450k", "£1,250 pcm", "£300 pw"."""

import re
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from enum import IntEnum

from fanlight.limits import MAX_PRICE_PENCE
from fanlight.models.import_report import WarningCode
from fanlight.services.imports.errors import UnusableValueError
from fanlight.services.imports.values import normalize_text


class RentPeriod(IntEnum):
    """The value is the number of payments in a year."""

    WEEK = 52
    MONTH = 12
    YEAR = 1


PRICE = re.compile(
    r"""
    (?P<prefix>[a-z][a-z\s.:]*?)??\s*+(?:£|gbp)?\s*+
    (?P<pounds>[0-9]{1,3}(?:[,\s][0-9]{3})+|[0-9]+)(?:\.(?P<fraction>[0-9]+))?
    \s*+(?:(?P<multiplier>k|m|million)\b)?\s*+(?:£|gbp)?
    (?P<suffix>[a-z\s./()+]*)
    """,
    re.VERBOSE,
)
# "250,00" is excluded, because it can be a mistyped "250,000".
DECIMAL_COMMA_AMOUNT = re.compile(r"£?[0-9]{1,3}(?:[.\s]?[0-9]{3})+,[0-9]{2}")
MULTIPLIERS = {None: 1, "k": 1_000, "m": 1_000_000, "million": 1_000_000}
QUALIFIER = re.compile(
    "oieo|oiro|oo|ono|ovno|from|price|(guide|asking|fixed)(price)?(of)?"
    "|offers?(over|above|around|from|invited|inexcessof|in(the)?regionof)?"
)
PERIOD_PATTERNS = {
    RentPeriod.WEEK: re.compile("pw|(per|a|p)?(week|wk)|weekly"),
    RentPeriod.MONTH: re.compile("pc?m|(per|a|p)?(calendar)?(month|mth|mo)|monthly"),
    RentPeriod.YEAR: re.compile("pa|(per|a|p)?(annum|year|yr)|yearly|annually"),
}


@dataclass(frozen=True)
class Price:
    # For a rent, the monthly amount.
    pence: int
    is_rent: bool
    # Whether the text says more than `pence` does: a qualifier, or a rent for another period.
    has_detail: bool


def parse_price(text: str, *, default_period: RentPeriod | None = None) -> Price:
    if DECIMAL_COMMA_AMOUNT.fullmatch(text):
        text = text.replace(".", "").replace(",", ".")
    match = PRICE.fullmatch(text.casefold())
    if match is None:
        raise UnusableValueError(WarningCode.INVALID_PRICE)
    fraction = match["fraction"] or "0"
    # "250.000" is either £250 or £250,000.
    if len(fraction) == 3 and not match["multiplier"]:
        raise UnusableValueError(WarningCode.INVALID_PRICE)

    suffix = normalize_text(match["suffix"])
    stated_period = find_period(suffix)
    qualifiers = [normalize_text(match["prefix"] or ""), "" if stated_period else suffix]
    if any(qualifier and not QUALIFIER.fullmatch(qualifier) for qualifier in qualifiers):
        raise UnusableValueError(WarningCode.INVALID_PRICE)

    period = stated_period or default_period
    pounds = Decimal(f"{normalize_text(match['pounds'])}.{fraction}")
    return Price(
        pence=convert_to_pence(pounds * MULTIPLIERS[match["multiplier"]], period=period),
        is_rent=period is not None,
        has_detail=any(qualifiers) or period in (RentPeriod.WEEK, RentPeriod.YEAR),
    )


def find_period(suffix: str) -> RentPeriod | None:
    for period, pattern in PERIOD_PATTERNS.items():
        if pattern.fullmatch(suffix):
            return period
    return None


def convert_to_pence(pounds: Decimal, *, period: RentPeriod | None) -> int:
    if period:
        pounds = pounds * period / RentPeriod.MONTH
    pence = int((pounds * 100).to_integral_value(ROUND_HALF_UP))
    if pence > MAX_PRICE_PENCE:
        raise UnusableValueError(WarningCode.INVALID_PRICE)
    return pence
