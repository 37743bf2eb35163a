import { formatFieldValue } from '../fieldValues';

describe('formatFieldValue', () => {
  it.each([
    ['type', 'call', 'Call'],
    ['status', 'rejected', 'Rejected'],
    ['requirement_kind', 'let', 'To rent'],
    ['marketing_consent', 'not_asked', 'Not asked'],
    ['valuation_outcome', 'instructed', 'Instructed'],
    ['call_outcome', 'left_message', 'Left message'],
    ['interest', 'not_interested', 'Not for them'],
    ['price_opinion', 'too_high', 'Too high'],
  ])('formats %s=%s with the label of its form', (field, value, expectedText) => {
    expect(formatFieldValue(field, value, {})).toBe(expectedText);
  });

  it('returns a choice without a label unchanged', () => {
    expect(formatFieldValue('stage', 'exchanged', {})).toBe('exchanged');
  });
});
