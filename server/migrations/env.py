import importlib
import pkgutil

from alembic import context
from sqlalchemy import NullPool, create_engine

import tsuide
from tsuide.database import Base, parse_database_url
from tsuide.settings import DatabaseSettings, load_settings

# Importing a models module registers its tables on Base.metadata.
for module in pkgutil.walk_packages(tsuide.__path__, "tsuide."):
    if module.name.endswith(".models"):
        importlib.import_module(module.name)

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
