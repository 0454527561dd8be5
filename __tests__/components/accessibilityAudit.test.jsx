import { render } from '@testing-library/react-native';
import { Pressable, TextInput, View } from 'react-native';
import { listAccessibilityViolations } from '../support/accessibilityAudit';

test.each([
  {
    element: <Pressable role="button" />,
    expected: 'A control with role=button has no name',
  },
  {
    element: <TextInput />,
    expected: 'A control with role=textbox has no name',
  },
  {
    element: <Pressable aria-label="Save" />,
    expected: 'The control with name=Save has no role',
  },
  {
    element: (
      <View accessible>
        <Pressable role="button" aria-label="Save" />
      </View>
    ),
    expected: 'The control with name=Save is inside an accessible view',
  },
])('the audit after each test reports: $expected', ({ element, expected }) => {
  const { unmount } = render(element);

  const violations = listAccessibilityViolations();
  unmount();

  expect(violations).toEqual([expected]);
});
