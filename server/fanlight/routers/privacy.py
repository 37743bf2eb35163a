from uuid import UUID

from fastapi import APIRouter, Response

from fanlight.models.privacy import ErasureResult
from fanlight.routers.dependencies import CurrentAdmin, DatabaseSession
from fanlight.routers.downloads import build_download_headers, describe_download
from fanlight.services.privacy import erasure
from fanlight.services.privacy.data_file import render_data_file

router = APIRouter(prefix="/people/{person_id}", tags=["privacy"])


@router.get("/export", response_class=Response, responses=describe_download("text/html"))
async def export_person(person_id: UUID, session: DatabaseSession, admin: CurrentAdmin) -> Response:
    return Response(
        await render_data_file(session, agency_id=admin.agency_id, person_id=person_id),
        media_type="text/html",
        headers=build_download_headers(name="personal-data", extension="html"),
    )


@router.post("/erase")
async def erase_person(
    person_id: UUID, session: DatabaseSession, admin: CurrentAdmin
) -> ErasureResult:
    erased_at = await erasure.erase_person(
        session, agency_id=admin.agency_id, author_id=admin.id, person_id=person_id
    )
    await session.commit()
    return ErasureResult(person_id=person_id, erased_at=erased_at)
