"""Creates and drops databases for tests, benchmarks and development."""

import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

import psycopg
from psycopg.sql import SQL, Composed, Identifier


def get_database_url(name: str) -> str:
    """Return DATABASE_URL with its database replaced by name."""
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{name}?{url.query}"


def create_database(name: str) -> None:
    execute_maintenance_statement(SQL("CREATE DATABASE {}").format(Identifier(name)))


def execute_maintenance_statement(statement: Composed) -> None:
    url = get_database_url("postgres")
    with psycopg.connect(url, autocommit=True, connect_timeout=5) as connection:
        connection.execute(statement)


@contextmanager
def reserve_database_name() -> Iterator[str]:
    """Yield an unused database name, and afterwards drop the database if it was created."""
    name = f"rhumb_temporary_{uuid.uuid4().hex}"
    try:
        yield name
    finally:
        statement = SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(Identifier(name))
        execute_maintenance_statement(statement)
