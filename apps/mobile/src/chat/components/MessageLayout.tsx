import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../design';
import { SENDER_AVATAR_SIZE } from './SenderAvatar';

interface MessageLayoutProps extends PropsWithChildren {
  /** The user's own messages are on the right, without an avatar. */
  alignment: 'left' | 'right' | 'fill';
  avatar?: ReactNode;
}

export function MessageLayout({ alignment, avatar, children }: MessageLayoutProps): ReactElement {
  return (
    <View style={styles.row}>
      {alignment !== 'right' && <View style={styles.avatar}>{avatar}</View>}
      <View style={[styles.content, styles[alignment]]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', flexDirection: 'row', gap: spacing.sm },
  avatar: { width: SENDER_AVATAR_SIZE },
  content: { flex: 1 },
  left: { alignItems: 'flex-start', paddingRight: spacing.xxl },
  right: { alignItems: 'flex-end', paddingLeft: 56 },
  fill: { alignItems: 'stretch' },
});
