from django.db import connection
from django.test.utils import CaptureQueriesContext


def count_queries(send_request, url):
    """Return the number of SQL queries of one request, which has to succeed."""
    with CaptureQueriesContext(connection) as queries:
        assert send_request(url).status_code == 200
    return len(queries)
