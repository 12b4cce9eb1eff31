import gc

ALLOCATION_THRESHOLD = 50_000


def tune_garbage_collector() -> None:
    """Collect less often, and skip what is loaded by now: ingest makes many short-lived objects."""
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
