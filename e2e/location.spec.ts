import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

const POSITION = { x: 0.6, y: 0.4 };
const EXPECTED_POSITION = { x: expect.closeTo(POSITION.x), y: expect.closeTo(POSITION.y) };

/** Returns a PNG of two rooms on a transparent background, as drawing programs export them. */
async function drawPlan({ page }: AppPage) {
  const dataUri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 600 });
    const context = canvas.getContext('2d');
    context.lineWidth = 6;
    context.strokeRect(30, 30, 400, 540);
    context.strokeRect(430, 30, 440, 540);
    return canvas.toDataURL();
  });
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

function getLayer({ page }: AppPage, testId: string) {
  return page.getByTestId(testId).filter({ visible: true }).last();
}

/** Returns the box of the plan's image, once it has stopped moving. */
async function measureImage(app: AppPage) {
  const image = await getLayer(app, 'plan-image').elementHandle();
  await image.waitForElementState('stable');
  return image.boundingBox();
}

/** Returns the drawn pin's width, and its position as fractions of the drawn image. */
async function measurePin(app: AppPage) {
  const image = await measureImage(app);
  const pin = await getLayer(app, 'plan-pin').boundingBox();
  return {
    x: (pin.x + pin.width / 2 - image.x) / image.width,
    y: (pin.y + pin.height / 2 - image.y) / image.height,
    width: Math.round(pin.width),
  };
}

async function zoomIn(app: AppPage) {
  const { width } = await measureImage(app);
  await app.pressButton('Zoom in');
  await expect.poll(async () => (await measureImage(app)).width).toBeCloseTo(2 * width, 1);
}

test('a pin placed on an uploaded plan is found from an alarm', async ({ app, admin, site }) => {
  await app.open(admin);
  await app.openDestination('Equipment');
  await app.getRow('Chiller 1').click();
  await app.pressButton('Locate');

  const file = { name: 'plan.png', mimeType: 'image/png', buffer: await drawPlan(app) };
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Add floor plan');
  await (await fileChooser).setFiles(file);
  await expect(app.getText('Floor plan added')).toBeVisible();

  await app.pressButton('Place on plan');
  await expect(app.getButton('Save')).toBeDisabled();
  await zoomIn(app);
  const image = await measureImage(app);
  await app.page.mouse.click(
    image.x + image.width * POSITION.x,
    image.y + image.height * POSITION.y,
  );
  await app.pressButton('Save');
  await expect(app.getText('Position saved')).toBeVisible();
  const { planX, planY } = await admin.get(`/equipment/${site.equipment.id}`);
  expect({ x: planX, y: planY }).toEqual(EXPECTED_POSITION);

  await site.raiseAlarm();
  await app.openDestination('Alarms');
  await app.getRow('Temperature high').click();
  await app.getRow('Fault location').scrollIntoViewIfNeeded();
  const previewPin = await measurePin(app);
  expect(previewPin).toMatchObject(EXPECTED_POSITION);

  await app.getRow('Fault location').click();
  await expect(app.page.getByRole('img', { name: 'Floor plan of Tower A B2' })).toBeVisible();
  await zoomIn(app);
  expect(await measurePin(app)).toEqual({ ...EXPECTED_POSITION, width: previewPin.width });
});
