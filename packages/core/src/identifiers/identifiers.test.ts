import { describe, expect, it } from 'vitest';
import { email, phone } from './contact';
import { formatPlate, maskPlate, plate } from './plate';
import { maskIdNo, taxOrIdNo, tckn } from './tax-id';

describe.each([
  {
    name: 'a plate',
    field: plate,
    reads: {
      '34abc123': '34ABC123',
      '34 ABC 123': '34ABC123',
      '34-abc-123': '34ABC123',
      '6 ab 1234': '06AB1234',
      '34 i 1234': '34I1234',
      '34 İZ 123': '34IZ123',
    },
    refuses: ['82 ABC 123', '00 ABC 123', 'ABC 123', '34 ABC', ''],
  },
  {
    name: 'a phone',
    field: phone,
    reads: {
      '0532 000 00 00': '+905320000000',
      '5320000000': '+905320000000',
      '+90 (532) 000-00-00': '+905320000000',
      '00905320000000': '+905320000000',
      '0262 641 00 00': '+902626410000',
    },
    refuses: ['0532 000', 'telefon yok'],
  },
  {
    name: 'an ID or tax number',
    field: taxOrIdNo,
    reads: {
      '12345678950': '12345678950',
      '123 456 789 50': '12345678950',
      '1234567890': '1234567890',
      '0012345672': '0012345672',
    },
    refuses: ['12345678901', '1234567891', '12345672', ''],
  },
  {
    name: "a driver's ID number",
    field: tckn,
    reads: { '10000000146': '10000000146' },
    refuses: ['1234567890'],
  },
  {
    name: 'an email',
    field: email,
    reads: { ' Info@Ornek.com ': 'info@ornek.com', 'İnfo@ornek.com': 'info@ornek.com' },
    refuses: ['info', 'info@ornek', ''],
  },
])('$name', ({ field, reads, refuses }) => {
  it.each(Object.entries(reads))('reads %j as %s', (typed, meant) => {
    expect(field.parse(typed)).toBe(meant);
    expect(field.parse(meant)).toBe(meant);
  });

  it.each(refuses)('refuses %j', (typed) => {
    expect(field.safeParse(typed).success).toBe(false);
  });
});

it('shows strangers too little to find a vehicle or a person', () => {
  expect(formatPlate('34ABC123')).toBe('34 ABC 123');
  expect(maskPlate('34ABC123')).toBe('34 A•• •••');
  expect(maskIdNo('12345678950')).toBe('12•••••••50');
});
