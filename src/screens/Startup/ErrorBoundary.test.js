import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

// The component index imports the charts, whose native modules this test does not need.
jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('victory-native', () => ({}));

test('a render error shows Retry, which mounts the children again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();

  Content.mockImplementation(() => <Text>Home</Text>);
  fireEvent.press(screen.getByText('Retry'));
  expect(screen.getByText('Home')).toBeOnTheScreen();
});
