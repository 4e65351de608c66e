"""Imports an OpenStreetMap extract in one transaction."""

import hashlib
from collections.abc import Iterable
from pathlib import Path
from typing import NamedTuple

from django.db import transaction
from osmium import InvalidLocationError

from geocoding.importing.address_resolver import AddressResolver
from geocoding.importing.bulk_loading import analyze_table, iterate_batches
from geocoding.importing.errors import ExtractImportError
from geocoding.importing.osm_reader import OsmFeature, read_addresses, read_boundaries, read_streets
from geocoding.models import Extract, Feature
from geocoding.polygons import format_polygon


class ImportSummary(NamedTuple):
    street_section_count: int
    address_count: int
    replaced_row_count: int


@transaction.atomic
def import_extract(path: Path, name: str) -> ImportSummary:
    """Replace the features of the extract called name with those in the file at path.

    Raises ExtractImportError, and changes nothing, if the file is unreadable or has no features.
    """
    try:
        extract, replaced_row_count = reset_extract(name, compute_sha256(path))
        resolver = AddressResolver(read_boundaries(path))
        # Streets go first, because an address without addr:street queries for the nearest one.
        street_section_count = insert_features(extract, read_streets(path), resolver, "Streets")
        address_count = insert_features(extract, read_addresses(path), resolver, "Addresses")
    except (OSError, RuntimeError, ValueError, InvalidLocationError) as error:
        # osmium has no common exception class for malformed input.
        raise ExtractImportError(" ".join(str(error).split())) from error
    if street_section_count + address_count == 0:
        raise ExtractImportError("it has no named street and no address")
    analyze_table(Feature)
    return ImportSummary(street_section_count, address_count, replaced_row_count)


def compute_sha256(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


def reset_extract(name: str, sha256: str) -> tuple[Extract, int]:
    """Return the extract called name, emptied, and the number of features deleted.

    An earlier import of the same file under another name is deleted too.
    """
    # This locks the row, so concurrent imports of one name run one after the other.
    extract, _ = Extract.objects.update_or_create(name=name, defaults={"sha256": sha256})
    earlier_imports = Extract.objects.filter(sha256=sha256)
    deleted_row_count = sum(earlier.features.all().delete()[0] for earlier in earlier_imports)
    earlier_imports.exclude(name=name).delete()
    return extract, deleted_row_count


def insert_features(
    extract: Extract, features: Iterable[OsmFeature], resolver: AddressResolver, progress_label: str
) -> int:
    """Insert the features that have or are near a street, and return their number."""
    row_count = 0
    for batch in iterate_batches(features, progress_label):
        rows = []
        for feature in batch:
            address = resolver.resolve_address(feature)
            if address.street:
                shape = format_polygon(feature.vertices)
                rows.append(Feature(extract_id=extract.pk, shape=shape, **address._asdict()))
        Feature.objects.bulk_create(rows)
        row_count += len(rows)
    return row_count
