"""The schedule of the periodic jobs."""

from tsuide.scheduler import Job

JOBS: list[Job] = []
