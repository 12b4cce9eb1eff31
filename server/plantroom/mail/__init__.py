"""The mail outbox and its SMTP delivery."""
