import {
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  pressElement,
  renderAssetDetail,
} from '../../../../tests/support/phone/app-steps';

const COST_LABEL = 'Estimated repair cost';

async function openForm() {
  const device = await renderAssetDetail();
  await pressElement('button', 'Detailed assessment');
  return device;
}

async function fillRequiredFields(): Promise<void> {
  await pressElement('radio', 'Restricted use');
  await pressElement('radio', '2 · Moderate');
}

async function expandElement(elementName: string): Promise<void> {
  const section = await screen.findByLabelText(elementName);
  await userEvent.press(within(section).getByText('Add note or photos'));
}

async function submitCost(costText: string): Promise<void> {
  await fillRequiredFields();
  await userEvent.paste(screen.getByLabelText(COST_LABEL), costText);
  await pressElement('button', 'Save assessment');
}

it.each([
  ['12,5', 'Enter dollars like 12,500 or 12500.50.'],
  ['-500', 'The cost can’t be less than $0.'],
])('rejects the cost %j with %j', async (costText, expectedMessage) => {
  await openForm();

  await submitCost(costText);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps an invalid cost in its field', async () => {
  await openForm();

  await submitCost('12,5');

  await screen.findByRole('alert');
  expect(screen.getByLabelText(COST_LABEL)).toHaveDisplayValue('12,5');
});

it('asks for the condition of an element that has a note', async () => {
  await openForm();
  await fillRequiredFields();
  await expandElement('Roof');
  await userEvent.paste(screen.getByLabelText('Roof note'), 'Sheets lifted.');

  await pressElement('button', 'Save assessment');

  expect(
    await screen.findByText(/^Choose a condition for Roof/),
  ).toBeOnTheScreen();
});

it('saves an action whose input still has the focus', async () => {
  await openForm();
  await fillRequiredFields();
  await userEvent.type(screen.getByLabelText('Action 1'), 'Tarp', {
    skipBlur: true,
  });

  await pressElement('button', 'Save assessment');

  await pressElement('button', 'Waiting to send');
  expect(await screen.findByText('Tarp')).toBeOnTheScreen();
});

it('shares the limit of 30 photos between the elements', async () => {
  const { imagePicker } = await openForm();
  const pickFromGallery = jest
    .spyOn(imagePicker, 'pickFromGallery')
    .mockResolvedValue({ status: 'cancelled' });
  await expandElement('Roof');
  await expandElement('Walls');
  await userEvent.press(screen.getByLabelText('Camera · Roof'));
  await screen.findByLabelText('Photo 1 of 1');
  await waitFor(() =>
    expect(screen.getByLabelText('Gallery · Walls')).toBeEnabled(),
  );

  await userEvent.press(screen.getByLabelText('Gallery · Walls'));

  expect(pickFromGallery).toHaveBeenCalledWith(29);
});
