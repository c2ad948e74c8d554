"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ARRAY, bindparam, case, delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.auth.digests import compute_digest
from tsuide.auth.models import RateLimitCounter
from tsuide.errors import ApiError, ErrorCode
from tsuide.settings import Settings
from tsuide.statements import NOW, build_in_condition


@dataclass(frozen=True)
class Limit:
    max_count: int
    window: timedelta


@dataclass(frozen=True)
class RateLimitPolicy:
    """`per_pair` counts one account from one address.

    It is the lowest of the three, so a stranger is stopped before the owner's `per_account`
    is spent. `per_address` is high because a mobile carrier puts many phones behind one address.
    """

    name: str
    per_pair: Limit
    per_account: Limit
    per_address: Limit


CREDENTIAL_LIMITS = {
    "per_pair": Limit(10, timedelta(minutes=15)),
    "per_account": Limit(30, timedelta(minutes=5)),
    "per_address": Limit(100, timedelta(minutes=15)),
}
MAIL_LIMITS = {
    "per_pair": Limit(4, timedelta(hours=1)),
    "per_account": Limit(8, timedelta(hours=1)),
    "per_address": Limit(100, timedelta(hours=1)),
}

SIGN_UP_CONFLICTS = RateLimitPolicy("sign_up_conflicts", **CREDENTIAL_LIMITS)
SIGN_IN_FAILURES = RateLimitPolicy("sign_in_failures", **CREDENTIAL_LIMITS)
PASSWORD_CHECK_FAILURES = RateLimitPolicy("password_check_failures", **CREDENTIAL_LIMITS)
CODE_FAILURES = RateLimitPolicy("code_failures", **CREDENTIAL_LIMITS)
CONFIRMATION_MAILS = RateLimitPolicy("confirmation_mails", **MAIL_LIMITS)
PASSWORD_RESET_MAILS = RateLimitPolicy("password_reset_mails", **MAIL_LIMITS)


COUNTER_COLUMNS = (
    RateLimitCounter.key,
    RateLimitCounter.attempt_count,
    RateLimitCounter.expires_at,
)
IS_EXPIRED = RateLimitCounter.expires_at <= NOW

CURRENT_COUNTERS_QUERY = select(*COUNTER_COLUMNS).where(
    build_in_condition(RateLimitCounter.key, "keys"), ~IS_EXPIRED
)

INSERT_COUNTERS_STATEMENT = insert(RateLimitCounter).from_select(
    COUNTER_COLUMNS,
    select(
        func.unnest(bindparam("keys", type_=ARRAY(RateLimitCounter.key.type))),
        literal(1),
        func.unnest(bindparam("expiry_times", type_=ARRAY(RateLimitCounter.expires_at.type))),
    ),
)
COUNT_ATTEMPT_STATEMENT = (
    INSERT_COUNTERS_STATEMENT.on_conflict_do_update(
        index_elements=[RateLimitCounter.key],
        set_={
            "attempt_count": case((IS_EXPIRED, 1), else_=RateLimitCounter.attempt_count + 1),
            "expires_at": case(
                (IS_EXPIRED, INSERT_COUNTERS_STATEMENT.excluded.expires_at),
                else_=RateLimitCounter.expires_at,
            ),
        },
    )
    .returning(*COUNTER_COLUMNS)
    .execution_options(dml_strategy="raw")
)


class RateLimitedError(ApiError):
    status_code = 429

    def __init__(self, policy: RateLimitPolicy, retry_after: timedelta) -> None:
        seconds = math.ceil(retry_after.total_seconds())
        super().__init__(
            ErrorCode.RATE_LIMITED,
            f"limit of {policy.name} is reached, retry after {seconds} seconds",
            headers={"Retry-After": str(seconds)},
        )


class RateLimiter:
    """Applies a policy to one account (an email or a user id) and one client address."""

    def __init__(
        self, settings: Settings, policy: RateLimitPolicy, account: object, client_address: str
    ) -> None:
        self.policy = policy
        self.limits_by_key = {
            compute_digest(settings, policy.name, account, client_address): policy.per_pair,
            compute_digest(settings, policy.name, account, ""): policy.per_account,
            compute_digest(settings, policy.name, "", client_address): policy.per_address,
        }

    async def check_limits(self, session: AsyncSession, now: datetime) -> None:
        """Raise if no attempt is left."""
        parameters = {"keys": list(self.limits_by_key), "now": now}
        counters = await session.execute(CURRENT_COUNTERS_QUERY, parameters)
        expiry_times = [
            expires_at
            for key, attempt_count, expires_at in counters
            if attempt_count >= self.limits_by_key[key].max_count
        ]
        if expiry_times:
            raise RateLimitedError(self.policy, max(expiry_times) - now)

    async def count_attempt(self, session: AsyncSession, now: datetime) -> None:
        """Raise if this attempt is over a limit. The rollback then leaves it uncounted."""
        parameters = {
            "keys": list(self.limits_by_key),
            "expiry_times": [now + limit.window for limit in self.limits_by_key.values()],
            "now": now,
        }
        counters = await session.execute(COUNT_ATTEMPT_STATEMENT, parameters)
        expiry_times = [
            expires_at
            for key, attempt_count, expires_at in counters
            if attempt_count > self.limits_by_key[key].max_count
        ]
        if expiry_times:
            raise RateLimitedError(self.policy, max(expiry_times) - now)


async def delete_expired_counters(session: AsyncSession, now: datetime) -> None:
    # Waiting for a row that count_attempt holds could deadlock with it.
    expired_keys = (
        select(RateLimitCounter.key)
        .where(RateLimitCounter.expires_at <= now)
        .with_for_update(skip_locked=True)
    )
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key.in_(expired_keys)))
