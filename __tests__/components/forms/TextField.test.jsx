import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import TextField from '../../../src/components/forms/TextField';
import { createRequiredTextSchema } from '../../../src/domain/schemas/textSchemas';
import { pressButton } from '../../support/controls';
import { renderForm } from '../../support/renderForm';

function renderTitleField(fieldProps) {
  renderForm(<TextField name="title" label="Title" {...fieldProps} />, {
    defaultValues: { title: null },
    fieldSchemas: { title: createRequiredTextSchema(5000) },
  });
  return screen.getByLabelText('Title');
}

test('shows null as empty text', () => {
  expect(renderTitleField()).toHaveDisplayValue('');
});

test('names the limit when pasted text is too long', async () => {
  await userEvent.paste(renderTitleField(), 'a'.repeat(5001));

  await pressButton('Submit');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use at most 5,000 characters.',
  );
});

test('announces its error', async () => {
  renderTitleField();

  await pressButton('Submit');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Fill in this field.',
  );
});

test.each([
  [{}, [['next']]],
  [{ isLast: true }, []],
  [{ isMultiline: true }, []],
])(
  'with props %j, Return makes the focus calls %j',
  async (fieldProps, expectedCalls) => {
    const input = renderTitleField(fieldProps);

    await userEvent.type(input, 'a', { submitEditing: true });

    expect(KeyboardController.setFocusTo.mock.calls).toEqual(expectedCalls);
  },
);

describe('a field that is focused without a `focus` call', () => {
  function focusField(fieldProps) {
    renderForm(<TextField name="quantity" label="Quantity" {...fieldProps} />, {
      defaultValues: { quantity: '12' },
    });
    fireEvent(screen.getByLabelText('Quantity'), 'focus');
  }

  test('selects its text on iOS, which ignores `selectTextOnFocus` there', () => {
    focusField({ selectTextOnFocus: true });

    expect(TextInput.prototype.setSelection.mock.calls).toEqual(
      Platform.select({ ios: [[0, 2]], android: [] }),
    );
  });

  test('keeps its cursor without `selectTextOnFocus`', () => {
    focusField();

    expect(TextInput.prototype.setSelection).not.toHaveBeenCalled();
  });
});
