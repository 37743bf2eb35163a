import {
  abbreviateName,
  formatBedrooms,
  formatDisplayLocality,
  formatPersonName,
  formatPropertyStatus,
} from '../labels';

describe('formatPersonName', () => {
  it('marks a deleted person', () => {
    expect(formatPersonName({ first_name: 'Ann', last_name: 'Reed', deleted: true })).toBe(
      'Ann Reed (deleted)',
    );
  });

  it('names an erased person "Erased contact"', () => {
    expect(formatPersonName({ first_name: '', last_name: '', deleted: false })).toBe(
      'Erased contact',
    );
  });
});

describe('formatBedrooms', () => {
  it.each([
    [0, 'Studio'],
    [1, '1 bed'],
    [4, '4 beds'],
  ])('formats %d as %j', (bedroomCount, expectedText) => {
    expect(formatBedrooms(bedroomCount)).toBe(expectedText);
  });
});

describe('formatPropertyStatus', () => {
  it('uses the lettings word for an available let', () => {
    expect(formatPropertyStatus({ status: 'available', kind: 'let' })).toBe('To let');
  });
});

describe('abbreviateName', () => {
  it.each([
    ['Ann Reed', 'AR'],
    ['Ann Marie de Reed', 'AR'],
    ['łukasz', 'Ł'],
    ['Ann Reed (deleted)', 'AR'],
    ['', ''],
  ])('abbreviates %j as %j', (name, expectedInitials) => {
    expect(abbreviateName(name)).toBe(expectedInitials);
  });
});

describe('formatDisplayLocality', () => {
  it('joins the halves of the postcode with a no-break space', () => {
    expect(formatDisplayLocality({ town: 'Combe Down', postcode: 'BA2 5LP' })).toBe(
      'Combe Down BA2\u00A05LP',
    );
  });
});
