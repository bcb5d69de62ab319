import threading
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from tests.faults.deployment import Deployment
from tests.faults.gateway import HttpGatewayServer
from tests.faults.scenario import Scenario


@pytest.fixture(scope="package")
def deployment():
    # Not tmp_path: its parents are closed to the user that PostgreSQL runs as.
    with TemporaryDirectory(prefix="trialside-faults-") as name, HttpGatewayServer() as gateway:
        directory = Path(name)
        directory.chmod(0o755)
        deployment = Deployment(directory, gateway)
        threading.Thread(target=gateway.serve_forever, daemon=True).start()
        try:
            deployment.prepare_database()
            yield deployment
        finally:
            deployment.kill_processes()
            gateway.restore_behavior()
            gateway.shutdown()


@pytest.fixture
def scenario(deployment):
    deployment.gateway.restore_behavior()
    deployment.start_processes()
    yield Scenario(deployment)
    # pytest shows this output only for a test that fails.
    for process in deployment.app_processes:
        print(process.log_path.name, *process.read_log().splitlines()[-10:], sep="\n")
