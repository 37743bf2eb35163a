import unicodedata
from dataclasses import dataclass
from itertools import cycle
from random import Random

from dev.demo.fixtures import ADMIN, DEALS, PHRASES, PROPERTIES, PropertyFixture, load_data
from dev.demo.history import History
from dev.demo.properties import is_available
from fanlight.models.deal import DealStage
from fanlight.models.person import BuyerPosition, MarketingConsent, PersonRole
from fanlight.models.property import PropertyKind
from fanlight.models.synced import TableName
from fanlight.services.rows import Row

PEOPLE = load_data("people")
# A ratio below 1 makes the target property a near miss.
BUDGET_RATIOS = (0.94, 1.04, 1.08, 1.15, 1.25)
BUDGET_STEP_PENCE = {PropertyKind.SALE: 1_000_000, PropertyKind.LET: 5_000}
OWNER_ROLES = {PropertyKind.SALE: PersonRole.VENDOR, PropertyKind.LET: PersonRole.LANDLORD}
POSTCODE_LETTERS = "ABDEFGHJLNPQRSTUWXYZ"
EARLIEST_DAY = -130


@dataclass(frozen=True)
class Applicant:
    """An applicant without a deal."""

    name: str
    agent: str
    kind: PropertyKind
    max_price: int
    registered_day: int


class PersonFactory:
    def __init__(self, history: History) -> None:
        self._history = history
        reserved_phones = {
            phone for fields in PEOPLE["overrides"].values() for phone in fields.get("phones", [])
        }
        phones = {f"07700 900{suffix}" for suffix in range(100, 1000)}
        self._phones = sorted(phones - reserved_phones)
        history.random.shuffle(self._phones)

    def add_person(self, name: str, fields: Row, *, agent: str, day: int) -> None:
        random = self._history.random
        created_at = self._history.choose_time(day)
        first_name, last_name = name.split(maxsplit=1)
        town, district = random.choice(PEOPLE["towns"])
        inward_code = f"{random.randint(1, 9)}{''.join(random.sample(POSTCODE_LETTERS, 2))}"
        consent = random.choice([*MarketingConsent, MarketingConsent.GIVEN, MarketingConsent.GIVEN])
        defaults = {
            "first_name": first_name,
            "last_name": last_name,
            "phones": [self._phones.pop()],
            "emails": [build_email(name)],
            "address": f"{random.randint(1, 68)} {random.choice(PEOPLE['streets'])}, {town}",
            "postcode": f"{district} {inward_code}",
            "marketing_consent": consent,
            "marketing_consent_at": None if consent is MarketingConsent.NOT_ASKED else created_at,
        }
        person = defaults | fields | PEOPLE["overrides"].get(name, {})
        self._history.write_record(TableName.PEOPLE, name, person, author=agent, at=created_at)


def build_email(name: str) -> str:
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    return f"{ascii_name.lower().replace(' ', '.')}@example.com"


def get_buyer_position(name: str) -> BuyerPosition:
    """Return the position of a buyer who has a deal."""
    overrides = PEOPLE["overrides"].get(name, {})
    return BuyerPosition(overrides.get("buyer_position", BuyerPosition.SALE_AGREED))


def build_applicant_fields(
    random: Random, target: PropertyFixture, position: BuyerPosition, *, budget_ratio: float
) -> Row:
    step = BUDGET_STEP_PENCE[target.kind]
    return {
        "roles": [PersonRole.APPLICANT],
        "requirement_kind": target.kind,
        "min_price": round(target.price * 0.7 / step) * step,
        "max_price": round(target.price * budget_ratio / step) * step,
        "min_bedrooms": max(target.bedrooms - random.randint(0, 1), 0) or None,
        "postcode_districts": sorted({target.postcode.split()[0], random.choice(["BA1", "BA2"])}),
        "buyer_position": position if target.kind is PropertyKind.SALE else None,
        "notes": random.choice([None, *PHRASES["applicant_notes"]]),
    }


def add_people(history: History) -> list[Applicant]:
    factory = PersonFactory(history)
    add_owners(factory)
    add_deal_applicants(factory, history.random)
    for name, fields in PEOPLE["professionals"].items():
        factory.add_person(name, fields, agent=ADMIN, day=EARLIEST_DAY)
    return add_other_applicants(factory, history.random)


def add_owners(factory: PersonFactory) -> None:
    for listing in PROPERTIES.values():
        fields: Row = {"roles": [OWNER_ROLES[listing.kind]]}
        if listing.kind is PropertyKind.SALE:
            fields |= listing.resident_fields
        factory.add_person(listing.owner, fields, agent=listing.agent, day=listing.created_day - 1)


def add_deal_applicants(factory: PersonFactory, random: Random) -> None:
    for deal in DEALS:
        listing = PROPERTIES[deal.address]
        fields: Row
        if DealStage.COMPLETED in deal.stage_days:
            is_tenant = listing.kind is PropertyKind.LET
            fields = {
                "roles": [PersonRole.TENANT if is_tenant else PersonRole.OTHER],
                **listing.resident_fields,
            }
        else:
            position = get_buyer_position(deal.applicant)
            fields = build_applicant_fields(random, listing, position, budget_ratio=1.06)
        day = deal.stage_days[DealStage.ENQUIRY] - 3
        factory.add_person(deal.applicant, fields, agent=deal.agent, day=day)


def add_other_applicants(factory: PersonFactory, random: Random) -> list[Applicant]:
    targets = [listing for listing in PROPERTIES.values() if is_available(listing, day=0)]
    applicants = []
    for name, target in zip(PEOPLE["applicants"], cycle(targets)):
        position = random.choice(list(BuyerPosition))
        budget_ratio = random.choice(BUDGET_RATIOS)
        fields = build_applicant_fields(random, target, position, budget_ratio=budget_ratio)
        day = random.randint(-60, -8)
        factory.add_person(name, fields, agent=target.agent, day=day)
        applicants.append(Applicant(name, target.agent, target.kind, fields["max_price"], day))
    return applicants
