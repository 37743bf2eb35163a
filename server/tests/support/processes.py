"""Runs the production entry points as an operator does, without the development settings."""

import asyncio
import json
import os
import re
import subprocess
import sys
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile, TemporaryDirectory

from dev.settings import SERVER_DIRECTORY
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

SERVER_COMMAND = (
    "uvicorn fanlight.main:app --port 0 "
    "--ws-per-message-deflate false --ws-max-size 4096 --timeout-graceful-shutdown 20"
)


@dataclass
class ServerProcess:
    process: asyncio.subprocess.Process
    log_path: Path
    base_url: str

    async def wait_for_exit(self):
        await asyncio.wait_for(self.process.wait(), TIMEOUT_SECONDS)

    async def stop_and_read_log(self):
        self.process.terminate()
        await self.wait_for_exit()
        return self.read_log()

    def read_log(self):
        return [json.loads(line) for line in self.log_path.read_text().splitlines()]


def build_environment(**variables):
    return os.environ | {"PYTHONPATH": str(SERVER_DIRECTORY)} | variables


async def run_program(*arguments, **options):
    return await asyncio.to_thread(
        subprocess.run, arguments, capture_output=True, text=True, **options
    )


async def run_command(name, *arguments, database_url, check=True):
    return await run_program(
        *(sys.executable, "-m", f"fanlight.commands.{name}", *arguments),
        env=build_environment(DATABASE_URL=database_url),
        check=check,
    )


@asynccontextmanager
async def start_server_process(database_url, photo_directory):
    environment = build_environment(
        DATABASE_URL=database_url,
        PHOTO_DIRECTORY=str(photo_directory),
        JWT_SECRET="a-test-secret-of-at-least-32-characters",
        BCRYPT_ROUNDS="10",
    )
    # An empty working directory has no `.env`.
    with TemporaryDirectory() as working_directory, NamedTemporaryFile("a") as log_file:
        log_path = Path(log_file.name)
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", *SERVER_COMMAND.split()),
            cwd=working_directory,
            env=environment,
            stdout=log_file,
            stderr=log_file,
        )
        try:
            match = await wait_until(lambda: re.search(r"http://[\d.:]+", log_path.read_text()))
            yield ServerProcess(process, log_path, base_url=match.group())
        finally:
            if process.returncode is None:
                process.kill()
                await process.wait()
