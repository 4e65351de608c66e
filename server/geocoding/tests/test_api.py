import pytest
from rest_framework.throttling import AnonRateThrottle

pytestmark = pytest.mark.usefixtures("house_at_origin")

ORIGIN_URL = "/address?lat=47&lon=9.5"


@pytest.fixture
def exhausted_client(client, monkeypatch):
    monkeypatch.setitem(AnonRateThrottle.THROTTLE_RATES, "anon", "1/minute")
    client.get(ORIGIN_URL)
    return client


def test_returns_the_address_text(client):
    response = client.get(ORIGIN_URL)

    assert response.status_code == 200
    assert response.json() == {"text": "Städtle 38, 9490 Vaduz, Liechtenstein"}


def test_a_street_address_takes_one_query(client, django_assert_num_queries):
    with django_assert_num_queries(1):
        client.get(ORIGIN_URL)


def test_forbids_http_caching(client):
    assert client.get(ORIGIN_URL).headers["Cache-Control"] == "no-store"


def test_sets_no_cookie(client):
    assert not client.get(ORIGIN_URL).cookies


@pytest.mark.parametrize(("lat", "lon"), [(0, -30), (90, 9.5), (-90, 9.5), (0, 180), (0, -180)])
def test_returns_404_when_nothing_is_in_range(client, lat, lon):
    response = client.get("/address", {"lat": lat, "lon": lon})

    assert response.status_code == 404
    assert response.json() == {"detail": "No address or locality is in range."}


@pytest.mark.parametrize(
    ("query", "invalid_parameters"),
    [
        ("", ["lat", "lon"]),
        ("lat=47", ["lon"]),
        ("lat=&lon=9", ["lat"]),
        ("lat=north&lon=9", ["lat"]),
        ("lat=47,1&lon=9", ["lat"]),
        ("lat=47%00&lon=9", ["lat"]),
        ("lat=nan&lon=9", ["lat"]),
        ("lat=47&lon=inf", ["lon"]),
        ("lat=47&lon=1e999", ["lon"]),
        ("lat=90.0001&lon=180.0001", ["lat", "lon"]),
        ("lat=-90.0001&lon=-180.0001", ["lat", "lon"]),
    ],
)
def test_returns_400_naming_the_invalid_parameters(client, query, invalid_parameters):
    response = client.get(f"/address?{query}")

    assert response.status_code == 400
    assert list(response.json()) == invalid_parameters


def test_does_not_redirect_a_trailing_slash(client):
    assert client.get("/address/?lat=47&lon=9.5").status_code == 404


def test_returns_429_with_retry_after_above_the_rate_limit(exhausted_client):
    response = exhausted_client.get(ORIGIN_URL)

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 60


def test_x_forwarded_for_does_not_lift_the_rate_limit(exhausted_client):
    response = exhausted_client.get(ORIGIN_URL, headers={"X-Forwarded-For": "192.0.2.1"})

    assert response.status_code == 429


def test_limits_each_client_address_separately(exhausted_client):
    assert exhausted_client.get(ORIGIN_URL, REMOTE_ADDR="192.0.2.1").status_code == 200


@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"),
    [("192.0.2.1, 127.0.0.1", 429), ("127.0.0.1, 192.0.2.1", 200)],
)
def test_behind_a_proxy_limits_the_address_that_the_proxy_appended(
    exhausted_client, settings, forwarded_for, expected_status
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}

    response = exhausted_client.get(ORIGIN_URL, headers={"X-Forwarded-For": forwarded_for})

    assert response.status_code == expected_status


def test_health_returns_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_has_no_rate_limit(exhausted_client):
    assert exhausted_client.get("/health").status_code == 200
