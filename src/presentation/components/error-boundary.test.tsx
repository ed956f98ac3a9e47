import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './error-boundary';

test('the reset button remounts a subtree that threw', async () => {
  // React reports a caught render error through console.error.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getText = jest.fn(() => {
    throw new Error('Injected render failure');
  });
  const Content = () => <Text>{getText()}</Text>;
  await render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  getText.mockReturnValue('Recovered');
  await fireEvent.press(screen.getByRole('button', { name: 'Back to recipes' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
