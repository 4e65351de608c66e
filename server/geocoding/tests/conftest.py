import pytest
from django.core.cache import cache
from django.core.management import call_command

from geocoding.tests.factories import OsmFile, build_house_tags, get_coordinate


@pytest.fixture(autouse=True)
def reset_rate_limit():
    cache.clear()


@pytest.fixture
def osm_file():
    return OsmFile()


@pytest.fixture
def import_osm_file(db, osm_file, tmp_path):
    return lambda: call_command("import_osm", osm_file.write(tmp_path / "region.osm"))


@pytest.fixture
def house_at_origin(osm_file, import_osm_file):
    osm_file.add_node(get_coordinate(), {**build_house_tags(), "addr:postcode": "9490"})
    import_osm_file()
