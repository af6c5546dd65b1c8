import { useNavigation } from '@react-navigation/native';

import { useMatchAction } from '../../hooks/queries/matches';
import { Button } from '../ui/Button';

/** Starts a fixture's match and opens its scoreboard. Other props go to `Button`. */
export function StartMatchButton({ matchId, ...props }) {
  const navigation = useNavigation();
  const startMutation = useMatchAction(matchId, 'accept');
  const openMatch = () => navigation.navigate('Match', { matchId });

  // `mutateAsync` also resolves after a live update has unmounted this button.
  const startMatch = () => startMutation.mutateAsync().then(openMatch, () => {});

  return (
    <Button
      label="Start match"
      isPending={startMutation.isPending}
      onPress={startMatch}
      {...props}
    />
  );
}
