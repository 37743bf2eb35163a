from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response, UploadFile

from fanlight.models.photo import MAX_POSITION, Photo, PhotoRecord, PhotoSize
from fanlight.routers.dependencies import AppResources, CurrentMember, DatabaseSession
from fanlight.services.photo_encoding import encode_photo
from fanlight.services.photos import PhotoUpload, add_photo, read_photo_file

JPEG_MEDIA_TYPE = "image/jpeg"
PHOTO_HEADERS = {"X-Content-Type-Options": "nosniff"}

router = APIRouter(tags=["photos"])


@router.post("/properties/{property_id}/photos", response_model=PhotoRecord)
async def upload_photo(
    property_id: UUID,
    photo_id: Annotated[UUID, Form()],
    device_id: Annotated[UUID, Form()],
    file: UploadFile,
    session: DatabaseSession,
    member: CurrentMember,
    resources: AppResources,
    position: Annotated[int | None, Form(ge=-MAX_POSITION, le=MAX_POSITION)] = None,
) -> Photo:
    # Ending authentication's transaction returns its connection to the pool during encoding.
    await session.commit()
    upload = PhotoUpload(
        photo_id=photo_id,
        property_id=property_id,
        author_id=member.id,
        device_id=device_id,
        files=await encode_photo(await file.read()),
        position=position,
    )
    photo = await add_photo(
        session, resources.gateways.photo_storage, agency_id=member.agency_id, upload=upload
    )
    await session.commit()
    return photo


@router.get(
    "/photos/{photo_id}",
    response_class=Response,
    responses={200: {"content": {JPEG_MEDIA_TYPE: {}}}},
)
async def get_photo(
    photo_id: UUID,
    session: DatabaseSession,
    member: CurrentMember,
    resources: AppResources,
    size: PhotoSize = PhotoSize.FULL,
) -> Response:
    content = await read_photo_file(
        session,
        resources.gateways.photo_storage,
        agency_id=member.agency_id,
        photo_id=photo_id,
        size=size,
    )
    return Response(content, media_type=JPEG_MEDIA_TYPE, headers=PHOTO_HEADERS)
