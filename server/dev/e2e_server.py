"""Runs dev.e2e_app on a temporary database: python -m dev.e2e_server [--worker]

Prints its URL as the only line on standard output. Stops and cleans up when standard input
closes, which also happens when the test runner is killed.
"""

import os
import socket
import subprocess
import sys
import threading
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import typer
import uvicorn
from redis import Redis

from dev.databases import create_temporary_database, migrate_database
from dev.settings import load_dev_settings

WORKER_COMMAND = "-m celery --quiet -A dev.worker worker --beat --pool solo --loglevel error"


@contextmanager
def run_worker(directory: Path) -> Iterator[None]:
    settings = load_dev_settings()
    schedule_option = f"--schedule={directory / 'schedule'}"
    with subprocess.Popen(
        [sys.executable, *WORKER_COMMAND.split(), schedule_option], stdin=subprocess.DEVNULL
    ) as process:
        try:
            yield
        finally:
            process.terminate()
    redis = Redis.from_url(settings.redis_url)
    for key in redis.scan_iter(f"*{settings.worker_queue}*"):
        redis.delete(key)


def serve_until_stdin_closes(listener: socket.socket) -> None:
    config = uvicorn.Config("dev.e2e_app:app", log_level="warning", timeout_keep_alive=3600)
    server = uvicorn.Server(config)

    def wait_for_end_of_input() -> None:
        sys.stdin.read()
        server.should_exit = True

    threading.Thread(target=wait_for_end_of_input, daemon=True).start()
    server.run(sockets=[listener])


def run_server(worker: bool = False) -> None:
    with ExitStack() as stack:
        directory = Path(stack.enter_context(TemporaryDirectory(prefix="trialside-e2e-")))
        database_url = stack.enter_context(
            create_temporary_database(os.environ["DATABASE_URL"], prefix="trialside_e2e")
        )
        os.environ.update(
            DATABASE_URL=database_url,
            DEV_RECORD_DIRECTORY=str(directory / "records"),
            STORAGE_DIRECTORY=str(directory / "storage"),
        )
        migrate_database(database_url)

        # Connections wait in the listener's backlog until uvicorn has started.
        listener = stack.enter_context(socket.create_server(("127.0.0.1", 0)))
        print(f"http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
        os.dup2(sys.stderr.fileno(), sys.stdout.fileno())

        if worker:
            stack.enter_context(run_worker(directory))
        serve_until_stdin_closes(listener)


if __name__ == "__main__":
    typer.run(run_server)
