from dev.demo.diary import Booking
from dev.demo.fixtures import PHRASES
from dev.demo.history import History, build_record_id
from fanlight.models.synced import TableName
from fanlight.models.viewing_feedback import InterestLevel


def choose_feedback(history: History, address: str, interest: InterestLevel) -> tuple[str, str]:
    """Return a price opinion and a vendor comment, which repeats only if `address` has them all."""
    all_feedback = PHRASES["feedback"][interest]
    used_comments = history.comments_by_address[address]
    unused_feedback = [
        (price_opinion, comment)
        for price_opinion, comment in all_feedback
        if comment not in used_comments
    ]
    price_opinion, comment = history.random.choice(unused_feedback or all_feedback)
    used_comments.add(comment)
    return price_opinion, comment


def add_feedback(history: History, viewing: Booking, interest: InterestLevel) -> None:
    """Vendors are told on the next day, so yesterday's and today's feedback is still untold."""
    request = viewing.request
    price_opinion, vendor_comment = choose_feedback(history, request.address, interest)
    told_day = request.day + 1
    fields = {
        "appointment_id": build_record_id(request.key),
        "property_id": build_record_id(request.address),
        "person_id": build_record_id(request.person),
        "interest": interest,
        "price_opinion": price_opinion,
        "vendor_comment": vendor_comment,
        "private_note": history.random.choice([None, None, PHRASES["private_notes"][interest]]),
        "vendor_told_at": history.choose_time(told_day) if told_day < 0 else None,
    }
    history.write_record(
        TableName.VIEWING_FEEDBACK,
        f"{request.key}/feedback",
        fields,
        author=request.agent,
        at=viewing.ends_at,
    )
