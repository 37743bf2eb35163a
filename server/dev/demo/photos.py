import asyncio
from io import BytesIO
from pathlib import Path
from uuid import UUID

from PIL import Image
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.fixtures import PROPERTIES
from dev.demo.history import DEVICE_ID, build_record_id
from fanlight.gateways.photo_storage import PhotoStorage
from fanlight.services.photo_encoding import EncodedPhoto, encode_photo
from fanlight.services.photos import PhotoUpload, add_photo

IMAGE_DIRECTORY = Path(__file__).parent / "houses"
# The entrance and the upper floor, so that every photo in a gallery shows the same building.
CROP_BOXES = ((330, 330, 1050, 870), (150, 30, 950, 630))


def crop_image(content: bytes, box: tuple[int, int, int, int]) -> bytes:
    output = BytesIO()
    with Image.open(BytesIO(content)) as image:
        image.crop(box).save(output, "JPEG", quality=95)
    return output.getvalue()


async def encode_gallery(image_name: str) -> list[EncodedPhoto]:
    cover = (IMAGE_DIRECTORY / f"{image_name}.jpg").read_bytes()
    contents = [cover, *(crop_image(cover, box) for box in CROP_BOXES)]
    return await asyncio.gather(*map(encode_photo, contents))


async def add_photos(
    session: AsyncSession, storage: PhotoStorage, *, agency_id: UUID, member_ids: dict[str, UUID]
) -> None:
    image_names = {listing.image for listing in PROPERTIES.values() if listing.image}
    galleries = {name: await encode_gallery(name) for name in image_names}
    for listing in PROPERTIES.values():
        for index, files in enumerate(galleries[listing.image] if listing.image else []):
            upload = PhotoUpload(
                photo_id=build_record_id(f"{listing.address}/photo/{index}"),
                property_id=build_record_id(listing.address),
                author_id=member_ids[listing.agent],
                device_id=DEVICE_ID,
                files=files,
            )
            await add_photo(session, storage, agency_id=agency_id, upload=upload)
