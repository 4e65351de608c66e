"""Creates, migrates and fills the development database. A step that is done is skipped."""

from pathlib import Path
from threading import Thread

from django.core.management import call_command
from django.db import OperationalError, connection

from geocoding.importing.extracts import compute_sha256
from geocoding.models import Extract, Locality
from testing.databases import create_database

SAMPLE_STREETS_PATH = Path(__file__).resolve().parent.parent / "sampleData" / "streets.osm"


def prepare_database() -> None:
    create_database_if_missing()
    call_command("migrate", verbosity=0)
    if not Extract.objects.filter(sha256=compute_sha256(SAMPLE_STREETS_PATH)).exists():
        call_command("import_osm", SAMPLE_STREETS_PATH, name="sample-streets")
    if not Locality.objects.exists():
        print("Importing localities in the background. Until then, only sample streets resolve.")
        # The import is one transaction: if it is interrupted, the next start finds no rows.
        Thread(target=call_command, args=["import_localities"], daemon=True).start()


def create_database_if_missing() -> None:
    try:
        connection.ensure_connection()
    except OperationalError:
        # A failed connection has no error code. Any other cause makes the next line fail too.
        create_database(connection.settings_dict["NAME"])
