import { expect, test } from 'vitest';
import { IdList } from './id-list';

test('each ID keeps its position and its spelling as the list grows', () => {
  const ids = ['mer_A', 'mer_a', 'пекарня🍕', ...Array.from({ length: 5000 }, (_, at) => `mer_${at}`)];
  const list = new IdList();
  const positions = ids.map((id) => list.positionOf(id));

  expect(positions).toEqual([...ids.keys()]);
  expect(ids.map((id) => list.positionOf(id))).toEqual(positions);
  expect(positions.map((position) => list.at(position))).toEqual(ids);
  expect(list.length).toBe(ids.length);
});
