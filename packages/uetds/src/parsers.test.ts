import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SERVICE_NAMESPACE, SOAP_NAMESPACE, writeMessage } from './envelope';
import { readDay, wireLoad } from './filing';
import { operations, soapActionOf } from './operations';
import { readReply } from './outcome';
import { sampleLoad } from './samples';
import { readRequest } from './stand-in/request';

const reply = `<?xml version="1.0"?><S:Envelope xmlns:S="${SOAP_NAMESPACE}"><S:Body>
  <ns2:sefereYukEkleV3Response xmlns:ns2="${SERVICE_NAMESPACE}"><return>
    <sonucKodu>0</sonucKodu><sonucMesaji>&#304;&#x15E;LEM</sonucMesaji>
    <uetdsEsyaSonuc xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:nil="true"/>
    <uetdsEsyaSonuc><sonucKodu>0</sonucKodu><sira>1</sira><firmaYukNo/><yukId>9223372036854775807</yukId></uetdsEsyaSonuc>
  </return></ns2:sefereYukEkleV3Response></S:Body></S:Envelope>`;

const request = writeMessage('yukDuzenleV3', {
  wsuser: { kullaniciAdi: 'a', sifre: 'b' },
  ...operations.yukDuzenleV3.request.parse({ yukId: '1', yukBilgileriInput: wireLoad(sampleLoad) }),
});
const headers = { 'content-type': 'text/xml', soapaction: soapActionOf('yukDuzenleV3') };

const splinters = [
  '<',
  '>',
  '&',
  '&#0;',
  '&#xD800;',
  '&#99999999;',
  '<![CDATA[',
  '<!--',
  '<?',
  '\0',
  '<__proto__>1</__proto__>',
  '<sonucKodu>1</sonucKodu>',
  '<a>'.repeat(200),
];

/** The document with a few stretches replaced by noise. */
function mangled(xml: string): fc.Arbitrary<string> {
  const edit = fc.tuple(
    fc.nat(xml.length),
    fc.nat(20),
    fc.oneof(fc.string(), fc.constantFrom(...splinters)),
  );
  return fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map((edits) =>
      edits.reduce((text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut), xml),
    );
}

it('reads any prefix, character references, nil rows and the longest id', () => {
  expect(readReply('sefereYukEkleV3', 200, reply)).toMatchObject({
    value: { sonucMesaji: 'İŞLEM', uetdsEsyaSonuc: [{ yukId: '9223372036854775807' }] },
  });
});

it('takes a reply cut off at any point for unknown', () => {
  for (let length = 0; length < reply.length; length += 1)
    expect(readReply('sefereYukEkleV3', 200, reply.slice(0, length)).outcome).toBe('unknown');
});

it('expands no entity that a reply declares', () => {
  const declaring = reply.replace('?>', '?><!DOCTYPE a [<!ENTITY b "0">]>').replace('>0<', '>&b;<');
  expect(readReply('sefereYukEkleV3', 200, declaring).outcome).toBe('unknown');
});

it('reads a mangled reply as well-formed ids or as unknown', () => {
  fc.assert(
    fc.property(mangled(reply), (xml) => {
      const result = readReply('sefereYukEkleV3', 200, xml);
      if (result.outcome !== 'accepted') return result.outcome === 'unknown';
      return result.value.uetdsEsyaSonuc.every(({ yukId = '0' }) => /^\d+$/.test(yukId));
    }),
    { seed: 4, numRuns: 3000 },
  );
});

it('reads a mangled request as its operation or as a fault', () => {
  expect(readRequest(headers, request)).toMatchObject({ operation: 'yukDuzenleV3' });
  fc.assert(
    fc.property(mangled(request), (xml) => {
      const result = readRequest(headers, xml);
      return typeof result === 'string' || result.operation === 'yukDuzenleV3';
    }),
    { seed: 4, numRuns: 2000 },
  );
});

it.each([
  ['a qualified child', request.replaceAll('yukId>', 'u:yukId>')],
  ['a default namespace', request.replace('<wsuser>', `<wsuser xmlns="${SERVICE_NAMESPACE}">`)],
  ['another namespace', request.replace(SERVICE_NAMESPACE, 'urn:other')],
  ['elements out of order', request.replace(/(<wsuser>.*<\/wsuser>)(<yukId>1<\/yukId>)/, '$2$1')],
  ['an unknown element', request.replace('<yukId>', '<fiyat>1</fiyat><yukId>')],
  ['a missing element', request.replace(/<yukMiktari>.*<\/yukMiktari>/, '')],
])('faults a request with %s', (_, xml) => {
  expect(readRequest(headers, xml)).toBeTypeOf('string');
});

it.each([
  ['05/03/2027', '2027-03-05'],
  ['05.03.2027 10:00', '2027-03-05'],
  ['2027-03-05T00:00:00+03:00', '2027-03-05'],
  ['03/25/2027', null],
  ['süresiz', null],
])('reads the date %s as %s', (text, day) => {
  expect(readDay(text)).toBe(day);
});
