import { useState, type ReactElement } from 'react';

import { Button, ConfirmDialog } from '../../design';
import { useCaptureService } from '../hooks';

export function DiscardButton(): ReactElement {
  const { discardCapture } = useCaptureService();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button label="Discard" variant="mutedText" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Discard this recording?"
        message="The audio and your note are deleted for good, and nothing is written up."
        confirmLabel="Discard recording"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={discardCapture}
      />
    </>
  );
}
