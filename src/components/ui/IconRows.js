import { View } from 'react-native';

import { CardRow } from './Card';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Decoration } from './Layout';
import { RowText } from './RowText';

/** One card of `rows`, each `{icon, tone, title, subtitle}`. A row with `onPress` is a control. */
export function IconRows({ rows }) {
  return (
    <View>
      {rows.map(({ icon, tone, title, subtitle, isLink, onPress }, index) => {
        const controlProps = onPress && {
          role: isLink ? 'link' : 'button',
          label: [title, subtitle].filter(Boolean).join(', '),
          onPress,
        };
        return (
          <CardRow key={title} index={index} count={rows.length} {...controlProps}>
            <Decoration>
              <IconCircle icon={icon} tone={tone} size={36} />
            </Decoration>
            <RowText title={title} subtitle={subtitle} numberOfLines={0} />
            {onPress && (
              <Icon name={isLink ? 'externalLink' : 'chevronRight'} color="secondaryText" />
            )}
          </CardRow>
        );
      })}
    </View>
  );
}
