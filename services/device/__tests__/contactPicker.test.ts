import { createContactPicker } from '../contactPicker';

const mockRequestPermissions = jest.fn();
const mockPresentPicker = jest.fn();

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: () => mockPresentPicker() },
  ContactField: {},
  requestPermissionsAsync: () => mockRequestPermissions(),
}));

const { pickContact } = createContactPicker();
const UNREADABLE_CONTACT = { getDetails: () => Promise.reject(new Error('Contact not found')) };

function setPickedDetails(details: object) {
  mockPresentPicker.mockResolvedValue({
    getDetails: async () => ({ phones: [], emails: [], addresses: [], ...details }),
  });
}

beforeEach(() => {
  mockPresentPicker.mockReset();
  mockRequestPermissions.mockResolvedValue({ granted: true });
});

describe('pickContact', () => {
  it('converts the picked contact to form fields', async () => {
    setPickedDetails({
      givenName: 'Ann',
      familyName: null,
      company: 'Reed & Co',
      phones: [{ number: '07700 900123' }, {}],
      emails: [{ address: 'ann@example.com' }],
      addresses: [{ street: 'Flat 2\nWeir House', city: 'Bath', postcode: 'BA2 4JD' }],
    });

    expect(await pickContact()).toEqual({
      status: 'picked',
      contact: {
        first_name: 'Ann',
        last_name: '',
        phones: ['07700 900123'],
        emails: ['ann@example.com'],
        address: 'Flat 2, Weir House, Bath',
        postcode: 'BA2 4JD',
      },
    });
  });

  it('uses the company of a contact without a name', async () => {
    setPickedDetails({ company: 'Reed & Co' });

    expect(await pickContact()).toMatchObject({ contact: { last_name: 'Reed & Co' } });
  });

  it('returns cancelled when the picker is dismissed', async () => {
    mockPresentPicker.mockResolvedValue(null);

    expect(await pickContact()).toEqual({ status: 'cancelled' });
  });

  it('does not open the picker without permission', async () => {
    mockRequestPermissions.mockResolvedValue({ granted: false });

    expect(await pickContact()).toEqual({ status: 'denied' });
    expect(mockPresentPicker).not.toHaveBeenCalled();
  });

  it('returns denied for a contact outside limited access', async () => {
    mockRequestPermissions.mockResolvedValue({ granted: true, accessPrivileges: 'limited' });
    mockPresentPicker.mockResolvedValue(UNREADABLE_CONTACT);

    expect(await pickContact()).toEqual({ status: 'denied' });
  });

  it('rejects when a read fails with full access', async () => {
    mockPresentPicker.mockResolvedValue(UNREADABLE_CONTACT);

    await expect(pickContact()).rejects.toThrow('Contact not found');
  });
});
