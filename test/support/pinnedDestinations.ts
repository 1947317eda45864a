import { buildId, createRecordBuilders } from '../../dev/recordBuilders';

const { buildDestination } = createRecordBuilders();

export const HOME_PIN = { lat: 51.5462, lng: -0.1036, label: 'Home' };
export const OFFICE_PIN = { lat: 51.4934, lng: -0.2246, label: 'Office' };
export const GYM_PIN = { lat: 51.5211, lng: -0.0712, label: 'Gym' };

/** Home to Office by 09:00. */
export const OFFICE = buildDestination({
  originPin: HOME_PIN,
  destPin: OFFICE_PIN,
});

/** Office to Home by 18:00. */
export const HOME = buildDestination({
  id: buildId(0),
  name: 'Home',
  targetArrival: '18:00',
  originPin: OFFICE_PIN,
  destPin: HOME_PIN,
  createdAt: OFFICE.createdAt + 1,
});

/** Home to Gym by 19:00. */
export const GYM = buildDestination({
  id: buildId(0),
  name: 'Gym',
  targetArrival: '19:00',
  originPin: HOME_PIN,
  destPin: GYM_PIN,
  createdAt: OFFICE.createdAt + 2,
});
