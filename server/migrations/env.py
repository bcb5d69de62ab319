from alembic import context
from sqlalchemy import NullPool, create_engine

from trialside.database import parse_database_url
from trialside.models import metadata
from trialside.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
