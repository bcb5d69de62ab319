"""The production entry points as a deployment: two APIs, two workers, beat, Redis, PostgreSQL."""

import os
import signal
import subprocess
import sys

from dev.databases import migrate_database
from tests.conftest import TOKEN_SECRET
from tests.faults.processes import (
    Process,
    find_postgres_program,
    get_unprivileged_user,
    is_port_open,
)
from tests.support.ports import find_free_ports


def create_postgres(directory, port):
    user = get_unprivileged_user()
    data_directory = directory / "postgres"
    data_directory.mkdir()
    os.chown(data_directory, user.get("user", -1), user.get("group", -1))
    initdb_options = "--username=postgres --auth=trust --encoding=UTF8 --no-locale --no-sync"
    subprocess.run(
        [find_postgres_program("initdb"), *initdb_options.split(), data_directory],
        cwd=directory,
        stdout=subprocess.DEVNULL,
        check=True,
        **user,
    )
    server_options = f"-h 127.0.0.1 -p {port} -c unix_socket_directories= -c lc_messages=C"
    return Process(
        [find_postgres_program("postgres"), "-D", data_directory, *server_options.split()],
        directory / "postgres.log",
        is_ready=lambda process: "ready to accept connections" in process.read_log(),
        # An immediate shutdown: no checkpoint, so the next start recovers as after a crash.
        stop_signal=signal.SIGQUIT,
        cwd=directory,
        **user,
    )


class Deployment:
    def __init__(self, directory, gateway):
        postgres_port, redis_port, *self.api_ports = find_free_ports(4)
        self.directory = directory
        self.gateway = gateway
        self.database_url = f"postgresql://postgres@127.0.0.1:{postgres_port}/postgres"
        # Nothing is inherited, so no setting of the developer's can name an outside service.
        self.environment = {
            "DATABASE_URL": self.database_url,
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
            "TOKEN_SECRET": TOKEN_SECRET,
            "STORAGE_DIRECTORY": str(directory / "storage"),
            "PUSH_GATEWAY_URL": gateway.url,
            "SMS_GATEWAY_URL": gateway.url,
        }
        self.postgres = create_postgres(directory, postgres_port)
        self.redis = Process(
            ["redis-server", "--bind", "127.0.0.1", "--port", redis_port, "--save", ""],
            directory / "redis.log",
            is_ready=lambda _: is_port_open(redis_port),
            cwd=directory,
        )
        self.apis = [self.create_api(port) for port in self.api_ports]
        self.workers = [self.create_worker(index) for index in range(2)]
        self.beat = self.create_python_process(
            "beat",
            ["celery", "--quiet", "-A", "trialside.worker", "beat", "-s", directory / "schedule"],
            # Beat logs nothing on a normal start; the tests wait for the jobs that it schedules.
            ready_text="",
        )
        self.app_processes = [*self.apis, *self.workers, self.beat]

    def create_python_process(self, name, arguments, *, ready_text):
        return Process(
            [sys.executable, "-m", *arguments],
            self.directory / f"{name}.log",
            is_ready=lambda process: ready_text in process.read_log(),
            env=self.environment,
        )

    def create_api(self, port):
        arguments = f"uvicorn trialside.main:app --host 127.0.0.1 --port {port} --ws-max-size 4096"
        return self.create_python_process(
            f"api-{port}", arguments.split(), ready_text="Uvicorn running"
        )

    def create_worker(self, index):
        # The solo pool runs tasks in the main process, so killing it interrupts them.
        arguments = f"celery --quiet -A trialside.worker worker --pool solo --hostname w{index}"
        return self.create_python_process(f"worker-{index}", arguments.split(), ready_text="ready.")

    def prepare_database(self):
        self.postgres.start()
        self.postgres.wait_until_ready()
        migrate_database(self.database_url)

    def start_processes(self):
        """Start whatever is not running, and wait until every process is ready."""
        for processes in ([self.postgres, self.redis], self.app_processes):
            for process in processes:
                process.start()
            for process in processes:
                process.wait_until_ready()

    def kill_processes(self):
        for process in [*self.app_processes, self.redis, self.postgres]:
            process.kill()
