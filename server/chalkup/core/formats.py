from django.db import models


class MatchFormat(models.TextChoices):
    RACE_TO_3 = "r3", "Race to 3"
    RACE_TO_5 = "r5", "Race to 5"
    RACE_TO_7 = "r7", "Race to 7"
    RACE_TO_9 = "r9", "Race to 9"
    SINGLE_RACK = "single", "Single Rack"


TARGET_BY_FORMAT: dict[str, int] = {
    MatchFormat.RACE_TO_3: 3,
    MatchFormat.RACE_TO_5: 5,
    MatchFormat.RACE_TO_7: 7,
    MatchFormat.RACE_TO_9: 9,
    MatchFormat.SINGLE_RACK: 1,
}
