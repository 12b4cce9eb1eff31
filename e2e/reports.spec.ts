import { execFileSync } from 'node:child_process';

import { expect, test } from './support/fixtures';
import { PYTHON_PATH } from '../dev/scripts/paths';

// With data_only, a formula that was never calculated reads as null.
const READ_ROWS_SCRIPT = `
import io, json, sys, openpyxl
workbook = openpyxl.load_workbook(io.BytesIO(sys.stdin.buffer.read()), data_only=True)
print(json.dumps([[value for value in row if value is not None] for row in workbook.active.values]))
`;

function readRows(workbook: Buffer) {
  return JSON.parse(
    execFileSync(PYTHON_PATH, ['-c', READ_ROWS_SCRIPT], { input: workbook }).toString(),
  );
}

test('a manager reads the monthly report and receives it as XLSX', async ({
  app,
  admin,
  backend,
  site,
  manager,
}) => {
  await admin.patch(`/equipment/${site.equipment.id}`, { name: '=Chiller 1' });
  await site.raiseAlarm();
  const order = await manager.post('/work-orders', {
    equipmentId: site.equipment.id,
    title: 'Clean the condenser',
    dueAt: new Date(Date.now() + 60_000).toISOString(),
  });
  await manager.post(`/work-orders/${order.id}/complete`, { note: 'Cleaned' });

  await app.open(manager);
  await app.getRow(site.project.name).click();
  await app.pressButton('Monthly report');
  await expect(app.getText(/^This month is not over yet/)).toBeVisible();
  for (const name of ['Alarms raised 1', 'Work orders done on time 100 % 1 of 1']) {
    await expect(app.page.getByRole('group', { name, exact: true })).toBeVisible();
  }

  await app.pressButton('Email me this report');
  const mail = await backend.receiveMail(
    manager.profile.email,
    /^Monthly report for Riverside Tower/,
  );
  expect(readRows(await backend.downloadAttachment(mail))).toEqual(
    expect.arrayContaining([
      ['HVAC', 1, 1, 0, 0],
      ['=Chiller 1', 'CH-01', 1],
      ['Work orders', 1, 0, 0, 0, 1],
      ['Site manager', 1, 0, 0, 0],
    ]),
  );
});
