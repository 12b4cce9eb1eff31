import time


def build_payloads(values):
    """Return one payload for CH-01's temperature per value, a millisecond apart, ending now."""
    first_timestamp = int(time.time() * 1000) - len(values)
    return [
        {"CH-01": [{"ts": first_timestamp + index, "values": {"temperature": value}}]}
        for index, value in enumerate(values)
    ]
