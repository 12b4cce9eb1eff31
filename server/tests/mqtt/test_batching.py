from datetime import UTC, datetime
from uuid import uuid4

import pytest

from plantroom.mqtt.batching import MAX_MERGED_READING_COUNT, BatchQueue
from tests.mqtt.payloads import build_parsed_message

NOW = datetime(2026, 6, 10, tzinfo=UTC)
GATEWAY_ID = uuid4()


def build_message(code="A", *, age_sec=0, reading_count=1):
    ts = None if age_sec is None else (NOW.timestamp() - age_sec) * 1000
    values = {f"p{index}": 1 for index in range(reading_count)}
    return build_parsed_message({code: [{"ts": ts, "values": values}]}, NOW)


def build_queue(*messages):
    queue = BatchQueue()
    for message in messages:
        queue.add_message(GATEWAY_ID, message)
    return queue


@pytest.mark.parametrize(
    ("first", "second", "expected_message_count"),
    [
        pytest.param({"age_sec": 2}, {"age_sec": 1}, 2, id="in order"),
        pytest.param({"age_sec": 1}, {"age_sec": 2}, 1, id="late reading"),
        pytest.param({"age_sec": None}, {"age_sec": None}, 1, id="both without ts"),
        pytest.param({"age_sec": None}, {}, 1, id="first without ts"),
        pytest.param({}, {"age_sec": None}, 1, id="second without ts"),
        pytest.param({"age_sec": None}, {"age_sec": None, "code": "B"}, 2, id="other equipment"),
        pytest.param({"reading_count": MAX_MERGED_READING_COUNT + 1}, {}, 1, id="batch is full"),
    ],
)
def test_messages_are_merged_only_if_the_result_is_the_same(first, second, expected_message_count):
    queue = build_queue(build_message(**first), build_message(**second))
    assert len(queue.take_batch().messages) == expected_message_count


def test_message_waits_for_the_batch_in_flight_on_its_equipment():
    queue = build_queue(build_message(age_sec=None), second := build_message(age_sec=None))
    first_batch = queue.take_batch()
    assert queue.take_batch() is None
    queue.finish_batch(first_batch)
    assert queue.take_batch().messages == [second]


def test_batches_of_different_equipment_are_in_flight_together():
    queue = build_queue(build_message("A"))
    queue.take_batch()
    queue.add_message(GATEWAY_ID, second := build_message("B"))
    assert queue.take_batch().messages == [second]


def test_gateways_are_served_in_turn():
    queue = build_queue(build_message(age_sec=None), build_message(age_sec=None))
    queue.add_message(other_gateway_id := uuid4(), build_message())
    queue.finish_batch(queue.take_batch())
    assert queue.take_batch().gateway_id == other_gateway_id
