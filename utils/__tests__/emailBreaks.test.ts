import { insertEmailBreaks } from '../emailBreaks';

describe('insertEmailBreaks', () => {
  it('inserts a zero-width space before "@" and each dot of an address', () => {
    expect(insertEmailBreaks('ann.reed@example.com')).toBe(
      'ann\u200b.reed\u200b@example\u200b.com',
    );
  });

  it('leaves the rest of a sentence unchanged', () => {
    expect(insertEmailBreaks('Sent @ 10.30 to ann@example.com.')).toBe(
      'Sent @ 10.30 to ann\u200b@example\u200b.com.',
    );
  });
});
