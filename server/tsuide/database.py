"""The declarative base and the engine factory."""

import enum
import select
from datetime import datetime
from typing import Any

from sqlalchemy import URL, CheckConstraint, DateTime, Double, Enum, MetaData, Text, event, make_url
from sqlalchemy.engine import AdaptedConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from tsuide.connection_pool import FifoConnectionPool
from tsuide.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 10
# The routes have more statements than psycopg's default of 100, so they would evict each other.
MAX_PREPARED_STATEMENTS = 500
# A database host that vanishes closes no socket. These libpq options detect it within about 10 s.
CONNECTION_OPTIONS: dict[str, Any] = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    "keepalives_idle": 5,
    "keepalives_interval": 2,
    "keepalives_count": 3,
    "tcp_user_timeout": 10_000,
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        # A new value of a native enum is unusable in the transaction that adds it, so enums
        # are strings with a check constraint (see build_enum_constraint).
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def build_enum_constraint(column_name: str, members: type[enum.StrEnum]) -> CheckConstraint:
    values = ", ".join(f"'{member}'" for member in members)
    return CheckConstraint(f"{column_name} IN ({values})", name=column_name)


def parse_database_url(database_url: str) -> URL:
    """Accept the `postgres://` and `postgresql://` addresses that hosting providers issue."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def reject_closed_connection(connection: AdaptedConnection, *_: object) -> None:
    """Make the pool replace a connection that PostgreSQL closed while it was idle.

    The socket of such a connection is readable. Unlike `pool_pre_ping`, this needs no round trip.
    """
    poller = select.poll()
    poller.register(connection.driver_connection.fileno(), select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError("PostgreSQL closed the idle connection")


def configure_prepared_statements(connection: AdaptedConnection, *_: object) -> None:
    """Prepare a statement at its second use, because psycopg discards them all on a rollback."""
    connection.driver_connection.prepare_threshold = 1
    connection.driver_connection.prepared_max = MAX_PREPARED_STATEMENTS


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    engine = create_async_engine(
        parse_database_url(settings.database_url),
        poolclass=FifoConnectionPool,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Bound parameters hold personal data, which must stay out of logged exceptions.
        hide_parameters=True,
        # JIT compilation starts on a high cost estimate, and adds tens of milliseconds.
        connect_args={**CONNECTION_OPTIONS, "options": "-c timezone=UTC -c jit=off"},
    )
    event.listen(engine.sync_engine, "connect", configure_prepared_statements)
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine
