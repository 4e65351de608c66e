"""Tests of real gunicorn and runserver processes: their logs and their database connections."""

import os
import re
import signal
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager

import pytest
from django.db import connection, transaction

from geocoding.tests.factories import create_locality
from testing.databases import get_database_url
from testing.servers import (
    HOST,
    build_gunicorn_command,
    fetch_response,
    find_free_port,
    run_server,
    wait_until,
)

pytestmark = pytest.mark.django_db(transaction=True)

LAT, LON = "47.1391", "9.5227"
ADDRESS_URL = f"/address?lat={LAT}&lon={LON}"


def build_logging_gunicorn_command(port):
    return build_gunicorn_command(port, "--access-logfile=-")


def build_runserver_command(port):
    return [sys.executable, "manage.py", "runserver", "--noreload", f"{HOST}:{port}"]


@contextmanager
def lock_feature_table():
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute("LOCK TABLE geocoding_feature")
        yield


def has_blocked_query():
    with connection.cursor() as cursor:
        cursor.execute("SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.rowcount > 0


def select_from_server_connections(expression):
    with connection.cursor() as cursor:
        cursor.execute(
            f"SELECT {expression} FROM pg_stat_activity WHERE datname = current_database() "
            "AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
        )
        return [value for (value,) in cursor.fetchall()]


class ServerProcess(ExitStack):
    def __init__(self, log_path):
        super().__init__()
        self.log_path = log_path
        self.port = find_free_port()

    def start(self, build_command=build_logging_gunicorn_command, **env):
        database_url = get_database_url(connection.settings_dict["NAME"])
        env = {"DATABASE_URL": database_url, "DEBUG": "true", **env}
        log_file = self.enter_context(self.log_path.open("w"))
        self.enter_context(run_server(build_command(self.port), self.port, env, log_file))

    def fetch_status(self, url=ADDRESS_URL):
        return fetch_response(self.port, url).status

    def stop_and_read_log(self):
        # A server logs a request after responding, so a later request lets it finish.
        self.fetch_status("/health")
        self.close()
        return self.log_path.read_text()


@pytest.fixture
def server(tmp_path):
    create_locality("Vaduz", (float(LAT), float(LON)))
    with ServerProcess(tmp_path / "server.log") as server:
        yield server


@pytest.mark.parametrize("build_command", [build_logging_gunicorn_command, build_runserver_command])
def test_no_log_holds_coordinates_after_a_200_a_400_or_a_503(server, build_command):
    server.start(build_command)

    statuses = [server.fetch_status(), server.fetch_status(f"{ADDRESS_URL}x")]
    with lock_feature_table():
        statuses.append(server.fetch_status())
    log = server.stop_and_read_log()

    assert statuses == [200, 400, 503]
    assert log.count("GET /address HTTP") == 3
    assert LAT not in log
    assert LON not in log


def test_no_log_holds_coordinates_after_a_worker_timeout(server):
    server.start()
    server.fetch_status()
    worker_pid = int(re.search(r"Booting worker with pid: (\d+)", server.log_path.read_text())[1])

    with ThreadPoolExecutor() as executor, lock_feature_table():
        executor.submit(server.fetch_status)
        wait_until(has_blocked_query)
        # This signal is how gunicorn's master process ends a worker that has timed out.
        os.kill(worker_pid, signal.SIGABRT)
    log = server.stop_and_read_log()

    assert "Error handling request" in log
    assert LAT not in log
    assert LON not in log


def test_the_statement_that_postgresql_would_log_holds_no_coordinates(server):
    server.start()

    server.fetch_status()

    [statement] = select_from_server_connections("query")
    assert "<-> $1::point" in statement


@pytest.mark.parametrize("url", [ADDRESS_URL, "/health"])
def test_returns_503_only_while_the_table_is_locked(server, url):
    server.start()

    with lock_feature_table():
        assert server.fetch_status(url) == 503
    assert server.fetch_status(url) == 200


def test_returns_503_when_the_database_is_unreachable(server, tmp_path):
    server.start(DATABASE_URL=f"postgres:///rhumb?host={tmp_path}")

    response = fetch_response(server.port, ADDRESS_URL)

    assert response == (503, '{"detail":"The database is unavailable."}')


def test_the_first_request_after_a_lost_connection_succeeds(server):
    server.start()
    server.fetch_status()

    assert select_from_server_connections("pg_terminate_backend(pid, 10000)") == [True]

    assert server.fetch_status() == 200


@pytest.mark.parametrize(("url", "expected_status"), [(ADDRESS_URL, 301), ("/health", 200)])
def test_production_redirects_plain_http_except_for_health(server, url, expected_status):
    server.start(DEBUG="false")

    assert server.fetch_status(url) == expected_status


def test_imports_and_migrations_have_no_statement_timeout():
    with connection.cursor() as cursor:
        cursor.execute("SHOW statement_timeout")

        assert cursor.fetchone() == ("0",)
