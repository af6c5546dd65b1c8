from celery import shared_task
from django.utils import timezone

from chalkup.exports.models import EXPORT_LIFETIME, Export
from chalkup.exports.services import delete_exports


@shared_task
def delete_expired_exports() -> None:
    delete_exports(Export.objects.filter(created_at__lte=timezone.now() - EXPORT_LIFETIME))
