import { createTestDevice } from '@/testing/device';
import { buildProperty, buildTask } from '@/testing/factories';

import { listProperties } from '../properties.service';
import { searchTasks } from '../tasks.service';

const FIRST_PAGE = { offset: 0, limit: 10 };

describe('search for text that looks like a phone number', () => {
  it('finds a property by its range of house numbers', async () => {
    const properties = [buildProperty({ address_line: '110-112 High Street' }), buildProperty()];
    const { reader } = await createTestDevice({ tables: { properties } });

    const results = await listProperties(reader, { searchText: '110-112' }, FIRST_PAGE);

    expect(results).toMatchObject([{ address_line: '110-112 High Street' }]);
  });

  it.each([
    ['Call 07700 900123', '07700 900123'],
    ['Call 07700 900123', '+447700900123'],
    ['Call +447700900123', '07700'],
  ])('finds the task %j by %j', async (title, searchText) => {
    const { reader } = await createTestDevice({
      tables: { tasks: [buildTask({ title }), buildTask()] },
    });

    expect(await searchTasks(reader, searchText, FIRST_PAGE)).toMatchObject([{ title }]);
  });
});
