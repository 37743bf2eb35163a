from http import HTTPStatus

from fastapi import APIRouter

from fanlight.models.account import Identity
from fanlight.models.member import PushTokenRequest
from fanlight.routers.dependencies import CurrentCaller, CurrentMember, DatabaseSession
from fanlight.services.accounts import build_identity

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
