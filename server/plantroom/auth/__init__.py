"""Accounts, credentials, bearer tokens and project scope."""
