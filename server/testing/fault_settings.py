"""Settings for the fault tests: the scheduled tasks run every few seconds."""

from datetime import timedelta

from dev import settings as development_settings
from dev.settings import *  # noqa: F403

CELERY_BEAT_SCHEDULE = {
    name: {**entry, "schedule": timedelta(seconds=3)}
    for name, entry in development_settings.CELERY_BEAT_SCHEDULE.items()
    if entry["schedule"] == timedelta(minutes=1)
}
