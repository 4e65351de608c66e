"""Streams boundaries, streets and addresses from an OpenStreetMap file."""

from collections.abc import Iterable, Iterator
from itertools import groupby
from pathlib import Path
from typing import NamedTuple

import shapely
from osmium import FileProcessor, osm
from osmium.filter import EntityFilter, KeyFilter, TagFilter
from osmium.geom import WKBFactory

from geocoding.formatting import COUNTRY_NAMES, Address
from geocoding.importing.errors import ExtractImportError
from geocoding.polygons import Coordinate
from geocoding.projection import MAX_LATITUDE

# Short sections have small bounding boxes, which keeps the index selective.
MAX_SECTION_SEGMENT_COUNT = 16

# Values of the highway tag whose name is not that of an existing street.
NON_STREET_HIGHWAYS = frozenset(
    {"abandoned", "bus_stop", "elevator", "platform", "proposed", "razed", "rest_area", "services"}
)


class Boundary(NamedTuple):
    admin_level: str
    name: str
    country_code: str
    geometry: shapely.Geometry  # x is longitude, y is latitude.


class OsmFeature(NamedTuple):
    """A polygon, with the address parts that its own tags give."""

    vertices: list[Coordinate]
    address: Address


def read_boundaries(path: Path) -> Iterator[Boundary]:
    """Yield the administrative boundaries that are complete in the file."""
    boundary_filter = TagFilter(("boundary", "administrative"))
    wkb_factory = WKBFactory()
    for entity in FileProcessor(path).with_areas(boundary_filter).with_filter(boundary_filter):
        if not isinstance(entity, osm.Area):
            continue
        outer_ring_count, _ = entity.num_rings()
        if outer_ring_count > 0:
            yield Boundary(
                admin_level=get_tag(entity, "admin_level"),
                name=get_tag(entity, "name"),
                country_code=get_country_code(entity, "ISO3166-1:alpha2", "ISO3166-1"),
                geometry=shapely.from_wkb(wkb_factory.create_multipolygon(entity)),
            )


def read_streets(path: Path) -> Iterator[OsmFeature]:
    """Yield the sections of every named street.

    Raises ExtractImportError if the file has named streets and none has a geometry.
    """
    entities = (
        FileProcessor(path)
        .with_locations()
        .with_filter(EntityFilter(osm.WAY))
        .with_filter(KeyFilter("highway"))
        .with_filter(KeyFilter("name"))
    )
    street_count = section_count = 0
    for entity in entities:
        name = get_tag(entity, "name")
        if name and get_tag(entity, "highway") not in NON_STREET_HIGHWAYS:
            address = parse_address(entity)._replace(house_number="", street=name)
            sections = get_shapes(entity)
            street_count += 1
            section_count += len(sections)
            yield from (OsmFeature(vertices, address) for vertices in sections)
    # osmium locates only the nodes that precede their ways and have positive ids.
    if street_count > 0 and section_count == 0:
        raise ExtractImportError(
            "its streets have no node locations; run `osmium sort` and `osmium renumber` on it"
        )


def read_addresses(path: Path) -> Iterator[OsmFeature]:
    """Yield the shapes of every node, way and multipolygon that has a house number."""
    address_filter = KeyFilter("addr:housenumber")
    for entity in FileProcessor(path).with_areas(address_filter).with_filter(address_filter):
        address = parse_address(entity)
        if address.house_number:
            yield from (OsmFeature(vertices, address) for vertices in get_shapes(entity))


def parse_address(entity: osm.types.OSMEntity) -> Address:
    return Address(
        house_number=get_tag(entity, "addr:housenumber"),
        street=get_tag(entity, "addr:street", "addr:place"),
        postcode=get_tag(entity, "addr:postcode", "postal_code"),
        locality=get_tag(entity, "addr:city"),
        country_code=get_country_code(entity, "addr:country"),
    )


def get_tag(entity: osm.types.OSMEntity, *keys: str) -> str:
    """Return the first non-empty value of keys as one line, or an empty string."""
    for key in keys:
        if value := entity.tags.get(key):
            return " ".join(value.split())
    return ""


def get_country_code(entity: osm.types.OSMEntity, *keys: str) -> str:
    code = get_tag(entity, *keys).upper()
    return code if code in COUNTRY_NAMES else ""


def get_shapes(entity: osm.types.OSMEntity) -> list[list[Coordinate]]:
    """Return the polygons of an entity, each as its vertices."""
    if isinstance(entity, osm.Node):
        return get_located_runs([entity])
    if isinstance(entity, osm.Way):
        runs = get_located_runs(entity.nodes)
        is_complete = len(runs) == 1 and len(runs[0]) == len(entity.nodes)
        if is_complete and is_area(entity):
            return runs
        return [section for run in runs for section in split_line(run)]
    # osmium also reports each closed way as an area; the branch above has handled those.
    if isinstance(entity, osm.Area) and not entity.from_way():
        return [run for ring in entity.outer_rings() for run in get_located_runs(ring)]
    return []


def is_area(way: osm.Way) -> bool:
    """A closed highway is a loop road, unless it is tagged as an area, as a square is."""
    return way.is_closed() and ("highway" not in way.tags or way.tags.get("area") == "yes")


def get_located_runs(nodes: Iterable[osm.Node | osm.NodeRef]) -> list[list[Coordinate]]:
    """Return the coordinates of consecutive nodes, split where a clipped extract lacks a node."""
    runs = groupby((node.location for node in nodes), key=is_projectable)
    return [[(point.lat, point.lon) for point in run] for is_located, run in runs if is_located]


def is_projectable(location: osm.Location) -> bool:
    return location.valid() and abs(location.lat) <= MAX_LATITUDE


def split_line(line: list[Coordinate]) -> Iterator[list[Coordinate]]:
    """Yield the line as polygons of no area, because GiST indexes polygon and not path."""
    for start_index in range(0, len(line) - 1, MAX_SECTION_SEGMENT_COUNT):
        section = line[start_index : start_index + MAX_SECTION_SEGMENT_COUNT + 1]
        yield [*section, *reversed(section[1:-1])]
