import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { DesignProvider, ErrorBoundary, Text } from '../../src/design';
import { pressButton } from '../support/actions';

it('renders the children of an error boundary again after a failure', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn((): ReactElement => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary onError={jest.fn()}>
      <Content />
    </ErrorBoundary>,
    { wrapper: DesignProvider }
  );
  consoleError.mockRestore();
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Back to Home');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
