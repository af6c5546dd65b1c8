from concurrent.futures import ThreadPoolExecutor, wait
from threading import Barrier

from django.db import connection, transaction


def run_concurrently(functions):
    """Start every function at the same moment in its own thread, and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return _run_and_close_connection(function)

    with ThreadPoolExecutor(max_workers=len(functions)) as executor:
        return list(executor.map(run_function, functions))


def run_behind_row_lock(instance, functions):
    """Force a race in a known order, and return the functions' results.

    Each function starts in its own thread and runs until it blocks on `instance`'s row. The row is
    released when all of them are blocked.
    """
    with ThreadPoolExecutor(max_workers=len(functions)) as executor, transaction.atomic():
        type(instance).objects.select_for_update(no_key=True).get(id=instance.id)
        futures = []
        for function in functions:
            futures.append(executor.submit(_run_and_close_connection, function))
            while _count_blocked_connections() < len(futures):
                finished_futures, _ = wait(futures, timeout=0.01)
                assert not finished_futures, "A function returned without waiting for the row lock."
    return [future.result() for future in futures]


def list_status_codes(responses):
    """Return the status codes in ascending order, since any thread can be the first."""
    return sorted(response.status_code for response in responses)


def _run_and_close_connection(function):
    try:
        return function()
    finally:
        connection.close()


def _count_blocked_connections():
    with connection.cursor() as cursor:
        # PostgreSQL otherwise caches `pg_stat_activity` until the transaction ends.
        cursor.execute("SELECT pg_stat_clear_snapshot()")
        cursor.execute(
            "SELECT count(*) FROM pg_stat_activity "
            "WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )
        return cursor.fetchone()[0]
