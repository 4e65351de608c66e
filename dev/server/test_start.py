import os
import subprocess
from pathlib import Path

from testing.databases import get_database_url, reserve_database_name
from testing.servers import fetch_response, find_free_port, run_server

START_SCRIPT = str(Path(__file__).with_name("start.sh"))


def test_creates_the_database_and_serves_the_sample_streets():
    port = find_free_port()

    with reserve_database_name() as name:
        env = {"DATABASE_URL": get_database_url(name), "RHUMB_SERVER_PORT": str(port)}
        with run_server([START_SCRIPT], port, env):
            response = fetch_response(port, "/address?lat=48.8582&lon=2.2945")

    assert response == (200, '{"text":"5 Avenue Anatole France, 75007 Paris, France"}')


def test_names_database_url_in_one_line_when_postgresql_is_unreachable(tmp_path):
    env = {**os.environ, "DATABASE_URL": f"postgres:///rhumb?host={tmp_path}"}

    result = subprocess.run([START_SCRIPT], env=env, capture_output=True, text=True, timeout=60)

    assert result.returncode == 1
    [message] = result.stderr.splitlines()
    assert "DATABASE_URL" in message
