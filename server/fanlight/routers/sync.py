from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query, Response

from fanlight.limits import DEFAULT_PAGE_ROWS, MAX_PAGE_ROWS
from fanlight.models.field_types import Timestamp
from fanlight.models.sync import ChangesRequest, ChangesResponse, ChangeStatus, SyncPage
from fanlight.routers.dependencies import CurrentCaller, CurrentMember, DatabaseSession
from fanlight.services.rows import encode_json
from fanlight.services.sync.preconditions import (
    MIN_PROTOCOL_VERSION,
    check_database_epoch,
    check_protocol_version,
)
from fanlight.services.sync.pull import read_page_json
from fanlight.services.sync.push import process_changes

router = APIRouter(tags=["sync"])

ProtocolVersion = Annotated[int, Header(alias="Fanlight-Protocol-Version")]
DatabaseEpoch = Annotated[UUID | None, Header(alias="Fanlight-Database-Epoch")]


@router.get("/sync", response_model=SyncPage)
async def get_sync_page(
    session: DatabaseSession,
    member: CurrentMember,
    since: Timestamp | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_ROWS)] = DEFAULT_PAGE_ROWS,
    protocol_version: ProtocolVersion = MIN_PROTOCOL_VERSION,
) -> Response:
    check_protocol_version(protocol_version)
    page_json = await read_page_json(session, agency_id=member.agency_id, since=since, limit=limit)
    # Closing the session would roll back, which makes psycopg discard its prepared statements.
    await session.commit()
    return Response(page_json, media_type="application/json")


@router.post(
    "/changes", response_model=ChangesResponse, responses={409: {"model": ChangesResponse}}
)
async def post_changes(
    body: ChangesRequest,
    session: DatabaseSession,
    caller: CurrentCaller,
    member: CurrentMember,
    protocol_version: ProtocolVersion = MIN_PROTOCOL_VERSION,
    database_epoch: DatabaseEpoch = None,
) -> Response:
    check_protocol_version(protocol_version)
    if database_epoch:
        check_database_epoch(database_epoch, current_epoch=caller.database_epoch)
    results = await process_changes(
        session,
        agency_id=member.agency_id,
        author_id=member.id,
        device_id=body.device_id,
        changes=body.changes,
    )
    await session.commit()

    has_conflict = any(result["status"] is ChangeStatus.CONFLICT for result in results)
    return Response(
        encode_json({"results": results}),
        status_code=HTTPStatus.CONFLICT if has_conflict else HTTPStatus.OK,
        media_type="application/json",
    )
