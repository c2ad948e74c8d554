"""A temporary PostgreSQL cluster that a test may stop and crash."""

import os
import shutil
import subprocess
import tempfile
from contextlib import contextmanager
from pathlib import Path

import pytest

from tests.processes import find_free_port
from tsuide.migrations import migrate_database

# PostgreSQL refuses to run as root.
SYSTEM_USER = "postgres" if os.geteuid() == 0 else None


class PostgresCluster:
    def __init__(self, bin_directory, directory):
        self.bin_directory = bin_directory
        self.directory = directory
        self.port = find_free_port()
        self.database_url = f"postgresql://postgres@127.0.0.1:{self.port}/postgres"

    def run_program(self, name, *arguments):
        subprocess.run(
            [self.bin_directory / name, "--pgdata", self.directory / "data", *arguments],
            user=SYSTEM_USER,
            cwd=self.directory,
            stdout=subprocess.DEVNULL,
            check=True,
        )

    def start_server(self):
        # A crash of the server, unlike one of the machine, loses nothing without fsync.
        options = f"-h 127.0.0.1 -p {self.port} -k '' -c fsync=off"
        self.run_program("pg_ctl", "start", "--wait", "--log", "server.log", "--options", options)

    def stop_server(self, mode):
        """`fast` is an orderly shutdown. `immediate` is a crash, followed by WAL replay."""
        self.run_program("pg_ctl", "stop", "--wait", "--mode", mode)

    def restart_server(self, mode):
        self.stop_server(mode)
        self.start_server()

    def read_log(self):
        return (self.directory / "server.log").read_text()


@contextmanager
def run_postgres_cluster():
    bin_directory = os.environ.get("POSTGRES_BIN_DIRECTORY")
    if not bin_directory:
        pytest.skip("POSTGRES_BIN_DIRECTORY is unset, expected the directory of initdb and pg_ctl")
    # Only their owner can enter pytest's temporary directories.
    with tempfile.TemporaryDirectory() as directory:
        if SYSTEM_USER:
            shutil.chown(directory, SYSTEM_USER)
        cluster = PostgresCluster(Path(bin_directory), Path(directory))
        cluster.run_program(
            "initdb",
            *("--username", "postgres", "--auth", "trust", "--no-sync"),
            *("--encoding", "UTF8", "--locale", "C"),
        )
        cluster.start_server()
        try:
            migrate_database(cluster.database_url)
            yield cluster
        finally:
            cluster.stop_server("immediate")
