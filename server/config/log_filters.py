import logging
import re

# The second alternative matches coordinates that a client put in the path by mistake.
QUERY_STRING_PATTERN = re.compile(r"(\?|(lat|lon)=).*?(?= HTTP/|$)", re.MULTILINE)


class QueryStringFilter(logging.Filter):
    """Removes query strings, which hold a user's coordinates, from log messages."""

    def filter(self, record: logging.LogRecord) -> bool:
        record.msg = QUERY_STRING_PATTERN.sub("", record.getMessage())
        record.args = ()
        return True
