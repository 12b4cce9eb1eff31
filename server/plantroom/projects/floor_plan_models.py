from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plantroom.database import Base
from plantroom.files.models import Image


class FloorPlan(Base):
    __tablename__ = "floor_plans"

    building_id: Mapped[UUID] = mapped_column(
        ForeignKey("buildings.id", ondelete="CASCADE"), primary_key=True
    )
    floor: Mapped[int] = mapped_column(primary_key=True)
    image_id: Mapped[UUID] = mapped_column(ForeignKey("images.id", ondelete="CASCADE"), index=True)

    image: Mapped[Image] = relationship(lazy="raise", innerjoin=True)
