"""Web Mercator. It preserves angles, so one scale factor converts short distances to meters."""

import math

EARTH_RADIUS_M = 6_378_137
WORLD_WIDTH = 2 * math.pi * EARTH_RADIUS_M
# The projection diverges at the poles. No settlement with an address lies beyond this latitude.
MAX_LATITUDE = 85


def project_coordinate(lat: float, lon: float) -> tuple[float, float]:
    """Return the projected (x, y) of a WGS 84 coordinate."""
    x = EARTH_RADIUS_M * math.radians(lon)
    y = EARTH_RADIUS_M * math.asinh(math.tan(math.radians(lat)))
    return x, y


def get_meters_per_unit(lat: float) -> float:
    """Return the ground length of one projected unit at lat."""
    return math.cos(math.radians(lat))
