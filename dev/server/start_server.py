"""Prepares the development database, then runs Django's development server."""

import os
import sys

import django
import psycopg
from django.core.management import call_command
from django.db import DatabaseError
from django.utils.autoreload import DJANGO_AUTORELOAD_ENV


def main() -> None:
    django.setup()
    # Models can be imported only after django.setup().
    from development_database import prepare_database

    # runserver runs this file again in a child process, on start and after each code change.
    if DJANGO_AUTORELOAD_ENV not in os.environ:
        try:
            prepare_database()
        except (psycopg.Error, DatabaseError) as error:
            reason = str(error).partition("\n")[0]
            sys.exit(f"Address server not started: check PostgreSQL and DATABASE_URL ({reason})")
    call_command("runserver", f"127.0.0.1:{os.environ.get('RHUMB_SERVER_PORT', '8000')}")


if __name__ == "__main__":
    main()
