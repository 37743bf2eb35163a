-- A phone's rows as the first release wrote them. Never edit them: migrate them.

INSERT INTO device_state (device_id, queue_account_id, queue_agency_id, identity, preferences, cursor, database_epoch, last_synced_at)
VALUES ('device', 'priya', 'agency',
  '{"account":{"id":"priya","email":"priya@example.com","display_name":"Priya Shah"},
    "agency":{"id":"agency","name":"Test Lettings","invite_code":"K7MP4X","created_at":"2027-01-04T09:00:00Z"},
    "member":{"id":"priya","agency_id":"agency","deleted":false,"deleted_at":null,"created_at":"2027-01-04T09:00:00Z","created_by_id":"priya","updated_at":"2027-01-04T09:00:00Z","updated_by_id":"priya",
      "display_name":"Priya Shah","email":"priya@example.com","phone":"07700 900001","role":"admin","notify_appointments":true,"notify_assignments":false}}',
  '{"appearance":"dark"}', '2027-01-04T09:00:00.000Z', 'epoch', 1799053200000);

INSERT INTO members (id, deleted, created_at, created_by_id, updated_at, updated_by_id, display_name, email, phone, role, notify_appointments, notify_assignments)
VALUES ('priya', 0, 1799053200000, 'priya', 1799053200000, 'priya', 'Priya Shah', 'priya@example.com', '07700 900001', 'admin', 1, 0);

INSERT INTO people (id, deleted, created_at, created_by_id, updated_at, updated_by_id, first_name, last_name, roles, phones, emails, address, postcode, owner_id, requirement_kind, min_price, max_price, min_bedrooms, postcode_districts, buyer_position, marketing_consent, marketing_consent_at, notes, sort_key, search_text)
VALUES ('person', 0, 1799053200000, 'priya', 1799053200000, 'priya', 'Siân', 'Reed', '["applicant"]', '["07700 900123"]', '["sian@example.com"]', '2 Mill Road', 'BA1 1AA', 'priya', 'sale', 20000000, 50000000, 3, '["BA2"]', 'cash_buyer', 'given', 1799053200000, 'Relocating', 'reed' || char(9) || 'sian', ' sian reed sian@example.com ba11aa 07700900123 ');

INSERT INTO properties (id, deleted, created_at, created_by_id, updated_at, updated_by_id, address_line, town, postcode, kind, price, bedrooms, status, listed_at, access_notes, description, notes, sort_key, search_text)
VALUES ('property', 0, 1799053200000, 'priya', 1799053200000, 'priya', '9 Prior Lane', 'Bath', 'BA2 8QG', 'sale', 45000000, 3, 'available', 1799053200000, 'Key 42', 'Walled garden', 'Probate', 'prior lane' || char(9) || '000009 prior lane', '9 prior lane bath ba28qg');

INSERT INTO photos (id, deleted, created_at, created_by_id, updated_at, updated_by_id, property_id, path, position)
VALUES ('photo', 0, 1799053200000, 'priya', 1799053200000, 'priya', 'property', 'agency/photo.jpg', 0);

INSERT INTO appointments (id, deleted, created_at, created_by_id, updated_at, updated_by_id, type, starts_at, ends_at, property_id, person_ids, assignee_id, status, notes)
VALUES ('viewing', 0, 1799053200000, 'priya', 1799053200000, 'priya', 'viewing', 1799056800000, 1799058600000, 'property', '["person"]', 'priya', 'attended', 'Second viewing');

INSERT OR IGNORE INTO appointment_people (appointment_id, person_id) VALUES ('viewing', 'person');

INSERT INTO viewing_feedback (id, deleted, created_at, created_by_id, updated_at, updated_by_id, appointment_id, property_id, person_id, interest, price_opinion, vendor_comment, private_note)
VALUES ('feedback', 0, 1799053200000, 'priya', 1799053200000, 'priya', 'viewing', 'property', 'person', 'keen', 'too_high', 'Loved the garden', 'Can go higher');

INSERT INTO offers (id, deleted, created_at, created_by_id, updated_at, updated_by_id, deal_id, amount, buyer_position, status, conditions)
VALUES ('offer', 0, 1799053200000, 'priya', 1799053200000, 'priya', 'deal', 44000000, 'cash_buyer', 'pending', 'Subject to survey');

INSERT INTO activities (id, deleted, created_at, created_by_id, updated_at, updated_by_id, type, person_id, call_outcome, body)
VALUES ('call', 0, 1799053200000, 'priya', 1799053200000, 'priya', 'call', 'person', 'spoke', 'Prefers mornings');

-- The deal's stage move, the task and the second photo have not been sent.

INSERT INTO deals (id, deleted, created_at, created_by_id, updated_at, updated_by_id, property_id, applicant_id, kind, stage, stage_entered_at, value, assignee_id)
VALUES ('deal', 0, 1799053200000, 'priya', 1799053200000, 'priya', 'property', 'person', 'sale', 'offer', 1799060400000, 44000000, 'priya');

INSERT INTO stage_changes (id, deleted, created_at, created_by_id, updated_by_id, deal_id, from_stage, to_stage, by_id, at)
VALUES ('stage-move', 0, 1799060400000, 'priya', 'priya', 'deal', 'viewing', 'offer', 'priya', 1799060400000);

INSERT INTO tasks (id, deleted, created_at, created_by_id, updated_by_id, title, due_at, done, assignee_id, link_type, link_id, search_text)
VALUES ('task', 0, 1799060400000, 'priya', 'priya', 'Collect keys', 1799139600000, 0, 'priya', 'deal', 'deal', 'collect keys');

INSERT INTO pending_changes (id, "table", record_id, op, group_id, created_at, base_updated_at, payload)
VALUES
  ('stage-move', 'deals', 'deal', 'update', 'group-1', 1799060400000, 1799053200000, '{"stage":"offer"}'),
  ('task-insert', 'tasks', 'task', 'insert', 'group-2', 1799060400000, NULL, '{"title":"Collect keys","due_at":"2027-01-05T09:00:00.000Z","done":false,"assignee_id":"priya","link_type":"deal","link_id":"deal"}');

INSERT INTO failed_changes (id, "table", record_id, op, group_id, created_at, payload, error_code)
VALUES ('notes-edit', 'people', 'person', 'update', 'group-0', 1799053200000, '{"notes":"Chain free"}', 'conflict');

INSERT INTO photo_uploads (id, property_id, position, created_at)
VALUES ('waiting-photo', 'property', 1, 1799060400000);
