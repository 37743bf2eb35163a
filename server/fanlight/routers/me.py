from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from fanlight.models.account import ChangePasswordRequest, DeleteAccountRequest, Identity
from fanlight.models.attempt import AttemptAction
from fanlight.models.auth_session import Device
from fanlight.models.member import PushTokenRequest
from fanlight.routers.attempt_limiter import RequestLimiter
from fanlight.routers.dependencies import (
    AppResources,
    CurrentCaller,
    CurrentMember,
    DatabaseSession,
)
from fanlight.services import account_deletion, devices
from fanlight.services.accounts import build_identity, confirm_password, set_password
from fanlight.services.members import remove_member

router = APIRouter(prefix="/me", tags=["me"])


@router.get("")
async def get_identity(session: DatabaseSession, caller: CurrentCaller) -> Identity:
    return await build_identity(session, account=caller.account)


@router.put("/push-token", status_code=HTTPStatus.NO_CONTENT)
async def set_push_token(
    body: PushTokenRequest, session: DatabaseSession, member: CurrentMember
) -> None:
    # `push_token` is never synced, so it needs no new version.
    member.push_token = body.push_token
    await session.commit()


@router.post("/password", status_code=HTTPStatus.NO_CONTENT)
async def change_password(
    body: ChangePasswordRequest,
    session: DatabaseSession,
    caller: CurrentCaller,
    resources: AppResources,
    limiter: RequestLimiter,
) -> None:
    """Set the password and sign out the account's other devices.

    Error codes: `wrong_password`, `too_many_attempts`.
    """
    async with limiter.count_failure(AttemptAction.CONFIRM_PASSWORD, email=caller.account.email):
        await confirm_password(account=caller.account, password=body.current_password)
        await set_password(
            session,
            account=caller.account,
            password=body.new_password,
            bcrypt_rounds=resources.settings.bcrypt_rounds,
            current_auth_session=caller.auth_session,
        )
    await session.commit()


@router.get("/devices")
async def list_devices(session: DatabaseSession, caller: CurrentCaller) -> list[Device]:
    """List the signed-in devices: the caller's first, then the most recently seen."""
    return await devices.list_devices(session, caller=caller)


@router.delete("/devices/{auth_session_id}", status_code=HTTPStatus.NO_CONTENT)
async def revoke_device(
    auth_session_id: UUID, session: DatabaseSession, caller: CurrentCaller
) -> None:
    """Sign out a listed device, whose token then gives `device_revoked`.

    Error code: `not_found`.
    """
    await devices.revoke_device(
        session, account_id=caller.account.id, auth_session_id=auth_session_id
    )
    await session.commit()


@router.delete("/membership", status_code=HTTPStatus.NO_CONTENT)
async def leave_agency(
    session: DatabaseSession, member: CurrentMember, successor_id: UUID | None = None
) -> None:
    """Leave the agency. Every token of the account then gives `member_removed`.

    Open work goes to `successor_id`, by default the admin who joined first.
    Error codes: `last_admin`, `invalid_successor`.
    """
    await remove_member(
        session,
        agency_id=member.agency_id,
        author_id=member.id,
        member_id=member.id,
        successor_id=successor_id,
    )
    await session.commit()


@router.post("/deletion", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    body: DeleteAccountRequest,
    session: DatabaseSession,
    caller: CurrentCaller,
    limiter: RequestLimiter,
) -> None:
    """Leave the agency and delete the account. Its tokens then give `member_removed`.

    Error codes: `wrong_password`, `last_admin`, `sole_member`, `invalid_successor`,
    `too_many_attempts`.
    """
    async with limiter.count_failure(AttemptAction.CONFIRM_PASSWORD, email=caller.account.email):
        await confirm_password(account=caller.account, password=body.password)
    # A refusal after this commit does not count as a wrong password.
    await session.commit()

    await account_deletion.delete_account(
        session,
        account=caller.account,
        successor_id=body.successor_id,
        may_delete_agency=body.delete_agency,
    )
    await session.commit()
