"""Fills every member's diary for three weeks before and after today."""

from collections.abc import Iterator
from itertools import chain
from random import Random

from dev.demo.diary import BookingRequest, Diary
from dev.demo.feedback import add_feedback
from dev.demo.fixtures import (
    BOOKING_LEAD_DAYS,
    MEMBERS,
    PHRASES,
    PROPERTIES,
    VALUER,
    get_latest_booking_day,
    load_data,
)
from dev.demo.history import History
from dev.demo.people import Applicant
from dev.demo.properties import is_available
from fanlight.models.appointment import AppointmentStatus, AppointmentType
from fanlight.models.property import PropertyKind
from fanlight.models.viewing_feedback import InterestLevel

DAYS = range(-18, 19)
VIEWING_STATUSES = (
    *[AppointmentStatus.ATTENDED] * 14,
    *[AppointmentStatus.CANCELLED] * 2,
    AppointmentStatus.NO_SHOW,
)
INTEREST_LEVELS = (*[InterestLevel.NOT_INTERESTED, InterestLevel.THINKING] * 2, InterestLevel.KEEN)
OWNER_VISIT_TYPES = {
    PropertyKind.SALE: (
        AppointmentType.MEETING,
        AppointmentType.MEETING,
        AppointmentType.INSPECTION,
        AppointmentType.OTHER,
    ),
    PropertyKind.LET: (
        AppointmentType.INSPECTION,
        AppointmentType.INSPECTION,
        AppointmentType.MEETING,
    ),
}
MIN_OWNER_VISIT_GAP_DAYS = 2
BOOKING_SPREAD_DAYS = 12


def add_fixed_appointments(diary: Diary) -> None:
    for fields in load_data("appointments")["appointments"]:
        diary.book_appointment(BookingRequest(**fields))


class RandomScheduler:
    def __init__(self, history: History, diary: Diary, applicants: list[Applicant]) -> None:
        self._history = history
        self._random = history.random
        self._diary = diary
        self._registered_days = {person.name: person.registered_day for person in applicants}
        pairs = [
            (applicant, listing.address)
            for applicant in applicants
            for listing in PROPERTIES.values()
            if listing.kind is applicant.kind and 0.6 <= listing.price / applicant.max_price <= 1.1
        ]
        self._random.shuffle(pairs)
        self._unviewed = {(applicant.name, address): applicant for applicant, address in pairs}

    def fill_diaries(self) -> None:
        # Days near today come first, because each applicant views a property only once.
        for day in sorted(DAYS, key=abs):
            addresses = [
                address
                for address, listing in PROPERTIES.items()
                if is_available(listing, day=day)
                and is_available(listing, day=day - BOOKING_LEAD_DAYS)
            ]
            for member in MEMBERS:
                self._fill_day(member.username, day, addresses)

    def _fill_day(self, agent: str, day: int, addresses: list[str]) -> None:
        min_count = 4 if abs(day) <= 6 else 2
        target_count = min_count if agent == VALUER else min_count + self._random.randint(0, 2)
        viewing_probability = 0.4 if agent == VALUER else 0.75
        for _ in range(target_count - self._diary.count_bookings(agent, day=day)):
            viewings = self._generate_viewings(agent, day, addresses)
            visits = self._generate_owner_visits(agent, day, addresses)
            prefers_viewing = self._random.random() < viewing_probability
            requests = chain(viewings, visits) if prefers_viewing else chain(visits, viewings)
            if request := next(filter(self._diary.list_free_slots, requests), None):
                self._book_request(request)

    def _generate_viewings(
        self, agent: str, day: int, addresses: list[str]
    ) -> Iterator[BookingRequest]:
        for (name, address), applicant in self._unviewed.items():
            if address in addresses and applicant.registered_day < day - BOOKING_LEAD_DAYS:
                yield BookingRequest(
                    type=AppointmentType.VIEWING,
                    day=day,
                    address=address,
                    person=name,
                    agent=agent,
                    notes=self._choose_notes(AppointmentType.VIEWING),
                    final_status=self._random.choice(VIEWING_STATUSES),
                )

    def _generate_owner_visits(
        self, agent: str, day: int, addresses: list[str]
    ) -> Iterator[BookingRequest]:
        nearby_days = range(day - MIN_OWNER_VISIT_GAP_DAYS, day + MIN_OWNER_VISIT_GAP_DAYS + 1)
        for address in self._random.sample(addresses, len(addresses)):
            listing = PROPERTIES[address]
            if any(self._diary.count_bookings(listing.owner, day=other) for other in nearby_days):
                continue
            appointment_type = self._random.choice(OWNER_VISIT_TYPES[listing.kind])
            yield BookingRequest(
                type=appointment_type,
                day=day,
                address=address,
                person=listing.owner,
                agent=agent,
                notes=self._choose_notes(appointment_type),
            )

    def _choose_notes(self, appointment_type: AppointmentType) -> str:
        notes: list[str] = PHRASES["appointment_notes"][appointment_type]
        return self._random.choice(notes)

    def _choose_booked_day(self, request: BookingRequest) -> int:
        latest_day = get_latest_booking_day(request.day)
        earliest_day = latest_day - BOOKING_SPREAD_DAYS
        earlier_days = [
            day
            for day in range(earliest_day, latest_day)
            if day > self._registered_days.get(request.person, earliest_day)
            and is_available(PROPERTIES[request.address], day=day)
        ]
        return Random(request.key).choice(earlier_days or [latest_day])

    def _book_request(self, request: BookingRequest) -> None:
        request.booked_day = self._choose_booked_day(request)
        booking = self._diary.book_appointment(request)
        if request.type is not AppointmentType.VIEWING:
            return
        del self._unviewed[request.person, request.address]
        # Today's attended viewings are left with their feedback due.
        if request.day < 0 and request.final_status is AppointmentStatus.ATTENDED:
            add_feedback(self._history, booking, self._random.choice(INTEREST_LEVELS))
