from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from fanlight.models.synced import TableName
from fanlight.routers.dependencies import AppResources, CurrentAdmin
from fanlight.routers.downloads import build_download_headers, describe_download
from fanlight.services.exports.archive import stream_archive
from fanlight.services.exports.tables import stream_csv

router = APIRouter(prefix="/exports", tags=["exports"], default_response_class=StreamingResponse)


@router.get("/archive.zip", responses=describe_download("application/zip"))
async def export_archive(resources: AppResources, admin: CurrentAdmin) -> StreamingResponse:
    photo_storage = resources.gateways.photo_storage
    return StreamingResponse(
        stream_archive(resources.session_factory, photo_storage, agency_id=admin.agency_id),
        media_type="application/zip",
        headers=build_download_headers(name="archive", extension="zip"),
    )


@router.get("/{table}.csv", responses=describe_download("text/csv"))
async def export_table(
    table: TableName, resources: AppResources, admin: CurrentAdmin
) -> StreamingResponse:
    return StreamingResponse(
        stream_csv(resources.session_factory, agency_id=admin.agency_id, table_name=table),
        media_type="text/csv",
        headers=build_download_headers(name=table, extension="csv"),
    )
