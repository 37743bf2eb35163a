"""Each property's history, from its valuation to its listing and any price reduction."""

from datetime import datetime
from math import inf

from dev.demo.diary import BookingRequest, Diary
from dev.demo.fixtures import DEALS, PHRASES, PROPERTIES, VALUER, PropertyFixture
from dev.demo.history import History, build_record_id
from fanlight.models.appointment import AppointmentType, ValuationOutcome
from fanlight.models.deal import DealStage
from fanlight.models.property import PropertyStatus
from fanlight.models.synced import TableName
from fanlight.services.rows import Row

COPIED_FIELDS = {"town", "postcode", "kind", "bedrooms", "description", "access_notes", "notes"}


def is_available(listing: PropertyFixture, *, day: int) -> bool:
    """Return whether the property's status is `available` throughout `day`."""
    if listing.listed_day is None or not listing.listed_day < day < (listing.withdrawn_day or inf):
        return False
    return not any(
        deal.stage_days.get(DealStage.ACCEPTED, inf)
        <= day
        <= deal.stage_days.get(DealStage.FALLEN_THROUGH, inf)
        for deal in DEALS
        if deal.address == listing.address
    )


def write_property(
    history: History, listing: PropertyFixture, fields: Row, *, at: datetime
) -> None:
    history.write_record(TableName.PROPERTIES, listing.address, fields, author=listing.agent, at=at)


def add_properties(history: History, diary: Diary) -> None:
    for listing in PROPERTIES.values():
        for day, fields in list_property_edits(listing):
            write_property(history, listing, fields, at=history.choose_time(day))
        if listing.valuation_day is not None:
            add_valuation(history, diary, listing, day=listing.valuation_day)


def list_property_edits(listing: PropertyFixture) -> list[tuple[int, Row]]:
    draft = listing.model_dump(include=COPIED_FIELDS) | {
        "address_line": listing.address,
        "owner_person_id": build_record_id(listing.owner),
    }
    edits = [(listing.created_day, draft)]
    if listing.listed_day is not None:
        price = listing.reduction.from_price if listing.reduction else listing.price
        edits.append((listing.listed_day, {"status": PropertyStatus.AVAILABLE, "price": price}))
    if listing.reduction:
        edits.append((listing.reduction.day, {"price": listing.price}))
    if listing.withdrawn_day is not None:
        edits.append((listing.withdrawn_day, {"status": PropertyStatus.WITHDRAWN}))
    return edits


def add_valuation(history: History, diary: Diary, listing: PropertyFixture, *, day: int) -> None:
    request = BookingRequest(
        type=AppointmentType.VALUATION,
        day=day,
        address=listing.address,
        person=listing.owner,
        agent=VALUER,
        notes=history.random.choice(PHRASES["appointment_notes"][AppointmentType.VALUATION]),
    )
    diary.book_appointment(request)
    if listing.listed_day is not None:
        outcome: Row = {"valuation_outcome": ValuationOutcome.INSTRUCTED}
        diary.write_appointment(request, outcome, at=history.choose_time(listing.listed_day))
    elif listing.lost_reason:
        outcome = {"valuation_outcome": ValuationOutcome.LOST, "lost_reason": listing.lost_reason}
        diary.write_appointment(request, outcome, at=history.choose_time(day + 3))
