import factory

from chalkup.accounts.models import Plan, Profile
from chalkup.groups.services.groups import create_group, join_group


class ProfileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Profile

    email = factory.Sequence(lambda index: f"player{index}@example.com")
    auth_subject = factory.LazyAttribute(lambda profile: f"email:{profile.email}")
    display_name = factory.Sequence(lambda index: f"Player {index}")
    plan = Plan.PLAYER


def create_test_group(**owner_fields):
    owner = ProfileFactory(**{"plan": Plan.CLUB, **owner_fields})
    return create_group(profile=owner, name="Thursday Pool")


def add_member(group, **profile_fields):
    profile = ProfileFactory(**profile_fields)
    join_group(profile=profile, code=group.join_code)
    return profile
