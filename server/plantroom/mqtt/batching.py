"""Merges the queued messages of a gateway, where that gives the same result as one by one."""

import math
from collections import defaultdict, deque
from collections.abc import Sequence, Set
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from plantroom.body_limit import MAX_BODY_BYTES
from plantroom.errors import ApiError
from plantroom.mqtt.connection import Delivery
from plantroom.telemetry.payload import Entry, parse_payload, parse_timestamp

MAX_MERGED_READING_COUNT = 5000

# The earliest and latest timestamp, in Unix seconds.
TimeRange = tuple[float, float]
# The range of an entry without `ts`. A batch has one receive time, so two such readings of a point
# would be repeats of each other there.
UNBOUNDED_RANGE = (-math.inf, math.inf)


@dataclass
class Message:
    delivery: Delivery
    entries: list[Entry] = field(default_factory=list)
    time_ranges_by_code: dict[str, TimeRange] = field(default_factory=dict)
    reading_count: int = 0
    # Why the payload is malformed, if it is.
    error: str | None = None


def parse_message(delivery: Delivery, now: datetime) -> Message:
    payload = delivery.message.payload
    if len(payload) > MAX_BODY_BYTES:
        return Message(delivery, error=f"{len(payload)} bytes exceed the limit of {MAX_BODY_BYTES}")
    try:
        entries = parse_payload(payload)
    except ApiError as error:
        return Message(delivery, error=str(error))
    reading_count = sum(len(values) for _, _, values in entries)
    return Message(delivery, entries, compute_time_ranges(entries, now), reading_count)


def compute_time_ranges(entries: Sequence[Entry], now: datetime) -> dict[str, TimeRange]:
    time_ranges: dict[str, TimeRange] = {}
    received_at = now.timestamp()
    for code, ts, _ in entries:
        timestamp = None if ts is None else parse_timestamp(ts, received_at)
        start, end = (timestamp, timestamp) if isinstance(timestamp, float) else UNBOUNDED_RANGE
        known_start, known_end = time_ranges.get(code, (start, end))
        time_ranges[code] = (min(start, known_start), max(end, known_end))
    return time_ranges


@dataclass(eq=False)
class Batch:
    gateway_id: UUID
    messages: list[Message] = field(default_factory=list)
    latest_timestamps_by_code: dict[str, float] = field(default_factory=dict)
    reading_count: int = 0

    def can_add_message(self, message: Message) -> bool:
        if self.messages and self.reading_count + message.reading_count > MAX_MERGED_READING_COUNT:
            return False
        # Ingest sorts a batch by time, so a late reading would no longer count as late in it.
        return all(
            start >= self.latest_timestamps_by_code.get(code, start)
            for code, (start, _) in message.time_ranges_by_code.items()
        )

    def add_message(self, message: Message) -> None:
        self.messages.append(message)
        self.reading_count += message.reading_count
        for code, (_, end) in message.time_ranges_by_code.items():
            self.latest_timestamps_by_code[code] = end


class BatchQueue:
    """Hands out batches that can be stored concurrently, since they share no equipment."""

    def __init__(self) -> None:
        self.messages_by_gateway: defaultdict[UUID, deque[Message]] = defaultdict(deque)
        self.batches_in_flight: list[Batch] = []

    def add_message(self, gateway_id: UUID, message: Message) -> None:
        self.messages_by_gateway[gateway_id].append(message)

    def take_batch(self) -> Batch | None:
        for gateway_id, messages in self.messages_by_gateway.items():
            batch = Batch(gateway_id)
            codes_in_flight = self.get_codes_in_flight(gateway_id)
            while (
                messages
                and codes_in_flight.isdisjoint(messages[0].time_ranges_by_code)
                and batch.can_add_message(messages[0])
            ):
                batch.add_message(messages.popleft())
            if batch.messages:
                # Reinserting moves the gateway to the end, so that gateways are served in turn.
                del self.messages_by_gateway[gateway_id]
                if messages:
                    self.messages_by_gateway[gateway_id] = messages
                self.batches_in_flight.append(batch)
                return batch
        return None

    def finish_batch(self, batch: Batch) -> None:
        self.batches_in_flight.remove(batch)

    def get_codes_in_flight(self, gateway_id: UUID) -> Set[str]:
        return {
            code
            for batch in self.batches_in_flight
            if batch.gateway_id == gateway_id
            for code in batch.latest_timestamps_by_code
        }
