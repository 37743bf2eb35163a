"""The tests of one process share a database and a server. Each test creates its own agency."""

from contextlib import AsyncExitStack
from ipaddress import ip_network

import hypothesis
import psycopg
import pytest
from sqlalchemy import text

from dev.databases import create_temporary_database
from dev.mail import InMemoryMailGateway
from dev.settings import DevSettings
from fanlight.application import create_app
from fanlight.gateways import Gateways
from fanlight.gateways.photo_storage import DiskPhotoStorage
from tests.support.api_client import ApiClient
from tests.support.live_server import serve_app
from tests.support.records import populate_every_table

DOCUMENTATION_ADDRESSES = ip_network("2001:db8::/64").hosts()

# The examples of one test share its agency, which only makes the stored records more varied.
hypothesis.settings.register_profile(
    "fanlight",
    deadline=None,
    derandomize=True,
    suppress_health_check=[
        hypothesis.HealthCheck.function_scoped_fixture,
        hypothesis.HealthCheck.too_slow,
    ],
)
hypothesis.settings.load_profile("fanlight")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database(DevSettings().database_url) as database_url:
        yield DevSettings(
            database_url=database_url, photo_directory=tmp_path_factory.mktemp("photos")
        )


@pytest.fixture(scope="session")
def mail_gateway():
    return InMemoryMailGateway()


@pytest.fixture(scope="session")
def gateways(settings, mail_gateway):
    return Gateways(photo_storage=DiskPhotoStorage(settings.photo_directory), mail=mail_gateway)


@pytest.fixture(scope="session")
def app(settings, gateways):
    return create_app(settings, gateways)


@pytest.fixture(scope="session")
async def base_url(app):
    async with serve_app(app) as url:
        yield url


@pytest.fixture
def session_factory(app):
    return app.state.resources.session_factory


@pytest.fixture
def execute_sql(session_factory):
    async def execute_statement(statement, **parameters):
        async with session_factory.begin() as session:
            return await session.exec(text(statement), params=parameters)

    return execute_statement


@pytest.fixture
def private_database_url():
    """A migrated database for one test that alters or interrupts it."""
    with create_temporary_database(DevSettings().database_url) as database_url:
        yield database_url


@pytest.fixture
def private_connection(private_database_url):
    with psycopg.connect(private_database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def client_ip():
    """The X-Forwarded-For value of one test, so that tests do not share an attempt limit."""
    return str(next(DOCUMENTATION_ADDRESSES))


@pytest.fixture
async def create_client(base_url, client_ip):
    async with AsyncExitStack() as exit_stack:

        async def open_client():
            client = await exit_stack.enter_async_context(ApiClient(base_url))
            client.headers["X-Forwarded-For"] = client_ip
            return client

        yield open_client


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
async def admin_client(create_client):
    client = await create_client()
    await client.register_account("Priya Shah")
    await client.create_agency()
    return client


@pytest.fixture
async def negotiator_client(create_client, admin_client):
    client = await create_client()
    await client.register_account("Megan Cole")
    await client.join_agency(admin_client.invite_code)
    return client


@pytest.fixture
async def other_agency_client(create_client):
    client = await create_client()
    await client.register_account("Rhys Morgan")
    await client.create_agency("Other Estates")
    return client


@pytest.fixture
async def records(admin_client):
    return await populate_every_table(admin_client)
