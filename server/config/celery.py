import os
from typing import Any

from celery import Celery, signals

from chalkup.core.logs import current_request_id

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("chalkup")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@signals.setup_logging.connect
def keep_django_logging(**kwargs: Any) -> None:
    """Celery replaces the handlers of `settings.LOGGING` unless this signal has a receiver."""


@signals.before_task_publish.connect
def add_request_id_header(headers: dict[str, Any], **kwargs: Any) -> None:
    headers["request_id"] = current_request_id.get()


@signals.task_prerun.connect
def restore_request_id(task: Any, **kwargs: Any) -> None:
    headers = task.request.headers or {}
    current_request_id.set(headers.get("request_id", current_request_id.get()))
