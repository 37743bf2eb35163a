"""Creates and migrates the databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import SERVER_DIRECTORY
from fanlight.schema import migrate_database


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=10)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot reach PostgreSQL: start it, or set DATABASE_URL in server/.env ({cause})"
        ) from None


def create_database_if_missing(database_url: str) -> None:
    database_name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [database_name]
        ).rowcount:
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        try:
            connection.execute(statement.format(sql.Identifier(database_name)))
        except psycopg.errors.InsufficientPrivilege:
            raise SystemExit(
                f'Cannot create {database_name}: run ALTER ROLE "{connection.info.user}" CREATEDB'
            ) from None


def drop_database(database_url: str) -> None:
    database_name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        # `WITH (FORCE)` would also signal an autovacuum worker, which needs a superuser.
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = %s AND usename = current_user",
            [database_name],
        )
        connection.execute(sql.SQL("DROP DATABASE {}").format(sql.Identifier(database_name)))


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


@contextmanager
def create_empty_database(database_url: str) -> Iterator[str]:
    """Yield the URL of a new database on the server of `database_url`, and then drop it."""
    database_name = f"fanlight_temporary_{uuid4().hex}"
    temporary_url = (
        make_url(database_url).set(database=database_name).render_as_string(hide_password=False)
    )
    create_database_if_missing(temporary_url)
    try:
        yield temporary_url
    finally:
        drop_database(temporary_url)


@contextmanager
def create_temporary_database(database_url: str, *, revision: str = "head") -> Iterator[str]:
    """Like `create_empty_database`, with the schema of `revision`."""
    with create_empty_database(database_url) as temporary_url:
        migrate_database(temporary_url, revision=revision)
        yield temporary_url
