from datetime import timedelta
from zoneinfo import ZoneInfo

import numpy as np

from dev.demo.history import SAMPLE_OFFSETS_SEC
from dev.demo.signals import compute_values
from dev.demo.sites import RIVERSIDE, list_equipment
from plantroom.early_warnings.detector import PointHistory, detect_latest_findings
from plantroom.early_warnings.rules import WINDOW_HOURS
from tests.early_warnings.series import WEEK, get_time


def test_demo_filter_reaches_its_limit_in_three_days_whenever_the_demo_starts():
    [equipment] = [item for item in list_equipment(RIVERSIDE) if item.code == "AHU-02"]
    [point] = [point for point in equipment.kind.points if point.key == "filter_pressure"]

    def predict_day_count(start_hour):
        now, starts_at = get_time(start_hour), get_time(int(start_hour) - WINDOW_HOURS)
        hours = starts_at.timestamp() + 3600 * np.arange(WINDOW_HOURS)
        samples = compute_values(
            equipment, point, hours[:, None] + SAMPLE_OFFSETS_SEC, started_at=now.timestamp()
        )
        values = np.stack([samples.mean(axis=1), samples.min(axis=1), samples.max(axis=1)])
        history = PointHistory(starts_at, values, point.thresholds, ZoneInfo("Asia/Shanghai"))
        [finding] = detect_latest_findings([history])
        return (finding.reaches_limit_at - finding.detected_at) / timedelta(days=1)

    day_counts = [predict_day_count(hour) for hour in np.arange(0, WEEK, 0.9)]
    assert 2.5 <= min(day_counts) <= max(day_counts) < 3.5
