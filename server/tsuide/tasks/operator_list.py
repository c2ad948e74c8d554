"""The operator's task list, its text search and the attention counts."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, any_, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from tsuide.assignments.models import Assignment
from tsuide.pagination import Page, PageRequest, fetch_page
from tsuide.schemas import MIN_INSTANT
from tsuide.statements import inline_value
from tsuide.tasks.actions import find_action_blockers
from tsuide.tasks.models import Task
from tsuide.tasks.operator_schemas import (
    AttentionCounts,
    OperatorTaskFields,
    OperatorTaskSummary,
    TaskStatusFilter,
)

RECENT_SCAN_ROW_COUNT = 10_000

Condition = ColumnElement[bool]

# For EXISTS the planner may hash every assignment, because it ignores the page's limit.
ANY_ASSIGNMENT = select(true()).where(Assignment.task_id == Task.id).limit(1).scalar_subquery()
TASK_SUMMARIES_QUERY = select(Task, ANY_ASSIGNMENT.is_not(None).label("has_assignments")).options(
    load_only(*(getattr(Task, name) for name in OperatorTaskFields.model_fields), raiseload=True)
)


def build_status_condition(status: TaskStatusFilter | None) -> Condition:
    if status is None:
        return true()
    if status == TaskStatusFilter.WINDOW_CLOSED:
        is_withdrawn = build_status_condition(TaskStatusFilter.WITHDRAWN)
        return and_(is_withdrawn, Task.withdrawn_at.is_(None))
    return Task.status == inline_value(status)


def build_term_condition(term: str) -> Condition:
    # strpos has no wildcards, unlike LIKE. The subquery normalizes the term once, not per row.
    normalized_term = select(func.normalize_search_text(term)).scalar_subquery()
    return func.strpos(Task.search_text, normalized_term) > 0


def build_ngram_condition(status_condition: Condition, terms: list[str]) -> Condition:
    """Match the candidates of ix_tasks_search_ngrams.

    As an array they are read first. Otherwise the planner scans every task in page order.
    """
    contains_ngrams = func.extract_search_ngrams(Task.search_text).bool_op("@>")
    term_ngrams = [func.extract_search_ngrams(func.normalize_search_text(term)) for term in terms]
    candidate_ids = (
        select(Task.id).where(status_condition, *map(contains_ngrams, term_ngrams)).correlate(None)
    )
    return Task.id == any_(func.array(candidate_ids.scalar_subquery()))


def build_recency_condition(status_condition: Condition, page_request: PageRequest) -> Condition:
    """Match the first RECENT_SCAN_ROW_COUNT tasks from the start of the requested page."""
    query = select(Task.created_at).where(status_condition).order_by(Task.created_at.desc())
    if page_request.after:
        query = query.where(Task.created_at <= page_request.after[0])
    oldest_time = query.offset(RECENT_SCAN_ROW_COUNT).limit(1).correlate(None).scalar_subquery()
    return Task.created_at >= func.coalesce(oldest_time, MIN_INSTANT)


def build_task_summary(task: Task, now: datetime, *, has_assignments: bool) -> OperatorTaskSummary:
    return OperatorTaskSummary(
        **vars(OperatorTaskFields.model_validate(task)),
        action_blockers=find_action_blockers(task, now, has_assignments=has_assignments),
    )


async def fetch_task_page(
    session: AsyncSession, conditions: list[Condition], page_request: PageRequest, now: datetime
) -> Page[OperatorTaskSummary]:
    rows, next_cursor = await fetch_page(
        session,
        TASK_SUMMARIES_QUERY.where(*conditions),
        page_request,
        sort_time=Task.created_at,
        sort_id=Task.id,
        newest_first=True,
    )
    items = [build_task_summary(row.Task, now, has_assignments=row.has_assignments) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def search_operator_tasks(
    session: AsyncSession,
    status: TaskStatusFilter | None,
    search_text: str,
    page_request: PageRequest,
    now: datetime,
) -> Page[OperatorTaskSummary]:
    """List the tasks whose title or address contains each word of `search_text`, newest first."""
    status_condition = build_status_condition(status)
    terms = search_text.split()
    conditions = [status_condition, *map(build_term_condition, terms)]
    if not terms:
        return await fetch_task_page(session, conditions, page_request, now)

    # The planner cannot estimate how common a term is. A common term fills the page from the
    # recent tasks, where the n-gram index would read and sort every match.
    is_recent = build_recency_condition(status_condition, page_request)
    page = await fetch_task_page(session, [*conditions, is_recent], page_request, now)
    if page.next_cursor:
        return page
    conditions.append(build_ngram_condition(status_condition, terms))
    return await fetch_task_page(session, conditions, page_request, now)


async def count_tasks(session: AsyncSession, status: TaskStatusFilter) -> int:
    result = await session.execute(select(func.count()).where(build_status_condition(status)))
    return result.scalar_one()


async def count_attention_items(session: AsyncSession) -> AttentionCounts:
    return AttentionCounts(
        draft_count=await count_tasks(session, TaskStatusFilter.DRAFT),
        window_closed_count=await count_tasks(session, TaskStatusFilter.WINDOW_CLOSED),
    )
