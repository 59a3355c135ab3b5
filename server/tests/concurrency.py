from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from qandil.database import db


def run_concurrently(function, arguments):
    """Commit, call `function` with each argument in its own thread, and return the results.

    Requires the `real_commits` fixture. `function` must not read the test's ORM objects.
    """
    arguments = list(arguments)
    barrier = Barrier(len(arguments))

    def call_function(argument):
        barrier.wait()
        return function(argument)

    db.session.commit()
    with ThreadPoolExecutor(len(arguments)) as executor:
        results = list(executor.map(call_function, arguments))
    db.session.expire_all()
    return results
