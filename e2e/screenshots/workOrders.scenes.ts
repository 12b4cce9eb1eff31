import { defineScene } from './defineScene';
import { editResponses } from './editResponses';
import type { AppPage } from '../support/AppPage';

async function openMyWork(app: AppPage) {
  await app.openDestination('MyWork');
  await app.getText(app.texts.workOrders.myWork.offline.saved.title).waitFor();
}

async function openRunningOrder(app: AppPage) {
  await app.openDestination('MyWork');
  await app.pressButton(app.texts.workOrders.myWork.continue);
}

async function fillCompletion(app: AppPage) {
  const { buttons, completeForm } = app.texts.workOrders;
  await app.pressButton(buttons.complete);
  await app.fillField(completeForm.note, app.texts.alarms.resolveForm.presets.repaired);
}

defineScene('technician-portfolio', 'technician');
defineScene('my-work', 'technician', openMyWork);

defineScene('my-work-offline', 'technician', async (app) => {
  await openMyWork(app);
  await app.setOnline(false);
  await openRunningOrder(app);
  await fillCompletion(app);
  await app.pressButton(app.texts.workOrders.buttons.complete);
  await app.getText(app.texts.queue.toSend).waitFor();
  await app.openDestination('MyWork');
});

defineScene('work-orders', 'manager', (app) => app.openDestination('WorkOrders'));

defineScene('work-orders-finished', 'admin', async (app) => {
  await app.openDestination('WorkOrders');
  await app.chooseRadio(app.texts.workOrders.list.finished);
});

defineScene('work-order-form', 'manager', async (app) => {
  await app.openDestination('WorkOrders');
  await app.pressButton(app.texts.workOrders.form.newTitle);
});

defineScene('work-order-detail', 'technician', openRunningOrder);

defineScene('work-order-pause', 'technician', async (app) => {
  await openRunningOrder(app);
  await app.pressButton(app.texts.workOrders.buttons.pause);
});

defineScene('work-order-complete', 'technician', async (app) => {
  await openRunningOrder(app);
  await fillCompletion(app);
});

defineScene('work-order-conflict', 'technician', async (app) => {
  const { buttons, state } = app.texts.workOrders;
  await openRunningOrder(app);
  await fillCompletion(app);
  await editResponses(app, /\/me\/work$/, (work) => ({ ...work, workOrders: [] }));
  await editResponses(app, /\/work-orders\/[^/]+$/, (order) => ({
    ...order,
    state: 'cancelled',
    runningSince: null,
    finishedAt: new Date().toISOString(),
  }));
  await app.page.route('**/work-orders/*/complete', (route) =>
    route.fulfill({ status: 409, json: { code: 'work_order_already_cancelled' } }),
  );
  await app.pressButton(buttons.complete);
  await app.getText(state.cancelled).waitFor();
});

defineScene('queue-failed', 'technician', async (app) => {
  await app.page.route('**/images?*', (route) =>
    route.fulfill({ status: 413, json: { code: 'image_too_large' } }),
  );
  await openRunningOrder(app);
  await app.addPhoto();
  await app.getRow(app.texts.queue.review).click();
});
