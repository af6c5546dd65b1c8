import { setStringAsync } from 'expo-clipboard';
import { Share, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { JoinCode } from './JoinCode';
import { Button, ButtonRow } from '../../components/ui/Button';
import { HeroCard } from '../../components/ui/HeroCard';
import { Hint } from '../../components/ui/Hint';
import { Sheet } from '../../components/ui/Sheet';
import { DOWNLOAD_URL } from '../../config/environment';
import { showErrorToast, showToast } from '../../services/toast';
import { lightTheme } from '../../styles/themes';
import { radii, spacing } from '../../styles/tokens';
import { buildInviteMessage, buildJoinLink } from '../../utils/invites';

// Scanners expect dark modules on a light background, so the QR code ignores the theme.
const { text: MODULE_COLOR, surface: BACKGROUND_COLOR } = lightTheme.colors;

export function InviteSheet({ group, onClose }) {
  async function copyCode() {
    await setStringAsync(group.join_code);
    showToast({ title: 'Join code copied', tone: 'success', icon: 'check' });
  }

  function shareInvite() {
    Share.share({ message: buildInviteMessage(group, DOWNLOAD_URL) }).catch(() =>
      showErrorToast({ message: 'Sharing didn’t open. Copy the code instead.' }),
    );
  }

  return (
    <Sheet title={`Invite to ${group.name}`} onClose={onClose}>
      <HeroCard style={styles.card}>
        <View accessible role="img" aria-label="QR code to join the group" style={styles.qrCode}>
          <QRCode
            value={buildJoinLink(group.join_code)}
            size={156}
            color={MODULE_COLOR}
            backgroundColor={BACKGROUND_COLOR}
          />
        </View>
        <JoinCode code={group.join_code} size={40} align="center" />
        <Hint>Scan it on a phone that has Chalkup.</Hint>
      </HeroCard>
      <ButtonRow>
        <Button label="Copy code" icon="copy" variant="secondary" onPress={copyCode} />
        <Button label="Share invite" icon="share" onPress={shareInvite} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', marginVertical: spacing.xs, paddingTop: spacing.xl },
  qrCode: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: BACKGROUND_COLOR },
});
