import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

async function completeOrder(app: AppPage, note: string) {
  await app.pressButton('Complete');
  await app.fillField('Note', note);
  await app.pressButton('Complete');
  await expect(app.getText('Completed by Site technician')).toBeVisible();
}

test('acceptance check 5: an alarm gets a linked work order and shows its number', async ({
  app,
  site,
  technician,
}) => {
  const alarm = await site.raiseAlarm();
  await app.open(technician);
  await app.openDestination('Alarms');
  await app.getRow('Temperature high').click();
  await app.pressButton('Create work order');
  await expect(app.getText('Work order created')).toBeVisible();

  const orders = await technician.listItems('/work-orders');
  expect(orders).toMatchObject([{ source: 'alarm', alarmId: alarm.id, priority: 'urgent' }]);
  await app.pressButton(`Open ${orders[0].number}`);
  await expect(app.getText('Chiller 1 – Temperature high')).toBeVisible();
});

test("acceptance check 11: a manager's completion is kept, and the technician is told", async ({
  app,
  site,
  manager,
  technician,
}) => {
  const order = await manager.post('/work-orders', {
    equipmentId: site.equipment.id,
    title: 'Clean the strainer',
    assigneeId: technician.profile.userId,
  });
  await app.open(technician);
  await app.openDestination('MyWork');
  await expect(app.getText('All available offline')).toBeVisible();
  await app.setOnline(false);
  await manager.post(`/work-orders/${order.id}/complete`, { note: 'Done by the contractor' });

  await app.getRow('Clean the strainer').click();
  await app.addPhoto();
  await completeOrder(app, 'Cleaned and refitted');
  await app.setOnline(true);

  await expect(app.getText('Site manager already completed this order')).toBeVisible();
  await expect(app.getText('Cleaned and refitted')).toBeVisible();
  await expect(app.getButton('Photo 1')).toBeVisible();
  expect(await manager.get(`/work-orders/${order.id}`)).toMatchObject({
    completer: { userId: manager.profile.userId },
    completionNote: 'Done by the contractor',
    photos: [],
  });
});

test('an order is created, started, photographed and completed offline across a restart', async ({
  app,
  technician,
}) => {
  await app.open(technician);
  await app.openDestination('MyWork');
  await expect(app.getText('All available offline')).toBeVisible();
  await app.setOnline(false);

  await app.openDestination('WorkOrders');
  await app.pressButton('New work order');
  await app.pressButton('Equipment Choose');
  await app.getRow('Chiller 1').click();
  await app.fillField('Title', 'Fix the leak');
  await app.pressButton('Create work order');
  await app.pressButton('Start work');
  await app.addPhoto();

  await app.page.reload();
  await app.openDestination('MyWork');
  await app.pressButton('Continue');
  await expect(app.getButton('Photo 1')).toBeVisible();
  await completeOrder(app, 'Replaced the gasket');
  await app.openDestination('WorkOrders');
  await expect(app.getRow('Fix the leak')).toContainText('To send');

  await app.setOnline(true);
  await expect(app.getText('No open work orders')).toBeVisible();
  expect(await technician.listItems('/work-orders')).toMatchObject([
    {
      title: 'Fix the leak',
      state: 'done',
      completionNote: 'Replaced the gasket',
      photos: [expect.any(String)],
    },
  ]);
});
