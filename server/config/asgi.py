import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Loads the app registry, which the consumers' model imports need.
http_application = get_asgi_application()

from chalkup.api.consumers import websocket_urlpatterns  # noqa: E402
from chalkup.api.request_logging import RequestLoggingMiddleware  # noqa: E402

application = RequestLoggingMiddleware(
    ProtocolTypeRouter({"http": http_application, "websocket": URLRouter(websocket_urlpatterns)})
)
