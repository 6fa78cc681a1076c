import { XMLBuilder, XMLParser, XMLValidator } from 'fast-xml-parser';
import * as z from 'zod';

export const SOAP_NAMESPACE = 'http://schemas.xmlsoap.org/soap/envelope/';
export const SERVICE_NAMESPACE = 'http://uetds.unetws.udhb.gov.tr/';
export const SOAP_CONTENT_TYPE = 'text/xml; charset=utf-8';

const builder = new XMLBuilder({ ignoreAttributes: false });

// Every value stays text: as numbers, "06" would lose its zero and a long id its last digits.
const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false, htmlEntities: true });

const envelope = z.object({ Envelope: z.object({ Body: z.record(z.string(), z.unknown()) }) });

const wrap = (body: object): string =>
  builder.build({ 's:Envelope': { '@_xmlns:s': SOAP_NAMESPACE, 's:Body': body } });

/** Only the outer element is in the service's namespace. Children come in the order of their keys. */
export const writeMessage = (name: string, content: object): string =>
  wrap({ [`u:${name}`]: { '@_xmlns:u': SERVICE_NAMESPACE, ...content } });

export const writeFault = (blame: 'Client' | 'Server', faultstring: string): string =>
  wrap({ 's:Fault': { faultcode: `s:${blame}`, faultstring } });

export interface Message {
  name: string;
  content: unknown;
}

/** The element in a SOAP body, by local names. Null for anything else, such as half an envelope. */
export function readMessage(xml: string): Message | null {
  // SOAP forbids a DOCTYPE, and the parser alone would take a cut-off document for a whole one.
  if (xml.includes('<!DOCTYPE') || XMLValidator.validate(xml) !== true) return null;
  try {
    const [first] = Object.entries(envelope.parse(parser.parse(xml)).Envelope.Body);
    return first ? { name: first[0], content: first[1] } : null;
  } catch {
    return null;
  }
}
