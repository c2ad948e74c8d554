from datetime import date, datetime
from enum import StrEnum, auto
from typing import TypedDict
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, CheckConstraint, Computed, ForeignKey, Index, Integer, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tsuide.database import Base, build_enum_constraint

# Distances in raw degrees are stretched east to west, which yields the wrong nearest tasks.
MERCATOR_POINT_SQL = "point({lng}, degrees(asinh(tan(radians({lat})))))"
TASK_POINT_SQL = MERCATOR_POINT_SQL.format(lat="lat", lng="lng")
# A literal: the planner cannot match a bound parameter to the predicate of a partial index.
IS_OPEN = text("status = 'open'")


class TaskCategory(StrEnum):
    INSPECTION = auto()
    LIGHT_CHECK = auto()
    SWEEPING = auto()
    CLEANING = auto()
    OTHER = auto()


class TaskStatus(StrEnum):
    DRAFT = auto()
    OPEN = auto()
    ASSIGNED = auto()
    COMPLETED = auto()
    WITHDRAWN = auto()


class StoredManualStep(TypedDict):
    order: int
    text: str
    image_path: str | None


class TaskTerms:
    """The columns that Apply copies from the task onto the assignment."""

    title: Mapped[str]
    category: Mapped[TaskCategory]
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    est_minutes: Mapped[int]
    reward_yen: Mapped[int]
    min_photos: Mapped[int]
    manual_steps: Mapped[list[StoredManualStep]] = mapped_column(JSONB)
    required_equipment: Mapped[list[str]] = mapped_column(
        ARRAY(Text), default=list, server_default="{}"
    )


def copy_task_terms(source: TaskTerms) -> dict[str, object]:
    return {name: getattr(source, name) for name in TaskTerms.__annotations__}


class TaskSeries(Base):
    """The recurrence rule that produced a set of tasks. The terms are stored on each task."""

    __tablename__ = "task_series"

    # The client generates the id, which makes a retried creation a replay.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    end_date: Mapped[date]
    # Distinguishes a replay from a different request with the same id.
    request_digest: Mapped[str]
    # Counts edits of the remaining tasks, so that the second of two concurrent edits gets a 409.
    version: Mapped[int] = mapped_column(default=1)


class Task(TaskTerms, Base):
    __tablename__ = "tasks"
    __table_args__ = (
        build_enum_constraint("category", TaskCategory),
        build_enum_constraint("status", TaskStatus),
        CheckConstraint("reward_yen BETWEEN 1 AND 100000", name="reward_yen"),
        CheckConstraint("est_minutes BETWEEN 1 AND 480", name="est_minutes"),
        CheckConstraint("min_photos BETWEEN 0 AND 10", name="min_photos"),
        CheckConstraint("available_from < available_until", name="availability_window"),
        Index("ix_tasks_open_until", "available_until", postgresql_where=IS_OPEN),
        # est_minutes has few distinct values. Leading with it keeps a filtered search to a few
        # pages, and the included columns save a table page for each of the 200 results.
        Index(
            "ix_tasks_search",
            "est_minutes",
            text(TASK_POINT_SQL),
            "reward_yen",
            postgresql_using="gist",
            postgresql_include=[
                "id",
                "title",
                "category",
                "address",
                "lat",
                "lng",
                "available_from",
                "available_until",
            ],
            postgresql_where=IS_OPEN,
        ),
        Index(
            "ix_tasks_clusters",
            "lat",
            "lng",
            postgresql_include=["est_minutes", "reward_yen", "available_from", "available_until"],
            postgresql_where=IS_OPEN,
        ),
        Index("ix_tasks_series", "series_id", postgresql_where=text("series_id IS NOT NULL")),
        Index("ix_tasks_created", "created_at", "id"),
        # With one index on (status, created_at) the planner prefers to filter ix_tasks_created,
        # and reads every current task before the first completed one.
        *(
            Index(
                f"ix_tasks_{status}_created",
                "created_at",
                "id",
                postgresql_where=text(f"status = '{status}'"),
            )
            for status in TaskStatus
        ),
        Index(
            "ix_tasks_window_closed",
            "created_at",
            "id",
            postgresql_where=text("status = 'withdrawn' AND withdrawn_at IS NULL"),
        ),
        # Unigrams and bigrams: pg_trgm cannot serve the short words that are common in Japanese.
        Index(
            "ix_tasks_search_ngrams",
            text("extract_search_ngrams(search_text)"),
            postgresql_using="gin",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    operator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    series_id: Mapped[UUID | None] = mapped_column(ForeignKey("task_series.id"))
    access_notes: Mapped[str | None]
    available_from: Mapped[datetime]
    available_until: Mapped[datetime]
    status: Mapped[TaskStatus]
    # Counts operator edits, so that the second of two concurrent edits gets a 409.
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]
    withdrawn_at: Mapped[datetime | None]
    # The line break keeps a search term from matching across the title and the address.
    search_text: Mapped[str] = mapped_column(
        Text(collation="C"),
        Computed("normalize_search_text(title || chr(10) || address)", persisted=True),
        deferred=True,
    )
