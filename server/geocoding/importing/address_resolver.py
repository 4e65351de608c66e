"""Fills in the address parts that a feature's tags leave out, so that a lookup needs no join."""

from collections.abc import Iterable
from functools import lru_cache
from statistics import fmean

import shapely

from geocoding.formatting import Address
from geocoding.importing.errors import ExtractImportError
from geocoding.importing.osm_reader import Boundary, OsmFeature
from geocoding.lookup import find_features, find_localities
from geocoding.models import Locality

COUNTRY_ADMIN_LEVEL = "2"
# Most countries map a municipality at level 8; some, such as Japan and Norway, at level 7.
MUNICIPALITY_ADMIN_LEVELS = ("8", "7")
# Features in one cell of about 100 m share a locality query.
LOCALITY_CELL_DECIMALS = 3
LOCALITY_CACHE_SIZE = 10_000


class AddressResolver:
    def __init__(self, boundaries: Iterable[Boundary]) -> None:
        admin_levels = {COUNTRY_ADMIN_LEVEL, *MUNICIPALITY_ADMIN_LEVELS}
        self._boundaries = [item for item in boundaries if item.admin_level in admin_levels]
        geometries = [boundary.geometry for boundary in self._boundaries]
        shapely.prepare(geometries)
        self._boundary_tree = shapely.STRtree(geometries)
        self._find_localities = lru_cache(LOCALITY_CACHE_SIZE)(find_localities)
        self._has_localities = Locality.objects.exists()

    def resolve_address(self, feature: OsmFeature) -> Address:
        """Return the feature's address, completed from what surrounds it."""
        address = feature.address
        lat, lon = map(fmean, zip(*feature.vertices, strict=True))
        if not address.street:
            address = address._replace(street=find_street_name(lat, lon))
        address = self._apply_boundaries(address, lat, lon)
        if not (address.locality and address.country_code):
            address = self._apply_localities(address, lat, lon)
        return address

    def _apply_boundaries(self, address: Address, lat: float, lon: float) -> Address:
        indexes = self._boundary_tree.query(shapely.Point(lon, lat))
        candidates = (self._boundaries[index] for index in indexes)
        enclosing = {
            boundary.admin_level: boundary
            for boundary in candidates
            if shapely.intersects_xy(boundary.geometry, lon, lat)
        }
        for admin_level in MUNICIPALITY_ADMIN_LEVELS:
            if not address.locality and admin_level in enclosing:
                address = address._replace(locality=enclosing[admin_level].name)
        country = enclosing.get(COUNTRY_ADMIN_LEVEL)
        if country and country.country_code:
            address = address._replace(country_code=country.country_code)
        return address

    def _apply_localities(self, address: Address, lat: float, lon: float) -> Address:
        if not self._has_localities:
            raise ExtractImportError(
                "it has features with no city or country; run import_localities first"
            )
        localities = self._find_localities(
            round(lat, LOCALITY_CELL_DECIMALS), round(lon, LOCALITY_CELL_DECIMALS)
        )
        if not localities:
            return address
        # Near a border, the best-ranked locality can be in another country than the tagged city.
        name_matches = (locality for locality in localities if locality.name == address.locality)
        locality = next(name_matches, localities[0])
        return address._replace(
            locality=address.locality or locality.name,
            country_code=address.country_code or locality.country_code,
        )


def find_street_name(lat: float, lon: float) -> str:
    """Return the nearest street's name; among many houses, that of the nearest house's street."""
    addresses = [feature.address for feature in find_features(lat, lon)]
    streets = [address for address in addresses if not address.house_number]
    candidates = streets or addresses
    return candidates[0].street if candidates else ""
