import { NavigationContext } from '@react-navigation/native';
import { use, type ReactElement } from 'react';

import { Button } from './Button';

/** Renders nothing outside a navigator, or without a previous screen. */
export function GoBackButton(): ReactElement | null {
  const navigation = use(NavigationContext);
  if (!navigation?.canGoBack()) return null;
  return <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />;
}
