"""Real server processes on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import closing, contextmanager
from http.client import HTTPConnection
from pathlib import Path
from typing import IO, NamedTuple

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
HOST = "127.0.0.1"
TIMEOUT_S = 120
POLL_INTERVAL_S = 0.1


class HttpResponse(NamedTuple):
    status: int
    body: str


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def build_gunicorn_command(port: int, *options: str) -> list[str]:
    arguments = [f"--bind={HOST}:{port}", "--no-control-socket", *options, "config.wsgi"]
    return [sys.executable, "-m", "gunicorn", *arguments]


@contextmanager
def run_server(
    command: Sequence[str], port: int, env: Mapping[str, str], log_file: IO[str] | None = None
) -> Iterator[None]:
    """Run command, with env added to the environment, and yield once it listens on port."""
    with subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, env={**os.environ, **env}, stdout=log_file, stderr=log_file
    ) as process:
        try:
            wait_until(lambda: process.poll() is not None or is_listening(port))
            if process.returncode is not None:
                raise subprocess.CalledProcessError(process.returncode, command)
            yield
        finally:
            process.terminate()


def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


def wait_until(condition: Callable[[], bool]) -> None:
    deadline = time.monotonic() + TIMEOUT_S
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {TIMEOUT_S} s")
        time.sleep(POLL_INTERVAL_S)


def fetch_response(port: int, url: str) -> HttpResponse:
    with closing(HTTPConnection(HOST, port, timeout=TIMEOUT_S)) as connection:
        connection.request("GET", url)
        response = connection.getresponse()
        return HttpResponse(response.status, response.read().decode())
