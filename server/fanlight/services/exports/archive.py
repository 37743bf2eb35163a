"""Streams a ZIP archive of every table and photo, one chunk or photo in memory at a time."""

import asyncio
from collections.abc import AsyncIterator
from io import BytesIO, UnsupportedOperation
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from fanlight.database import SessionFactory
from fanlight.gateways.photo_storage import PhotoStorage
from fanlight.models.field_types import UK_TIME_ZONE, get_current_time
from fanlight.models.synced import TableName
from fanlight.services.exports.formatting import format_photo_path
from fanlight.services.exports.tables import stream_csv, stream_rows

MISSING_PHOTOS_FILE_NAME = "missing-photos.txt"


class StreamBuffer(BytesIO):
    """Reports no position, so that `zipfile` writes sequentially and never seeks back."""

    def tell(self) -> int:
        raise UnsupportedOperation("the buffer has no position")

    def drain_bytes(self) -> bytes:
        content = self.getvalue()
        self.seek(0)
        self.truncate()
        return content


def build_entry(path: str) -> ZipInfo:
    entry = ZipInfo(path, get_current_time().astimezone(UK_TIME_ZONE).timetuple()[:6])
    # JPEG does not shrink, but sequential readers cannot find the end of a streamed stored entry.
    entry.compress_type = ZIP_DEFLATED
    return entry


async def stream_archive(
    session_factory: SessionFactory, photo_storage: PhotoStorage, *, agency_id: UUID
) -> AsyncIterator[bytes]:
    buffer = StreamBuffer()
    with ZipFile(buffer, "w") as archive:
        for table_name in TableName:
            chunks = stream_csv(session_factory, agency_id=agency_id, table_name=table_name)
            with archive.open(build_entry(f"{table_name}.csv"), "w") as file:
                async for chunk in chunks:
                    await asyncio.to_thread(file.write, chunk)
                    yield buffer.drain_bytes()

        missing_paths = []
        async for path, content in stream_photos(session_factory, photo_storage, agency_id):
            if content is None:
                missing_paths.append(path)
            else:
                await asyncio.to_thread(archive.writestr, build_entry(path), content)
                yield buffer.drain_bytes()
        if missing_paths:
            archive.writestr(build_entry(MISSING_PHOTOS_FILE_NAME), "\n".join(missing_paths))
    yield buffer.drain_bytes()


async def stream_photos(
    session_factory: SessionFactory, photo_storage: PhotoStorage, agency_id: UUID
) -> AsyncIterator[tuple[str, bytes | None]]:
    """Yield each photo's archive path and content, which is None if its file is missing."""
    chunks = stream_rows(session_factory, agency_id=agency_id, table_name=TableName.PHOTOS)
    async for photos in chunks:
        for photo in photos:
            try:
                content = await photo_storage.read_file(photo["path"])
            except FileNotFoundError:
                content = None
            yield format_photo_path(photo), content
