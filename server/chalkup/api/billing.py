from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.api.base import ApiView
from chalkup.api.profile import ProfileSerializer
from chalkup.billing.services import record_purchase
from chalkup.core.serializers import Serializer


class PurchaseSerializer(Serializer):
    store = serializers.CharField(max_length=16)
    purchase_token = serializers.CharField(max_length=4096)


class PurchaseListView(ApiView):
    @extend_schema(
        operation_id="record_purchase", request=PurchaseSerializer, responses=ProfileSerializer
    )
    def post(self, request: Request) -> Response:
        profile = record_purchase(profile=self.profile, **self.validate_body(PurchaseSerializer))
        return Response(ProfileSerializer(profile).data)


urlpatterns = [path("billing/purchases", PurchaseListView.as_view())]
