"""A finding is what one hour shows. Findings that follow each other closely form an episode."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

# A warning ends this long after its latest finding.
HOLD_DURATION = timedelta(hours=3)
# A later finding reopens it within this time, so that a fault that shows daily is one episode.
MAX_FINDING_GAP = timedelta(hours=24)


class EarlyWarningKind(StrEnum):
    HIGH = "high"
    LOW = "low"
    RISING = "rising"
    FALLING = "falling"
    FROZEN = "frozen"


@dataclass(frozen=True, kw_only=True)
class Finding:
    kind: EarlyWarningKind
    onset_at: datetime
    detected_at: datetime
    value: float
    usual_low: float | None = None
    usual_high: float | None = None
    change_per_day: float | None = None
    limit: float | None = None
    reaches_limit_at: datetime | None = None
    frozen_since: datetime | None = None


@dataclass
class Episode:
    onset_at: datetime
    started_at: datetime
    latest_finding: Finding

    @property
    def ends_at(self) -> datetime:
        return self.latest_finding.detected_at + HOLD_DURATION


def continues_episode(finding: Finding, last_detected_at: datetime) -> bool:
    return finding.detected_at - last_detected_at <= MAX_FINDING_GAP


def group_findings(findings: Iterable[Finding]) -> list[Episode]:
    """`findings` are those of one point, oldest first."""
    episodes: list[Episode] = []
    for finding in findings:
        if episodes and continues_episode(finding, episodes[-1].latest_finding.detected_at):
            episodes[-1].onset_at = min(episodes[-1].onset_at, finding.onset_at)
            episodes[-1].latest_finding = finding
        else:
            episodes.append(Episode(finding.onset_at, finding.detected_at, finding))
    return episodes
