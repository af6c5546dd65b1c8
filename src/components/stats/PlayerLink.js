import { useNavigation } from '@react-navigation/native';

import { Touchable } from '../ui/Touchable';

/** Makes `children`, which show a member's name, open that member's stats. */
export function PlayerLink({ groupId, profileId, ...props }) {
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityHint="Opens their stats"
      onPress={() => navigation.navigate('PlayerStats', { groupId, profileId })}
      {...props}
    />
  );
}
