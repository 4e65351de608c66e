"""WSGI entry point, with the set-up that applies only to processes that serve requests."""

import logging
import os

from django.conf import settings
from django.core.wsgi import get_wsgi_application
from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.backends.signals import connection_created
from django.dispatch import receiver

from config.log_filters import QueryStringFilter

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

application = get_wsgi_application()

# gunicorn logs the URI in its access log and on a worker timeout. Listing these loggers in
# settings.LOGGING would remove gunicorn's handlers.
for logger_name in ("gunicorn.access", "gunicorn.error"):
    logging.getLogger(logger_name).addFilter(QueryStringFilter())


@receiver(connection_created)
def set_statement_timeout(connection: BaseDatabaseWrapper, **kwargs: object) -> None:
    """Limit the queries of requests. Imports and migrations never load this module."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT set_config('statement_timeout', %s, false)",
            [f"{settings.REQUEST_STATEMENT_TIMEOUT_MS}ms"],
        )
