from fastapi import APIRouter

from fanlight.models.account import Identity
from fanlight.models.agency import CreateAgencyRequest, JoinAgencyRequest
from fanlight.routers.dependencies import CurrentCaller, DatabaseSession
from fanlight.services import agencies
from fanlight.services.accounts import build_identity

router = APIRouter(prefix="/agencies", tags=["agencies"])


@router.post("")
async def create_agency(
    body: CreateAgencyRequest, session: DatabaseSession, caller: CurrentCaller
) -> Identity:
    await agencies.create_agency(session, account=caller.account, name=body.name)
    await session.commit()
    return await build_identity(session, account=caller.account)


@router.post("/join")
async def join_agency(
    body: JoinAgencyRequest, session: DatabaseSession, caller: CurrentCaller
) -> Identity:
    await agencies.join_agency(session, account=caller.account, invite_code=body.invite_code)
    await session.commit()
    return await build_identity(session, account=caller.account)
