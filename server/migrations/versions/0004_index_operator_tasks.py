"""Index the operator's task list"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

KATAKANA = "".join(map(chr, range(ord("ァ"), ord("ヴ") + 1)))
HIRAGANA = "".join(map(chr, range(ord("ぁ"), ord("ゔ") + 1)))

# Folds the variants in which people type the same text: character width, letter case, kana
# script, spaces, dashes, and block numbers (`一丁目9番1号` becomes `1-9-1`).
CREATE_NORMALIZE_FUNCTION = rf"""
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT regexp_replace(
        regexp_replace(
            translate(
                lower(normalize(value, NFKC) COLLATE "C"),
                'ー‐−–—―一二三四五六七八九ヶ{KATAKANA} ',
                '------123456789け{HIRAGANA}'
            ),
            '([0-9])(丁目|番地|番)', '\1-', 'g'
        ),
        '([0-9])号', '\1', 'g'
    )
$$
"""

CREATE_NGRAMS_FUNCTION = """
CREATE FUNCTION extract_search_ngrams(value text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT string_to_array(value, NULL)
        || ARRAY(SELECT substr(value, start, 2) FROM generate_series(1, length(value) - 1) start)
$$
"""


def upgrade() -> None:
    op.execute(CREATE_NORMALIZE_FUNCTION)
    op.execute(CREATE_NGRAMS_FUNCTION)
    op.add_column(
        "tasks",
        sa.Column(
            "search_text",
            sa.Text(collation="C"),
            sa.Computed("normalize_search_text(title || chr(10) || address)", persisted=True),
            nullable=False,
        ),
    )
    op.create_index("ix_tasks_created", "tasks", ["created_at", "id"])
    op.create_index("ix_tasks_status_created", "tasks", ["status", "created_at", "id"])
    op.create_index(
        "ix_tasks_window_closed",
        "tasks",
        ["created_at", "id"],
        postgresql_where=sa.text("status = 'withdrawn' AND withdrawn_at IS NULL"),
    )
    op.create_index(
        "ix_tasks_search_ngrams",
        "tasks",
        [sa.text("extract_search_ngrams(search_text)")],
        postgresql_using="gin",
    )
