"""Runs the development server: `python -m dev.serve [--temporary [--demo]]`."""

import argparse
import os
import signal
import sys
from tempfile import TemporaryDirectory

import uvicorn

from dev.databases import create_temporary_database
from dev.demo.seed import prepare_demo_agency
from dev.settings import DevSettings


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--workers", type=int, default=1)
    parser.add_argument("--reload", action="store_true")
    parser.add_argument(
        "--temporary", action="store_true", help="use an empty database that is dropped on exit"
    )
    parser.add_argument(
        "--demo", action="store_true", help="seed the temporary database with the demo agency"
    )
    arguments = parser.parse_args()
    if arguments.demo and not arguments.temporary:
        parser.error("--demo requires --temporary; dev.prepare seeds the development database")
    return arguments


def run_server(arguments: argparse.Namespace) -> None:
    uvicorn.run(
        "dev.main:app",
        host=arguments.host,
        port=arguments.port,
        workers=arguments.workers,
        reload=arguments.reload,
        access_log=False,
        ws_per_message_deflate=False,
    )


def run_temporary_server(arguments: argparse.Namespace) -> None:
    # uvicorn raises SIGTERM again after its shutdown; exiting normally drops the database.
    signal.signal(signal.SIGTERM, lambda _signal_number, _frame: sys.exit())
    with (
        create_temporary_database(DevSettings().database_url) as database_url,
        TemporaryDirectory() as photo_directory,
    ):
        os.environ.update(DATABASE_URL=database_url, PHOTO_DIRECTORY=photo_directory)
        if arguments.demo:
            prepare_demo_agency(DevSettings())
        run_server(arguments)


if __name__ == "__main__":
    parsed_arguments = parse_arguments()
    if parsed_arguments.temporary:
        run_temporary_server(parsed_arguments)
    else:
        run_server(parsed_arguments)
