from celery.beat import PersistentScheduler, ScheduleEntry
from kombu import Producer


class ReconnectingScheduler(PersistentScheduler):
    """Sends each task on a new broker connection.

    Beat keeps one producer for its lifetime. Once a send has failed in a broker outage, that
    producer fails every later send with "channel disconnected".
    """

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, Producer(connection))
