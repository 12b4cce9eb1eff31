"""Push tokens, preferences and the push outbox."""
