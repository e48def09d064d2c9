import { expect, test } from '../support/browser';
import { addEvent } from '../support/schedule';
import { newFamilyOn, newTeam } from '../support/teams';

const sheetTitle = 'Note to the coaches';
const discardTitle = 'Discard your changes?';
const note = 'Ten minutes late';

let family, eventId;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  const team = await newTeam();
  family = await newFamilyOn(team);
  eventId = await addEvent(team.coach, team.id);
});

async function openNoteSheet(open) {
  const phone = await open(family, { path: `/event/${eventId}` });
  await phone.tap('Add a note about Robin');
  await expect(phone.control('button', 'Save note')).toBeInViewport();
  await expect(phone.control('button', 'Bottom sheet backdrop')).toHaveCSS(
    'pointer-events',
    'auto',
  );
  return phone;
}

const tapBackdrop = (phone) => phone.page.mouse.click(200, 150);

async function panSheetDown(phone) {
  const { x, y } = await phone.control('heading', sheetTitle).boundingBox();
  await phone.page.mouse.move(x + 250, y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 250, y + 250, { steps: 10 });
  await phone.page.mouse.up();
}

test('a backdrop tap closes a sheet with no changes', async ({ open }) => {
  const phone = await openNoteSheet(open);
  await tapBackdrop(phone);
  await phone.expectNoText(sheetTitle);
});

test('a backdrop tap asks first, and Keep editing preserves the text', async ({ open }) => {
  const phone = await openNoteSheet(open);
  await phone.fillSheet({ Note: note });
  await tapBackdrop(phone);
  await phone.expectText(discardTitle);
  await phone.audit('sheet-discard');
  await phone.tap('Keep editing');
  await phone.expectNoText(discardTitle);
  await expect(phone.control('textbox', 'Note')).toHaveValue(note);
});

test('a pan down closes a sheet with no changes', async ({ open }) => {
  const phone = await openNoteSheet(open);
  await panSheetDown(phone);
  await phone.expectNoText(sheetTitle);
});

test('a changed sheet ignores a pan down, and closes after Discard', async ({ open }) => {
  const phone = await openNoteSheet(open);
  await phone.fillSheet({ Note: note });
  await panSheetDown(phone);
  await phone.tap('Close');
  await phone.tap('Discard');
  await phone.expectNoText(sheetTitle);
});
