from tsuide.auth.codes import delete_expired_codes
from tsuide.auth.rate_limits import delete_expired_counters
from tsuide.resources import Resources


async def delete_expired_auth_records(resources: Resources) -> None:
    now = resources.clock.get_current_time()
    for delete_expired_rows in (delete_expired_codes, delete_expired_counters):
        async with resources.session_factory.begin() as session:
            await delete_expired_rows(session, now)
