import fc from 'fast-check';

import { createFileName } from './fileNames';

test('keeps the words of an accented name', () => {
  expect(createFileName(['Inventory', 'Émail & gold', '2027-01-11'], 'pdf')).toBe(
    'vitrine-inventory-email-gold-2027-01-11.pdf',
  );
});

test('gives a short ASCII name without path separators for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (text) => {
      expect(createFileName([`../${text}`], 'pdf')).toMatch(/^vitrine[a-z0-9-]{0,61}\.pdf$/);
    }),
  );
});
