import { newPhoto } from '../server/__tests__/support/client';
import { button, chooseFiles, DESKTOP, expect, field, test, text } from './support/fixtures';

test('acceptance 11: a request can be cancelled until it is received', async ({ open, owner, operator }) => {
  const hers = await open(owner, '/scan');
  async function applyAndAskToCancel() {
    await field(hers, 'Estimated receipts').fill('1,200');
    await button(hers, 'Apply').click();
    await button(hers, 'Cancel request').click();
  }
  await applyAndAskToCancel();
  await button(hers, 'Yes, cancel it').click();
  await expect(text(hers, 'Cancelled')).toBeVisible();

  await button(hers, 'New request').click();
  await applyAndAskToCancel();
  const [request] = (await owner.get('/scan-requests')).items;
  const desk = await open(operator, `/batch/${request.id}`, DESKTOP);
  await field(desk, 'Count received').fill('2');
  await button(desk, 'Mark received').click();
  const photo = async (name) => ({ name, mimeType: 'image/jpeg', buffer: await newPhoto() });
  await chooseFiles(button(desk, 'Add photos'), await photo('a.jpg'), await photo('b.jpg'));
  await expect(text(desk, '2 of 2 added')).toBeVisible();

  await button(hers, 'Yes, cancel it').click();
  await expect(hers.getByText('can no longer be cancelled')).toBeVisible();
  expect(await owner.get(`/scan-requests/${request.id}`)).toMatchObject({ status: 'registering', processingCount: 2 });
});
