from django.core.management.base import BaseCommand

from geocoding.importing.localities import import_localities, read_bundled_cities


class Command(BaseCommand):
    help = "Loads the bundled GeoNames localities, replacing the earlier ones."

    def handle(self, **options: object) -> None:
        row_count = import_localities(read_bundled_cities())
        self.stdout.write(f"Imported {row_count:,} localities.")
