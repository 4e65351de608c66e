from collections.abc import Iterable, Iterator
from itertools import islice
from typing import TypeVar

from django.db import connection, reset_queries
from django.db.models import Model
from tqdm import tqdm

BATCH_SIZE = 2000

Item = TypeVar("Item")


def iterate_batches(items: Iterable[Item], progress_label: str) -> Iterator[list[Item]]:
    """Yield items in lists of BATCH_SIZE, showing progress if stderr is a terminal."""
    iterator = iter(tqdm(items, progress_label, unit=" rows", leave=False, disable=None))
    while batch := list(islice(iterator, BATCH_SIZE)):
        yield batch
        reset_queries()  # With DEBUG on, Django would keep every INSERT in memory.


def analyze_table(model: type[Model]) -> None:
    """Make running servers replan: a plan prepared for a small table scans it sequentially."""
    with connection.cursor() as cursor:
        cursor.execute(f"ANALYZE {connection.ops.quote_name(model._meta.db_table)}")
