from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.http import HttpResponse
from django.urls import path, reverse
from django.utils.http import content_disposition_header
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.api.base import ApiView
from chalkup.core.formats import MatchFormat
from chalkup.core.rate_limits import enforce_rate_limit
from chalkup.core.serializers import Serializer
from chalkup.exports.services import create_export, get_export


class CreateExportSerializer(Serializer):
    format = serializers.ChoiceField(MatchFormat.choices)


class ExportSerializer(Serializer):
    id = serializers.UUIDField()
    file_name = serializers.CharField()
    download_url = serializers.URLField(help_text="Needs the bearer token.")


class ExportListView(ApiView):
    @extend_schema(
        operation_id="create_export",
        request=CreateExportSerializer,
        responses={201: ExportSerializer},
    )
    def post(self, request: Request, group_id: UUID) -> Response:
        match_format = self.validate_body(CreateExportSerializer)["format"]
        enforce_rate_limit(scope="export_per_profile", key=str(self.profile.id))
        export = create_export(group_id=group_id, profile=self.profile, match_format=match_format)
        download_url = request.build_absolute_uri(reverse("export", args=[group_id, export.id]))
        body = {"id": export.id, "file_name": export.file_name, "download_url": download_url}
        return Response(ExportSerializer(body).data, status=HTTPStatus.CREATED)


class ExportView(ApiView):
    @extend_schema(operation_id="download_export", responses={(200, "text/csv"): str})
    def get(self, request: Request, group_id: UUID, export_id: UUID) -> HttpResponse:
        export = get_export(group_id=group_id, export_id=export_id, profile=self.profile)
        headers = {
            "Cache-Control": "no-store",
            "Content-Disposition": content_disposition_header(True, export.file_name),
        }
        with export.file.open() as file:
            return HttpResponse(file.read(), "text/csv; charset=utf-8", headers=headers)

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        # `force` admits `Accept: text/csv`, which matches no renderer.
        return super().perform_content_negotiation(request, force=True)


urlpatterns = [
    path("groups/<uuid:group_id>/exports", ExportListView.as_view()),
    path("groups/<uuid:group_id>/exports/<uuid:export_id>", ExportView.as_view(), name="export"),
]
