"""Production settings. `dev.settings` and `testing.settings` extend them."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
from django.core.exceptions import ImproperlyConfigured

from chalkup.core.database import TimeoutConnection

env = environ.Env()

for variable in ("SECRET_KEY", "ALLOWED_HOSTS", "DATABASE_URL", "REDIS_URL", "EMAIL_URL"):
    if not env.str(variable).strip():
        raise ImproperlyConfigured(f"The {variable} environment variable is empty.")

BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
REDIS_URL = env.str("REDIS_URL")

INSTALLED_APPS = [
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "chalkup.accounts",
    "chalkup.billing",
    "chalkup.groups",
    "chalkup.notifications",
    "chalkup.matches",
    "chalkup.stats",
    "chalkup.tournaments",
    "chalkup.exports",
    "chalkup.workflows",
]
MIDDLEWARE = ["django.middleware.security.SecurityMiddleware"]
ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
LANGUAGE_CODE = "en-gb"
TIME_ZONE = "UTC"
USE_I18N = False

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
# The API serves no page to frame (W002) and reads no cookie that a forged request could use (W003).
# Under ASGI, each of those two middlewares would add thread switches to every request.
SILENCED_SYSTEM_CHECKS = ["security.W002", "security.W003"]
DATA_UPLOAD_MAX_MEMORY_SIZE = 64 * 1024

# The longest wait for one reply from PostgreSQL. 0, the default in `manage.py`, means no limit.
DATABASE_TIMEOUT_SECONDS = env.int("DATABASE_TIMEOUT_SECONDS", default=5)
DATABASES: dict[str, dict[str, Any]] = {"default": env.db("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"]["OPTIONS"] = {
    "connect_timeout": 3,
    # PostgreSQL then ends the statements, and releases the locks, of a client that has gone.
    "options": (
        f"-c statement_timeout={DATABASE_TIMEOUT_SECONDS}s "
        f"-c idle_in_transaction_session_timeout={3 * DATABASE_TIMEOUT_SECONDS}s"
    ),
    **DATABASES["default"].get("OPTIONS", {}),
    "pool": {
        "connection_class": TimeoutConnection,
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        "timeout": 8,
        # Caps the pool's exponential backoff, which would delay the recovery by minutes.
        "reconnect_timeout": 3,
    },
}

CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {"socket_timeout": 1, "socket_connect_timeout": 1},
    }
}

CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "chalkup.core.channel_layer.SingleReaderChannelLayer",
        "CONFIG": {
            # redis-py's default pool has 100 connections.
            "hosts": [{"address": REDIS_URL, "socket_timeout": 5, "max_connections": 1000}],
            # All sockets of a process share one queue, which drops frames when it is full.
            "capacity": 1000,
            # Consumers renew their subscriptions. A killed process's expire after this time.
            "group_expiry": 420,
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_IGNORE_RESULT = True
# Without these, a Redis that accepts connections but never replies blocks `delay()` for 40 s.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "socket_timeout": 1,
    "socket_connect_timeout": 1,
    "max_retries": 0,
}
CELERY_BEAT_SCHEDULE = {
    "expire-match-requests": {
        "task": "chalkup.matches.tasks.expire_match_requests",
        "schedule": timedelta(minutes=1),
    },
    "confirm-overdue-matches": {
        "task": "chalkup.workflows.tasks.confirm_overdue_matches",
        "schedule": timedelta(minutes=1),
    },
    "queue-due-subscription-checks": {
        "task": "chalkup.billing.tasks.queue_due_subscription_checks",
        "schedule": timedelta(minutes=5),
    },
    "delete-expired-exports": {
        "task": "chalkup.exports.tasks.delete_expired_exports",
        "schedule": timedelta(minutes=15),
    },
    "revoke-apple-tokens": {
        "task": "chalkup.accounts.tasks.revoke_apple_tokens",
        "schedule": timedelta(hours=1),
    },
    "delete-expired-credentials": {
        "task": "chalkup.accounts.tasks.delete_expired_credentials",
        "schedule": timedelta(hours=1),
    },
}

vars().update(env.email("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default=f"Chalkup <no-reply@{ALLOWED_HOSTS[0]}>")

# Provider name -> dotted path of a function that returns a `VerifiedIdentity`.
IDENTITY_PROVIDERS: dict[str, str] = {}
# Store name -> dotted path of a function that returns a `StorePurchase`.
BILLING_STORES: dict[str, str] = {}

# Each provider and store is off without its first variable, and then requires the others.
if GOOGLE_CLIENT_IDS := env.list("GOOGLE_CLIENT_IDS", default=[]):
    GOOGLE_CERTIFICATES_URL = env.str(
        "GOOGLE_CERTIFICATES_URL", default="https://www.googleapis.com/oauth2/v1/certs"
    )
    IDENTITY_PROVIDERS["google"] = "chalkup.accounts.providers.google.verify_google_identity"

if APPLE_SIGN_IN_KEY_ID := env.str("APPLE_SIGN_IN_KEY_ID", default=""):
    APPLE_SIGN_IN_PRIVATE_KEY = env.str("APPLE_SIGN_IN_PRIVATE_KEY", multiline=True)
    APPLE_TEAM_ID = env.str("APPLE_TEAM_ID")
    APPLE_BUNDLE_ID = env.str("APPLE_BUNDLE_ID")
    APPLE_ID_URL = env.str("APPLE_ID_URL", default="https://appleid.apple.com")
    IDENTITY_PROVIDERS["apple"] = "chalkup.accounts.providers.apple.verify_apple_identity"

if APP_STORE_KEY_ID := env.str("APP_STORE_KEY_ID", default=""):
    APP_STORE_PRIVATE_KEY = env.str("APP_STORE_PRIVATE_KEY", multiline=True)
    APP_STORE_ISSUER_ID = env.str("APP_STORE_ISSUER_ID")
    APPLE_BUNDLE_ID = env.str("APPLE_BUNDLE_ID")
    APP_STORE_API_URL = env.str("APP_STORE_API_URL", default="https://api.storekit.apple.com")
    APP_STORE_SANDBOX_API_URL = env.str(
        "APP_STORE_SANDBOX_API_URL", default="https://api.storekit-sandbox.apple.com"
    )
    BILLING_STORES["app_store"] = "chalkup.billing.stores.app_store.fetch_app_store_purchase"

if GOOGLE_PLAY_SERVICE_ACCOUNT := env.str("GOOGLE_PLAY_SERVICE_ACCOUNT", default=""):
    ANDROID_PACKAGE_NAME = env.str("ANDROID_PACKAGE_NAME")
    GOOGLE_PLAY_API_URL = env.str(
        "GOOGLE_PLAY_API_URL", default="https://androidpublisher.googleapis.com"
    )
    BILLING_STORES["google_play"] = "chalkup.billing.stores.google_play.fetch_google_play_purchase"

# Holds the exports. The API and the worker must share it, and no web server may publish it.
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))

# Scope -> (request count, window). A whole pub shares one IP address, so those limits are high.
RATE_LIMITS = {
    "sign_in_code_per_email": (5, timedelta(minutes=15)),
    # With 5 attempts a code, this caps guessing at 100 of the 1,000,000 codes a day.
    "sign_in_code_per_email_daily": (20, timedelta(days=1)),
    "sign_in_per_ip_address": (600, timedelta(minutes=15)),
    "join_per_profile": (10, timedelta(minutes=10)),
    "join_per_ip_address": (600, timedelta(minutes=10)),
    "purchase_per_profile": (30, timedelta(minutes=10)),
    "export_per_profile": (30, timedelta(minutes=10)),
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["chalkup.api.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["chalkup.api.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "chalkup.api.errors.handle_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "UNAUTHENTICATED_USER": None,
    # The leaderboard uses `?format=`, which DRF reserves by default.
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Chalkup API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Replaces the default hook that extracts enums into components, so enums stay inline.
    "POSTPROCESSING_HOOKS": ["chalkup.api.schema.add_error_responses"],
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"()": "chalkup.core.logs.LogFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "chalkup": {"level": env.str("LOG_LEVEL", default="INFO").upper()},
        "django": {"level": "WARNING"},
        # Its warnings repeat the 4xx lines of `RequestLoggingMiddleware`.
        "django.request": {"level": "ERROR"},
    },
}
