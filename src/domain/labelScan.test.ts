import { validateImei } from './imei';
import { findIdentifiers } from './labelScan';

const IMEI = '352093086418273';
const SECOND_IMEI = '490154203237518';
const VIN = 'WF0XXXTTGXKA12345';

describe('IMEI', () => {
  test.each([
    '352093086418273',
    '35 209308 641827 3',
    '35-209308-641827-3',
    '35 – 209308 – 641827 – 3',
    'IMEI: 352093086418273',
    'imei352093086418273',
    'IMEI1 35 209308 641827 3',
    '352O93O86418273',
    'FMB130 35 209308 641827 3 1102447719',
    'SN:1102447719;IMEI:352093086418273;',
  ])('is found in "%s"', (line) => {
    expect(findIdentifiers('imei', [line])).toEqual([IMEI]);
  });

  test('is distinguished from other numbers by its check digit', () => {
    expect(findIdentifiers('imei', ['490154203237510', '1102447719', IMEI])).toEqual([IMEI]);
  });

  test.each([
    '8944490154203237518',
    '8944 4901 5420 3237 518',
    '8944-490154203237518',
    'ICCID8944 4901 5420 3237 518',
  ])('is not taken from the end of the ICCID "%s"', (line) => {
    expect(findIdentifiers('imei', [line])).toEqual([]);
  });

  test('is not taken from the start of an ICCID', () => {
    expect(validateImei('89441 00030 12341')).toBeNull();
    expect(findIdentifiers('imei', ['89441 00030 12341 6789'])).toEqual([]);
  });

  test('is not joined from two lines', () => {
    expect(findIdentifiers('imei', ['35209308', '6418273'])).toEqual([]);
  });

  test('is listed once for each distinct value', () => {
    expect(findIdentifiers('imei', [IMEI, SECOND_IMEI, IMEI])).toEqual([IMEI, SECOND_IMEI]);
  });
});

describe('serial', () => {
  test.each(['S/N: 1102-4477', 'SN 11024477', 'Serial No. 11024477', 'Serial number: 11024477'])(
    'is taken from "%s" in preference to other tokens',
    (line) => {
      expect(findIdentifiers('serial', ['FMB130', line])).toEqual(['11024477']);
    },
  );

  test('is any token with a digit when the label has no prefix', () => {
    const lines = ['Temperature probe', 'DS18B20', '28-FF64A1'];

    expect(findIdentifiers('serial', lines)).toEqual(['DS18B20', '28FF64A1']);
  });

  test('is never the IMEI or the ICCID', () => {
    expect(findIdentifiers('serial', [IMEI, '8944490154203237518'])).toEqual([]);
  });
});

describe('ICCID', () => {
  test.each(['8944100030123456789F', 'ICCID: 8944 1000 3012 3456 789'])(
    'is found in "%s"',
    (line) => {
      expect(findIdentifiers('iccid', [IMEI, line])).toEqual(['8944100030123456789']);
    },
  );
});

describe('VIN', () => {
  test.each([VIN, `VIN: ${VIN}`, `I${VIN}`, 'WFOXXXTTGXKAI2345'])('is found in "%s"', (line) => {
    expect(findIdentifiers('vin', ['FORD WERKE 3500 KG', line])).toEqual([VIN]);
  });

  test('is not taken from a longer token', () => {
    expect(findIdentifiers('vin', [`${VIN}99`])).toEqual([]);
  });
});
