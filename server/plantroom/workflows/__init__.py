"""Operations that span domains. Routes call them; services do not."""
