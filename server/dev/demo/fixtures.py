"""Loads and validates the files in data/. They give money in pounds; the models hold pence."""

import tomllib
from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, BaseModel

from fanlight.models.deal import DealStage
from fanlight.models.member import MemberRole
from fanlight.models.property import PropertyKind
from fanlight.services.rows import Row

DATA_DIRECTORY = Path(__file__).parent / "data"
AGENCY_NAME = "Shah & Cole"
PASSWORD = "fanlight-demo"
ADMIN = "priya"
VALUER = "oliver"
BOOKING_LEAD_DAYS = 1

Money = Annotated[int, AfterValidator(lambda pounds: pounds * 100)]


def load_data(name: str) -> Row:
    return tomllib.loads((DATA_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


def get_latest_booking_day(day: int) -> int:
    return min(day, 0) - BOOKING_LEAD_DAYS


class Fixture(BaseModel, extra="forbid"):
    pass


class MemberFixture(Fixture):
    name: str
    role: MemberRole
    phone: str

    @property
    def username(self) -> str:
        return self.name.split()[0].lower()

    @property
    def email(self) -> str:
        return f"{self.username}@example.com"


class PriceReduction(Fixture):
    day: int
    from_price: Money


class PropertyFixture(Fixture):
    address: str
    town: str = "Bath"
    postcode: str
    kind: PropertyKind = PropertyKind.SALE
    price: Money = 0
    bedrooms: int
    owner: str
    agent: str
    image: str | None = None
    description: str | None = None
    access_notes: str | None = None
    notes: str | None = None
    valuation_day: int | None = None
    lost_reason: str | None = None
    listed_day: int | None = None
    reduction: PriceReduction | None = None
    withdrawn_day: int | None = None

    @property
    def created_day(self) -> int:
        """The day before the valuation was booked."""
        return get_latest_booking_day(self.valuation_day or 0) - 1

    @property
    def resident_fields(self) -> Row:
        """The address fields of a person who lives at the property."""
        return {"address": f"{self.address}, {self.town}", "postcode": self.postcode}


class OfferFixture(Fixture):
    day: int
    amount: Money
    conditions: str | None = None
    is_confirmed: bool = True


class DealFixture(Fixture):
    address: str
    applicant: str
    agent: str
    stage_days: dict[DealStage, int]
    offers: list[OfferFixture] = []
    fall_through_reason: str | None = None

    @property
    def key(self) -> str:
        return f"{self.address}/{self.applicant}"


MEMBERS = [
    MemberFixture(name="Priya Shah", role=MemberRole.ADMIN, phone="07700 900001"),
    MemberFixture(name="Megan Cole", role=MemberRole.NEGOTIATOR, phone="07700 900002"),
    MemberFixture(name="James Whitlock", role=MemberRole.NEGOTIATOR, phone="07700 900003"),
    MemberFixture(name="Oliver Grant", role=MemberRole.VALUER, phone="07700 900004"),
]
PROPERTIES = {
    address: PropertyFixture(address=address, **fields)
    for address, fields in (load_data("sales") | load_data("lets") | load_data("drafts")).items()
}
DEALS = [DealFixture(**fields) for fields in load_data("deals")["deals"]]
PHRASES = load_data("phrases")
