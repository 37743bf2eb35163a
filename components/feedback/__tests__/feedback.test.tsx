import { screen } from '@testing-library/react-native';

import { deals, tasks, viewingFeedback } from '@/services/database/schema';
import {
  buildAppointment,
  buildDeal,
  buildPerson,
  buildProperty,
  buildViewingFeedback,
  COLLEAGUE_ID,
} from '@/testing/factories';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import type { RemoteTables } from '@/types/records';

const ann = buildPerson();
const tom = buildPerson({ first_name: 'Tom', last_name: 'Ashby' });
const property = buildProperty();
const viewing = buildAppointment({ property_id: property.id, person_ids: [ann.id] });
const feedback = buildViewingFeedback({
  appointment_id: viewing.id,
  property_id: property.id,
  person_id: ann.id,
  vendor_comment: 'Loved the garden',
});
const BASE_TABLES = { people: [ann, tom], properties: [property], appointments: [viewing] };

function renderViewing(tables: RemoteTables = {}) {
  return renderApp(`/appointment/${viewing.id}`, { tables: { ...BASE_TABLES, ...tables } });
}

async function saveForm() {
  await pressButton('Save feedback');
  await screen.findByText('Feedback saved');
}

describe('FeedbackSheet', () => {
  it('preselects no answer', async () => {
    await renderViewing();

    await pressButton('Mark attended');
    await screen.findByText('How did it go?');

    expect(screen.queryAllByRole('radio', { checked: true })).toHaveLength(0);
  });

  it('requires an interest', async () => {
    await renderViewing();
    await pressButton('Mark attended');

    await pressButton('Save feedback');

    expect(await screen.findByText('Choose how interested they were')).toBeOnTheScreen();
  });

  it('leaves the feedback due when skipped', async () => {
    await renderViewing();
    await pressButton('Mark attended');

    await pressButton('Skip');

    expect(await screen.findByRole('button', { name: 'Add feedback' })).toBeOnTheScreen();
    expect(screen.getByText('Feedback due')).toBeOnTheScreen();
  });

  it('saves every answer with its follow-up task', async () => {
    const { reader } = await renderViewing();
    await pressButton('Mark attended');

    await pressControl('radio', 'Thinking');
    await pressControl('radio', 'Too high');
    await fillField('Comment for the vendor', 'Unsure about parking');
    await pressButton('+ Private note');
    await fillField('Private note', 'Can pay more');
    await pressControl('radio', 'Tomorrow');
    await saveForm();

    expect(await reader.select().from(viewingFeedback)).toMatchObject([
      {
        appointment_id: viewing.id,
        property_id: property.id,
        person_id: ann.id,
        interest: 'thinking',
        price_opinion: 'too_high',
        vendor_comment: 'Unsure about parking',
        private_note: 'Can pay more',
      },
    ]);
    expect(await reader.select().from(tasks)).toMatchObject([
      {
        title: 'Follow up the viewing at 14 Alder Crescent',
        due_at: '2027-01-15T09:00:00.000Z',
        link_id: viewing.id,
      },
    ]);
  });

  it('takes feedback from a colleague who cannot change the status', async () => {
    await renderApp(`/appointment/${viewing.id}`, { tables: BASE_TABLES, memberId: COLLEAGUE_ID });

    await pressButton('Add feedback');
    await pressControl('radio', 'Thinking');
    await saveForm();

    expect(await screen.findByText('Thinking · Ann Reed')).toBeOnTheScreen();
  });

  it('takes separate feedback from a second viewer', async () => {
    await renderViewing({
      appointments: [{ ...viewing, status: 'attended', person_ids: [ann.id, tom.id] }],
      viewing_feedback: [feedback],
    });

    await pressButton('Add feedback');
    await pressControl('radio', 'Not for them');
    await saveForm();

    expect(await screen.findByText('Not for them · Tom Ashby')).toBeOnTheScreen();
    expect(screen.getByText('Keen · Ann Reed')).toBeOnTheScreen();
  });

  it('offers to advance the deal after an edit to "Will offer"', async () => {
    const deal = buildDeal({ property_id: property.id, applicant_id: ann.id, stage: 'viewing' });
    const { reader } = await renderViewing({ viewing_feedback: [feedback], deals: [deal] });
    await pressButton('Edit feedback');
    await pressControl('radio', 'Will offer');
    await saveForm();

    await pressButton('Move deal to Offer');
    await screen.findByText('Deal moved to Offer');

    expect(await reader.select().from(deals)).toMatchObject([{ id: deal.id, stage: 'offer' }]);
  });
});

describe('VendorFeedbackScreen', () => {
  it('removes feedback on "Vendor told" and restores it on Undo', async () => {
    await renderApp('/vendor-feedback', {
      tables: { ...BASE_TABLES, viewing_feedback: [feedback] },
    });
    await pressButton('Vendor told');
    await screen.findByText('Everyone is up to date');

    await pressButton('Undo');

    expect(await screen.findByText('Loved the garden')).toBeOnTheScreen();
  });
});
