import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def wait_until(get_result, description):
    """Return the first truthy result of get_result."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"Timed out waiting until {description}"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def run_concurrently(*operations):
    """Start the operations together, each in a thread, and return their results in order."""
    barrier = Barrier(len(operations))

    def run_operation(operation):
        barrier.wait()
        return operation()

    with ThreadPoolExecutor(len(operations)) as executor:
        return list(executor.map(run_operation, operations))
