import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from geocoding.lookup import find_address_text, find_features
from geocoding.tests.factories import build_house_tags, build_line, create_locality, get_coordinate

pytestmark = pytest.mark.django_db

# The examples only read, so they can share the rows of one fixture call.
property_settings = settings(
    derandomize=True, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)


@pytest.mark.usefixtures("house_at_origin")
@pytest.mark.parametrize(
    ("east_m", "expected"),
    [
        (49, "Städtle 38, 9490 Vaduz, Liechtenstein"),
        (51, "≈ Städtle, Vaduz, Liechtenstein"),
        (599, "≈ Städtle, Vaduz, Liechtenstein"),
        (601, "≈ Vaduz, Liechtenstein"),
        (29_900, "≈ Vaduz, Liechtenstein"),
        (30_100, None),
    ],
)
def test_precision_decreases_with_distance(east_m, expected):
    create_locality("Vaduz", get_coordinate())

    assert find_address_text(*get_coordinate(east_m=east_m)) == expected


@pytest.mark.parametrize(
    ("house_street", "house_north_m", "expected"),
    [
        ("Städtle", 45, "Städtle 38, Vaduz, Liechtenstein"),
        ("Städtle", 55, "Städtle, Vaduz, Liechtenstein"),
        ("Herrengasse", 10, "Städtle, Vaduz, Liechtenstein"),
    ],
)
def test_a_street_takes_only_its_own_house_numbers_within_50_m(
    osm_file, import_osm_file, house_street, house_north_m, expected
):
    osm_file.add_street("Städtle", build_line())
    osm_file.add_node(get_coordinate(house_north_m), build_house_tags("38", house_street))
    import_osm_file()

    assert find_address_text(*get_coordinate()) == expected


def test_selects_the_nearest_of_many_houses(osm_file, import_osm_file):
    for number in range(1, 41):
        osm_file.add_node(get_coordinate(east_m=number * 2), build_house_tags(str(number)))
    import_osm_file()

    assert find_address_text(*get_coordinate(5, 60)) == "Städtle 30, Vaduz, Liechtenstein"


def test_prefers_a_city_to_its_nearer_district():
    create_locality("District", get_coordinate(1000), population=150_000)
    create_locality("City", get_coordinate(3000), population=2_000_000)

    assert find_address_text(*get_coordinate()) == "≈ City, Liechtenstein"


def test_ignores_a_city_beyond_the_16_nearest_localities():
    for index in range(16):
        create_locality(f"Village {index}", get_coordinate(5000 + index * 100))
    create_locality("City", get_coordinate(10_000), population=2_000_000)

    assert find_address_text(*get_coordinate()) == "≈ Village 0, Liechtenstein"


def test_finds_a_locality_with_unknown_population():
    create_locality("Malbun", get_coordinate(100), population=0)

    assert find_address_text(*get_coordinate()) == "≈ Malbun, Liechtenstein"


@pytest.mark.parametrize("lon", [179.95, 180, -180])
def test_finds_a_locality_across_the_antimeridian(lon):
    create_locality("Waiyevo", (-16.79, -179.98), country_code="FJ")

    assert find_address_text(-16.8, lon) == "≈ Waiyevo, Fiji"


@pytest.mark.usefixtures("house_at_origin")
@property_settings
@given(lat=st.floats(-90, 46) | st.floats(48, 90), lon=st.floats(-180, 180))
def test_finds_nothing_far_from_all_data(lat, lon):
    assert find_address_text(lat, lon) is None


@pytest.fixture
def diagonal_street(osm_file, import_osm_file):
    osm_file.add_street("Städtle", [get_coordinate(30 * n, 40 * n) for n in range(-20, 21)])
    import_osm_file()


@pytest.mark.usefixtures("diagonal_street")
@property_settings
@given(north_m=st.floats(-400, 400), east_m=st.floats(-400, 400))
def test_street_distance_is_the_perpendicular_distance(north_m, east_m):
    expected_m = abs(0.8 * north_m - 0.6 * east_m)

    nearest = find_features(*get_coordinate(north_m, east_m))[0]

    assert nearest.distance_m == pytest.approx(expected_m, abs=0.2)
