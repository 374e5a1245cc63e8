import { Alert } from 'react-native';
import { confirmDialog } from './confirmDialog';

const REQUEST = { title: 'Delete?', message: '', confirmLabel: 'Delete', cancelLabel: 'Cancel' };

function openDialog() {
  const showAlert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const result = confirmDialog.requestConfirmation(REQUEST);
  const [, , buttons, options] = showAlert.mock.lastCall;
  return { result, buttons, options };
}

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves the button "%s" to %s', async (label, expectedResult) => {
  const { result, buttons } = openDialog();

  buttons.find(({ text }) => text === label).onPress();

  expect(await result).toBe(expectedResult);
});

it("resolves a dismissal with Android's back button to false", async () => {
  const { result, options } = openDialog();

  options.onDismiss();

  expect(await result).toBe(false);
});
