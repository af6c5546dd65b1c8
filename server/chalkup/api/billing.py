from dataclasses import asdict

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.accounts.models import Plan
from chalkup.api.base import ApiView
from chalkup.api.profile import ProfileSerializer
from chalkup.billing.limits import LIMITS_BY_PLAN
from chalkup.billing.models import PURCHASE_TOKEN_MAX_LENGTH
from chalkup.billing.services import record_purchase
from chalkup.core.rate_limits import enforce_rate_limit
from chalkup.core.serializers import Serializer


class PlanSerializer(Serializer):
    id = serializers.ChoiceField(Plan.choices)
    max_match_count = serializers.IntegerField(allow_null=True, help_text="Null is unlimited.")
    max_group_count = serializers.IntegerField(allow_null=True, help_text="Null is unlimited.")
    max_member_count = serializers.IntegerField()
    max_entrant_count = serializers.IntegerField()
    can_create_tournaments = serializers.BooleanField()
    can_export_standings = serializers.BooleanField()


class PurchaseSerializer(Serializer):
    store = serializers.CharField(max_length=16)
    purchase_token = serializers.CharField(max_length=PURCHASE_TOKEN_MAX_LENGTH)


class PlanListView(ApiView):
    @extend_schema(operation_id="list_plans", responses=PlanSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Every plan's limits, from the lowest plan to the highest."""
        plans = [{"id": plan, **asdict(limits)} for plan, limits in LIMITS_BY_PLAN.items()]
        return Response(PlanSerializer(plans, many=True).data)


class PurchaseListView(ApiView):
    @extend_schema(
        operation_id="record_purchase", request=PurchaseSerializer, responses=ProfileSerializer
    )
    def post(self, request: Request) -> Response:
        """Verify a purchase with its store. An expired or unpaid one grants no plan."""
        body = self.validate_body(PurchaseSerializer)
        enforce_rate_limit(scope="purchase_per_profile", key=str(self.profile.id))
        return Response(ProfileSerializer(record_purchase(profile=self.profile, **body)).data)


urlpatterns = [
    path("billing/plans", PlanListView.as_view()),
    path("billing/purchases", PurchaseListView.as_view()),
]
