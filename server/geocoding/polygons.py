"""ORM support for PostgreSQL's built-in polygon type, which needs no PostGIS."""

from collections.abc import Iterable

from django.db import models
from django.db.backends.base.base import BaseDatabaseWrapper

from geocoding.projection import project_coordinate

Coordinate = tuple[float, float]  # (lat, lon)


class PolygonField(models.TextField):
    """A polygon in Web Mercator. Its Python value is the literal from format_polygon."""

    def db_type(self, connection: BaseDatabaseWrapper) -> str:
        return "polygon"


class DistanceToPoint(models.Func):
    """Projected distance from a polygon to (x, y), 0 inside it. A GiST index can order by it."""

    template = "(%(expressions)s::point)"
    arg_joiner = " <-> "
    output_field = models.FloatField()

    def __init__(self, field_name: str, x: float, y: float) -> None:
        # Fixed precision, because PostgreSQL's geometry raises an underflow error on tiny values.
        super().__init__(field_name, models.Value(f"({x:.4f},{y:.4f})"))


def format_polygon(vertices: Iterable[Coordinate]) -> str:
    """Project vertices and return them as a polygon literal, to 0.1 m or better."""
    points = (project_coordinate(lat, lon) for lat, lon in vertices)
    return ",".join(f"({x:.1f},{y:.1f})" for x, y in points)
