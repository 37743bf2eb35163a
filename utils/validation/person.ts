import { object } from 'yup';

import { t } from '@/locales';

import { shortTextSchema } from './fields';

export const personSchema = object({
  first_name: shortTextSchema.when('last_name', {
    is: '',
    then: (schema) => schema.required(t('people.form.nameRequired')),
  }),
  last_name: shortTextSchema,
});
