"""Domain errors. The app maps `code` to the user's words; `detail` is technical."""

from collections.abc import Iterable, Mapping
from http import HTTPStatus
from typing import Any


class DomainError(Exception):
    status_code: HTTPStatus
    code: str

    def __init__(self, detail: str) -> None:
        super().__init__(detail)
        self.detail = detail


class InvalidTokenError(DomainError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "invalid_token"


class DeviceRevokedError(DomainError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "device_revoked"


class ServerRestoredError(DomainError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "server_restored"


class InvalidCredentialsError(DomainError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "invalid_credentials"


class MemberRemovedError(DomainError):
    status_code = HTTPStatus.FORBIDDEN
    code = "member_removed"


class AgencyRequiredError(DomainError):
    status_code = HTTPStatus.FORBIDDEN
    code = "agency_required"


class AdminRequiredError(DomainError):
    status_code = HTTPStatus.FORBIDDEN
    code = "admin_required"


class PermissionDeniedError(DomainError):
    status_code = HTTPStatus.FORBIDDEN
    code = "permission_denied"


class NotFoundError(DomainError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"


class InvalidInviteCodeError(DomainError):
    status_code = HTTPStatus.NOT_FOUND
    code = "invalid_invite_code"


class EmailTakenError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "email_taken"


class AlreadyMemberError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "already_member"


class LastAdminError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "last_admin"


class WrongPasswordError(DomainError):
    status_code = HTTPStatus.FORBIDDEN
    code = "wrong_password"


class InvalidResetCodeError(DomainError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_reset_code"


class InvalidSuccessorError(DomainError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_successor"


class InvalidRecipientError(DomainError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_recipient"


class InviteeIsMemberError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "invitee_is_member"


class SoleMemberError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "sole_member"


class MailNotConfiguredError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "mail_not_configured"


class TooManyAttemptsError(DomainError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "too_many_attempts"


class ConflictError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "conflict"


class DuplicateRecordError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "duplicate_record"


class GroupFailedError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "group_failed"


class InvalidTransitionError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "invalid_transition"


class PhotoLimitError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "photo_limit"


class PersonErasedError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "person_erased"


class DatabaseRestoredError(DomainError):
    status_code = HTTPStatus.PRECONDITION_FAILED
    code = "database_restored"


class AppUpdateRequiredError(DomainError):
    status_code = HTTPStatus.UPGRADE_REQUIRED
    code = "app_update_required"


class InvalidInputError(DomainError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"


class InvalidReferenceError(DomainError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_reference"


class OpenDealError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "open_deal"


class InvalidImageError(DomainError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_image"


class PhotoTooLargeError(DomainError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "photo_too_large"


class ServiceUnavailableError(DomainError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"


class StorageUnavailableError(DomainError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "storage_unavailable"


class MigrationRequiredError(DomainError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "migration_required"


def describe_validation_errors(errors: Iterable[Mapping[str, Any]]) -> str:
    """Name each invalid field and its rule, without the input, which can be personal data."""
    return "; ".join(f"{'.'.join(map(str, error['loc']))}: {error['msg']}" for error in errors)
