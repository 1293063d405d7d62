import { button, expect, field, test, text } from './support/fixtures';

test("an owner names her accountant's address in the shop profile, and removes it", async ({ open, owner }) => {
  const page = await open(owner, '/settings');
  async function save(address) {
    await button(page, 'Edit shop profile').click();
    await field(page, 'Accountant’s e-mail').fill(address);
    await button(page, 'Save').click();
    await expect(button(page, 'Save')).toBeHidden();
    return (await owner.get('/me')).shop.accountantEmail;
  }
  expect(await save(' Tax@Example.com')).toBe('tax@example.com');
  await expect(text(page, 'tax@example.com')).toBeVisible();
  expect(await save('')).toBeNull();
});
