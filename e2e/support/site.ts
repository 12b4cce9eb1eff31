import { ApiClient } from './ApiClient';

export type Site = Awaited<ReturnType<typeof createSite>>;

/** Creates a project with one chiller, whose temperature alarms after 60 s above 30. */
export async function createSite(admin: ApiClient, name = 'Riverside Tower') {
  const project = await admin.post('/projects', {
    name,
    city: 'Shanghai',
    lat: 31.2,
    lng: 121.5,
    floorArea: 2000,
  });
  const building = await admin.post('/buildings', {
    projectId: project.id,
    name: 'Tower A',
    floors: 10,
  });
  const equipment = await admin.post('/equipment', {
    buildingId: building.id,
    code: 'CH-01',
    name: 'Chiller 1',
    systemType: 'hvac',
    floor: -2,
    room: 'Chiller room',
  });
  const point = await admin.post('/points', {
    equipmentId: equipment.id,
    key: 'temperature',
    name: 'Temperature',
    unit: '°C',
    kind: 'analog',
    alarmHigh: 30,
    delaySec: 60,
  });
  const { apiKey } = await admin.post('/gateways', { projectId: project.id, name: 'Gateway' });
  const gateway = new ApiClient(admin.serverUrl, apiKey);

  function sendValue(value: number, ageSec = 0) {
    return gateway.post('/readings', {
      'CH-01': [{ ts: Date.now() - ageSec * 1000, values: { temperature: value } }],
    });
  }

  async function raiseAlarm() {
    await sendValue(32, 70);
    await sendValue(32);
    const [alarm] = await admin.listItems(`/alarms?projectId=${project.id}`);
    return alarm;
  }

  return { project, building, equipment, point, gateway, sendValue, raiseAlarm };
}
