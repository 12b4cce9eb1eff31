"""What rounds, work orders, templates and plans share: an assignee, and device time."""
