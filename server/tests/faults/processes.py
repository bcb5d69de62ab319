"""Private processes on loopback, which the fault tests kill and start again."""

import os
import pwd
import shutil
import signal
import socket
import subprocess
from pathlib import Path

from dev.databases import SERVER_DIRECTORY
from tests.support.concurrency import wait_until


def is_port_open(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def find_postgres_program(name):
    """Debian keeps PostgreSQL's server programs outside PATH."""
    debian_directories = sorted(map(str, Path("/usr/lib/postgresql").glob("*/bin")), reverse=True)
    path = shutil.which(name, path=os.pathsep.join([*debian_directories, os.environ["PATH"]]))
    assert path, f"The fault tests need PostgreSQL's {name} on PATH"
    return path


def get_unprivileged_user():
    """Return Popen's user arguments for PostgreSQL, which refuses to run as root."""
    if os.geteuid() != 0:
        return {}
    user = pwd.getpwnam("nobody")
    return {"user": user.pw_uid, "group": user.pw_gid}


class Process:
    def __init__(self, arguments, log_path, *, is_ready, stop_signal=signal.SIGKILL, **options):
        self.arguments = [str(argument) for argument in arguments]
        self.log_path = log_path
        self.is_ready = is_ready
        self.stop_signal = stop_signal
        self.options = {"cwd": SERVER_DIRECTORY, **options}
        self.popen = None

    def start(self):
        """Start the process unless it was started and not killed since."""
        if self.popen is None:
            with self.log_path.open("w") as log_file:
                self.popen = subprocess.Popen(
                    self.arguments,
                    stdin=subprocess.DEVNULL,
                    stdout=log_file,
                    stderr=subprocess.STDOUT,
                    **self.options,
                )

    def wait_until_ready(self):
        def check_readiness():
            assert self.popen.poll() is None, self.read_log()
            return self.is_ready(self)

        wait_until(check_readiness, f"{self.log_path.stem} is ready")

    def kill(self):
        if self.popen is not None:
            self.popen.send_signal(self.stop_signal)
            self.popen.wait()
            self.popen = None

    def read_log(self):
        return self.log_path.read_text()
