import times from 'lodash/times';

import { buildAppointment, buildProperty } from '@/testing/factories';

import { findPersonLink, getBookingDefaults, getLikelyRole } from '../personLinks';

const unownedProperty = buildProperty({ id: 'property' });
const ownedProperty = buildProperty({ id: 'property', owner_person_id: 'owner' });

describe('getLikelyRole', () => {
  it.each([
    ['vendor', { property: unownedProperty }],
    ['landlord', { property: buildProperty({ kind: 'let' }) }],
    ['applicant', { property: ownedProperty }],
    ['tenant', { appointment: buildAppointment({ type: 'inspection' }) }],
    [undefined, {}],
  ])('suggests %s', (expectedRole, source) => {
    expect(getLikelyRole(source)).toBe(expectedRole);
  });
});

describe('findPersonLink', () => {
  it('makes a vendor the owner of a property without one', () => {
    expect(findPersonLink({ property: unownedProperty }, ['vendor'])).toEqual({
      kind: 'owner',
      recordId: 'property',
    });
  });

  it('never replaces an owner', () => {
    expect(findPersonLink({ property: ownedProperty }, ['vendor'])).toBeNull();
  });

  it('offers an enquiry for an applicant', () => {
    expect(findPersonLink({ property: ownedProperty }, ['applicant'])?.kind).toBe('enquiry');
  });

  it('does not add a 51st attendee', () => {
    const appointment = buildAppointment({ person_ids: times(50, String) });

    expect(findPersonLink({ appointment }, [])).toBeNull();
  });
});

describe('getBookingDefaults', () => {
  const draft = buildProperty({ id: 'draft', status: 'draft' });

  it.each([
    [['vendor'], [], { appointmentType: 'valuation', propertyId: null }],
    [['landlord'], [ownedProperty, draft], { appointmentType: 'valuation', propertyId: 'draft' }],
    [['vendor'], [ownedProperty], {}],
    [['vendor', 'applicant'], [draft], {}],
  ] as const)(
    'starts a valuation only for an owner who needs one: case %#',
    (roles, properties, expected) => {
      expect(getBookingDefaults([...roles], [...properties])).toEqual(expected);
    },
  );
});
