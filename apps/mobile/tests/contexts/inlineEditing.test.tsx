import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import { createDeferred, createErrorResponse, pressButton } from '../support';
import { openContext } from './contextFixtures';

const PATCH_CONTEXT = 'PATCH /contexts/:id';

async function typeTitle(title: string) {
  const view = await openContext();
  await pressButton('Acme renewal pricing');
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  return view;
}

afterEach(() => {
  Platform.OS = 'ios';
});

describe('editing in place', () => {
  it('saves the title on blur', async () => {
    const { getBodies } = await typeTitle(' Acme contract ');

    fireEvent(screen.getByLabelText('Title'), 'blur');

    await waitFor(() => expect(getBodies(PATCH_CONTEXT)).toEqual([{ title: 'Acme contract' }]));
  });

  it('saves on leaving the screen', async () => {
    const { getBodies } = await typeTitle('Acme contract');

    await pressButton('Back');

    await waitFor(() => expect(getBodies(PATCH_CONTEXT)).toEqual([{ title: 'Acme contract' }]));
  });

  it('saves on leaving the app', async () => {
    const { fakes, getBodies } = await typeTitle('Acme contract');

    act(() => fakes.appLifecycle.setForeground(false));

    await waitFor(() => expect(getBodies(PATCH_CONTEXT)).toEqual([{ title: 'Acme contract' }]));
  });

  it('saves a return to the original title while the first edit is pending', async () => {
    const { fakes, getBodies } = await typeTitle('Acme contract');
    fakes.server.setResponse(PATCH_CONTEXT, () => createDeferred().promise);
    fireEvent(screen.getByLabelText('Title'), 'blur');
    await pressButton('Acme contract');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Acme renewal pricing');

    fireEvent(screen.getByLabelText('Title'), 'blur');

    await waitFor(() =>
      expect(getBodies(PATCH_CONTEXT).at(-1)).toEqual({ title: 'Acme renewal pricing' })
    );
  });

  it('hides the Ask field during an edit', async () => {
    await typeTitle('Acme contract');

    expect(screen.queryByLabelText('Ask about this')).toBeNull();
  });

  it('restores the Ask field after an edit', async () => {
    await typeTitle('Acme contract');

    fireEvent(screen.getByLabelText('Title'), 'blur');

    expect(await screen.findByLabelText('Ask about this')).toBeOnTheScreen();
  });

  it("blurs the input when Android's Back button hides the keyboard", async () => {
    await openContext();
    await screen.findByText('Objections');
    Platform.OS = 'android';
    await pressButton('Acme renewal pricing');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    act(() => DeviceEventEmitter.emit('keyboardDidHide'));

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('reverts an empty title', async () => {
    const { getBodies } = await typeTitle('  ');

    fireEvent(screen.getByLabelText('Title'), 'blur');

    expect(screen.getByText('Acme renewal pricing')).toBeOnTheScreen();
    expect(getBodies(PATCH_CONTEXT)).toEqual([]);
  });

  it('keeps a rejected edit beside its error', async () => {
    const { fakes } = await typeTitle('Acme contract');
    fakes.server.setResponse(PATCH_CONTEXT, createErrorResponse(400, 'invalid_request'));

    fireEvent(screen.getByLabelText('Title'), 'blur');

    expect(await screen.findByText(/Not saved/)).toBeOnTheScreen();
    expect(screen.getByText('Acme contract')).toBeOnTheScreen();
  });

  it('offers Retry for an edit that fails after leaving the screen', async () => {
    const { fakes, getBodies } = await typeTitle('Acme contract');
    fakes.server.setReachable(false);
    await pressButton('Back');
    await screen.findByText('Your edit wasn’t saved');
    fakes.server.setReachable(true);

    await pressButton('Retry');

    await waitFor(() => expect(getBodies(PATCH_CONTEXT)).toEqual([{ title: 'Acme contract' }]));
  });

  it('saves a point on blur', async () => {
    const { getBodies } = await openContext();
    await pressButton('The set-up fee is too high');
    fireEvent.changeText(screen.getByLabelText('Point'), 'Fee too high');

    fireEvent(screen.getByLabelText('Point'), 'blur');

    await waitFor(() =>
      expect(getBodies('PATCH /points/point-objection')).toEqual([{ text: 'Fee too high' }])
    );
  });

  it('saves an emptied note', async () => {
    const { getBodies } = await openContext({ note: 'Call back' });
    fireEvent.changeText(await screen.findByLabelText('Your note'), '');

    fireEvent(screen.getByLabelText('Your note'), 'blur');

    await waitFor(() => expect(getBodies(PATCH_CONTEXT)).toEqual([{ note: '' }]));
  });
});
