import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/ui/Button';

/** Opens the Subscription screen for the plan limit `reason`. */
export function SeePlansButton({ reason, variant }) {
  const navigation = useNavigation();
  return (
    <Button
      label="See plans"
      variant={variant}
      onPress={() => navigation.navigate('Subscription', { reason })}
    />
  );
}
