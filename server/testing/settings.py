"""Settings for pytest. Django creates its own test database; Redis uses the next database index."""

import os
from urllib.parse import urlsplit

REDIS_DATABASE_COUNT = 16

redis_url = urlsplit(os.environ.get("REDIS_URL", "redis://localhost:6379/0"))
redis_database_index = (int(redis_url.path.strip("/") or 0) + 1) % REDIS_DATABASE_COUNT
os.environ["REDIS_URL"] = redis_url._replace(path=f"/{redis_database_index}").geturl()
# A test holds one transaction open for as long as it runs.
os.environ["DATABASE_TIMEOUT_SECONDS"] = "0"

from dev.settings import *  # noqa: E402, F403

CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}
