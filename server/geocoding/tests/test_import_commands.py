import pytest
from django.core.management import CommandError, call_command

from geocoding.importing.localities import import_localities, read_bundled_cities
from geocoding.lookup import find_address_text
from geocoding.models import Feature, Locality
from geocoding.tests.factories import OsmFile, build_city, build_line, get_coordinate

pytestmark = pytest.mark.django_db

ONE_LINE_ERROR_PATTERN = r"\ACannot import [^\n]+: [^\n]+\Z"


def write_street_file(path, street):
    osm_file = OsmFile()
    osm_file.add_street(street, build_line())
    return osm_file.write(path)


def get_streets():
    return sorted(Feature.objects.values_list("street", flat=True))


@pytest.mark.parametrize("file_name", ["region.osm", "region.osm.pbf"])
def test_importing_a_file_twice_duplicates_nothing(tmp_path, file_name):
    path = write_street_file(tmp_path / file_name, "Städtle")

    call_command("import_osm", path)
    call_command("import_osm", path)

    assert get_streets() == ["Städtle"]


def test_importing_a_renamed_file_duplicates_nothing(tmp_path):
    path = write_street_file(tmp_path / "region.osm", "Städtle")

    call_command("import_osm", path)
    call_command("import_osm", path.rename(tmp_path / "renamed.osm"))

    assert get_streets() == ["Städtle"]


def test_a_refresh_replaces_only_its_own_extract(tmp_path):
    call_command("import_osm", write_street_file(tmp_path / "north.osm", "Old"))
    call_command("import_osm", write_street_file(tmp_path / "south.osm", "Other"))

    call_command("import_osm", write_street_file(tmp_path / "north.osm.pbf", "New"))

    assert get_streets() == ["New", "Other"]


def test_the_name_option_selects_the_extract_to_replace(tmp_path):
    call_command("import_osm", write_street_file(tmp_path / "north.osm", "Old"))

    call_command("import_osm", write_street_file(tmp_path / "north-2.osm", "New"), name="north")

    assert get_streets() == ["New"]


@pytest.mark.parametrize("file_name", ["region.osm", "region.osm.pbf"])
@pytest.mark.parametrize(
    "corrupt_content",
    [
        pytest.param(lambda content: content[:-20], id="truncated"),
        pytest.param(lambda content: b"", id="empty"),
        pytest.param(lambda content: b"lat,lon\n47,9.5\n", id="CSV"),
        pytest.param(lambda content: b"<html><body>Not found</body></html>", id="HTML"),
        pytest.param(lambda content: b'<osm version="0.6"></osm>', id="no features"),
        pytest.param(
            lambda content: b'<osm version="0.6"><node id="1" lat="x" lon="9"/></osm>',
            id="invalid coordinate",
        ),
        pytest.param(lambda content: b'<osm version="0.6"><node id="x"/></osm>', id="invalid id"),
    ],
)
def test_a_bad_file_gets_a_one_line_error_and_changes_nothing(tmp_path, file_name, corrupt_content):
    path = write_street_file(tmp_path / file_name, "Städtle")
    call_command("import_osm", path)
    path.write_bytes(corrupt_content(path.read_bytes()))

    with pytest.raises(CommandError, match=ONE_LINE_ERROR_PATTERN):
        call_command("import_osm", path)

    assert get_streets() == ["Städtle"]


def test_a_file_with_ways_before_nodes_is_refused(tmp_path):
    osm_file = OsmFile()
    osm_file.add_street("Städtle", build_line())
    osm_file.nodes, osm_file.ways = osm_file.ways, osm_file.nodes

    with pytest.raises(CommandError, match="osmium sort"):
        call_command("import_osm", osm_file.write(tmp_path / "unsorted.osm"))


def test_a_missing_file_gets_a_one_line_error(tmp_path):
    with pytest.raises(CommandError, match=ONE_LINE_ERROR_PATTERN):
        call_command("import_osm", tmp_path / "missing.osm")


def test_importing_localities_replaces_the_earlier_ones():
    import_localities([build_city("Old", get_coordinate())])

    import_localities([build_city("New", get_coordinate())])

    assert [locality.name for locality in Locality.objects.all()] == ["New"]


def test_an_interrupted_locality_import_changes_nothing():
    def read_until_interrupted():
        yield build_city("New", get_coordinate())
        raise KeyboardInterrupt

    import_localities([build_city("Old", get_coordinate())])

    with pytest.raises(KeyboardInterrupt):
        import_localities(read_until_interrupted())

    assert [locality.name for locality in Locality.objects.all()] == ["Old"]


def test_the_bundled_localities_name_a_town():
    import_localities(city for city in read_bundled_cities() if city["countrycode"] == "CH")

    assert find_address_text(46.0207, 7.7491) == "≈ Zermatt, Switzerland"
