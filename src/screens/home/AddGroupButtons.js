import { useNavigation } from '@react-navigation/native';

import { Button, ButtonRow } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { useIsNarrow } from '../../hooks/useIsNarrow';

/** Create group and Join with code. With `isPrimary` they are the screen's main action. */
export function AddGroupButtons({ isPrimary = false }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const Container = isPrimary || isNarrow ? ButtonColumn : ButtonRow;
  return (
    <Container>
      <Button
        label="Create group"
        icon="add"
        variant={isPrimary ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('CreateGroup')}
      />
      <Button
        label="Join with code"
        icon="joinCode"
        variant="secondary"
        onPress={() => navigation.navigate('JoinGroup')}
      />
    </Container>
  );
}

function ButtonColumn({ children }) {
  return <Column gap="sm">{children}</Column>;
}
