"""Each deal's stage history, with the viewing, offers and property status that it implies."""

from datetime import datetime

from dev.demo.diary import BookingRequest, Diary
from dev.demo.feedback import add_feedback
from dev.demo.fixtures import DEALS, PHRASES, PROPERTIES, DealFixture, OfferFixture
from dev.demo.history import History, build_record_id
from dev.demo.people import get_buyer_position
from dev.demo.properties import write_property
from fanlight.models.activity import ActivityType, CallOutcome
from fanlight.models.appointment import AppointmentType
from fanlight.models.deal import DealStage
from fanlight.models.offer import OfferStatus
from fanlight.models.property import PropertyKind, PropertyStatus
from fanlight.models.synced import TableName
from fanlight.models.viewing_feedback import InterestLevel
from fanlight.services.rows import Row

PROPERTY_STATUSES = {
    DealStage.ACCEPTED: PropertyStatus.UNDER_OFFER,
    DealStage.COMPLETED: PropertyStatus.SOLD_LET,
    DealStage.FALLEN_THROUGH: PropertyStatus.AVAILABLE,
}
OFFER_STATUSES = {
    DealStage.ACCEPTED: OfferStatus.ACCEPTED,
    DealStage.FALLEN_THROUGH: OfferStatus.WITHDRAWN,
}


def add_deals(history: History, diary: Diary) -> None:
    for deal in DEALS:
        for stage, day in deal.stage_days.items():
            if stage is DealStage.VIEWING:
                entered_at = add_viewing(history, diary, deal, day=day)
            elif stage is DealStage.OFFER:
                entered_at = min(add_offer(history, deal, offer) for offer in deal.offers)
            else:
                entered_at = history.choose_time(day)
            enter_stage(history, deal, stage, at=entered_at)
            add_stage_call(history, deal, stage, at=entered_at)


def write_deal(history: History, deal: DealFixture, fields: Row, *, at: datetime) -> None:
    history.write_record(TableName.DEALS, deal.key, fields, author=deal.agent, at=at)


def write_offer(
    history: History, deal: DealFixture, offer: OfferFixture, fields: Row, *, at: datetime
) -> None:
    key = f"{deal.key}/offer/{offer.day}"
    history.write_record(TableName.OFFERS, key, fields, author=deal.agent, at=at)


def enter_stage(history: History, deal: DealFixture, stage: DealStage, *, at: datetime) -> None:
    listing = PROPERTIES[deal.address]
    fields: Row = {"stage": stage}
    if stage is DealStage.ENQUIRY:
        fields["property_id"] = build_record_id(deal.address)
        fields["applicant_id"] = build_record_id(deal.applicant)
        fields["value"] = listing.price
    if stage is DealStage.FALLEN_THROUGH:
        fields["fall_through_reason"] = deal.fall_through_reason
    write_deal(history, deal, fields, at=at)

    if stage in PROPERTY_STATUSES:
        write_property(history, listing, {"status": PROPERTY_STATUSES[stage]}, at=at)
    if stage in OFFER_STATUSES:
        write_offer(history, deal, deal.offers[-1], {"status": OFFER_STATUSES[stage]}, at=at)


def add_viewing(history: History, diary: Diary, deal: DealFixture, *, day: int) -> datetime:
    """Add an attended viewing with feedback, and return its end time."""
    request = BookingRequest(
        type=AppointmentType.VIEWING,
        day=day,
        address=deal.address,
        person=deal.applicant,
        agent=deal.agent,
    )
    viewing = diary.book_appointment(request)
    add_feedback(history, viewing, InterestLevel.WILL_OFFER if deal.offers else InterestLevel.KEEN)
    return viewing.ends_at


def add_offer(history: History, deal: DealFixture, offer: OfferFixture) -> datetime:
    """Add `offer`, rejected unless it is the deal's last, and return its creation time."""
    created_at = history.choose_time(offer.day)
    is_sale = PROPERTIES[deal.address].kind is PropertyKind.SALE
    fields = {
        "deal_id": build_record_id(deal.key),
        "amount": offer.amount,
        "conditions": offer.conditions,
        "buyer_position": get_buyer_position(deal.applicant) if is_sale else None,
    }
    write_offer(history, deal, offer, fields, at=created_at)
    write_deal(history, deal, {"value": offer.amount}, at=created_at)

    if offer.is_confirmed:
        confirmed_at = history.get_time(offer.day, "16:40")
        confirmation = {"applicant_confirmed_at": confirmed_at, "owner_confirmed_at": confirmed_at}
        write_offer(history, deal, offer, confirmation, at=confirmed_at)
    if offer is not deal.offers[-1]:
        rejected_at = history.get_time(offer.day, "17:25")
        write_offer(history, deal, offer, {"status": OfferStatus.REJECTED}, at=rejected_at)
    return created_at


def add_stage_call(history: History, deal: DealFixture, stage: DealStage, *, at: datetime) -> None:
    bodies = PHRASES["stage_calls"][PROPERTIES[deal.address].kind]
    if stage not in bodies:
        return
    fields = {
        "type": ActivityType.CALL,
        "call_outcome": CallOutcome.SPOKE,
        "person_id": build_record_id(deal.applicant),
        "deal_id": build_record_id(deal.key),
        "body": bodies[stage].format(address=deal.address),
    }
    key = f"{deal.key}/call/{stage}"
    history.write_record(TableName.ACTIVITIES, key, fields, author=deal.agent, at=at)
