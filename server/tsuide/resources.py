"""What an entry point hands to the application."""

from dataclasses import dataclass
from functools import cached_property

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from tsuide.clock import Clock
from tsuide.mail.mailer import Mailer
from tsuide.payouts.provider import PayoutProvider
from tsuide.settings import Settings
from tsuide.uploads.storage import ObjectStorage


@dataclass(frozen=True)
class Resources:
    settings: Settings
    engine: AsyncEngine
    clock: Clock
    storage: ObjectStorage
    mailer: Mailer
    payout_provider: PayoutProvider

    @cached_property
    def session_factory(self) -> async_sessionmaker[AsyncSession]:
        return async_sessionmaker(self.engine, expire_on_commit=False)

    @cached_property
    def autocommit_engine(self) -> AsyncEngine:
        """The same pool without BEGIN and COMMIT round trips."""
        return self.engine.execution_options(isolation_level="AUTOCOMMIT")

    @cached_property
    def read_session_factory(self) -> async_sessionmaker[AsyncSession]:
        """For reads alone. Under READ COMMITTED a transaction would add no consistency to them."""
        return async_sessionmaker(self.autocommit_engine)
