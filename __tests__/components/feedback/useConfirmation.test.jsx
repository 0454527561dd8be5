import { screen } from '@testing-library/react-native';
import Button from '../../../src/components/buttons/Button';
import { useConfirmation } from '../../../src/components/feedback/useConfirmation';
import { pressButton } from '../../support/controls';
import { renderComponent } from '../../support/renderComponent';

async function openDialogs(...requests) {
  const onResolve = jest.fn();

  function RequestButton() {
    const requestConfirmation = useConfirmation();
    return (
      <Button
        label="Open"
        onPress={() =>
          requests.forEach(request =>
            requestConfirmation(request).then(onResolve),
          )
        }
      />
    );
  }

  renderComponent(<RequestButton />);
  await pressButton('Open');
  return onResolve;
}

const DELETE_REQUEST = { title: 'Delete PR-0001?', confirmLabel: 'Delete' };

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (buttonName, expected) => {
  const onResolve = await openDialogs(DELETE_REQUEST);

  await pressButton(buttonName);

  expect(onResolve).toHaveBeenCalledWith(expected);
});

test('confirms only the last of two overlapping requests', async () => {
  const onResolve = await openDialogs(DELETE_REQUEST, DELETE_REQUEST);

  await pressButton('Delete');

  expect(onResolve.mock.calls).toEqual([[false], [true]]);
});

test('has one button when cancelLabel is null', async () => {
  await openDialogs({ title: 'Profile in use', cancelLabel: null });

  expect(screen.getByRole('button')).toHaveAccessibleName('OK');
});
