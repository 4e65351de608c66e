import pytest

from geocoding.lookup import find_address_text
from geocoding.models import Feature
from geocoding.tests.factories import (
    VADUZ_TAGS,
    build_house_tags,
    build_line,
    build_square,
    get_coordinate,
)


def test_a_building_covers_its_interior(osm_file, import_osm_file):
    osm_file.add_way(build_square(100), build_house_tags())
    import_osm_file()

    assert find_address_text(*get_coordinate()) == "Städtle 38, Vaduz, Liechtenstein"


def test_a_building_is_one_row(osm_file, import_osm_file):
    osm_file.add_way(build_square(10), build_house_tags())
    import_osm_file()

    assert Feature.objects.count() == 1


def test_a_multipolygon_building_covers_its_interior(osm_file, import_osm_file):
    osm_file.add_multipolygon(build_square(100), build_house_tags())
    import_osm_file()

    assert find_address_text(*get_coordinate()) == "Städtle 38, Vaduz, Liechtenstein"


@pytest.mark.parametrize(
    ("tags", "expected"),
    [({}, "≈ Ring, Vaduz, Liechtenstein"), ({"area": "yes"}, "Ring, Vaduz, Liechtenstein")],
)
def test_a_closed_street_covers_its_interior_only_if_it_is_an_area(
    osm_file, import_osm_file, tags, expected
):
    osm_file.add_street("Ring", build_square(100), {**VADUZ_TAGS, **tags})
    import_osm_file()

    assert find_address_text(*get_coordinate()) == expected


@pytest.mark.parametrize(
    ("east_m", "expected"),
    [
        (-250, "Städtle, Vaduz, Liechtenstein"),
        (0, "≈ Städtle, Vaduz, Liechtenstein"),
        (250, "Städtle, Vaduz, Liechtenstein"),
    ],
)
def test_a_clipped_street_has_a_gap_at_its_missing_node(
    osm_file, import_osm_file, east_m, expected
):
    west_part = [get_coordinate(0, -300), get_coordinate(0, -200)]
    east_part = [get_coordinate(0, 200), get_coordinate(0, 300)]
    osm_file.add_street("Städtle", [*west_part, None, *east_part])
    import_osm_file()

    assert find_address_text(*get_coordinate(0, east_m)) == expected


def test_a_clipped_building_keeps_its_remaining_walls(osm_file, import_osm_file):
    osm_file.add_way([None, *build_line(), None], build_house_tags())
    import_osm_file()

    assert find_address_text(*get_coordinate()) == "Städtle 38, Vaduz, Liechtenstein"


@pytest.mark.parametrize(
    ("coordinates", "tags"),
    [
        (build_line(), {"highway": "residential"}),
        (build_line(), {"highway": "proposed", "name": "Bypass"}),
        (build_line(), {"waterway": "river", "name": "Rhein"}),
        ([], {"highway": "residential", "name": "No nodes"}),
        ([None, None], {"highway": "residential", "name": "Outside the extract"}),
        ([(-89, 0), (-90, 0)], {"highway": "track", "name": "Outside the projection"}),
    ],
)
def test_skips_a_way_that_is_not_a_locatable_named_street(
    osm_file, import_osm_file, coordinates, tags
):
    osm_file.add_street("Städtle", build_line(20))
    osm_file.add_way(coordinates, tags)
    import_osm_file()

    assert [feature.street for feature in Feature.objects.all()] == ["Städtle"]


@pytest.mark.parametrize("name", ["Rue d'Alsace; --", '{"50%s"}, \\N', "NULL", "銀座通り"])
def test_stores_names_verbatim(osm_file, import_osm_file, name):
    osm_file.add_street(name, build_line())
    osm_file.add_street("Städtle", build_line(100))
    import_osm_file()

    assert find_address_text(*get_coordinate()) == f"{name}, Vaduz, Liechtenstein"
