from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

SessionFactory = async_sessionmaker[AsyncSession]


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=10,
        pool_pre_ping=True,
        # Statement parameters contain personal data, which must not reach a logged exception.
        hide_parameters=True,
        # PostgreSQL formats the timestamps of sync pages in the connection's time zone.
        connect_args={"options": "-c timezone=UTC -c jit=off"},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)
