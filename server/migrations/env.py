from alembic import context
from sqlalchemy import NullPool, create_engine

from fanlight.config import DatabaseSettings
from fanlight.database import build_driver_url
from fanlight.models import metadata

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        # Hosts that migrate at the same time wait here, and then find nothing to apply.
        context.execute("SELECT pg_advisory_xact_lock(hashtext('fanlight_migrations'))")
        context.run_migrations()
