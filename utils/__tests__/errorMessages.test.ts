import { getErrorMessage } from '../errorMessages';

describe('getErrorMessage', () => {
  it('maps a known error code to its text', () => {
    const error = Object.assign(new Error('status=403'), { code: 'admin_required' });

    expect(getErrorMessage(error)).toBe('Only an admin can do that.');
  });

  it('hides the technical message of an unknown error', () => {
    expect(getErrorMessage(new Error('no such table: people'))).toBe(
      'Something went wrong. Please try again.',
    );
  });

  it('recognises a full disk in the cause of a query error', () => {
    const error = new Error('Failed query', { cause: new Error('database or disk is full') });

    expect(getErrorMessage(error)).toMatch(/^This phone is out of storage/);
  });
});
