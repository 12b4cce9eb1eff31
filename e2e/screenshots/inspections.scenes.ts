import { defineScene } from './defineScene';
import type { ApiClient } from '../support/ApiClient';
import type { AppPage } from '../support/AppPage';

const hasUpperLimit = ({ max }) => max !== null;

/** Starts a round offline, which leaves the demo unchanged, and gives a flagged answer. */
async function startRound(app: AppPage, user: ApiClient) {
  const { rounds } = await user.get('/me/work');
  const round = rounds.findLast(({ items }) => items.some(hasUpperLimit));
  const item = round.items.find(hasUpperLimit);
  await app.openDestination('Inspections');
  await app.getRow(round.name).click();
  await app.setOnline(false);
  await app.pressButton(app.texts.inspections.actions.start);
  await app.page.getByRole('radio', { name: app.texts.inspections.yes }).first().click();
  await app.fillField(item.label, String(item.max + 2));
  return round;
}

async function openTemplates(app: AppPage) {
  await app.openDestination('Inspections');
  await app.pressButton(app.texts.inspections.templates.title);
}

async function openTemplate(app: AppPage) {
  await openTemplates(app);
  await app.getRow(app.texts.inspections.frequency.daily).click();
}

defineScene('inspections', 'admin', (app) => app.openDestination('Inspections'));
defineScene('inspections-mine', 'technician', (app) => app.openDestination('Inspections'));
defineScene('round-stop', 'technician', startRound);

defineScene('round-scan', 'technician', async (app, user) => {
  await startRound(app, user);
  await app.pressButton(app.texts.scan.title);
  await app.fillField(app.texts.scan.typeCode, 'X-99');
  await app.pressButton(app.texts.scan.find);
});

defineScene('round-review', 'technician', async (app, user) => {
  await startRound(app, user);
  if (app.isPhone) await app.pressButton(app.texts.inspections.route);
  await app.pressButton(app.texts.inspections.review.title);
});

defineScene('round-conflict', 'technician', async (app, user) => {
  const { id, templateId } = await startRound(app, user);
  const [submitted] = await user.listItems(`/rounds?state=submitted&templateId=${templateId}`);
  const json = { ...(await user.get(`/rounds/${submitted.id}`)), id };
  await app.page.route(`**/rounds/${id}`, (route) => route.fulfill({ json }));
  await app.page.reload();
  await app.openDestination('Inspections');
  await app.getRow(submitted.name).click();
  await app.getButton(app.texts.inspections.draft.view).waitFor();
});

defineScene('round-result', 'manager', async (app) => {
  await app.openDestination('Inspections');
  await app.chooseRadio(app.texts.inspections.views.submitted);
  await app.getRow(/\d (flag|项异常)/).click();
});

defineScene('templates', 'admin', openTemplates);
defineScene('template-form', 'admin', openTemplate);

defineScene('template-check', 'admin', async (app) => {
  await openTemplate(app);
  await app.pressButton(app.texts.inspections.items.add);
  await app.chooseRadio(app.texts.inspections.items.types.number);
});
