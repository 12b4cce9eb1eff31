from sqlalchemy import text

from plantroom.database import Base


async def delete_all_rows(session_factory):
    deletes = "".join(f"DELETE FROM {table};" for table in reversed(Base.metadata.sorted_tables))
    async with session_factory.begin() as session:
        await session.execute(text(f"DO $$ BEGIN {deletes} END $$"))
