from datetime import datetime
from unittest.mock import patch
from uuid import uuid4

import psycopg
import pytest

from dev.databases import create_temporary_database
from dev.demo.seed import build_history, seed_database
from dev.settings import DevSettings
from fanlight.errors import StorageUnavailableError

# A Sunday on which the clocks change.
NOW = datetime.fromisoformat("2026-03-29T10:52:00+01:00")
MEMBER_IDS = {"priya": uuid4(), "megan": uuid4(), "james": uuid4(), "oliver": uuid4()}

VIOLATION_QUERIES = {
    "overlapping appointments": """
        SELECT a.id FROM appointments a JOIN appointments b ON a.id < b.id
        WHERE (a.assignee_id = b.assignee_id OR a.person_ids && b.person_ids)
          AND (a.starts_at, a.ends_at) OVERLAPS (b.starts_at, b.ends_at)""",
    "appointment status that contradicts its time": f"""
        SELECT id FROM appointments WHERE (status = 'booked') != (ends_at > '{NOW}')""",
    "appointment older than its person or property": """
        SELECT a.id FROM appointments a JOIN properties p ON p.id = a.property_id
        JOIN people ON people.id = ANY(a.person_ids)
        WHERE a.created_at < greatest(p.created_at, people.created_at)""",
    "booked viewing of an unavailable property": """
        SELECT a.id FROM appointments a JOIN properties p ON p.id = a.property_id
        WHERE a.type = 'viewing' AND a.status = 'booked' AND p.status != 'available'""",
    "stage changes out of order": """
        SELECT a.id FROM stage_changes a JOIN stage_changes b USING (deal_id)
        WHERE a.to_stage = b.from_stage AND a.at >= b.at""",
    "deal value that differs from its offer": """
        SELECT o.id FROM offers o JOIN deals d ON d.id = o.deal_id
        WHERE o.status != 'rejected' AND o.amount != d.value""",
    "over ten bookings of a property made on one day": """
        SELECT property_id FROM appointments
        GROUP BY property_id, created_at::date HAVING count(*) > 10""",
    "duplicate feedback comment on a property": """
        SELECT property_id FROM viewing_feedback
        GROUP BY property_id, vendor_comment HAVING count(*) > 1""",
    "duplicate phone number": """
        SELECT phone FROM people, unnest(phones) phone GROUP BY phone HAVING count(*) > 1""",
}


def fetch_rows(settings, query):
    with psycopg.connect(settings.database_url, options="-c timezone=Europe/London") as connection:
        return connection.execute(query).fetchall()


@pytest.fixture(scope="module")
async def demo_settings(tmp_path_factory):
    with create_temporary_database(DevSettings().database_url) as database_url:
        settings = DevSettings(
            database_url=database_url, photo_directory=tmp_path_factory.mktemp("demo")
        )
        await seed_database(settings, now=NOW)
        yield settings


@pytest.mark.parametrize("violation", VIOLATION_QUERIES)
def test_history_is_consistent(demo_settings, violation):
    assert fetch_rows(demo_settings, VIOLATION_QUERIES[violation]) == []


def test_admin_has_a_full_diary_on_a_sunday(demo_settings):
    query = """
        SELECT to_char(starts_at, 'HH24:MI'), type FROM appointments
        JOIN members ON members.id = assignee_id
        WHERE email = 'priya@example.com' AND starts_at::date = '2026-03-29' ORDER BY starts_at"""

    assert fetch_rows(demo_settings, query) == [
        ("09:00", "meeting"),
        ("10:00", "viewing"),
        ("11:15", "valuation"),
        ("12:30", "viewing"),
        ("15:00", "viewing"),
        ("16:30", "viewing"),
    ]


def test_sales_and_lettings_have_a_deal_at_every_stage(demo_settings):
    query = "SELECT kind, count(DISTINCT stage) FROM deals GROUP BY kind ORDER BY kind"

    assert fetch_rows(demo_settings, query) == [("let", 7), ("sale", 7)]


def test_offer_and_property_status_agree_with_the_stage(demo_settings):
    query = """
        SELECT DISTINCT d.stage, o.status, p.status FROM deals d
        JOIN properties p ON p.id = d.property_id
        LEFT JOIN offers o ON o.deal_id = d.id AND o.status != 'rejected'"""

    assert set(fetch_rows(demo_settings, query)) == {
        ("enquiry", None, "available"),
        ("viewing", None, "available"),
        ("offer", "pending", "available"),
        ("accepted", "accepted", "under_offer"),
        ("progressing", "accepted", "under_offer"),
        ("completed", "accepted", "sold_let"),
        ("fallen_through", "withdrawn", "available"),
    }


async def test_second_run_adds_nothing(demo_settings):
    await seed_database(demo_settings, now=NOW)

    assert fetch_rows(demo_settings, "SELECT count(*) FROM people") == [(151,)]


async def test_interrupted_run_leaves_no_records(private_database_url, tmp_path):
    settings = DevSettings(database_url=private_database_url, photo_directory=tmp_path)

    with patch("os.fsync", side_effect=OSError), pytest.raises(StorageUnavailableError):
        await seed_database(settings, now=NOW)

    assert fetch_rows(settings, "SELECT id FROM accounts UNION SELECT id FROM agencies") == []


def test_history_is_deterministic():
    first_history = build_history(now=NOW, member_ids=MEMBER_IDS)
    second_history = build_history(now=NOW, member_ids=MEMBER_IDS)

    assert first_history.list_batches() == second_history.list_batches()
