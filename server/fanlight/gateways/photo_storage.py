import asyncio
import os
from contextlib import suppress
from pathlib import Path
from typing import Protocol
from uuid import uuid4

import aiofiles
import aiofiles.os

from fanlight.errors import StorageUnavailableError


class PhotoStorage(Protocol):
    async def write_file(self, path: str, content: bytes) -> None:
        """Store all of `content` durably, or raise `StorageUnavailableError`."""

    async def read_file(self, path: str) -> bytes:
        """Return the content at `path`, or raise `FileNotFoundError`."""

    async def delete_file(self, path: str) -> None:
        """Delete the file at `path`, if it exists."""


def fsync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class DiskPhotoStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    async def write_file(self, path: str, content: bytes) -> None:
        temporary_path = f"{path}.{uuid4().hex}.tmp"
        try:
            await aiofiles.os.makedirs((self._root_directory / path).parent, exist_ok=True)
            async with aiofiles.open(self._root_directory / temporary_path, "wb") as file:
                await file.write(content)
            await asyncio.to_thread(self._rename_durably, temporary_path, path)
        except OSError as error:
            with suppress(OSError):
                await self.delete_file(temporary_path)
            raise StorageUnavailableError(f"cannot write path={path}: {error.strerror}") from error

    async def read_file(self, path: str) -> bytes:
        async with aiofiles.open(self._root_directory / path, "rb") as file:
            content: bytes = await file.read()
        return content

    async def delete_file(self, path: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self._root_directory / path)

    def _rename_durably(self, source_path: str, target_path: str) -> None:
        fsync_path(self._root_directory / source_path)
        os.replace(self._root_directory / source_path, self._root_directory / target_path)
        # A new file or subdirectory survives a power failure only once its parent is synced.
        for directory in Path(target_path).parents:
            fsync_path(self._root_directory / directory)
