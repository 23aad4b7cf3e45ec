import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii, Skeleton, SkeletonBlock, spacing } from '../../design';
import { BUBBLE_RADIUS } from './MessageBubble';
import { MessageLayout } from './MessageLayout';
import { SENDER_AVATAR_SIZE } from './SenderAvatar';

const BUBBLE_WIDTHS = ['70%', '55%', '90%', '75%', '45%'] as const;

export function ChatSkeleton(): ReactElement {
  const avatar = <SkeletonBlock height={SENDER_AVATAR_SIZE} radius={radii.md} />;
  return (
    <Skeleton style={styles.skeleton}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <MessageLayout key={width} alignment={index % 2 === 0 ? 'left' : 'right'} avatar={avatar}>
          <SkeletonBlock width={width} height={MIN_TOUCH_SIZE} radius={BUBBLE_RADIUS} />
        </MessageLayout>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.md, overflow: 'hidden', padding: spacing.gutter },
});
