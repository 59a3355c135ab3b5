"""A gunicorn process with the production settings, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path
from typing import NamedTuple

import requests

SERVER_DIRECTORY = Path(__file__).parent.parent
STARTUP_TIMEOUT_SECONDS = 120


class RunningServer(NamedTuple):
    url: str
    pid: int


@contextmanager
def run_gunicorn(
    environment: Mapping[str, str], worker_count: int = 1, app_path: str = "wsgi:app"
) -> Iterator[RunningServer]:
    """Serve on a free loopback port. Yields once /health has answered."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        options = [
            f"--bind=fd://{listener.fileno()}",
            f"--workers={worker_count}",
            "--log-level=warning",
        ]
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *options, "--graceful-timeout=1", app_path],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            pass_fds=[listener.fileno()],
        )
    try:
        requests.get(f"{url}/health", timeout=STARTUP_TIMEOUT_SECONDS).raise_for_status()
        yield RunningServer(url, process.pid)
    finally:
        process.terminate()
        process.wait()
