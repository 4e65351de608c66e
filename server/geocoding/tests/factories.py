"""Builders for test data. Positions are metres north and east of an origin in Liechtenstein."""

from itertools import count

from osmium import SimpleWriter
from osmium.osm.mutable import Node, Relation, Way

from geocoding.importing.localities import build_locality

ORIGIN_LAT, ORIGIN_LON = 47, 9.5
METERS_PER_LAT_DEGREE = 111_320
METERS_PER_LON_DEGREE = 75_920  # At ORIGIN_LAT.

VADUZ_TAGS = {"addr:city": "Vaduz", "addr:country": "LI"}

geoname_ids = count(1)


def get_coordinate(north_m=0, east_m=0):
    return ORIGIN_LAT + north_m / METERS_PER_LAT_DEGREE, ORIGIN_LON + east_m / METERS_PER_LON_DEGREE


def build_line(north_m=0):
    """Return a west-east line of 400 m."""
    return [get_coordinate(north_m, -200), get_coordinate(north_m, 200)]


def build_square(radius_m):
    """Return a closed ring around the origin."""
    corners = [(-1, -1), (-1, 1), (1, 1), (1, -1), (-1, -1)]
    return [get_coordinate(north * radius_m, east * radius_m) for north, east in corners]


def build_house_tags(house_number="38", street="Städtle"):
    return {"addr:housenumber": house_number, "addr:street": street, **VADUZ_TAGS}


def build_city(name, coordinate, population=1000, country_code="LI"):
    return {
        "geonameid": next(geoname_ids),
        "name": name,
        "latitude": coordinate[0],
        "longitude": coordinate[1],
        "countrycode": country_code,
        "population": population,
    }


def create_locality(name, coordinate, **fields):
    build_locality(build_city(name, coordinate, **fields)).save()


class OsmFile:
    """Collects OpenStreetMap objects and writes them in the format of the path's suffix."""

    MISSING_NODE_ID = 999_999

    def __init__(self):
        self.nodes, self.ways, self.relations = [], [], []

    def add_node(self, coordinate, tags=None):
        lat, lon = coordinate
        self.nodes.append(Node(id=len(self.nodes) + 1, location=(lon, lat), tags=tags))
        return len(self.nodes)

    def add_way(self, coordinates, tags=None):
        """A coordinate of None refers to a node that the file lacks."""
        node_ids = {
            coordinate: self.add_node(coordinate) if coordinate else self.MISSING_NODE_ID
            for coordinate in coordinates
        }
        nodes = [node_ids[coordinate] for coordinate in coordinates]
        self.ways.append(Way(id=len(self.ways) + 1, nodes=nodes, tags=tags))
        return len(self.ways)

    def add_street(self, name, coordinates, tags=VADUZ_TAGS):
        self.add_way(coordinates, {"highway": "residential", "name": name, **tags})

    def add_multipolygon(self, ring, tags):
        members = [("w", self.add_way(ring), "outer")]
        tags = {"type": "multipolygon", **tags}
        self.relations.append(Relation(id=len(self.relations) + 1, members=members, tags=tags))

    def add_boundary(self, admin_level, ring, tags):
        boundary_tags = {"type": "boundary", "boundary": "administrative"}
        self.add_multipolygon(ring, {**boundary_tags, "admin_level": admin_level, **tags})

    def write(self, path):
        with SimpleWriter(path, overwrite=True) as writer:
            for entity in [*self.nodes, *self.ways, *self.relations]:
                writer.add(entity)
        return path
