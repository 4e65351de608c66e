import pytest

from geocoding.formatting import Address, format_address


@pytest.mark.parametrize(
    ("parts", "expected"),
    [
        (("38", "Städtle", "9490", "Vaduz", "LI"), "Städtle 38, 9490 Vaduz, Liechtenstein"),
        (("5", "Rue Cler", "75007", "Paris", "FR"), "5 Rue Cler, 75007 Paris, France"),
        (
            ("111", "8th Avenue", "10011", "New York", "US"),
            "111 8th Avenue, New York 10011, United States",
        ),
    ],
)
def test_orders_the_parts_by_country(parts, expected):
    assert format_address(Address(*parts)) == expected


def test_omits_unknown_parts_and_their_separators():
    assert format_address(Address(street="Städtle", country_code="LI")) == "Städtle, Liechtenstein"
