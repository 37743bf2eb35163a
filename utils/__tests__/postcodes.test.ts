import { parsePostcodeDistricts } from '../postcodes';

describe('parsePostcodeDistricts', () => {
  it.each([
    ['ba1, BA2 bs6', ['BA1', 'BA2', 'BS6']],
    [' ba1;ba14/bs6. ', ['BA1', 'BA14', 'BS6']],
    ['BA1 and BA2 or bs6 & bs7', ['BA1', 'BA2', 'BS6', 'BS7']],
    ['ba 1, bs 16', ['BA1', 'BS16']],
    ['BA1 5LP, ba148jn', ['BA1', 'BA14']],
    ['ba14lp', ['BA1']],
    ['sw1a w1 e14', ['SW1A', 'W1', 'E14']],
    ['ba1, BA1', ['BA1']],
    ['Bath', ['BATH']],
    ['', []],
  ])('reads "%s" as %j', (text, expectedDistricts) => {
    expect(parsePostcodeDistricts(text)).toEqual(expectedDistricts);
  });
});
