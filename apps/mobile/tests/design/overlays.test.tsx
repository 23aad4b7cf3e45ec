import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';

import {
  ActionSheet,
  BottomSheet,
  ConfirmDialog,
  DesignProvider,
  FormSheet,
  OverlayHost,
  Text,
} from '../../src/design';
import { pressButton } from '../support/actions';
import { createDeferred } from '../support/responses';

const renderInDesign = (element: ReactElement) =>
  render(<OverlayHost>{element}</OverlayHost>, { wrapper: DesignProvider });

describe('FormSheet', () => {
  async function renderWithText(text: string, onSubmit = jest.fn().mockResolvedValue(undefined)) {
    const onClose = jest.fn();
    renderInDesign(
      <FormSheet
        isVisible
        title="New Space"
        label="Name"
        submitLabel="Create"
        {...{ onSubmit, onClose }}
      />
    );
    await userEvent.paste(await screen.findByLabelText('Name'), text);
    return { onSubmit, onClose };
  }

  it('submits the trimmed text', async () => {
    const { onSubmit } = await renderWithText('  Acme ');

    await pressButton('Create');

    expect(onSubmit).toHaveBeenCalledWith('Acme');
  });

  it('keeps the text beside the error when the write fails', async () => {
    await renderWithText('Acme', jest.fn().mockRejectedValue({ status: 'FETCH_ERROR' }));

    await pressButton('Create');

    expect(await screen.findByText(/Can’t reach Saidso/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Acme');
  });

  it('asks before discarding typed text', async () => {
    const { onClose } = await renderWithText('Acme');

    await pressButton('Close');

    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('is hidden from screen readers while a dialog covers it', async () => {
    await renderWithText('Acme');

    await pressButton('Close');

    await screen.findByText('Discard what you typed?');
    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});

describe('ActionSheet', () => {
  async function pressPendingAction() {
    const write = createDeferred();
    function Menu() {
      const [isVisible, setIsVisible] = useState(true);
      const actions = [{ label: 'Interview', onPress: () => write.promise }];
      return (
        <ActionSheet title="Type" onClose={() => setIsVisible(false)} {...{ actions, isVisible }} />
      );
    }
    renderInDesign(<Menu />);
    await pressButton('Interview');
    return write;
  }

  const waitUntilClosed = () =>
    waitFor(() =>
      expect(screen.queryByText('Type', { includeHiddenElements: true })).not.toBeOnTheScreen()
    );

  it('marks an action busy while its write is pending', async () => {
    await pressPendingAction();

    expect(screen.getByRole('button', { name: /Interview/ })).toBeBusy();
  });

  it('closes when the write succeeds', async () => {
    const write = await pressPendingAction();

    write.resolve(undefined);

    await waitUntilClosed();
  });

  it('stays open with the error when the write fails', async () => {
    const write = await pressPendingAction();

    write.reject({ status: 'FETCH_ERROR' });

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach Saidso/);
  });

  it('shows a toast when the write fails after a dismissal', async () => {
    const write = await pressPendingAction();
    await pressButton('Close');
    await waitUntilClosed();

    write.reject({ status: 'FETCH_ERROR' });

    expect(await screen.findByText(/Can’t reach Saidso/)).toBeOnTheScreen();
  });
});

describe('BottomSheet', () => {
  it('closes on Android’s Back button', () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    renderInDesign(<BottomSheet isVisible title="Workspaces" onClose={onClose} />);
    platform.restore();

    act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('hides the screen behind it from screen readers', async () => {
    renderInDesign(
      <>
        <Text>Behind</Text>
        <BottomSheet isVisible title="Workspaces" onClose={jest.fn()} />
      </>
    );

    await screen.findByText('Workspaces');

    expect(screen.queryByText('Behind')).toBeNull();
  });
});

it('runs a confirmed action once for two presses', async () => {
  const onConfirm = jest.fn(() => createDeferred().promise);
  renderInDesign(
    <ConfirmDialog
      isVisible
      title="Delete it?"
      message="This can’t be undone."
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onClose={jest.fn()}
    />
  );

  await pressButton('Delete');
  await pressButton('Delete');

  expect(onConfirm).toHaveBeenCalledTimes(1);
});
