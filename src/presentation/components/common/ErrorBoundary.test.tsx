import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

test('renders its children again after "Try again"', () => {
  // React logs every error that a boundary catches.
  console.error.mockImplementation();
  const Child = jest.fn(() => {
    throw new Error('Render failed');
  });
  render(
    <ErrorBoundary onError={jest.fn()}>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockImplementation(() => <Text>Content</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Content')).toBeVisible();
});
