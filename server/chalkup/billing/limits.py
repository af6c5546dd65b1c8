"""Every plan's limits. Each app enforces the ones that concern it."""

from dataclasses import dataclass

from chalkup.accounts.models import Plan, Profile


@dataclass(frozen=True)
class PlanLimits:
    """A count of None is unlimited. Member and entrant counts apply to the groups one owns."""

    max_match_count: int | None
    max_group_count: int | None
    max_member_count: int
    max_entrant_count: int
    can_create_tournaments: bool
    can_export_standings: bool


LIMITS_BY_PLAN: dict[str, PlanLimits] = {
    Plan.FREE: PlanLimits(
        max_match_count=3,
        max_group_count=1,
        max_member_count=16,
        max_entrant_count=16,
        can_create_tournaments=False,
        can_export_standings=False,
    ),
    Plan.PLAYER: PlanLimits(
        max_match_count=None,
        max_group_count=None,
        max_member_count=16,
        max_entrant_count=16,
        can_create_tournaments=True,
        can_export_standings=False,
    ),
    Plan.CLUB: PlanLimits(
        max_match_count=None,
        max_group_count=None,
        max_member_count=200,
        max_entrant_count=64,
        can_create_tournaments=True,
        can_export_standings=True,
    ),
}


def get_plan_limits(profile: Profile) -> PlanLimits:
    return LIMITS_BY_PLAN[profile.plan]
