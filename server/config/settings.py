"""Django settings. The defaults are for production; docs/server.md lists the variables."""

import re
from pathlib import Path

import environ
from django.core.exceptions import ImproperlyConfigured

BASE_DIR = Path(__file__).resolve().parent.parent

env = environ.Env()
if "ENV_FILE" in env:
    env.read_env(BASE_DIR / env.str("ENV_FILE"))

DEBUG = env.bool("DEBUG", default=False)
SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
NUM_PROXIES = env.int("NUM_PROXIES", default=0)
ADDRESS_RATE_LIMIT = env.str("ADDRESS_RATE_LIMIT", default="600/minute")

# DRF parses the rate on each request, so a malformed value would otherwise pass start-up.
if not re.fullmatch(r"\d+/[smhd][a-z]*", ADDRESS_RATE_LIMIT):
    raise ImproperlyConfigured(
        f"ADDRESS_RATE_LIMIT must have the form 600/minute, got {ADDRESS_RATE_LIMIT!r}"
    )

INSTALLED_APPS = [
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "geocoding",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
APPEND_SLASH = False
USE_I18N = False
TIME_ZONE = "UTC"

DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
DATABASES = {
    "default": {"CONN_MAX_AGE": 600, "CONN_HEALTH_CHECKS": True, **env.db_url("DATABASE_URL")}
}
DATABASES["default"]["OPTIONS"] = {
    # Client-side binding puts coordinates in the statement text, which PostgreSQL logs on failure.
    "server_side_binding": True,
    "prepare_threshold": 5,  # Plans the lookup once for each connection, not for each request.
    "connect_timeout": 2,  # Seconds.
    "tcp_user_timeout": 2000,  # Milliseconds; covers a host that vanishes while connected.
    **DATABASES["default"].get("OPTIONS", {}),
}
# Added to connect_timeout, this stays below the app's 5 s request timeout.
REQUEST_STATEMENT_TIMEOUT_MS = 2000

# The throttle keeps one entry for each client address; the default of 300 would evict active ones.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "OPTIONS": {"MAX_ENTRIES": 100_000},
    }
}

SECURE_SSL_REDIRECT = not DEBUG
SECURE_REDIRECT_EXEMPT = [r"^health$"]  # Load balancers probe over plain HTTP.
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if NUM_PROXIES else None
SECURE_HSTS_SECONDS = 0 if DEBUG else 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": [],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": ["rest_framework.throttling.AnonRateThrottle"],
    "DEFAULT_THROTTLE_RATES": {"anon": ADDRESS_RATE_LIMIT},
    "EXCEPTION_HANDLER": "geocoding.exceptions.handle_exception",
    # DRF's default, None, trusts any X-Forwarded-For header.
    "NUM_PROXIES": NUM_PROXIES,
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Rhumb address server",
    "DESCRIPTION": "Address data © OpenStreetMap contributors (ODbL) and GeoNames (CC BY 4.0).",
    "VERSION": "1.0.0",
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"query_string": {"()": "config.log_filters.QueryStringFilter"}},
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s: %(message)s"}},
    "handlers": {
        "console": {
            "class": "logging.StreamHandler",
            "filters": ["query_string"],
            "formatter": "plain",
        }
    },
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        # Django's own handlers are unfiltered, and one of them mails whole requests to ADMINS.
        "django": {"handlers": [], "level": "INFO"},
        "django.server": {"handlers": [], "propagate": True},
        # A 404 on the open sea is an ordinary response, not a warning.
        "django.request": {"level": "ERROR"},
    },
}
