import { areaWithin, type Draft } from './draft';
import { listOf, pointOf, readTable, required } from './tables';

export function buildLandmarks(towns: Draft[]): Draft[] {
  return readTable('landmarks').map(({ fame, cells: [townId, name = '', where, aliases] }) => {
    const city = required(
      towns.find(({ id }) => id === townId),
      `the town ${townId} of ${name}`,
    );
    return {
      ...city,
      ...required(pointOf(where), `where ${name} is`),
      kind: 'landmark',
      name,
      aliases: listOf(aliases),
      area: areaWithin(city),
      fame,
      city,
    };
  });
}
