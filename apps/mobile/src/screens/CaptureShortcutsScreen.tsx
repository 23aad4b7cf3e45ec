import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { setStartNotificationEnabled } from '../capture/capturePreferences';
import { ANDROID_GUIDES, IOS_GUIDES, type ShortcutGuide } from '../capture/shortcutGuides';
import {
  IconTile,
  InlineError,
  ListRow,
  Panel,
  Screen,
  ScreenScrollView,
  SectionLabel,
  StackHeader,
  SwitchRow,
  useSubmission,
} from '../design';
import { useAppDispatch, useAppSelector, useDependencies } from '../state/hooks';

export function CaptureShortcutsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { permissions } = useDependencies();
  const { errorMessage, submit } = useSubmission();
  const { isStartNotificationEnabled } = useAppSelector(state => state.capturePreferences);
  const [isPermitted, setIsPermitted] = useState(true);
  const guides = Platform.OS === 'ios' ? IOS_GUIDES : ANDROID_GUIDES;

  function toggleNotification(isEnabled: boolean): void {
    submit(async () => setIsPermitted(await dispatch(setStartNotificationEnabled(isEnabled))));
  }

  return (
    <Screen isEdgeToEdge>
      <StackHeader title="Capture shortcuts" />
      <ScreenScrollView>
        <SectionLabel title="Notification" />
        <Panel>
          <SwitchRow
            title="Start from a notification"
            detail="Keeps a silent notification that starts a capture in one tap."
            leading={<IconTile icon="bell-outline" color="green" />}
            isOn={isStartNotificationEnabled}
            onChange={toggleNotification}
          />
          {!isPermitted && (
            <ListRow
              title="Notifications are off for Saidso"
              titleColor="warning"
              detail="Allow them in Settings, then turn this on."
              hasChevron
              onPress={() => submit(() => permissions.openSystemSettings())}
            />
          )}
        </Panel>
        <InlineError message={errorMessage} />
        <SectionLabel title="Other ways to start" />
        <Panel>{guides.map(renderGuide)}</Panel>
      </ScreenScrollView>
    </Screen>
  );
}

function renderGuide({ title, instructions, icon, color }: ShortcutGuide): ReactElement {
  const leading = <IconTile icon={icon} color={color} />;
  return <ListRow key={title} title={title} detail={instructions} leading={leading} />;
}
