"""Today's matches: one in each state that waits for somebody."""

from datetime import timedelta

from chalkup.groups.models import Group
from chalkup.matches.models import RackKind
from chalkup.matches.services.disputes import dispute_match
from chalkup.workflows.match_results import confirm_match
from dev.seed.matches import confirm_result, play_rack, play_to_result, send_request, start_match
from dev.seed.players import get_player
from dev.seed.timeline import Timeline

LIVE_MATCH_RACKS = [
    ("sam", RackKind.NORMAL),
    ("priya", RackKind.WHITEWASH),
    ("sam", RackKind.GOLDEN_BREAK),
    ("priya", RackKind.NORMAL),
    ("sam", RackKind.NORMAL),
]


def create_open_matches(timeline: Timeline, group: Group) -> None:
    timeline.move_before_present(timedelta(minutes=110))
    request = send_request(group, challenger="jo", opponent="raj", match_format="r3")
    match = play_to_result(timeline, start_match(request))
    reason = "The third rack went to the wrong player."
    dispute_match(match_id=match.id, profile=get_player("raj"), reason=reason)

    timeline.move_before_present(timedelta(minutes=80))
    request = send_request(group, challenger="ava", opponent="tom", match_format="r3")
    match = play_to_result(timeline, start_match(request))
    confirm_match(match_id=match.id, profile=get_player("ava"))

    timeline.move_before_present(timedelta(minutes=50))
    request = send_request(group, challenger="mia", opponent="leo", match_format="r5")
    confirm_result(play_to_result(timeline, start_match(request)))

    timeline.move_before_present(timedelta(minutes=18))
    match = start_match(send_request(group, challenger="sam", opponent="priya", match_format="r5"))
    for username, kind in LIVE_MATCH_RACKS:
        play_rack(timeline, match, winner=get_player(username), kind=kind)

    timeline.move_before_present(timedelta(minutes=2))
    send_request(group, challenger="tom", opponent="sam", match_format="r3")
