from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(functions):
    """Start every function at the same moment in its own thread, and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(max_workers=len(functions)) as executor:
        return list(executor.map(run_function, functions))


def list_status_codes(responses):
    """Return the status codes in ascending order, since any thread can be the first."""
    return sorted(response.status_code for response in responses)
