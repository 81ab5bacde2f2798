from concurrent.futures import ThreadPoolExecutor

from tests.support.database import has_blocked_session, listen_to_engine
from tests.support.services import wait_until


def run_interleaved(app, first_request, statement_fragment, second_request):
    """Return the results of two overlapping requests.

    first_request pauses after its first SQL statement that contains statement_fragment, until
    second_request has finished or is waiting for a lock.
    """
    futures = []
    is_interleaved = False

    def start_second_request(_connection, _cursor, statement, *_details):
        nonlocal is_interleaved
        if statement_fragment in statement and not is_interleaved:
            is_interleaved = True
            futures.append(executor.submit(second_request))
            wait_until(lambda: futures[0].done() or has_blocked_session(app))

    with (
        listen_to_engine("after_cursor_execute", start_second_request),
        ThreadPoolExecutor() as executor,
    ):
        return first_request(), futures[0].result()
