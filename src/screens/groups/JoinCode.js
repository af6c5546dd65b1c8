import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Figure } from '../../components/ui/Figure';
import { formatJoinCode } from '../../utils/joinCodes';

export function JoinCode({ code, size, align }) {
  return (
    <View>
      <AppText variant="label" color="secondaryText" align={align}>
        Join code
      </AppText>
      <Figure
        size={size}
        selectable
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.code, { textAlign: align }]}
      >
        {formatJoinCode(code)}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 3 } });
