"""The OpenAPI schemas of the responses that `presenters` builds."""

from rest_framework import serializers

from chalkup.core.formats import MatchFormat
from chalkup.core.serializers import Serializer
from chalkup.matches.models import MatchState
from chalkup.tournaments.models import (
    DECISION_CHOICES,
    SECTION_CHOICES,
    TYPE_CHOICES,
    InvitationState,
    Seeding,
    SlotState,
    TournamentState,
)
from chalkup.tournaments.next_steps import StepKind


class BlockerSerializer(Serializer):
    """The error with which the action would be refused now."""

    code = serializers.CharField()
    message = serializers.CharField()


class EntrantSerializer(Serializer):
    profile_id = serializers.UUIDField()
    display_name = serializers.CharField()
    is_member = serializers.BooleanField()
    invitation_state = serializers.ChoiceField(InvitationState.choices)
    is_closed = serializers.BooleanField(
        help_text="Declined by Start, a cancellation, an admin or leaving the group."
    )
    is_eligible = serializers.BooleanField(
        help_text="A member who may play the format. Start drops anyone else."
    )
    seed = serializers.IntegerField(allow_null=True, help_text="Set at Start for those who play.")
    is_withdrawn = serializers.BooleanField()
    final_rank = serializers.IntegerField(
        allow_null=True, help_text="Set once the entrant is eliminated or champion."
    )


class FixtureSlotSerializer(Serializer):
    state = serializers.ChoiceField(SlotState.choices)
    profile_id = serializers.UUIDField(allow_null=True)
    label = serializers.CharField(  # type: ignore[assignment]
        help_text="The player's name, 'Bye', or the source of a pending slot: 'Winner of SF1'."
    )
    seed = serializers.IntegerField(allow_null=True)
    is_withdrawn = serializers.BooleanField()


class FixtureMatchSerializer(Serializer):
    """The fields have the names and values that they have in Match. `player_a` is `slot_a`."""

    id = serializers.UUIDField()
    state = serializers.ChoiceField(MatchState.choices)
    score_a = serializers.IntegerField()
    score_b = serializers.IntegerField()
    by_default = serializers.BooleanField()
    confirmed_a = serializers.BooleanField()
    confirmed_b = serializers.BooleanField()
    revision = serializers.IntegerField()
    score_revision = serializers.IntegerField()


class FixtureSerializer(Serializer):
    id = serializers.UUIDField()
    bracket = serializers.ChoiceField(SECTION_CHOICES)
    round = serializers.IntegerField(help_text="From 1 in each bracket.")
    fixture_index = serializers.IntegerField(help_text="From 0 in each round, across all groups.")
    group_label = serializers.CharField(allow_null=True)
    round_name = serializers.CharField(help_text="A column heading: 'Semi-finals'.")
    label = serializers.CharField(  # type: ignore[assignment]
        help_text="The round of one match: 'Upper semi-final'."
    )
    code = serializers.CharField(help_text="How pending slots refer to this fixture: 'SF1'.")
    is_decider = serializers.BooleanField()
    slot_a = FixtureSlotSerializer()
    slot_b = FixtureSlotSerializer()
    decision = serializers.ChoiceField(DECISION_CHOICES, allow_null=True)
    winner_id = serializers.UUIDField(allow_null=True)
    match = FixtureMatchSerializer(allow_null=True)
    next_win_fixture = serializers.UUIDField(allow_null=True)
    next_loss_fixture = serializers.UUIDField(allow_null=True)


class GroupTableRowSerializer(Serializer):
    profile_id = serializers.UUIDField()
    display_name = serializers.CharField()
    played = serializers.IntegerField()
    won = serializers.IntegerField()
    rack_difference = serializers.IntegerField()
    points = serializers.IntegerField()
    is_withdrawn = serializers.BooleanField()
    is_qualifying = serializers.BooleanField(help_text="Above the qualification line.")


class GroupTableSerializer(Serializer):
    label = serializers.CharField()  # type: ignore[assignment]
    is_final = serializers.BooleanField(help_text="The knockout has been drawn.")
    rows = GroupTableRowSerializer(many=True)


class NextStepSerializer(Serializer):
    kind = serializers.ChoiceField(StepKind.choices)
    fixture = FixtureSerializer(allow_null=True, help_text="The viewer's next fixture.")
    opponent = FixtureSlotSerializer(allow_null=True, help_text="The other slot of `fixture`.")
    awaited_fixture = FixtureSerializer(
        allow_null=True, help_text="For `wait_for_match`: the match that has to finish first."
    )
    lives_left = serializers.IntegerField(allow_null=True, help_text="Double-Life only.")
    final_rank = serializers.IntegerField(allow_null=True)


class TournamentProgressSerializer(Serializer):
    played = serializers.IntegerField()
    total = serializers.IntegerField(
        help_text="0 before Start. Byes and walkovers are not matches; a decider adds one."
    )


class TournamentSummarySerializer(Serializer):
    id = serializers.UUIDField()
    group_id = serializers.UUIDField()
    name = serializers.CharField()
    type = serializers.ChoiceField(TYPE_CHOICES)
    format = serializers.ChoiceField(MatchFormat.choices)
    state = serializers.ChoiceField(TournamentState.choices)
    seeding = serializers.ChoiceField(Seeding.choices)
    group_size = serializers.IntegerField(allow_null=True)
    champion_id = serializers.UUIDField(allow_null=True)
    champion_name = serializers.CharField(allow_null=True)
    entrant_count = serializers.IntegerField(
        help_text="Those who play or, before Start, have accepted and are eligible."
    )
    pending_count = serializers.IntegerField(help_text="Unanswered invitations.")
    progress = TournamentProgressSerializer()
    viewer = EntrantSerializer(allow_null=True, help_text="The caller, if they were invited.")
    created_at = serializers.DateTimeField()
    started_at = serializers.DateTimeField(allow_null=True)
    ended_at = serializers.DateTimeField(allow_null=True)


class TournamentPromptSerializer(TournamentSummarySerializer):
    group_name = serializers.CharField()
    next_step = NextStepSerializer()


class TournamentSerializer(TournamentSummarySerializer):
    next_step = NextStepSerializer(
        allow_null=True, help_text="Null if the caller takes no part or it is cancelled."
    )
    start_blocker = BlockerSerializer(allow_null=True, help_text="Only while `inviting`.")
    entrants = EntrantSerializer(many=True, help_text="By seed, then in the order picked.")
    fixtures = FixtureSerializer(
        many=True, help_text="In bracket order. A decider is listed once it is needed."
    )
    group_tables = GroupTableSerializer(many=True)


class TournamentTypeOptionSerializer(Serializer):
    type = serializers.ChoiceField(TYPE_CHOICES)
    name = serializers.CharField()
    min_entrant_count = serializers.IntegerField()
    max_entrant_count = serializers.IntegerField(help_text="Under the plan of the group's owner.")
    club_max_entrant_count = serializers.IntegerField()


class TournamentOptionsSerializer(Serializer):
    create_blocker = BlockerSerializer(allow_null=True)
    types = TournamentTypeOptionSerializer(many=True)
    group_sizes = serializers.ListField(child=serializers.IntegerField())
    default_group_size = serializers.IntegerField()


class TournamentPreviewSerializer(Serializer):
    match_count = serializers.IntegerField(help_text="Without a decider.")
    has_possible_decider = serializers.BooleanField()
    bracket_size = serializers.IntegerField()
    bye_count = serializers.IntegerField()
    group_sizes = serializers.ListField(child=serializers.IntegerField())
    qualifier_count = serializers.IntegerField(help_text="0 without groups.")
