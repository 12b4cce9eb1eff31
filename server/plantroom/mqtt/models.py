from sqlalchemy.orm import Mapped, mapped_column

from plantroom.database import Base

TOPIC_FILTER = "plantroom/+/telemetry"


class MqttSession(Base):
    """A persistent session at the broker, which may hold messages that are not stored yet."""

    __tablename__ = "mqtt_sessions"

    client_id: Mapped[str] = mapped_column(primary_key=True)
    # The same in every row, and random, so that two installations can use one broker.
    share_group: Mapped[str]

    @property
    def shared_topic_filter(self) -> str:
        return f"$share/{self.share_group}/{TOPIC_FILTER}"
