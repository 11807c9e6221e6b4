import { signUp } from './support/accounts';
import { getButton, getVisibleText, pressButton } from './support/controls';
import { saveDrives } from './support/drives';
import { expect, test } from './support/fixtures';
import { pickPhoto } from './support/garage';
import {
  chooseOption,
  downloadCard,
  FORMAT_NAMES,
  getCardPreview,
  openCardEditor,
} from './support/shareCards';

/** Reads the IHDR chunk. */
function readPngSize(png: Buffer): [number, number] {
  return [png.readUInt32BE(16), png.readUInt32BE(20)];
}

// 1080 pixels are not a whole number of points at this ratio, which many Android phones have.
test.use({ deviceScaleFactor: 2.625 });

test.beforeEach(async ({ page }) => {
  await signUp(page);
  await saveDrives(page, [{ durationS: 300 }]);
  await openCardEditor(page);
});

test('a card saved offline has the exact pixel size of its format', async ({ page }) => {
  await page.evaluate(() => window.legato.device.network.setOnline(false));

  const sizes = [];
  for (const formatName of FORMAT_NAMES) {
    await chooseOption(page, formatName);
    sizes.push(readPngSize(await downloadCard(page, 'Save to photos')));
  }

  expect(sizes).toEqual([
    [1080, 1920],
    [1080, 1350],
    [1080, 1080],
  ]);
  await expect(getVisibleText(page, 'Saved to your photos')).toBeVisible();
});

test('dragging the preview moves the photo by the same distance', async ({ page }) => {
  await pressButton(page, 'Photo');
  await pickPhoto(page, 'Choose from library', 'red-coupe.jpg');
  await expect(getButton(page, 'Choose from library')).toBeHidden();
  await expect(getButton(page, 'Share')).toBeEnabled();
  const photo = getCardPreview(page).getByTestId('card-image');
  const getPhotoX = async () => (await photo.boundingBox())!.x;
  const startX = await getPhotoX();

  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(260, 300, { steps: 30 });
  await page.mouse.up();

  // The first step can be spent on recognising the gesture.
  await expect.poll(async () => (await getPhotoX()) - startX).toBeCloseTo(60, -1);
});
