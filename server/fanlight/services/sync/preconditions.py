"""Refuses a whole request from a device that must do something else before it syncs."""

from uuid import UUID

from fanlight.errors import AppUpdateRequiredError, DatabaseRestoredError

# `services/api/protocol.ts` holds the version that the current app sends.
MIN_PROTOCOL_VERSION = 1


def check_protocol_version(protocol_version: int) -> None:
    if protocol_version < MIN_PROTOCOL_VERSION:
        raise AppUpdateRequiredError(
            f"protocol_version={protocol_version} is below the minimum of {MIN_PROTOCOL_VERSION}"
        )


def check_database_epoch(database_epoch: UUID, *, current_epoch: UUID) -> None:
    """A change's result would overwrite the device's copy of work that the backup lacks."""
    if database_epoch != current_epoch:
        raise DatabaseRestoredError(f"database_epoch={database_epoch} is not {current_epoch}")
