"""The two sample groups, with their confirmed matches."""

from calendar import SATURDAY, THURSDAY
from datetime import timedelta

from chalkup.groups.models import Group, Role
from chalkup.groups.services.groups import create_group, join_group
from chalkup.groups.services.members import update_member
from chalkup.workflows.member_removal import remove_member
from dev.seed.matches import play_session
from dev.seed.players import SAMPLE_PLAYER_BY_USERNAME, get_player
from dev.seed.timeline import Timeline

THURSDAY_POOL_USERNAMES = [
    *["sam", "priya", "mia", "tom", "jo", "leo", "ava", "raj"],
    *["yuki", "olena", "omar", "zoe", "dan"],
]
THURSDAY_POOL_WEEK_COUNT = 12
RIVERSIDE_CLUB_WEEK_COUNT = 3


def create_thursday_pool(timeline: Timeline) -> Group:
    """Sam owns it and Mia is an admin. Raj may not play Race to 9, and Dan is a former member."""
    timeline.move_to_evening(weekday=THURSDAY, week_offset=THURSDAY_POOL_WEEK_COUNT)
    group = _create_group(timeline, "Thursday Pool", owner="sam", members=THURSDAY_POOL_USERNAMES)
    update_member(
        group_id=group.id, profile=group.owner, member_id=get_player("mia").id, role=Role.ADMIN
    )
    update_member(
        group_id=group.id,
        profile=group.owner,
        member_id=get_player("raj").id,
        allowed_formats=["r3", "r5", "r7", "single"],
    )

    for week_offset in reversed(range(THURSDAY_POOL_WEEK_COUNT)):
        timeline.move_to_evening(weekday=THURSDAY, week_offset=week_offset)
        long_format = "r9" if week_offset % 3 == 0 else "r7"
        match_formats = [*["r5"] * 8, *["r3"] * 4, "single", long_format]
        play_session(timeline, group, match_formats=match_formats)
        if week_offset == 1:
            remove_member(group_id=group.id, profile=group.owner, member_id=get_player("dan").id)
    return group


def create_riverside_club(timeline: Timeline) -> Group:
    """Mia owns it, and every sample player but Tom is a member."""
    timeline.move_to_evening(weekday=SATURDAY, week_offset=RIVERSIDE_CLUB_WEEK_COUNT)
    usernames = [username for username in SAMPLE_PLAYER_BY_USERNAME if username != "tom"]
    group = _create_group(timeline, "Riverside Club", owner="mia", members=usernames)

    for week_offset in reversed(range(RIVERSIDE_CLUB_WEEK_COUNT)):
        timeline.move_to_evening(weekday=SATURDAY, week_offset=week_offset)
        play_session(timeline, group, match_formats=["r5", "r3", "r3", "single"])
    return group


def _create_group(timeline: Timeline, name: str, *, owner: str, members: list[str]) -> Group:
    group = create_group(profile=get_player(owner), name=name)
    for username in members:
        timeline.advance(timedelta(minutes=2))
        join_group(profile=get_player(username), code=group.join_code)
    return group
