"""Every router of the API. A fixed path must precede a parameterized path that matches it."""

from tsuide import health
from tsuide.account_deletion import router as account_deletion
from tsuide.assignments import review_router as report_review
from tsuide.assignments import router as assignments
from tsuide.auth import router as auth
from tsuide.earnings import router as earnings
from tsuide.events import router as events
from tsuide.identity import router as identity
from tsuide.payouts import operator_router as operator_payouts
from tsuide.payouts import router as payouts
from tsuide.places import router as places
from tsuide.route_planning import router as route_planning
from tsuide.task_series import router as task_series
from tsuide.tasks import operator_router as operator_tasks
from tsuide.tasks import router as tasks
from tsuide.terms import router as terms
from tsuide.uploads import router as uploads
from tsuide.users import router as users

ROUTERS = [
    # Routes are matched in order, and the map search is the most requested.
    tasks.router,
    health.router,
    auth.router,
    users.router,
    uploads.router,
    account_deletion.router,
    identity.router,
    places.router,
    events.router,
    route_planning.router,
    operator_tasks.router,
    task_series.router,
    assignments.router,
    report_review.router,
    terms.router,
    earnings.router,
    payouts.router,
    operator_payouts.router,
]
