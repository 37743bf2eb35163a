"""Notes and logged calls."""

from dev.demo.fixtures import PHRASES, PROPERTIES, Fixture, load_data
from dev.demo.history import History, build_record_id
from dev.demo.people import Applicant
from dev.demo.properties import is_available
from fanlight.models.activity import ActivityType, CallOutcome
from fanlight.models.synced import TableName
from fanlight.models.task import LinkType


class NoteFixture(Fixture):
    day: int
    agent: str
    link: tuple[LinkType, str]
    body: str


def add_activities(history: History, applicants: list[Applicant]) -> None:
    for fields in load_data("notes")["notes"]:
        add_note(history, NoteFixture(**fields))
    for applicant in applicants:
        day = history.random.randint(applicant.registered_day + 1, -1)
        outcome, body = history.random.choice(PHRASES["applicant_calls"])
        add_call(
            history, applicant.name, CallOutcome(outcome), body, agent=applicant.agent, day=day
        )
    for listing in PROPERTIES.values():
        last_day = history.random.randint(-5, -1)
        for index, body in enumerate(history.random.sample(PHRASES["owner_calls"], 3)):
            day = last_day - 6 * index
            if is_available(listing, day=day):
                add_call(
                    history, listing.owner, CallOutcome.SPOKE, body, agent=listing.agent, day=day
                )


def add_note(history: History, note: NoteFixture) -> None:
    link_type, link_key = note.link
    fields = {
        "type": ActivityType.NOTE,
        f"{link_type}_id": build_record_id(link_key),
        "body": note.body,
    }
    key = f"{link_key}/note/{note.day}"
    created_at = history.get_time(note.day, "17:48")
    history.write_record(TableName.ACTIVITIES, key, fields, author=note.agent, at=created_at)


def add_call(
    history: History, person: str, outcome: CallOutcome, body: str, *, agent: str, day: int
) -> None:
    fields = {
        "type": ActivityType.CALL,
        "person_id": build_record_id(person),
        "call_outcome": outcome,
        "body": body or None,
    }
    key = f"{person}/call/{day}"
    history.write_record(
        TableName.ACTIVITIES, key, fields, author=agent, at=history.choose_time(day)
    )
