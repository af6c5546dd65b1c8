"""Random use of a group, compared after every step with a recount that shares no stats code."""

from collections import Counter, defaultdict
from contextlib import suppress
from fractions import Fraction
from random import Random

from chalkup.core.errors import NotFoundError
from chalkup.groups.models import Membership
from chalkup.groups.selectors import list_members
from chalkup.groups.services.groups import join_group
from chalkup.matches.errors import InvalidMatchStateError
from chalkup.matches.models import Match
from chalkup.matches.services.disputes import dispute_match
from chalkup.matches.services.scoring import declare_default
from chalkup.stats.leaderboards import get_leaderboard
from chalkup.stats.models import StatLine
from chalkup.workflows.match_results import confirm_match, reopen_match, void_match
from chalkup.workflows.member_removal import remove_member
from testing.factories import add_member
from testing.matches import add_rack, start_match

# This sequence includes promotions, a relegation and a history longer than the division window.
RANDOM_SEED = 3
STEP_COUNT = 80
FORMATS = ["single", "r3"]
RACK_KINDS = ["normal", "golden_break", "whitewash", "black_ball_loss"]
FIELD_NAMES = ["played", "won", "golden_breaks", "whitewashes", "black_ball_losses", "defaults"]


class Simulation:
    def __init__(self, group):
        self.group = group
        self.random = Random(RANDOM_SEED)
        self.players = [add_member(group) for _ in range(4)]
        self.matches = []

    def run_step(self):
        action = self.random.choice(
            [self.play_new_match] * 9
            + [self.reopen_result] * 2
            + [self.void_result, self.toggle_membership]
        )
        # The rules refuse some actions, which must then change nothing.
        with suppress(InvalidMatchStateError, NotFoundError):
            action()

    def play_new_match(self):
        member_ids = {member.profile_id for member in list_members(self.group.id)}
        players = self.random.sample(
            [player for player in self.players if player.id in member_ids], 2
        )
        [match_format] = self.random.choices(FORMATS, weights=[5, 1])
        self.matches.append(start_match(self.group, *players, match_format))
        self.complete_match(self.matches[-1])

    def complete_match(self, match):
        players = [match.player_a, match.player_b]
        while match.state == "live":
            player = self.random.choice(players)
            if self.random.random() < 0.1:
                match = declare_default(match_id=match.id, profile=player, loser_id=player.id)
            else:
                match = add_rack(match, winner=player, kind=self.random.choice(RACK_KINDS))

        confirm_match(match_id=match.id, profile=players[0])
        if self.random.random() < 0.15:
            dispute_match(match_id=match.id, profile=players[1], reason="")
        else:
            confirm_match(match_id=match.id, profile=players[1])

    def reopen_result(self):
        match = reopen_match(match_id=self.choose_match().id, profile=self.group.owner)
        if self.random.random() < 0.7:
            self.complete_match(match)

    def void_result(self):
        void_match(match_id=self.choose_match().id, profile=self.group.owner)

    def toggle_membership(self):
        former_member = Membership.objects.exclude(left_at=None).first()
        if former_member:
            join_group(profile=former_member.profile, code=self.group.join_code)
        else:
            player = self.random.choice(self.players)
            remove_member(group_id=self.group.id, profile=self.group.owner, member_id=player.id)

    def choose_match(self):
        if not self.matches:
            self.play_new_match()
        return self.random.choice(self.matches)


def recount_stats(match_format):
    """Return counts by player, the Pro players, and win counts by (winner, loser)."""
    counts, results, pro_ids, win_counts = defaultdict(Counter), defaultdict(list), set(), Counter()
    matches = Match.objects.filter(state="confirmed", format=match_format)
    for match in matches.order_by("confirmed_at").prefetch_related("rack_events"):
        loser_id = match.get_opponent_id(match.winner_id)
        win_counts[match.winner_id, loser_id] += 1
        counts[match.winner_id]["won"] += 1
        counts[loser_id]["defaults"] += match.by_default
        for rack in filter(lambda rack: rack.is_counted, match.rack_events.all()):
            counts[rack.winner_id]["golden_breaks"] += rack.kind == "golden_break"
            counts[rack.winner_id]["whitewashes"] += rack.kind == "whitewash"
            rack_loser_id = match.get_opponent_id(rack.winner_id)
            counts[rack_loser_id]["black_ball_losses"] += rack.kind == "black_ball_loss"
        for player_id in match.player_ids:
            counts[player_id]["played"] += 1
            results[player_id].append(player_id == match.winner_id)
            window = results[player_id][-20:]
            if len(window) >= 10 and 100 * sum(window) >= 60 * len(window):
                pro_ids.add(player_id)
            if 100 * sum(window) < 50 * len(window):
                pro_ids.discard(player_id)
    return counts, pro_ids, win_counts


def recount_rank(player_id, rival_ids, counts, win_counts):
    keys = {
        rival_id: (
            Fraction(counts[rival_id]["won"], counts[rival_id]["played"]),
            counts[rival_id]["won"],
        )
        for rival_id in rival_ids
    }
    rank, previous_tied_ids = 1, None
    while True:
        rank += sum(key > keys[player_id] for key in keys.values())
        tied_ids = {rival_id for rival_id, key in keys.items() if key == keys[player_id]}
        if tied_ids == previous_tied_ids:
            return rank
        keys = {
            rival_id: sum(
                win_counts[rival_id, other_id] - win_counts[other_id, rival_id]
                for other_id in tied_ids
            )
            for rival_id in tied_ids
        }
        previous_tied_ids = tied_ids


def assert_stats_equal_recount(group, match_format):
    counts, pro_ids, win_counts = recount_stats(match_format)

    stat_lines = StatLine.objects.filter(format=match_format).values("profile_id", *FIELD_NAMES)
    assert {line.pop("profile_id"): Counter(line) for line in stat_lines} == counts

    memberships = Membership.objects.all()
    assert {
        member.profile_id for member in memberships if member.division.get(match_format) == "pro"
    } == pro_ids

    member_ids = {member.profile_id for member in memberships if member.left_at is None}
    listed_ids = member_ids & set(counts)
    leaderboard = get_leaderboard(group_id=group.id, match_format=match_format)
    for division, rival_ids in [("pro", listed_ids & pro_ids), ("amateur", listed_ids - pro_ids)]:
        assert {row["profile_id"]: row["rank"] for row in leaderboard[division]} == {
            str(rival_id): recount_rank(rival_id, rival_ids, counts, win_counts)
            for rival_id in rival_ids
        }


def test_stored_stats_equal_an_independent_recount_after_every_step(group):
    simulation = Simulation(group)

    for _ in range(STEP_COUNT):
        simulation.run_step()
        for match_format in FORMATS:
            assert_stats_equal_recount(group, match_format)
