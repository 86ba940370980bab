"""Runs the local servers that tests and benchmarks need."""

import os
import socket
import subprocess
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[1]
WAIT_TIMEOUT_S = 60
POLL_INTERVAL_S = 0.05


@contextmanager
def run_process(
    command: Sequence[str | Path], environment: Mapping[str, str] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Adds `environment` to the inherited variables, and terminates the process afterwards."""
    variables = {**os.environ, **(environment or {})}
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=variables) as process:
        try:
            yield process
        finally:
            process.terminate()


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_S
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was not met within {WAIT_TIMEOUT_S} s")
        time.sleep(POLL_INTERVAL_S)


def wait_for_port(port: int) -> None:
    def is_listening() -> bool:
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", port)) == 0

    wait_until(is_listening)
