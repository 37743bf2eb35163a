import { ADMIN_ID } from '@/testing/factories';
import { listValidationCases } from '@/testing/validationCases';

import { taskSchema } from '../task';

// The form holds link_type and link_id as one value, so it cannot represent one without the other.
const CASES = listValidationCases('tasks').filter(({ invalidField }) => invalidField !== 'link_id');

describe('taskSchema', () => {
  it.each(CASES)('agrees with the server on $name', async ({ fields, invalidField }) => {
    const errorPath = await taskSchema
      .validate({ ...fields, assignee_id: ADMIN_ID, link: null })
      .then(
        () => null,
        (error) => error.path,
      );

    expect(errorPath).toBe(invalidField);
  });
});
