from pathlib import Path

from django.core.management.base import BaseCommand, CommandError, CommandParser

from geocoding.importing.errors import ExtractImportError
from geocoding.importing.extracts import import_extract


class Command(BaseCommand):
    help = "Loads the addresses and named streets of an OpenStreetMap extract."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path, help="An .osm.pbf or .osm file.")
        parser.add_argument(
            "--name",
            help="The extract to create or replace. Defaults to the file name without its suffix.",
        )

    def handle(self, file: Path, name: str | None, **options: object) -> None:
        name = name or file.stem.removesuffix(".osm")
        try:
            summary = import_extract(file, name)
        except ExtractImportError as error:
            raise CommandError(f"Cannot import {file}: {error}") from error
        self.stdout.write(
            f"Imported {summary.address_count:,} addresses and "
            f"{summary.street_section_count:,} street sections as {name!r}, "
            f"replacing {summary.replaced_row_count:,} rows."
        )
