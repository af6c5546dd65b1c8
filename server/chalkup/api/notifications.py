from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.api.base import ApiView, CursorQuerySerializer, build_page_schema
from chalkup.notifications.selectors import list_notifications
from chalkup.notifications.serializers import NotificationSerializer


class NotificationListView(ApiView):
    @extend_schema(
        operation_id="list_notifications",
        parameters=[CursorQuerySerializer],
        responses=build_page_schema("NotificationPage", NotificationSerializer),
    )
    def get(self, request: Request) -> Response:
        notifications = list_notifications(self.profile.id)
        page, next_url = self.paginate_queryset(notifications, ordering="-created_at")
        return Response({"results": NotificationSerializer(page, many=True).data, "next": next_url})


urlpatterns = [path("notifications", NotificationListView.as_view())]
