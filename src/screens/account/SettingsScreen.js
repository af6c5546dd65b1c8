import Constants from 'expo-constants';
import { useState } from 'react';
import { Linking } from 'react-native';

import { SignOutDialog } from './SignOutDialog';
import { DisplayNameField } from '../../components/account/DisplayNameField';
import { FormDialog } from '../../components/ui/FormDialog';
import { HeroCard, HeroText } from '../../components/ui/HeroCard';
import { Hint } from '../../components/ui/Hint';
import { IconRows } from '../../components/ui/IconRows';
import { Fill, Row } from '../../components/ui/Layout';
import { Monogram } from '../../components/ui/Monogram';
import { QueryPlaceholder } from '../../components/ui/QueryBoundary';
import { Screen, ScreenContent } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { LEGAL_LINKS } from '../../config/environment';
import { PLAN_NAMES } from '../../config/plans';
import { useProfile, useUpdateProfile } from '../../hooks/queries/profile';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { formatCount } from '../../utils/text';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function describePlan({ plan, free_matches_left: matchCount }) {
  if (plan !== 'free') return PLAN_NAMES[plan];
  return `${PLAN_NAMES.free} · ${formatCount(matchCount, 'match', 'matches')} left`;
}

export function SettingsScreen({ navigation }) {
  const profileQuery = useProfile();
  const themeMode = usePreferencesStore((state) => state.themeMode);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  const helpRows = [
    {
      icon: 'help',
      title: 'How scoring works',
      subtitle: 'Special events and formats',
      onPress: () => navigation.navigate('Guide'),
    },
    ...LEGAL_LINKS.map(({ label, url }) => ({
      icon: 'document',
      tone: 'secondaryText',
      title: label,
      isLink: true,
      onPress: () => Linking.openURL(url),
    })),
  ];
  const exitRows = [
    { icon: 'signOut', tone: 'text', title: 'Sign out', onPress: () => setIsSignOutOpen(true) },
    {
      icon: 'delete',
      tone: 'danger',
      title: 'Delete account',
      onPress: () => navigation.navigate('DeleteAccount'),
    },
  ];

  return (
    <Screen title="Settings">
      <ScreenContent onRefresh={profileQuery.refetch}>
        {profileQuery.data ? (
          <ProfileSection profile={profileQuery.data} navigation={navigation} />
        ) : (
          <QueryPlaceholder query={profileQuery} skeletonHeights={[98, 118]} />
        )}
        <SectionTitle>Theme</SectionTitle>
        <SegmentedTabs
          options={THEME_OPTIONS}
          value={themeMode}
          onChange={(value) => updatePreferences({ themeMode: value })}
        />
        <SectionTitle>About</SectionTitle>
        <IconRows rows={helpRows} />
        <IconRows rows={exitRows} />
        <Hint>Chalkup {Constants.expoConfig?.version}</Hint>
      </ScreenContent>
      {isSignOutOpen && <SignOutDialog onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}

function ProfileSection({ profile, navigation }) {
  const isNarrow = useIsNarrow();
  const updateMutation = useUpdateProfile();
  const [isNameOpen, setIsNameOpen] = useState(false);
  const rows = [
    {
      icon: 'account',
      title: 'Display name',
      subtitle: profile.display_name,
      onPress: () => setIsNameOpen(true),
    },
    {
      icon: 'star',
      tone: 'highlight',
      title: 'Plan',
      subtitle: describePlan(profile),
      onPress: () => navigation.navigate('Subscription'),
    },
  ];

  return (
    <>
      <HeroCard>
        <Row gap="lg">
          {!isNarrow && <Monogram name={profile.display_name} tone="primary" size={64} />}
          <Fill>
            <HeroText title={profile.display_name} subtitle={profile.email} />
          </Fill>
        </Row>
      </HeroCard>
      <IconRows rows={rows} />
      {isNameOpen && (
        <FormDialog
          title="Change your name"
          message="Every group sees the new name."
          Field={DisplayNameField}
          defaultValues={{ display_name: profile.display_name }}
          mutation={updateMutation}
          onClose={() => setIsNameOpen(false)}
        />
      )}
    </>
  );
}
