import { defineScene } from './defineScene';

const PUSH_TEXTS = {
  en: {
    title: 'Alarm: Chiller 2',
    body: 'Leaving temperature high · 13.8 °C\nRiverside Tower · Tower A · B2 · Chiller room',
  },
  zh: {
    title: '告警：2 号冷水机组',
    body: '出水温度过高 · 13.8 °C\n滨江大厦 · A 座 · B2 · 冷冻机房',
  },
};

defineScene('push-banner', 'technician', async (app) => {
  const message = { id: 'push', alarmId: 'alarm', severity: 'alarm', ...PUSH_TEXTS[app.language] };
  await app.page.evaluate("fakePush.permission = 'denied'");
  await app.openDestination('Alarms');
  await app.getRow(/Water flow|水流量/).waitFor();
  await app.page.evaluate(`fakePush.presentMessage(${JSON.stringify(message)})`);
});
