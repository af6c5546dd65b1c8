import { useNavigation } from '@react-navigation/native';

import { Monogram } from '../../components/ui/Monogram';
import { Touchable } from '../../components/ui/Touchable';
import { useProfile } from '../../hooks/queries/profile';
import { MIN_TOUCH_SIZE } from '../../styles/tokens';

export function ProfileButton() {
  const navigation = useNavigation();
  const profile = useProfile().data;
  return (
    <Touchable label="Settings" onPress={() => navigation.navigate('Settings')}>
      <Monogram name={profile?.display_name ?? ''} tone="primary" size={MIN_TOUCH_SIZE} />
    </Touchable>
  );
}
