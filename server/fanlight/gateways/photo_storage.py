from pathlib import Path
from typing import Protocol

import aiofiles
import aiofiles.os


class PhotoStorage(Protocol):
    async def write_file(self, path: str, content: bytes) -> None: ...

    async def read_file(self, path: str) -> bytes: ...


class DiskPhotoStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    async def write_file(self, path: str, content: bytes) -> None:
        file_path = self._root_directory / path
        await aiofiles.os.makedirs(file_path.parent, exist_ok=True)
        async with aiofiles.open(file_path, "wb") as file:
            await file.write(content)

    async def read_file(self, path: str) -> bytes:
        async with aiofiles.open(self._root_directory / path, "rb") as file:
            content: bytes = await file.read()
        return content
