"""Books appointments so that no member, person or property has two at once."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.demo.fixtures import PROPERTIES, Fixture, get_latest_booking_day
from dev.demo.history import History, build_record_id
from fanlight.models.appointment import AppointmentStatus, AppointmentType
from fanlight.models.synced import TableName
from fanlight.services.rows import Row

DURATIONS = {
    AppointmentType.VIEWING: timedelta(minutes=30),
    AppointmentType.VALUATION: timedelta(minutes=60),
    AppointmentType.INSPECTION: timedelta(minutes=45),
    AppointmentType.MEETING: timedelta(minutes=30),
    AppointmentType.OTHER: timedelta(minutes=45),
}
OPENING_TIME = "09:00"
SLOT_INTERVAL = timedelta(minutes=30)
SLOT_COUNT = 17
TRAVEL_TIME = timedelta(minutes=15)


class BookingRequest(Fixture):
    type: AppointmentType
    day: int
    address: str
    person: str
    agent: str
    start_time: str | None = None
    booked_day: int | None = None
    notes: str | None = None
    # Applies only if the appointment has already ended.
    final_status: AppointmentStatus = AppointmentStatus.ATTENDED

    @property
    def key(self) -> str:
        return f"{self.type}/{self.address}/{self.person}/{self.day}"

    @property
    def resources(self) -> tuple[str, ...]:
        return self.agent, self.address, self.person


@dataclass(frozen=True)
class Booking:
    request: BookingRequest
    starts_at: datetime

    @property
    def ends_at(self) -> datetime:
        return self.starts_at + DURATIONS[self.request.type]


class Diary:
    def __init__(self, history: History) -> None:
        self._history = history
        self._bookings: defaultdict[tuple[str, int], list[Booking]] = defaultdict(list)

    def count_bookings(self, resource: str, *, day: int) -> int:
        return len(self._bookings[resource, day])

    def list_free_slots(self, request: BookingRequest) -> list[Booking]:
        first_start = self._history.get_time(request.day, request.start_time or OPENING_TIME)
        slot_count = 1 if request.start_time else SLOT_COUNT
        slots = [
            Booking(request, first_start + index * SLOT_INTERVAL) for index in range(slot_count)
        ]
        return [slot for slot in slots if not self._has_overlap(slot)]

    def book_appointment(self, request: BookingRequest) -> Booking:
        history = self._history
        booking = history.random.choice(self.list_free_slots(request))
        for resource in request.resources:
            self._bookings[resource, request.day].append(booking)

        fields = {
            "type": request.type,
            "starts_at": booking.starts_at,
            "ends_at": booking.ends_at,
            "property_id": build_record_id(request.address),
            "person_ids": [build_record_id(request.person)],
            "notes": request.notes,
        }
        booked_day = request.booked_day or get_latest_booking_day(request.day)
        self.write_appointment(request, fields, at=history.choose_time(booked_day))
        if booking.ends_at <= history.now:
            outcome: Row = {"status": request.final_status}
            if request.type is AppointmentType.VALUATION:
                outcome["suggested_price"] = PROPERTIES[request.address].price
            self.write_appointment(request, outcome, at=booking.ends_at)
        return booking

    def write_appointment(self, request: BookingRequest, fields: Row, *, at: datetime) -> None:
        self._history.write_record(
            TableName.APPOINTMENTS, request.key, fields, author=request.agent, at=at
        )

    def _has_overlap(self, slot: Booking) -> bool:
        return any(
            slot.starts_at < booking.ends_at + TRAVEL_TIME
            and booking.starts_at < slot.ends_at + TRAVEL_TIME
            for resource in slot.request.resources
            for booking in self._bookings[resource, slot.request.day]
        )
