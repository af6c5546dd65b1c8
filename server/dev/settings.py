"""Development settings: local services, stand-in providers and no rate limits."""

import os

os.environ.setdefault("SECRET_KEY", "development-only")
os.environ.setdefault("ALLOWED_HOSTS", "*")
os.environ.setdefault("DATABASE_URL", "postgresql://localhost:5432/chalkup")
os.environ.setdefault("REDIS_URL", "redis://localhost:6379/0")
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("LOG_LEVEL", "WARNING")

from config import settings as production_settings
from config.settings import *  # noqa: F403

INSTALLED_APPS = [*production_settings.INSTALLED_APPS, "corsheaders", "dev"]
# The browser preview calls the API from another origin; phones send no origin.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production_settings.MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True

SECURE_SSL_REDIRECT = False
DEFAULT_FROM_EMAIL = "Chalkup <no-reply@chalkup.test>"
RATE_LIMITS = {}

IDENTITY_PROVIDERS = {
    **production_settings.IDENTITY_PROVIDERS,
    "dev": "dev.identity_provider.verify_dev_identity",
}
BILLING_STORES = {**production_settings.BILLING_STORES, "dev": "dev.store.fetch_dev_purchase"}
