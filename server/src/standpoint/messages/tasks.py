from standpoint.core.periodic_tasks import PeriodicTask
from standpoint.providers import Providers

PERIODIC_TASKS: list[PeriodicTask[Providers]] = []
