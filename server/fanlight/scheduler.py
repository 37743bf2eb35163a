"""The periodic jobs. Every worker runs them, so each must be safe to run concurrently."""

from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from fanlight.database import SessionFactory
from fanlight.gateways import Gateways
from fanlight.services.agency_deletion import purge_deleted_agencies
from fanlight.services.cleanup import delete_expired_rows
from fanlight.services.reminders.dispatch import dispatch_reminders

CLEANUP_INTERVAL_SECONDS = 15 * 60
REMINDER_INTERVAL_SECONDS = 30


def create_scheduler(session_factory: SessionFactory, gateways: Gateways) -> AsyncIOScheduler:
    # By default APScheduler skips a run that a busy event loop delays by more than one second.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(
        delete_expired_rows, "interval", args=[session_factory], seconds=CLEANUP_INTERVAL_SECONDS
    )
    scheduler.add_job(
        purge_deleted_agencies,
        "interval",
        args=[session_factory, gateways.photo_storage],
        seconds=CLEANUP_INTERVAL_SECONDS,
    )
    if gateways.mail:
        scheduler.add_job(
            dispatch_reminders,
            "interval",
            args=[session_factory, gateways.mail],
            seconds=REMINDER_INTERVAL_SECONDS,
        )
    return scheduler
