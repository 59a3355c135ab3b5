"""CPU-bound work outside the event loop."""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

from gevent import get_hub
from gevent.util import wrap_errors

from qandil.errors import ApiError

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


def run_in_thread(
    function: Callable[Parameters, ResultT], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> ResultT:
    """Call `function` in a native thread, so that the worker keeps serving other requests.

    `function` has no application context and must not use the database.
    """
    # The pool logs every raised exception as a failure, so an ApiError travels as a value.
    result: ResultT | ApiError = get_hub().threadpool.apply(
        wrap_errors((ApiError,), function), args, kwargs
    )
    if isinstance(result, ApiError):
        raise result
    return result
