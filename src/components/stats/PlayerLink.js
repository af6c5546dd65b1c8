import { useNavigation } from '@react-navigation/native';

import { Touchable } from '../ui/Touchable';

/** Makes `children`, which show a member's name, open that member's stats. */
export function PlayerLink({ groupId, profileId, name, label = `${name}’s stats`, ...props }) {
  const navigation = useNavigation();
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('PlayerStats', { groupId, profileId })}
      {...props}
    />
  );
}
