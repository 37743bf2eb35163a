"""The words that agents write for each enum value."""

from collections.abc import Mapping
from enum import StrEnum
from typing import TypeVar

from fanlight.models.import_report import WarningCode
from fanlight.models.person import BuyerPosition, MarketingConsent, PersonRole
from fanlight.models.property import PropertyKind, PropertyStatus
from fanlight.services.imports.errors import UnusableValueError
from fanlight.services.imports.values import normalize_text

Choice = TypeVar("Choice", bound=StrEnum)


def index_synonyms(synonyms: dict[Choice, str]) -> dict[str, Choice]:
    """Index each choice by its own value and by each of its comma-separated synonyms."""
    return {
        normalize_text(word): choice
        for choice, words in synonyms.items()
        for word in [choice.value, *words.split(",")]
    }


def parse_choice(text: str, synonyms: Mapping[str, Choice]) -> Choice:
    choice = synonyms.get(normalize_text(text))
    if choice is None:
        raise UnusableValueError(WarningCode.UNKNOWN_CHOICE)
    return choice


ROLES = index_synonyms(
    {
        PersonRole.APPLICANT: "applicants, buyer, buyers, purchaser, purchasers",
        PersonRole.VENDOR: "vendors, seller, sellers",
        PersonRole.LANDLORD: "landlords, landlady",
        PersonRole.TENANT: "tenants, renter",
        PersonRole.SOLICITOR: "solicitors, conveyancer, conveyancers, lawyer",
        PersonRole.OTHER: "others",
    }
)

KINDS = index_synonyms(
    {
        PropertyKind.SALE: (
            "sales, for sale, residential sales, buy, buying, to buy, purchase, sold, sold stc, "
            "sstc, sale agreed"
        ),
        PropertyKind.LET: (
            "lets, to let, letting, lettings, residential lettings, rent, renting, rental, "
            "to rent, for rent, let agreed, let by"
        ),
    }
)

STATUSES = index_synonyms(
    {
        PropertyStatus.DRAFT: "valuation, market appraisal, pre-market, coming soon",
        PropertyStatus.AVAILABLE: (
            "for sale, to let, to rent, for rent, on the market, on market, live, active"
        ),
        PropertyStatus.UNDER_OFFER: (
            "u/o, sstc, stc, sold stc, sold subject to contract, sale agreed, let agreed, "
            "offer accepted"
        ),
        PropertyStatus.SOLD_LET: "sold, let, let by, sold or let, completed, tenanted",
        PropertyStatus.WITHDRAWN: "off market, off the market, archived",
    }
)

BUYER_POSITIONS = index_synonyms(
    {
        BuyerPosition.CASH_BUYER: "cash",
        BuyerPosition.FIRST_TIME_BUYER: "ftb",
        BuyerPosition.NOTHING_TO_SELL: "nts, chain free, no chain",
        BuyerPosition.SALE_AGREED: "sstc, sold stc, under offer",
        BuyerPosition.ON_THE_MARKET: "on market, otm",
        BuyerPosition.NOT_ON_THE_MARKET: "not on market, not yet on the market",
    }
)

CONSENTS = index_synonyms(
    {
        MarketingConsent.GIVEN: "yes, y, true, 1, opt in, opted in, consented, subscribed",
        MarketingConsent.REFUSED: (
            "no, n, false, 0, opt out, opted out, declined, withdrawn, unsubscribed"
        ),
        MarketingConsent.NOT_ASKED: "unknown, pending",
    }
)

# The absence of an opt-out is not consent.
OPT_OUTS = index_synonyms(
    {
        MarketingConsent.REFUSED: "yes, y, true, 1, x, opt out, opted out, unsubscribed",
        MarketingConsent.NOT_ASKED: "no, n, false, 0",
    }
)
