import { render, waitFor } from '@testing-library/react-native';

import { Button, DesignProvider, useToast } from '../../src/design';
import { pressButton } from '../support/actions';

it('runs a toast’s action', async () => {
  const action = { label: 'Undo', onPress: jest.fn() };
  function CompleteButton() {
    const showToast = useToast();
    return <Button label="Complete" onPress={() => showToast({ message: 'Done', action })} />;
  }
  render(<CompleteButton />, { wrapper: DesignProvider });
  await pressButton('Complete');

  await pressButton('Undo');

  await waitFor(() => expect(action.onPress).toHaveBeenCalledTimes(1));
});
