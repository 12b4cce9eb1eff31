"""Read-only summaries across domains: the portfolio and the project dashboard."""
