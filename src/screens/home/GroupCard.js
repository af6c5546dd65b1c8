import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/ui/Card';
import { CountBadge } from '../../components/ui/CountBadge';
import { Icon } from '../../components/ui/Icon';
import { Decoration, Row } from '../../components/ui/Layout';
import { Monogram } from '../../components/ui/Monogram';
import { RowText } from '../../components/ui/RowText';
import { formatCount, joinDetails } from '../../utils/text';

export function GroupCard({ group }) {
  const navigation = useNavigation();
  const details = [
    formatCount(group.member_count, 'member'),
    group.role === 'admin' ? 'Admin' : 'Member',
    group.join_code,
  ];
  const unreadLabels = group.unread_count > 0 ? [`${group.unread_count} unread`] : [];

  return (
    <Card
      label={[group.name, ...details, ...unreadLabels].join(', ')}
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
    >
      <Row>
        <Decoration>
          <Monogram id={group.id} name={group.name} size={44} />
        </Decoration>
        <RowText title={group.name} subtitle={joinDetails(...details)} />
        <Row gap="xs">
          <CountBadge count={group.unread_count} />
          <Decoration>
            <Icon name="chevronRight" color="secondaryText" />
          </Decoration>
        </Row>
      </Row>
    </Card>
  );
}
