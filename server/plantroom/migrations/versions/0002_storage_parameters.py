"""Set the storage parameters that the models cannot declare."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    # Ingest updates every row of a page in one statement. With room for a second version of each,
    # the updates stay on the page and touch no index.
    op.execute("ALTER TABLE equipment SET (fillfactor = 45)")
