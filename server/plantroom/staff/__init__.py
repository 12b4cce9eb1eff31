"""Staff profiles: role, project scope and invitations."""
