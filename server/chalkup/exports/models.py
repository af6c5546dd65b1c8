from datetime import timedelta

from django.db import models

from chalkup.core.models import BaseModel
from chalkup.groups.models import Group

EXPORT_LIFETIME = timedelta(hours=1)


class Export(BaseModel):
    """A CSV of one leaderboard, kept until the app has had time to download it."""

    group = models.ForeignKey(Group, on_delete=models.PROTECT, related_name="+")
    file = models.FileField(upload_to="exports")
    # The name that the download is saved under.
    file_name = models.CharField(max_length=100)
