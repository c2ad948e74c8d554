"""The invariants, written in SQL of their own so that they share no mistake with the services."""

from sqlalchemy import text

HOLDING_STATUSES = "('active', 'reported', 'correction_requested')"

# Each query selects the ids that violate its invariant.
VIOLATION_QUERIES = {
    "at most one active assignment a task": """
        SELECT task_id FROM assignments WHERE status = 'active'
        GROUP BY task_id HAVING count(*) > 1""",
    "at most three active assignments a worker": """
        SELECT worker_id FROM assignments WHERE status = 'active' AND deadline_at >= :now
        GROUP BY worker_id HAVING count(*) > 3""",
    # A task stays open after its window has closed until the expiry job runs.
    "task status agrees with its assignments": f"""
        SELECT id FROM tasks WHERE NOT CASE
            WHEN id IN (SELECT task_id FROM assignments WHERE status = 'approved')
                THEN status = 'completed'
            WHEN id IN (SELECT task_id FROM assignments WHERE status IN {HOLDING_STATUSES})
                THEN status = 'assigned'
            WHEN withdrawn_at IS NOT NULL THEN status = 'withdrawn'
            WHEN available_until < :now THEN status IN ('draft', 'open', 'withdrawn')
            ELSE status IN ('draft', 'open')
        END""",
    "assignment status agrees with its latest report": """
        SELECT id FROM assignments WHERE (
            SELECT status FROM completion_reports WHERE assignment_id = assignments.id
            ORDER BY revision DESC LIMIT 1
        ) IS DISTINCT FROM CASE
            WHEN status = 'reported' THEN 'pending'
            WHEN status IN ('correction_requested', 'approved', 'rejected') THEN status
        END""",
    "at most two corrections an assignment": """
        SELECT assignment_id FROM completion_reports WHERE correction_requested_at IS NOT NULL
        GROUP BY assignment_id HAVING count(*) > 2""",
    "one earning of the reward for each approval": """
        SELECT id FROM assignments
        WHERE array(SELECT amount_yen FROM earnings WHERE assignment_id = assignments.id)
            <> CASE WHEN status = 'approved' THEN ARRAY[reward_yen] ELSE '{}' END""",
    "at most one earning for each worker and task": """
        SELECT task_id FROM earnings JOIN assignments ON assignments.id = assignment_id
        GROUP BY task_id, earnings.worker_id HAVING count(*) > 1""",
    "a payout equals the sum of its earnings": """
        SELECT id FROM payouts WHERE amount_yen IS DISTINCT FROM (
            SELECT sum(amount_yen) FROM earnings WHERE payout_id = payouts.id
        )""",
    "a deleted worker holds no task and is owed nothing": f"""
        SELECT id FROM users WHERE deleted_at IS NOT NULL AND id IN (
            SELECT worker_id FROM earnings WHERE status <> 'paid'
            UNION SELECT worker_id FROM assignments WHERE status IN {HOLDING_STATUSES}
                AND NOT (status = 'active' AND deadline_at < :now)
        )""",
    "the provider's total equals the paid total": """
        SELECT 1 FROM earnings WHERE status = 'paid'
        HAVING coalesce(sum(amount_yen), 0) <> :transferred_yen""",
}
CHECK_QUERY = text(
    "SELECT " + ", ".join(f"EXISTS ({query})" for query in VIOLATION_QUERIES.values())
)


async def list_violated_invariants(resources):
    parameters = {
        "now": resources.clock.get_current_time(),
        "transferred_yen": resources.fake_payout_api.sum_transferred_yen(),
    }
    async with resources.engine.connect() as connection:
        results = (await connection.execute(CHECK_QUERY, parameters)).one()
    names = zip(VIOLATION_QUERIES, results, strict=True)
    return [name for name, is_violated in names if is_violated]
