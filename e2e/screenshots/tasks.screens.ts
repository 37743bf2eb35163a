import { captureScreen } from './captureScreen';
import { getDemoNow } from './demoTime';
import { insertAppointment, insertLongLinks, SATURDAY_NOW } from './diaryRecords';
import { DEMO_ADMIN, expect, test } from '../support/fixtures';

test('the demo tasks', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_ADMIN, { now: getDemoNow() });
  await phone.openTab('Tasks');
  await expect(phone.getText('Vendor feedback')).toBeVisible();
  await captureScreen(phone, 'tasks');

  await phone.pressControl('switch', 'Branch');
  await phone.pressControl('tab', /^Overdue/);
  await captureScreen(phone, 'tasks-branch-overdue');

  await phone.pressControl('tab', /^Done/);
  await captureScreen(phone, 'tasks-done');

  await phone.pressControl('tab', /^Today/);
  await phone.pressButton(/^Vendor feedback/);
  await captureScreen(phone, 'vendor-feedback');

  await phone.pressButton('Back');
  await phone.openQuickAdd('Task');
  await phone.pressButton('Save task');
  await captureScreen(phone, 'task-form-error');

  await phone.pressButton('Linked to: Nothing');
  await captureScreen(phone, 'task-link-menu');

  await phone.pressButton('Appointment');
  await expect(phone.getText('2 Canal Walk · Hana Bose').first()).toBeInViewport();
  await captureScreen(phone, 'task-link-picker');

  await phone.fillField('Address or name', 'zzz');
  await expect(phone.getText('Nothing found')).toBeVisible();
  await captureScreen(phone, 'task-link-no-results');
});

test('tasks and vendor feedback with long names', async ({ admin, openPhone }) => {
  const links = await insertLongLinks(admin);
  const viewing = await insertAppointment(admin, '09:00-09:30', links);
  await admin.insertRecord('viewing_feedback', {
    appointment_id: viewing.id,
    property_id: links.property_id,
    person_id: links.person_ids[0],
    interest: 'not_interested',
    price_opinion: 'too_high',
    vendor_comment: 'The ballroom is smaller than it looks in the photographs.',
  });
  await admin.insertRecord('tasks', {
    title:
      'Chase the management company for the leasehold information pack, the fire risk assessment and three years of accounts',
    due_at: '2027-01-04T09:00:00Z',
    link_type: 'property',
    link_id: links.property_id,
    assignee_id: admin.memberId,
  });
  await admin.insertRecord('tasks', { title: 'Tidy the window', assignee_id: admin.memberId });
  const phone = await openPhone(admin, { now: SATURDAY_NOW });
  await phone.openTab('Tasks');
  await expect(phone.getText('Nothing left for today')).toBeVisible();
  await captureScreen(phone, 'tasks-empty');

  await phone.pressButton(/^Vendor feedback/);
  await captureScreen(phone, 'vendor-feedback-long-names');

  await phone.pressButton('Vendor told');
  await expect(phone.getText('Everyone is up to date')).toBeVisible();
  await captureScreen(phone, 'vendor-feedback-empty');

  await phone.pressButton('Back');
  await phone.pressControl('tab', /^Upcoming/);
  await captureScreen(phone, 'tasks-long-names');

  await phone.pressButton(/^Chase the management company/);
  await captureScreen(phone, 'task-form');
});
