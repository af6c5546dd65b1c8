import factory

from chalkup.accounts.models import Plan, Profile
from chalkup.groups.services.groups import create_group, join_group
from chalkup.groups.services.members import update_member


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


def update_profile(profile, **fields):
    Profile.objects.filter(id=profile.id).update(**fields)


def add_admin(group, **profile_fields):
    profile = add_member(group, **profile_fields)
    update_member(group_id=group.id, profile=group.owner, member_id=profile.id, role="admin")
    return profile
